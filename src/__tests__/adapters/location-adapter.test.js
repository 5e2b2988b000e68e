import * as Location from "expo-location";

import { createLocationAdapter } from "../../adapters/create-location-adapter.js";

jest.mock("expo-location");

async function startWatching() {
  const onFix = jest.fn();
  await createLocationAdapter().watchFixes(onFix);
  const [options, reportLocation] = Location.watchPositionAsync.mock.lastCall;
  return { onFix, options, reportLocation };
}

test.each([
  [{ granted: true, android: { accuracy: "fine" } }, true, "granted"],
  [{ granted: true, android: { accuracy: "coarse" } }, true, "approximate"],
  [{ granted: true, ios: { accuracy: "reduced" } }, true, "approximate"],
  [{ granted: false, status: "denied" }, true, "denied"],
  [{ granted: true }, false, "servicesOff"],
])(
  "the permission %j, with services enabled %j, is %s",
  async (permission, hasServices, expected) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
    Location.hasServicesEnabledAsync.mockResolvedValue(hasServices);
    expect(await createLocationAdapter().getAccess()).toBe(expected);
  },
);

test("asks for a fix every second, with no distance filter and no system dialog", async () => {
  const { options } = await startWatching();
  expect(options).toEqual({
    accuracy: Location.Accuracy.BestForNavigation,
    distanceInterval: 0,
    timeInterval: 1000,
    mayShowUserSettingsDialog: false,
  });
});

test("reports no altitude, and an accuracy of 0 as unknown", async () => {
  const { onFix, reportLocation } = await startWatching();
  reportLocation({
    coords: { longitude: 8, latitude: 48, altitude: 300, accuracy: 0 },
    timestamp: 5,
  });
  expect(onFix).toHaveBeenCalledWith({
    position: [8, 48],
    accuracyMeters: null,
    timestampMs: 5,
  });
});
