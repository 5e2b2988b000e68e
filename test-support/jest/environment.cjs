const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env.js");

/** React Native's environment, plus the global `nodeHost`: servers and HTTP, which do not work inside the sandbox. */
module.exports = class AppEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeHost = await import("./node-host.js");
  }
};
