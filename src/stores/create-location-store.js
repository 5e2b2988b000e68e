import { createStore } from "zustand/vanilla";

import { createSensorSwitch } from "./create-sensor-switch.js";

const MAX_FIX_AGE_MS = 10_000;
const CHECK_INTERVAL_MS = 2000;

/** Returns whether an `access` value lets the app receive fixes. */
export function canReceiveFixes(access) {
  return access === "granted" || access === "approximate";
}

/**
 * Creates the store of the GPS state: `access`, the last `fix`, and whether
 * that fix `isStale`. Neither platform reports signal loss, so fixes expire by age.
 */
export function createLocationStore({ location, system }) {
  const store = createStore(() => ({
    access: "undetermined",
    fix: null,
    isStale: false,
  }));
  let checkRunningSensor = null;

  /** Returns the last fix, or null if it has expired. */
  function getCurrentFix() {
    const { fix } = store.getState();
    return fix && !isExpired(fix) ? fix : null;
  }

  function watchFixes() {
    let isFirstFix = true;
    return location.watchFixes((reportedFix) => {
      // Only the first fix can come from a cache. Later ones are timed on
      // arrival, since GPS time and a manually set clock may disagree.
      const fix = isFirstFix
        ? reportedFix
        : { ...reportedFix, timestampMs: Date.now() };
      isFirstFix = false;
      store.setState({ fix, isStale: isExpired(fix) });
    });
  }

  function startSensor() {
    let isRunning = true;
    let subscription = null;

    function stopFixes() {
      subscription?.then((stopWatching) => stopWatching?.());
      subscription = null;
    }

    async function checkSensor() {
      const { fix, isStale: wasStale } = store.getState();
      const isStale = fix !== null && isExpired(fix);
      store.setState({ isStale });
      // On iOS a Core Location error ends the subscription, so it is renewed when the fix expires.
      // Only once: restarting the receiver repeatedly would delay a cold fix.
      if (isStale && !wasStale) stopFixes();
      const access = await location.getAccess();
      if (!isRunning) return;
      store.setState({ access });
      if (!canReceiveFixes(access)) {
        stopFixes();
        return;
      }
      subscription ??= watchFixes().catch(() => {
        // Access was lost in between. The next check shows that, or subscribes again.
        subscription = null;
      });
    }

    checkRunningSensor = checkSensor;
    checkSensor();
    const timer = setInterval(
      () => getCurrentFix() ?? checkSensor(),
      CHECK_INTERVAL_MS,
    );
    return () => {
      isRunning = false;
      checkRunningSensor = null;
      clearInterval(timer);
      stopFixes();
    };
  }

  return {
    ...store,
    getCurrentFix,
    retainSensor: createSensorSwitch({ system, startSensor }),

    /** Shows the system's permission prompt where one is due. Resolves with the access. */
    async requestAccess() {
      const access = await location.requestAccess();
      store.setState({ access });
      await checkRunningSensor?.();
      return access;
    },
  };
}

function isExpired(fix) {
  return Math.abs(Date.now() - fix.timestampMs) > MAX_FIX_AGE_MS;
}
