import { useWorkspace } from "../../contexts/WorkspaceContext.js";
import { findSnapPosition } from "../../lib/editing/snap-position.js";

/** Returns a function that moves a position onto a nearby feature while snapping is on. */
export function useSnap() {
  const { mapSource, viewStore, shapeStore, draftStore } = useWorkspace();

  return function snapPosition(position) {
    if (!shapeStore.getState().isSnapping) return position;
    const { camera, visibleLayerIds: layerIds } = viewStore.getState();
    const { draft, layer } = draftStore.getState();
    const snapped = findSnapPosition({
      mapSource,
      layerIds,
      camera,
      position,
      excludedFeatureId: draft?.id,
    });
    return snapped?.slice(0, layer?.hasZ ? 3 : 2) ?? position;
  };
}
