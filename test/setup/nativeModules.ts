import { configure } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

// Reanimated's useScrollOffset needs a native view tag, which the mock does not have.
ScrollView.prototype.getScrollableNode = () => 1;

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-haptic-feedback', () => {
  const haptics = { trigger: jest.fn(), triggerPattern: jest.fn() };
  return { __esModule: true, default: haptics, ...haptics };
});
jest.mock('react-native-edge-to-edge', () => ({ SystemBars: () => null }));
