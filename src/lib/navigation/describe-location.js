import { formatAccuracy } from "../formatting.js";

/** A fix with a larger accuracy radius has "low accuracy". */
export const LOW_ACCURACY_METERS = 50;

/** Says why there are no fixes, for each `access` value that blocks them. */
export const ACCESS_PROBLEMS = {
  denied: {
    title: "Location is not allowed",
    message:
      "Allow Fieldpeg to use your location in the system settings. The map works without it.",
  },
  servicesOff: {
    title: "Location is turned off",
    message:
      "Turn on location in the system settings. The map works without it.",
  },
};

/** Returns a short warning about the location store's state, or null if the fix is good. */
export function describeLocationState({ access, fix, isStale }) {
  if (ACCESS_PROBLEMS[access]) return ACCESS_PROBLEMS[access].title;
  if (access === "approximate")
    return "Approximate location only. Allow precise location in the system settings.";
  if (!fix) return "Waiting for GPS";
  if (isStale) return "GPS signal lost. Showing your last position.";
  if (fix.accuracyMeters > LOW_ACCURACY_METERS)
    return `GPS has low accuracy (${formatAccuracy(fix.accuracyMeters)})`;
  return null;
}
