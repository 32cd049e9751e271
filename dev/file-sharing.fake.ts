import type { FileSharingService, TextFile } from '@/lib/services/file-sharing';

interface FakeFileSharingService extends FileSharingService {
  sharedFiles: TextFile[];
}

function downloadFile({ fileName, mimeType, content }: TextFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Keeps each file for tests to read. In a browser it also downloads the file. */
export function createFakeFileSharingService(): FakeFileSharingService {
  const sharedFiles: TextFile[] = [];

  function shareTextFile(file: TextFile): Promise<void> {
    sharedFiles.push(file);
    if (typeof document !== 'undefined') downloadFile(file);
    return Promise.resolve();
  }

  return {
    sharedFiles,
    shareTextFile,
    shareStreamedFile: async (file, writeContent) => {
      const parts: string[] = [];
      await writeContent((text) => parts.push(text));
      await shareTextFile({ ...file, content: parts.join('') });
    },
    deleteSharedFiles: () => sharedFiles.splice(0),
  };
}
