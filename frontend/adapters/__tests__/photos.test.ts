import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';

import { phonePhotos } from '../photos';

const RESIZED_URI = 'file:///cache/resized.jpg';
const STORED_URI = 'file:///documents/meal-photos/lunch.jpg';

/** The URIs of the files that exist in the fake file system. */
const mockFiles = new Set<string>();

jest.mock('expo-file-system', () => {
  class FakeEntry {
    uri: string;
    constructor(...parts: (string | FakeEntry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    get exists() {
      return [...mockFiles].some((uri) => uri.startsWith(this.uri));
    }
    create() {}
    delete() {
      for (const uri of mockFiles) if (uri.startsWith(this.uri)) mockFiles.delete(uri);
    }
    async move(destination: FakeEntry) {
      mockFiles.delete(this.uri);
      mockFiles.add(destination.uri);
    }
  }
  const Paths = {
    document: new FakeEntry('file:///documents'),
    cache: new FakeEntry('file:///cache'),
    basename: jest.requireActual('node:path').basename,
  };
  return { File: FakeEntry, Directory: FakeEntry, Paths };
});
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

/** Saves `sourceUri` as lunch.jpg, and returns the manipulator's `resize` mock. */
async function savePhoto(sourceUri: string, size = { width: 4000, height: 3000 }) {
  const image = { ...size, release: jest.fn(), saveAsync: async () => ({ uri: RESIZED_URI }) };
  const resize = jest.fn().mockReturnThis();
  const context = { resize, release: jest.fn(), renderAsync: async () => image };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  mockFiles.add(sourceUri).add(RESIZED_URI);
  await phonePhotos.saveResizedCopy(sourceUri, 'lunch.jpg');
  return resize;
}

beforeEach(() => mockFiles.clear());

test.each([
  [{ width: 4000, height: 3000 }, { width: 1024 }],
  [{ width: 3000, height: 4000 }, { height: 1024 }],
  [{ width: 640, height: 480 }, { width: 640 }],
])('an image of %j is resized to %j', async (size, expected) => {
  const resize = await savePhoto('file:///cache/capture.jpg', size);

  expect(resize).toHaveBeenCalledWith(expected);
});

test('saving a capture leaves no copy in the cache directory', async () => {
  await savePhoto('file:///cache/capture.jpg');

  expect([...mockFiles]).toEqual([STORED_URI]);
});

test('saving a library photo does not delete the original', async () => {
  await savePhoto('file:///library/original.jpg');

  expect(mockFiles).toContain('file:///library/original.jpg');
});

test('deleteAllFiles removes stored photos', async () => {
  await savePhoto('file:///cache/capture.jpg');
  expect(await phonePhotos.resolveUri('lunch.jpg')).toBe(STORED_URI);

  await phonePhotos.deleteAllFiles();

  expect(await phonePhotos.resolveUri('lunch.jpg')).toBeNull();
});

test('a file name that contains a path resolves inside the photo directory', async () => {
  mockFiles.add(STORED_URI);

  expect(await phonePhotos.resolveUri('../other/lunch.jpg')).toBe(STORED_URI);
});

test('a cancelled picker returns null', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await phonePhotos.pickPhoto()).toBeNull();
});

test('listing recent photos never prompts for permission', async () => {
  (getPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  expect(await phonePhotos.listRecentPhotos(12)).toBeNull();
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});
