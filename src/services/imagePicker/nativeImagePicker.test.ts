import { launchImageLibrary } from 'react-native-image-picker';
import { nativeImagePicker } from './nativeImagePicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

function pickWithResponse(response) {
  launchImageLibrary.mockResolvedValue(response);
  return nativeImagePicker.pickImage(512);
}

test('the picker is asked for one scaled photo as base64', async () => {
  await pickWithResponse({ didCancel: true });

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    maxWidth: 512,
    maxHeight: 512,
    quality: 0.9,
    assetRepresentationMode: 'compatible',
    includeBase64: true,
  });
});

test.each([
  ['image/png', 'image/png'],
  ['image/jpeg', 'image/jpeg'],
  ['image/jpg', 'image/jpeg'],
])('a picked %s is reported as %s', async (type, mimeType) => {
  expect(
    await pickWithResponse({ assets: [{ type, base64: 'AAAA' }] }),
  ).toEqual({
    outcome: 'picked',
    image: { base64: 'AAAA', mimeType },
  });
});

test('a GIF is an unsupported format', async () => {
  const response = { assets: [{ type: 'image/gif', base64: 'AAAA' }] };

  expect(await pickWithResponse(response)).toEqual({
    outcome: 'unsupportedFormat',
  });
});

test('a dismissed picker is a cancellation', async () => {
  expect(await pickWithResponse({ didCancel: true })).toEqual({
    outcome: 'cancelled',
  });
});

test('a picker error rejects with its code', async () => {
  await expect(pickWithResponse({ errorCode: 'others' })).rejects.toThrow(
    '"others"',
  );
});
