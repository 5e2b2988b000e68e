import { useWorkspace } from "../../contexts/WorkspaceContext.js";
import { getFeatureTitle } from "../../lib/feature-text.js";
import { getNoteTitle } from "../../lib/notes/note-kinds.js";

/** Returns the title of a feature or note item. */
export function useItemTitle({ type, layerId, record }) {
  const { manifest, getLayer } = useWorkspace();
  if (type === "note") return getNoteTitle(record);
  const layer = getLayer(layerId);
  return layer
    ? getFeatureTitle({ layer, feature: record, keyLists: manifest.keyLists })
    : "Feature of a removed layer";
}
