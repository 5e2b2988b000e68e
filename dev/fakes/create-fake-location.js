const FIX_INTERVAL_MS = 1000;

/** Creates a GPS that, like a phone's, falls silent when the signal or the access is lost. */
export function createFakeLocation(conditions) {
  let wasAccessRequested = false;

  async function getAccess() {
    const { locationAccess } = conditions.getState();
    return wasAccessRequested || locationAccess === "servicesOff"
      ? locationAccess
      : "undetermined";
  }

  return {
    getAccess,

    requestAccess() {
      wasAccessRequested = true;
      return getAccess();
    },

    async watchFixes(onFix) {
      function reportFix() {
        const { locationAccess, position, accuracyMeters } =
          conditions.getState();
        if (
          !position ||
          locationAccess === "denied" ||
          locationAccess === "servicesOff"
        )
          return;
        onFix({
          position,
          accuracyMeters:
            locationAccess === "approximate" ? 2000 : accuracyMeters,
          timestampMs: Date.now(),
        });
      }
      const timer = setInterval(reportFix, FIX_INTERVAL_MS);
      const unsubscribe = conditions.subscribe(reportFix);
      reportFix();
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
  };
}
