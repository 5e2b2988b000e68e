import {
  createEmptyBounds,
  extendBounds,
} from "@fieldpeg/common/map/bounds.js";
import { getGeometryBbox } from "@fieldpeg/common/map/geometry-bbox.js";

import { fitCamera, MAX_ZOOM, MIN_ZOOM } from "../lib/map/camera.js";
import { openPersistedStore } from "./open-persisted-store.js";

const CONTROLS_PADDING_DP = 136;
const ASSUMED_VIEWPORT = { width: 360, height: 640 };

/**
 * Opens the state of a project's map screen.
 *
 * `panel` is null, `{ type: "layers" }`, `{ type: "position", position }`,
 * `{ type: "chooser", items }` or an item. An item is `{ type: "note", id }` or
 * `{ type: "feature", layerId, id }`. `navTarget` is `{ lat, lon, label, arrivalPanel }` or null.
 */
export async function openViewStore({ storage, key, manifest }) {
  const store = await openPersistedStore({
    storage,
    key,
    persistedState: {
      camera: null,
      mode: "view",
      layerVisibility: {},
      navTarget: null,
      listLayerId: null,
      listFilters: {},
    },
    transientState: {
      viewport: ASSUMED_VIEWPORT,
      panel: null,
      isFollowingGps: false,
      isFollowingCompass: false,
    },
  });

  const fitProject = (viewport) =>
    fitCamera({ bbox: getWorkAreaBbox(manifest), viewport, paddingDp: 16 });
  const provisionalCamera = fitProject(ASSUMED_VIEWPORT);

  function applyLayerVisibility(layerVisibility) {
    const visibleLayerIds = manifest.layers
      .filter(
        (layer) =>
          layer.offline && (layerVisibility[layer.id] ?? layer.visible),
      )
      .map((layer) => layer.id);
    store.setState({ layerVisibility, visibleLayerIds });
  }

  function updateCamera(changes) {
    store.setState(({ camera }) => ({ camera: { ...camera, ...changes } }));
  }

  store.setState(({ camera }) => ({
    camera: camera ? { ...camera, bearing: 0 } : provisionalCamera,
  }));
  applyLayerVisibility(store.getState().layerVisibility);

  return {
    ...store,
    updateCamera,

    /** Moves the map away from the GPS position. */
    moveCamera: (camera) => store.setState({ camera, isFollowingGps: false }),

    setViewport: (viewport) =>
      store.setState(({ camera }) => ({
        viewport,
        camera: camera === provisionalCamera ? fitProject(viewport) : camera,
      })),

    showWholeProject: () =>
      store.setState(({ viewport }) => ({
        camera: fitProject(viewport),
        isFollowingGps: false,
      })),

    showPositions(coordinates) {
      const bbox = getGeometryBbox({ type: "MultiPoint", coordinates });
      const { center, zoom } = fitCamera({
        bbox,
        viewport: store.getState().viewport,
        paddingDp: CONTROLS_PADDING_DP,
      });
      updateCamera({ center, zoom });
    },

    changeZoom: (zoomDelta) =>
      updateCamera({
        zoom: Math.min(
          Math.max(store.getState().camera.zoom + zoomDelta, MIN_ZOOM),
          MAX_ZOOM,
        ),
      }),

    setLayerVisibility: (layerId, isVisible) =>
      applyLayerVisibility({
        ...store.getState().layerVisibility,
        [layerId]: isVisible,
      }),

    toggleCompass: () =>
      store.setState(({ isFollowingCompass, camera }) => ({
        isFollowingCompass: !isFollowingCompass,
        camera: { ...camera, bearing: 0 },
      })),

    setListFilter: (layerId, filter) =>
      store.setState(({ listFilters }) => ({
        listFilters: { ...listFilters, [layerId]: filter },
      })),

    followGps: () => store.setState({ isFollowingGps: true }),
    setListLayer: (listLayerId) => store.setState({ listLayerId }),
    setMode: (mode) => store.setState({ mode }),
    setNavTarget: (navTarget) => store.setState({ navTarget }),
    openPanel: (panel) => store.setState({ panel }),
    closePanel: () => store.setState({ panel: null }),
  };
}

// Background layers often reach far beyond the features that the crew works on.
function getWorkAreaBbox({ bbox, layers }) {
  const bboxes = layers
    .filter((layer) => layer.editable && layer.bbox)
    .map((layer) => layer.bbox);
  return bboxes.length > 0
    ? bboxes.reduce(extendBounds, createEmptyBounds())
    : bbox;
}
