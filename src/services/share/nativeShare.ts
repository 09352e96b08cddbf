import BlobUtil from 'react-native-blob-util';
import Share, { type ShareOptions } from 'react-native-share';
import { createExportPath, getFileUri } from '../exportFiles';
import type { ShareService } from './types';

async function openShareSheet(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false });
}

export const nativeShare: ShareService = {
  shareFile: ({ uri, mimeType }) =>
    openShareSheet({ url: uri, type: mimeType }),

  // The library names a base64 attachment differently on each platform.
  async sharePng({ base64, fileName }) {
    const path = await createExportPath(`${fileName}.png`);
    await BlobUtil.fs.writeFile(path, base64, 'base64');
    await openShareSheet({ url: getFileUri(path), type: 'image/png' });
  },

  shareText: openShareSheet,
};
