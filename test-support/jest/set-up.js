jest.mock("react-native-worklets", () =>
  require("react-native-worklets/lib/module/mock.js"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock.tsx").default,
);

require("react-native-reanimated").setUpTests();
