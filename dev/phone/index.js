import { DevSettings, LogBox, Platform } from 'react-native';
import { registerPhoneApp } from '../../src/registerPhoneApp';
import { SORTABLES_WARNING } from '../knownWarnings';
import { createFakeBilling } from '../standIns/createFakeBilling';

// The Android emulator reaches its host's loopback interface at 10.0.2.2.
const DEVELOPMENT_HOST = Platform.OS === 'android' ? '10.0.2.2' : 'localhost';

LogBox.ignoreLogs([SORTABLES_WARNING]);

const billing = createFakeBilling();

for (const status of ['trial', 'active', 'canceled', 'expired']) {
  DevSettings.addMenuItem(`Billing status: ${status}`, () =>
    billing.setStatus(status),
  );
}
for (const code of ['cancelled', 'network', null]) {
  DevSettings.addMenuItem(`Billing failure: ${code ?? 'none'}`, () =>
    billing.setFailure(code),
  );
}

registerPhoneApp({
  billing,
  defaultServerUrl: `http://${DEVELOPMENT_HOST}:8080`,
});
