export interface TextFile {
  /** With its extension and no directory. */
  fileName: string;
  mimeType: string;
  content: string;
}

export interface FileSharingService {
  /** Opens the system's share sheet. Resolves when it closes, whether or not the file was sent. */
  shareTextFile: (file: TextFile) => Promise<void>;
}
