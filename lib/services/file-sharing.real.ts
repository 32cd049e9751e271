import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharingService } from './file-sharing';

const EXPORT_DIRECTORY_NAME = 'exports';

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

const shareStreamedFile: FileSharingService['shareStreamedFile'] = async (
  { fileName, mimeType },
  writeContent,
) => {
  // The receiving app can read the file after the sheet closes, so the next export removes it.
  // Each file type has its own directory, since one can be shared while another is being written.
  const fileType = Paths.extname(fileName).slice(1);
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, fileType);
  deleteDirectory(directory);
  directory.create({ intermediates: true });
  const file = new File(directory, fileName);
  file.create();
  try {
    await writeContent((text) => file.write(text, { append: true }));
  } catch (error) {
    // A partial file would keep a full disk full.
    deleteDirectory(directory);
    throw error;
  }
  await shareAsync(file.uri, { mimeType });
};

export function createFileSharingService(): FileSharingService {
  return {
    shareStreamedFile,
    shareTextFile: (file) => shareStreamedFile(file, (append) => append(file.content)),
    deleteSharedFiles: () => deleteDirectory(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME)),
  };
}
