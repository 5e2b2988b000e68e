import { useStore } from "zustand";

import { useApp } from "../../contexts/AppContext.js";
import { useViewState } from "../../contexts/WorkspaceContext.js";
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
  const guidance = {
    distanceMeters,
    bearingDegrees: getBearingDegrees(fix.position, target),
    accuracyMeters: fix.accuracyMeters,
    hasArrived: distanceMeters <= (fix.accuracyMeters ?? 0),
  };
  return { navTarget, guidance };
}
