import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';

// Android's share sheet can read only the files under the cache directory.
function getExportDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/exports`;
}

/** Returns an unused path that ends in `fileName`, which the recipient sees. */
export async function createExportPath(fileName: string): Promise<string> {
  const directory = `${getExportDirectory()}/${createUuid()}`;
  await BlobUtil.fs.mkdir(directory);
  return `${directory}/${fileName}`;
}

export async function deleteExports(): Promise<void> {
  await BlobUtil.fs.unlink(getExportDirectory());
}

export function getFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}
