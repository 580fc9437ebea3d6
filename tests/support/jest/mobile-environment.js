const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { restrictRetries } = require('./emulator-faults');
const { setProcessTimeZone } = require('./process-time-zone');

module.exports = class MobileEnvironment extends ReactNativeEnvironment {
  #timeouts = [];

  constructor(config, context) {
    super(config, context);
    // Expo's setup replaces these with stubs; `setup-mobile.ts` restores them.
    this.global.nodeGlobals = { fetch, TextDecoder, URL, URLSearchParams };
    this.global.setProcessTimeZone = setProcessTimeZone;
    this.global.setTimeout = (...parameters) => {
      const timeout = setTimeout(...parameters);
      this.#timeouts.push(timeout);
      return timeout;
    };
  }

  handleTestEvent(event) {
    return restrictRetries(event, this.global);
  }

  /**
   * Pending timeouts end with the file, as they do with a phone's process: Firebase Auth, for one,
   * never clears the timeout of a failed request. Jest still reports a leaked interval or socket.
   */
  async teardown() {
    for (const timeout of this.#timeouts.splice(0)) clearTimeout(timeout);
    await super.teardown();
  }
};
