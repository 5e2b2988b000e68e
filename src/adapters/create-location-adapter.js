import * as Location from "expo-location";

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Android's default reports a fix only after 100 m of movement.
  distanceInterval: 0,
  timeInterval: 1000,
  mayShowUserSettingsDialog: false,
};

/** Creates the GPS service. */
export function createLocationAdapter() {
  return {
    /** @returns {Promise<"granted" | "approximate" | "servicesOff" | "denied" | "undetermined">} */
    getAccess: async () =>
      resolveAccess(await Location.getForegroundPermissionsAsync()),

    /** Like `getAccess`, after the system's permission prompt where one is due. */
    requestAccess: async () =>
      resolveAccess(await Location.requestForegroundPermissionsAsync()),

    /** Calls `onFix` with `{ position, accuracyMeters, timestampMs }`. Resolves with a function that stops. */
    async watchFixes(onFix) {
      const subscription = await Location.watchPositionAsync(
        WATCH_OPTIONS,
        ({ coords, timestamp }) =>
          onFix({
            position: [coords.longitude, coords.latitude],
            accuracyMeters: coords.accuracy > 0 ? coords.accuracy : null,
            timestampMs: timestamp,
          }),
      );
      return () => subscription.remove();
    },
  };
}

async function resolveAccess(permission) {
  // iOS reports "denied" while location services are off, so they are checked first.
  if (!(await Location.hasServicesEnabledAsync())) return "servicesOff";
  if (!permission.granted) return permission.status;
  const isApproximate =
    permission.android?.accuracy === "coarse" ||
    permission.ios?.accuracy === "reduced";
  return isApproximate ? "approximate" : "granted";
}
