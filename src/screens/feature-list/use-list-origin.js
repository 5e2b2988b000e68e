import { useState } from "react";
import { useStore } from "zustand";

import { useApp } from "../../contexts/AppContext.js";
import { useViewState } from "../../contexts/WorkspaceContext.js";
import { getDistanceMeters } from "../../lib/navigation/great-circle.js";
import { useSensor } from "../hooks/use-sensor.js";

/** GPS jitter below this distance must not reorder rows under the user's thumb. */
const REORDER_DISTANCE_METERS = 5;

/** Returns the `position` that a list is sorted from: the user's if `isGps`, or else the map's center. */
export function useListOrigin({ hasGeometry }) {
  const { locationStore } = useApp();
  const fixPosition = useStore(locationStore, ({ fix, isStale }) =>
    isStale ? undefined : fix?.position,
  );
  const mapCenter = useViewState((state) => state.camera.center);
  const latestPosition = fixPosition ?? mapCenter;
  const [position, setPosition] = useState(latestPosition);
  useSensor(locationStore, hasGeometry);
  if (getDistanceMeters(position, latestPosition) > REORDER_DISTANCE_METERS)
    setPosition(latestPosition);
  return { position, isGps: Boolean(fixPosition) };
}
