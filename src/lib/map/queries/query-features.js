import {
  getBoundsCenter,
  intersectsBounds,
} from "@fieldpeg/common/map/bounds.js";
import { getGeometryBbox } from "@fieldpeg/common/map/geometry-bbox.js";
import { matchStyleClasses } from "@fieldpeg/common/map/match-style-classes.js";
import {
  getWorldSizeDp,
  projectBbox,
  projectPosition,
} from "@fieldpeg/common/map/mercator.js";
import {
  getExactScale,
  isFeatureVisible,
  isInScaleRange,
} from "@fieldpeg/common/map/scale-range.js";
import { getSymbolMarginDp } from "@fieldpeg/common/map/symbol-paint.js";
import {
  compareDistances,
  findNearestFeatures,
} from "./find-nearest-features.js";

const TAP_RADIUS_DP = 16;
const MAX_IDENTIFIED_PER_LAYER = 25;

function toResult({ layer, feature }) {
  return { layer, feature };
}

function identifyInLayer(source, { point, zoom, scale }) {
  const { layer } = source;
  const matches = findNearestFeatures(source, {
    point,
    limit: MAX_IDENTIFIED_PER_LAYER,
    maxDistance:
      Math.max(TAP_RADIUS_DP, getSymbolMarginDp(layer)) / getWorldSizeDp(zoom),
    includesFeature: (feature) =>
      isFeatureVisible({
        style: layer.style,
        classIndexes: matchStyleClasses(layer.style, feature),
        scale,
      }),
  });
  // A tap inside a polygon does not mean its neighbors.
  const isInside =
    layer.geometryType === "polygon" && matches[0]?.distance === 0;
  return isInside ? matches.filter(({ distance }) => distance === 0) : matches;
}

/**
 * Returns the visible features under a tap, top layer first and nearest first in each layer.
 *
 * @param {import("../create-map-source.js").LayerSource[]} sources
 * @param {{ position: number[], camera: import("../camera.js").Camera }} options
 * @returns {{ layer: object, feature: object }[]}
 */
export function identifyFeatures(sources, { position, camera }) {
  const { zoom } = camera;
  const scale = getExactScale({ zoom, latitude: camera.center[1] });
  return sources
    .filter(({ layer }) => isInScaleRange(layer, scale))
    .flatMap((source) =>
      identifyInLayer(source, {
        point: projectPosition(position),
        zoom,
        scale,
      }),
    )
    .map(toResult);
}

/**
 * Returns up to `limit` features in and around `bbox`, nearest to its center first.
 *
 * @param {import("../create-map-source.js").LayerSource[]} sources
 * @param {{ bbox: number[], limit?: number }} options
 * @returns {{ layer: object, feature: object }[]}
 */
export function queryFeatures(sources, { bbox, limit = Infinity }) {
  const bounds = projectBbox(bbox);
  const options = {
    point: getBoundsCenter(bounds),
    limit,
    maxDistance: Math.hypot(bounds[2] - bounds[0], bounds[3] - bounds[1]) / 2,
    includesFeature: ({ geometry }) =>
      intersectsBounds(getGeometryBbox(geometry), bbox),
  };
  return sources
    .flatMap((source) => findNearestFeatures(source, options))
    .sort(compareDistances)
    .slice(0, limit)
    .map(toResult);
}
