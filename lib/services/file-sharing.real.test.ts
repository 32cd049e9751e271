import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFileSharingService } from './file-sharing.real';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function shareFile(fileName, content = '<gpx/>') {
  return createFileSharingService().shareTextFile({
    fileName,
    mimeType: 'application/gpx+xml',
    content,
  });
}

test('shares a file that holds the content', async () => {
  await shareFile('run.gpx', 'Longão');
  expect(await new File(shareAsync.mock.lastCall[0]).text()).toBe('Longão');
});

test('passes the MIME type', async () => {
  await shareFile('run.gpx');
  expect(shareAsync.mock.lastCall[1]).toEqual({ mimeType: 'application/gpx+xml' });
});

const JSON_FILE = { fileName: 'account.json', mimeType: 'application/json' };
const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

test('removes the previous export', async () => {
  await shareFile('first.gpx');
  const firstFile = getSharedFile();
  await shareFile('second.gpx');
  expect(firstFile.exists).toBe(false);
});

test('a streamed file keeps its parts when another type is shared between them', async () => {
  await createFileSharingService().shareStreamedFile(JSON_FILE, async (append) => {
    append('[1,');
    await shareFile('run.gpx');
    append('2]');
  });
  expect(await getSharedFile().text()).toBe('[1,2]');
});

test('deleteSharedFiles removes an export', async () => {
  await shareFile('run.gpx');
  createFileSharingService().deleteSharedFiles();
  expect(getSharedFile().exists).toBe(false);
});
