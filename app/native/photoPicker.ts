import { moveFile } from '@dr.pogodin/react-native-fs';
import { launchImageLibrary, type ImageLibraryOptions } from 'react-native-image-picker';
import type { PhotoPicker } from '../ports/photoPicker';
import { allocateFile, describeFile } from './localFiles';

const MAX_EDGE_PIXELS = 2048;

// A `quality` below 1 forces re-encoding, which drops the location metadata. The library's patch
// makes the output a JPEG for every input format.
const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  selectionLimit: 1,
  maxWidth: MAX_EDGE_PIXELS,
  maxHeight: MAX_EDGE_PIXELS,
  quality: 0.8,
};

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) {
      return null;
    }
    if (errorCode) {
      throw new Error(`launchImageLibrary failed with code "${errorCode}": ${errorMessage ?? ''}`);
    }
    const asset = assets?.[0];
    // iOS reports an image that it could not download or decode as an asset of width 0.
    if (!asset?.uri || !asset.width) {
      throw new Error('launchImageLibrary returned no decodable image');
    }
    const { uri, path } = await allocateFile('jpg');
    await moveFile(asset.uri, path);
    return describeFile(uri, 'image/jpeg');
  },
};
