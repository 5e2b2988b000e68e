import { useStore } from "zustand";

import { useApp } from "../../contexts/AppContext.js";
import { useViewState } from "../../contexts/WorkspaceContext.js";
import { LOW_ACCURACY_METERS } from "../../lib/navigation/describe-location.js";
import {
  getBearingDegrees,
  getDistanceMeters,
} from "../../lib/navigation/great-circle.js";

/** Returns the `navTarget`, and the `guidance` to it, which is null without a current fix. */
export function useGuidance() {
  const navTarget = useViewState((state) => state.navTarget);
  const { fix, isStale } = useStore(useApp().locationStore);
  if (!navTarget || !fix || isStale) return { navTarget, guidance: null };

  const target = [navTarget.lon, navTarget.lat];
  const distanceMeters = getDistanceMeters(fix.position, target);
  const accuracyMeters = fix.accuracyMeters ?? 0;
  const guidance = {
    distanceMeters,
    bearingDegrees: getBearingDegrees(fix.position, target),
    accuracyMeters: fix.accuracyMeters,
    // A fix of low accuracy covers targets that are still streets away.
    hasArrived:
      accuracyMeters <= LOW_ACCURACY_METERS && distanceMeters <= accuracyMeters,
  };
  return { navTarget, guidance };
}
