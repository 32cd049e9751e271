import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharingService } from './file-sharing';

export function createFileSharingService(): FileSharingService {
  return {
    shareTextFile: async ({ fileName, mimeType, content }) => {
      // The receiving app can read the file after the sheet closes, so the next export removes it.
      const directory = new Directory(Paths.cache, 'exports');
      if (directory.exists) directory.delete();
      directory.create();
      const file = new File(directory, fileName);
      file.create();
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
