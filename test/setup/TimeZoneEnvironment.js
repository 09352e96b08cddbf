const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Gives a test file `setTimeZone(name)`. A test's own `process.env` is a copy, so only
 * the environment can assign the real `TZ`, which is what makes Node change zone.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    process.env.TZ = this.initialTimeZone;
    await super.teardown();
  }
};
