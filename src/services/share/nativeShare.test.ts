import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import { nativeShare } from './nativeShare';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, mkdir: jest.fn(), writeFile: jest.fn() },
}));
jest.mock('uuid', () => ({ v4: () => 'id' }));

test('a file is shared with its type, and dismissal is not a failure', async () => {
  await nativeShare.shareFile({
    uri: 'file:///a.pdf',
    mimeType: 'application/pdf',
  });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///a.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('a PNG is written to the cache and shared as a named file', async () => {
  await nativeShare.sharePng({ base64: 'iVBORw0K', fileName: 'Line up' });

  expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith(
    '/cache/exports/id/Line up.png',
    'iVBORw0K',
    'base64',
  );
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/exports/id/Line%20up.png',
    type: 'image/png',
    failOnCancel: false,
  });
});

test('a link is shared with its message', async () => {
  const content = { message: 'Rondo', url: 'https://club.example/open/1' };

  await nativeShare.shareText(content);

  expect(Share.open).toHaveBeenLastCalledWith({
    ...content,
    failOnCancel: false,
  });
});
