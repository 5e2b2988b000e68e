import { useMapNavigation } from "../hooks/use-map-navigation.js";

/** Returns a function that shows an unsynced item on the map; undefined if it is deleted or its layer is gone. */
export function useShowPendingItem(item) {
  const { showOnMap } = useMapNavigation();
  const { deleted, geometry } = item.record;
  const canShow = !deleted && (item.type === "note" || item.layerId);
  return canShow ? () => showOnMap({ item, geometry }) : undefined;
}
