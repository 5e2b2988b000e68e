const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env.js");

module.exports = class extends ReactNativeEnvironment {};
