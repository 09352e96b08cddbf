import type {
  ImagePickerService,
  PickedImage,
} from '../../src/services/imagePicker/types';

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

function encodeScaled(
  bitmap: ImageBitmap,
  mimeType: PickedImage['mimeType'],
  maxSidePixels: number,
): PickedImage {
  const longestSide = Math.max(bitmap.width, bitmap.height);
  const scale = Math.min(1, maxSidePixels / longestSide);
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(bitmap.width * scale);
  canvas.height = Math.ceil(bitmap.height * scale);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const base64 = canvas.toDataURL(mimeType).replace(/^data:[^,]*,/, '');
  return { base64, mimeType };
}

export const browserImagePicker: ImagePickerService = {
  async pickImage(maxSidePixels) {
    const file = await chooseFile();
    if (!file) {
      return { outcome: 'cancelled' };
    }
    if (file.type !== 'image/png' && file.type !== 'image/jpeg') {
      return { outcome: 'unsupportedFormat' };
    }
    const bitmap = await createImageBitmap(file);
    const image = encodeScaled(bitmap, file.type, maxSidePixels);
    return { outcome: 'picked', image };
  },
};
