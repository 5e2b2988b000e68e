import { useEffect, useMemo } from "react";
import { useSharedValue } from "react-native-reanimated";
import { useStore } from "zustand";

import { MapView } from "../../components/map/MapView.js";
import { colors } from "../../components/theme.js";
import { useApp } from "../../contexts/AppContext.js";
import { useViewState, useWorkspace } from "../../contexts/WorkspaceContext.js";
import { getMetersPerDp } from "../../lib/map/camera.js";
import { getDistanceMeters } from "../../lib/navigation/great-circle.js";
import { useShapeGestures } from "../geometry-editor/use-shape-gestures.js";
import { useSensor } from "../hooks/use-sensor.js";
import { useBrowsingGestures } from "./use-browsing-gestures.js";
import { useMapOverlays } from "./use-map-overlays.js";

/** Recentering redraws the layers, so GPS jitter below this distance moves only the marker. */
const FOLLOW_TOLERANCE_DP = 16;

/** Connects MapView to the open project. Taps do nothing while a form is open. */
export function ProjectMap({ isFormOpen }) {
  const { mapSource, viewStore } = useWorkspace();
  const camera = useViewState((state) => state.camera);
  const layerIds = useViewState((state) => state.visibleLayerIds);
  const { fix, isStale } = useStore(useApp().locationStore);
  const currentFix = isStale ? null : fix;
  const overlays = useMapOverlays(currentFix);
  const headingDegrees = useCompassHeading();
  const browsingGestures = useBrowsingGestures();
  const shapeGestures = useShapeGestures();
  const marker = useMemo(
    () => fix && { ...fix, isStale, color: colors.gps },
    [fix, isStale],
  );
  useFollowFix(currentFix);

  return (
    <MapView
      source={mapSource}
      layerIds={layerIds}
      camera={camera}
      headingDegrees={headingDegrees}
      overlays={overlays}
      marker={marker}
      onViewportChange={viewStore.setViewport}
      onCameraChange={(nextCamera, options) =>
        options?.isRotation
          ? viewStore.updateCamera({ bearing: nextCamera.bearing })
          : viewStore.moveCamera(nextCamera)
      }
      {...(!isFormOpen && (shapeGestures ?? browsingGestures))}
    />
  );
}

/** Returns the heading as a shared value, so that a reading causes no render; null while north is up. */
function useCompassHeading() {
  const { headingStore } = useWorkspace();
  const isFollowingCompass = useViewState((state) => state.isFollowingCompass);
  const heading = useSharedValue(0);
  useSensor(headingStore, isFollowingCompass);
  useEffect(
    () =>
      headingStore.subscribe(
        ({ headingDegrees }) =>
          headingDegrees !== null && heading.set(headingDegrees),
      ),
    [headingStore, heading],
  );
  return isFollowingCompass ? heading : null;
}

function useFollowFix(fix) {
  const { viewStore } = useWorkspace();
  const isFollowingGps = useViewState((state) => state.isFollowingGps);
  useEffect(() => {
    if (!isFollowingGps || !fix) return;
    const { camera } = viewStore.getState();
    if (
      getDistanceMeters(camera.center, fix.position) >
      FOLLOW_TOLERANCE_DP * getMetersPerDp(camera)
    ) {
      viewStore.updateCamera({ center: fix.position });
    }
  }, [viewStore, isFollowingGps, fix]);
}
