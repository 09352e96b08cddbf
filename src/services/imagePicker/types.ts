export interface PickedImage {
  /** The file's bytes, with no data URI prefix. */
  base64: string;
  mimeType: 'image/png' | 'image/jpeg';
}

export type ImagePickResult =
  | { outcome: 'picked'; image: PickedImage }
  | { outcome: 'cancelled' }
  | { outcome: 'unsupportedFormat' };

export interface ImagePickerService {
  /** Opens the photo library and scales the choice to fit `maxSidePixels`. */
  pickImage(maxSidePixels: number): Promise<ImagePickResult>;
}
