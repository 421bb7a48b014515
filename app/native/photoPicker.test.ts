import { writeFile } from 'node:fs/promises';
import { launchImageLibrary } from 'react-native-image-picker';
import {
  CachesDirectoryPath,
  listFileNames,
  setUpContainer,
} from '../../test/native/fakeFileSystem';
import { photoPicker } from './photoPicker';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../test/native/fakeFileSystem'));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const launchPicker = jest.mocked(launchImageLibrary);

setUpContainer();

test('moves the picked photo into private storage as image/jpeg', async () => {
  const pickedPath = `${CachesDirectoryPath}/picked.jpg`;
  await writeFile(pickedPath, 'pixels');
  launchPicker.mockResolvedValue({
    assets: [{ uri: `file://${pickedPath}`, type: 'image/jpg', width: 640 }],
  });

  const photo = await photoPicker.pickPhoto();

  expect(photo).toMatchObject({ mimeType: 'image/jpeg', sizeBytes: 6 });
  expect(await listFileNames()).toEqual([photo?.uri]);
});

test('requests a quality that forces re-encoding', async () => {
  launchPicker.mockResolvedValue({ didCancel: true });
  await photoPicker.pickPhoto();
  expect(launchPicker.mock.lastCall?.[0].quality).toBeLessThan(1);
});

test('returns null when the user cancels', async () => {
  launchPicker.mockResolvedValue({ didCancel: true });
  expect(await photoPicker.pickPhoto()).toBeNull();
});

test('rejects when the library resolves with an errorCode', async () => {
  launchPicker.mockResolvedValue({ errorCode: 'others', errorMessage: 'Cannot re-encode' });
  await expect(photoPicker.pickPhoto()).rejects.toThrow('"others": Cannot re-encode');
});

test.each([
  ['no asset', []],
  ['an asset of width 0', [{ uri: 'file:///missing.jpg', width: 0 }]],
])('rejects a response with %s', async (_description, assets) => {
  launchPicker.mockResolvedValue({ assets });
  await expect(photoPicker.pickPhoto()).rejects.toThrow('no decodable image');
});
