import * as ScreenOrientation from "expo-screen-orientation";
import { Accelerometer, DeviceMotion, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";

import { createCompassAdapter } from "../../adapters/create-compass-adapter.js";

jest.mock("expo-screen-orientation");
jest.mock("expo-sensors", () => ({
  Accelerometer: { setUpdateInterval: jest.fn() },
  DeviceMotion: { setUpdateInterval: jest.fn() },
  Magnetometer: { setUpdateInterval: jest.fn() },
}));

/** Watches a phone that lies face up, turned 90° counter-clockwise, as this platform reports it. */
async function watchLandscapePhone() {
  const subscription = { remove: jest.fn() };
  for (const sensor of [Accelerometer, DeviceMotion, Magnetometer])
    sensor.addListener = jest.fn(() => subscription);
  ScreenOrientation.addOrientationChangeListener.mockReturnValue(subscription);
  ScreenOrientation.getOrientationAsync.mockResolvedValue(
    ScreenOrientation.Orientation.LANDSCAPE_RIGHT,
  );
  const onReading = jest.fn();
  const stopWatching = createCompassAdapter().watchReadings(onReading);
  await Promise.resolve();

  const emitEvent = (sensor, event) =>
    sensor.addListener.mock.lastCall?.[0](event);
  emitEvent(DeviceMotion, { orientation: 90 });
  emitEvent(Accelerometer, { x: 0, y: 0, z: Platform.OS === "ios" ? -1 : 1 });
  emitEvent(Magnetometer, { x: 21, y: 0, z: -44 });
  return { reading: onReading.mock.lastCall[0], subscription, stopWatching };
}

test("the up vector of a face-up phone points out of its screen", async () => {
  expect((await watchLandscapePhone()).reading.upVector[2]).toBe(1);
});

test("a reading carries the screen's rotation", async () => {
  expect((await watchLandscapePhone()).reading.screenRotationDegrees).toBe(90);
});

test("stopping removes all three subscriptions", async () => {
  const { subscription, stopWatching } = await watchLandscapePhone();
  stopWatching();
  expect(subscription.remove).toHaveBeenCalledTimes(3);
});
