import * as ScreenOrientation from "expo-screen-orientation";
import { Accelerometer, DeviceMotion, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";

const READING_INTERVAL_MS = 60;
const ROTATION_INTERVAL_MS = 250;

const IOS_ROTATION_DEGREES = new Map([
  [ScreenOrientation.Orientation.LANDSCAPE_RIGHT, 90],
  [ScreenOrientation.Orientation.PORTRAIT_DOWN, 180],
  [ScreenOrientation.Orientation.LANDSCAPE_LEFT, 270],
]);

/** Creates the compass service. Its readings are the same on both platforms. */
export function createCompassAdapter() {
  return {
    isAvailable: () => Magnetometer.isAvailableAsync(),

    /**
     * Calls `onReading` with `{ magneticField, upVector, screenRotationDegrees }`:
     * two vectors in the device's axes, and the device's counter-clockwise
     * rotation from its natural orientation. Returns a function that stops.
     */
    watchReadings(onReading) {
      // iOS reports gravity, and Android the force that opposes it.
      const upSign = Platform.OS === "ios" ? -1 : 1;
      let upVector = null;
      let screenRotationDegrees = 0;

      Accelerometer.setUpdateInterval(READING_INTERVAL_MS);
      Magnetometer.setUpdateInterval(READING_INTERVAL_MS);
      const subscriptions = [
        watchScreenRotation((degrees) => {
          screenRotationDegrees = degrees;
        }),
        Accelerometer.addListener(({ x, y, z }) => {
          upVector = [x * upSign, y * upSign, z * upSign];
        }),
        Magnetometer.addListener(({ x, y, z }) => {
          if (upVector)
            onReading({
              magneticField: [x, y, z],
              upVector,
              screenRotationDegrees,
            });
        }),
      ];
      return () =>
        subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

function watchScreenRotation(onRotation) {
  if (Platform.OS === "android") {
    // Sensor axes follow the natural orientation, which is landscape on many
    // tablets. Only DeviceMotion reports the display's rotation relative to it.
    DeviceMotion.setUpdateInterval(ROTATION_INTERVAL_MS);
    return DeviceMotion.addListener(({ orientation }) =>
      onRotation(orientation),
    );
  }
  const reportOrientation = (orientation) =>
    onRotation(IOS_ROTATION_DEGREES.get(orientation) ?? 0);
  ScreenOrientation.getOrientationAsync().then(reportOrientation);
  return ScreenOrientation.addOrientationChangeListener(({ orientationInfo }) =>
    reportOrientation(orientationInfo.orientation),
  );
}
