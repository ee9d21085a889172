import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { phoneFiles } from '../files';

// The jest-expo presets back expo-file-system with an in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getLastSharedFile = () => new File(jest.mocked(shareAsync).mock.lastCall![0]);

async function* streamChunks(...chunks: string[]) {
  yield* chunks;
}

function createCacheFile(path: string, text = '') {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

test('shareText concatenates the chunks into one file', async () => {
  await phoneFiles.shareText('diary.csv', streamChunks('Müsli,', '25 µg'));
  expect(await getLastSharedFile().text()).toBe('Müsli,25 µg');
});

test('shareText overwrites an earlier file of the same name', async () => {
  await phoneFiles.shareText('diary.csv', streamChunks('an earlier, longer export'));
  await phoneFiles.shareText('diary.csv', streamChunks('short'));
  expect(await getLastSharedFile().text()).toBe('short');
});

test('shareText passes the MIME type of the extension', async () => {
  await phoneFiles.shareText('diary.csv', streamChunks(''));
  expect(shareAsync).toHaveBeenLastCalledWith(expect.anything(), { mimeType: 'text/csv' });
});

test('shareFile renames the source file', async () => {
  await phoneFiles.shareFile('report.pdf', createCacheFile('Print/0F3A.pdf', '%PDF').uri);
  expect(getLastSharedFile().name).toBe('report.pdf');
  expect(await getLastSharedFile().text()).toBe('%PDF');
});

test('pick returns the size and content when the picker omits the size', async () => {
  jest.mocked(getDocumentAsync).mockImplementationOnce(async () => {
    const { uri } = createCacheFile('DocumentPicker/77.json', '{}');
    return { canceled: false, assets: [{ uri, name: 'backup.json', lastModified: 0 }] };
  });
  const file = await phoneFiles.pick();
  expect(file).toMatchObject({ name: 'backup.json', size: 2 });
  expect(Buffer.from(await file!.bytes()).toString()).toBe('{}');
});

test('pick returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await phoneFiles.pick()).toBeNull();
});

test('clear deletes exported, printed and picked files', async () => {
  await phoneFiles.shareText('diary.json', streamChunks('{}'));
  const files = [
    getLastSharedFile(),
    createCacheFile('Print/1.pdf'),
    createCacheFile('DocumentPicker/2.json'),
  ];
  await phoneFiles.clear();
  expect(files.map((file) => file.exists)).toEqual([false, false, false]);
});

test.each(['Camera', 'ImagePicker', 'ImageManipulator'])(
  'clear deletes a photo left in the %s cache',
  async (directoryName) => {
    const photo = createCacheFile(`${directoryName}/lunch.jpg`);
    await phoneFiles.clear();
    expect(photo.exists).toBe(false);
  }
);

test('clear keeps unrelated cache files', async () => {
  const font = createCacheFile('Inter.ttf');
  await phoneFiles.clear();
  expect(font.exists).toBe(true);
});
