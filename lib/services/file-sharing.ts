export interface TextFile {
  /** With its extension and no directory. */
  fileName: string;
  mimeType: string;
  content: string;
}

export interface FileSharingService {
  /** Opens the system's share sheet. Resolves when it closes, whether or not the file was sent. */
  shareTextFile: (file: TextFile) => Promise<void>;
  /** Like `shareTextFile`, for content too large for memory, which `writeContent` appends in parts. */
  shareStreamedFile: (
    file: Omit<TextFile, 'content'>,
    writeContent: (append: (text: string) => void) => void | Promise<void>,
  ) => Promise<void>;
  /** Removes the copies that sharing has left on the phone. */
  deleteSharedFiles: () => void;
}
