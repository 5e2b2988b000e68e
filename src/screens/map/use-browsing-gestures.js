import { useState } from "react";

import { useWorkspace } from "../../contexts/WorkspaceContext.js";
import { identifyItems } from "../../lib/identify-items.js";
import { useMapNavigation } from "../hooks/use-map-navigation.js";
import { useOpenItem } from "./use-open-item.js";

/** Returns MapView's gesture props while nothing is being edited. */
export function useBrowsingGestures() {
  const { mapSource, recordsStore, viewStore } = useWorkspace();
  const { revealPosition } = useMapNavigation();
  const openItem = useOpenItem();
  const [readError, setReadError] = useState(null);
  // A damaged block would end the app if thrown from a handler. Thrown here, it reaches the error screen.
  if (readError) throw readError;

  function openItemsAt(position) {
    const { camera, mode, visibleLayerIds: layerIds } = viewStore.getState();
    const { notes } = recordsStore.getState();
    const items = identifyItems({
      mapSource,
      notes,
      layerIds,
      camera,
      position,
      mode,
    });
    if (items.length === 0) {
      viewStore.closePanel();
      return;
    }
    if (items.length > 1) viewStore.openPanel({ type: "chooser", items });
    else openItem(items[0]);
    if (viewStore.getState().panel) revealPosition(position);
  }

  return {
    onPress({ position }) {
      try {
        openItemsAt(position);
      } catch (error) {
        setReadError(error);
      }
    },
    onLongPress: ({ position }) =>
      viewStore.openPanel({ type: "position", position }),
  };
}
