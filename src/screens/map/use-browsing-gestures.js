import { useWorkspace } from "../../contexts/WorkspaceContext.js";
import { identifyItems } from "../../lib/identify-items.js";
import { useErrorForwarding } from "../hooks/use-error-forwarding.js";
import { useMapNavigation } from "../hooks/use-map-navigation.js";
import { useOpenItem } from "./use-open-item.js";

/** Returns MapView's gesture props while nothing is being edited. */
export function useBrowsingGestures() {
  const { mapSource, recordsStore, viewStore } = useWorkspace();
  const { revealPosition } = useMapNavigation();
  const openItem = useOpenItem();
  const forwardErrors = useErrorForwarding();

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
    onPress: forwardErrors(({ position }) => openItemsAt(position)),
    onLongPress: ({ position }) =>
      viewStore.openPanel({ type: "position", position }),
  };
}
