import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

// expo-file-system runs on the in-memory native module that it ships for jest-expo.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function stubPickedFile(text) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  copy.create({ intermediates: true });
  copy.write(text);
  const assets = [{ uri: copy.uri, name: 'evenkeel.json' }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  return copy;
}

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

afterEach(() => {
  jest.restoreAllMocks();
  new Directory(Paths.cache).list().forEach((entry) => entry.delete());
});

test('lists no cached file on a new install', async () => {
  expect(await files.listCachedFiles()).toEqual([]);
});

test('reads back a cached file', async () => {
  await files.writeCachedFile('daily-1.json', '{"name":"Zoë 🙂"}');

  expect(await files.readCachedFile('daily-1.json')).toBe('{"name":"Zoë 🙂"}');
});

test('lists the cached files that remain after a removal', async () => {
  await files.writeCachedFile('daily-1.json', '{}');
  await files.writeCachedFile('daily-2.json', '{}');

  await files.removeCachedFile('daily-1.json');

  expect(await files.listCachedFiles()).toEqual(['daily-2.json']);
});

test('a failed write leaves no file under the requested name', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('Disk is full');
  });

  await expect(files.writeCachedFile('daily-1.json', '{}')).rejects.toThrow('Disk is full');

  expect(await files.listCachedFiles()).not.toContain('daily-1.json');
});

test('shares a JSON file that holds the text', async () => {
  await files.shareFile('evenkeel.json', '{}');

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/evenkeel\.json$/), {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
  expect(await getSharedFile().text()).toBe('{}');
});

test.each([
  ['the next share', () => files.shareFile('second.json', '{}')],
  ['removeTemporaryFiles', () => files.removeTemporaryFiles()],
])('%s removes the shared file', async (_description, runOperation) => {
  await files.shareFile('first.json', '{}');
  const sharedFile = getSharedFile();

  await runOperation();

  expect(sharedFile.exists).toBe(false);
});

test.each([
  [4, '1234'],
  [3, null],
])('with a limit of %d bytes, a picked file of 4 bytes has the text %s', async (limit, text) => {
  stubPickedFile('1234');

  expect(await files.pickFile(limit)).toEqual({ name: 'evenkeel.json', text });
});

test("removes the picker's copy", async () => {
  const copy = stubPickedFile('{}');

  await files.pickFile(100);

  expect(copy.exists).toBe(false);
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile(100)).toBeNull();
});
