const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Keeps Node's network globals, which Expo's setup replaces with stubs, for `setup-mobile.ts`. */
module.exports = class MobileEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeGlobals = { fetch, TextDecoder, URL, URLSearchParams };
  }
};
