import { useStore } from "zustand";

import { Badge } from "../../components/Badge.js";
import { useApp } from "../../contexts/AppContext.js";
import { useViewState, useWorkspace } from "../../contexts/WorkspaceContext.js";
import { describeLocationState } from "../../lib/navigation/describe-location.js";

/** Warns about the GPS once the user relies on it, and about a disturbed compass. */
export function SensorHints() {
  const location = useStore(useApp().locationStore);
  const isCompassDisturbed = useStore(
    useWorkspace().headingStore,
    (state) => state.isDisturbed,
  );
  const isFollowingGps = useViewState((state) => state.isFollowingGps);
  const locationHint =
    (isFollowingGps || location.fix !== null) &&
    describeLocationState(location);
  return (
    <>
      {locationHint && <Badge tone="warning" label={locationHint} />}
      {isCompassDisturbed && (
        <Badge
          tone="warning"
          label="Compass disturbed. Move away from metal."
        />
      )}
    </>
  );
}
