import { registerPhoneApp } from './src/registerPhoneApp';
import { unavailableBilling } from './src/services/billing/unavailableBilling';

registerPhoneApp({ billing: unavailableBilling });
