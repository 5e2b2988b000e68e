import { useStore } from "zustand";

import {
  LocateFixedIcon,
  LocateIcon,
  LocateOffIcon,
} from "../../components/icons.js";
import { MapButton } from "../../components/MapButton.js";
import { useApp } from "../../contexts/AppContext.js";
import { useViewState, useWorkspace } from "../../contexts/WorkspaceContext.js";
import { formatAccuracy } from "../../lib/formatting.js";
import { ACCESS_PROBLEMS } from "../../lib/navigation/describe-location.js";
import { useLocationAccess } from "../hooks/use-location-access.js";

/** Centers the map on the GPS position, and follows it until the user pans. */
export function GpsButton() {
  const { locationStore } = useApp();
  const { viewStore } = useWorkspace();
  const { access, fix, isStale } = useStore(locationStore);
  const isFollowing = useViewState((state) => state.isFollowingGps);
  const requestLocationAccess = useLocationAccess();
  const availableIcon = isFollowing ? LocateFixedIcon : LocateIcon;

  async function followPosition() {
    if (!(await requestLocationAccess())) return;
    viewStore.followGps();
    const currentFix = locationStore.getCurrentFix();
    if (currentFix) viewStore.updateCamera({ center: currentFix.position });
  }

  return (
    <MapButton
      icon={ACCESS_PROBLEMS[access] ? LocateOffIcon : availableIcon}
      label="GPS"
      caption={
        fix?.accuracyMeters && !isStale && formatAccuracy(fix.accuracyMeters)
      }
      isActive={isFollowing}
      onPress={followPosition}
    />
  );
}
