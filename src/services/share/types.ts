/** Each method opens the share sheet, and resolves if it is dismissed too. */
export interface ShareService {
  shareFile(file: { uri: string; mimeType: string }): Promise<void>;
  /** `base64` has no data URI prefix, and `fileName` has no extension. */
  sharePng(image: { base64: string; fileName: string }): Promise<void>;
  shareText(content: { message: string; url?: string }): Promise<void>;
}
