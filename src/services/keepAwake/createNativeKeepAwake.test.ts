import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { createNativeKeepAwake } from './createNativeKeepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('the screen stays on until the last holder releases it', () => {
  const keepAwake = createNativeKeepAwake();
  const [releaseFirst, releaseSecond] = [
    keepAwake.acquire(),
    keepAwake.acquire(),
  ];
  expect(activateKeepAwake).toHaveBeenCalled();

  releaseFirst();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  releaseSecond();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
