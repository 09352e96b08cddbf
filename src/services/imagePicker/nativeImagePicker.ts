import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePickerService, PickedImage } from './types';

// iOS reports a JPEG as image/jpg.
const MIME_TYPES: Record<string, PickedImage['mimeType']> = {
  'image/png': 'image/png',
  'image/jpeg': 'image/jpeg',
  'image/jpg': 'image/jpeg',
};

export const nativeImagePicker: ImagePickerService = {
  async pickImage(maxSidePixels) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: maxSidePixels,
      maxHeight: maxSidePixels,
      // Below 1, iOS encodes a HEIC photo as JPEG even if it needs no scaling.
      quality: 0.9,
      assetRepresentationMode: 'compatible',
      includeBase64: true,
    });
    if (response.errorCode) {
      throw new Error(
        `launchImageLibrary failed with "${response.errorCode}": ${response.errorMessage}`,
      );
    }
    const asset = response.assets?.[0];
    if (!asset) {
      return { outcome: 'cancelled' };
    }
    const mimeType = MIME_TYPES[asset.type ?? ''];
    if (!mimeType || !asset.base64) {
      return { outcome: 'unsupportedFormat' };
    }
    return { outcome: 'picked', image: { base64: asset.base64, mimeType } };
  },
};
