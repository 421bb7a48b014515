import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import {
  CachesDirectoryPath,
  listFileNames,
  mkdir,
  setUpContainer,
  unlink,
} from '../../test/native/fakeFileSystem';
import { allocateFile, localFileStore } from './localFiles';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/native/fakeFileSystem'));

setUpContainer();

async function createFile(contents = 'audio') {
  const { uri, path } = await allocateFile('m4a');
  await writeFile(path, contents);
  return uri;
}

test('a uri does not contain the path of the app container', async () => {
  expect(await createFile()).toMatch(/^[\w-]+\.m4a$/);
});

test('the media directory is excluded from backup', async () => {
  await createFile();
  expect(mkdir).toHaveBeenCalledWith(expect.stringMatching(/\/media$/), {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('resolveUrl returns a file URL of the contents', async () => {
  const url = await localFileStore.resolveUrl(await createFile('hello'));
  expect(await readFile(fileURLToPath(url), 'utf8')).toBe('hello');
});

test('deleteFile deletes only the given file', async () => {
  const [deletedUri, keptUri] = [await createFile(), await createFile()];
  await localFileStore.deleteFile(deletedUri);
  expect(await listFileNames()).toEqual([keptUri]);
});

test('deleteFile succeeds for a missing file', async () => {
  await expect(localFileStore.deleteFile('missing.m4a')).resolves.toBeUndefined();
});

test('deleteFile rejects if the file remains', async () => {
  unlink.mockRejectedValueOnce(new Error('EACCES'));
  await expect(localFileStore.deleteFile(await createFile())).rejects.toThrow('EACCES');
});

test('deleteAllFiles deletes media and cached images', async () => {
  await createFile();
  await writeFile(`${CachesDirectoryPath}/received-photo`, 'pixels');
  await localFileStore.deleteAllFiles();
  expect(await listFileNames()).toEqual([]);
});

test('a file can be created after deleteAllFiles', async () => {
  await localFileStore.deleteAllFiles();
  const uri = await createFile();
  expect(await listFileNames()).toEqual([uri]);
});
