import {
  useDraftState,
  useWorkspace,
} from "../../contexts/WorkspaceContext.js";
import { getFeatureTitle } from "../../lib/feature-text.js";
import { NOTE_KINDS } from "../../lib/notes/note-kinds.js";

/** Returns what both editors call the draft, or null if there is none. */
export function useDraftTitle() {
  const { keyLists } = useWorkspace().manifest;
  return useDraftState(({ draft, layer }) => {
    if (!draft) return null;
    if (draft.type === "note") return `${NOTE_KINDS[draft.kind].label} note`;
    return draft.base
      ? getFeatureTitle({ layer, feature: draft.base, keyLists })
      : `New in ${layer.name}`;
  });
}
