import { File, Paths } from 'expo-file-system';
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

test('removes the previous export', async () => {
  await shareFile('first.gpx');
  await shareFile('second.gpx');
  expect(new File(Paths.cache, 'exports', 'first.gpx').exists).toBe(false);
});
