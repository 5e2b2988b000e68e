jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock.js"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock.tsx").default,
);
// The router builds links from the app's manifest, which only a native build has.
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  createURL: (path) => `fieldpeg://${path}`,
  addEventListener: () => ({ remove() {} }),
}));

require("react-native-reanimated").setUpTests();
require("@testing-library/react-native").configure({
  asyncUtilTimeout: 20_000,
});

Object.assign(globalThis, {
  Blob: globalThis.nodeHost.Blob,
  FormData: globalThis.nodeHost.FormData,
});

// React captures a stack trace for each element, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;
