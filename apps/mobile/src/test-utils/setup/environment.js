const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    // Bytes from Node's crypto and fetch must pass `instanceof` inside the sandbox.
    Object.assign(this.global, { ArrayBuffer, Uint8Array });
    this.global.outsideJest = {
      // The presets replace these with React Native's, which reach no server.
      globals: { fetch, Headers, Request, Response, Blob, AbortController, AbortSignal },
      // A native addon loads once in a process, so it cannot live in Jest's module registry.
      require,
    };
  }
};
