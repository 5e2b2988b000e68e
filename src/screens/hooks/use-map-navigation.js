import { getGeometryBbox } from "@fieldpeg/common/map/geometry-bbox.js";
import { useRouter } from "expo-router";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SHEET_HEIGHT_FRACTION } from "../../components/Panel.js";
import { useSidePanelWidth } from "../../components/use-side-panel-width.js";
import { useApp } from "../../contexts/AppContext.js";
import { useWorkspace } from "../../contexts/WorkspaceContext.js";
import {
  findNearestOnSegments,
  listGeometrySegments,
} from "../../lib/editing/nearest-position.js";
import {
  getCameraForBbox,
  getCameraForPosition,
} from "../../lib/reveal-camera.js";

const TOP_BAR_HEIGHT_DP = 64;

/** Returns the actions that bring something into view on the map, or start Navigate-to. */
export function useMapNavigation() {
  const router = useRouter();
  const { locationStore } = useApp();
  const { viewStore } = useWorkspace();
  const sidePanelWidth = useSidePanelWidth();
  const top = useSafeAreaInsets().top + TOP_BAR_HEIGHT_DP;

  function getView() {
    const { camera, viewport } = viewStore.getState();
    const bottom =
      sidePanelWidth > 0
        ? viewport.height - top
        : viewport.height * (1 - SHEET_HEIGHT_FRACTION);
    return {
      camera,
      viewport,
      freeArea: {
        top,
        width: viewport.width - sidePanelWidth,
        height: bottom - top,
      },
    };
  }

  return {
    /** Pans only if a panel would cover `position`. */
    revealPosition(position) {
      const view = getView();
      const camera = getCameraForPosition({ ...view, position });
      if (camera !== view.camera) viewStore.moveCamera(camera);
    },

    /** Returns to the map, with a feature or note in view and its panel open. */
    showOnMap({ item, geometry }) {
      const bbox = getGeometryBbox(geometry);
      if (bbox) viewStore.moveCamera(getCameraForBbox({ ...getView(), bbox }));
      viewStore.openPanel(item);
      router.dismissTo("/map");
    },

    /** Navigates to the part of `geometry` that is nearest to the user. `item` is offered on arrival. */
    startNavigation({ geometry, label, item }) {
      const origin =
        locationStore.getCurrentFix()?.position ??
        viewStore.getState().camera.center;
      const [lon, lat] = findNearestOnSegments(
        listGeometrySegments(geometry),
        origin,
      ).position;
      const arrivalPanel = item && {
        type: item.type,
        layerId: item.layerId,
        id: item.id,
      };
      viewStore.setNavTarget({ lat, lon, label, arrivalPanel });
      viewStore.closePanel();
      router.navigate("/navigate");
    },
  };
}
