import { containsPoint } from "@fieldpeg/common/map/bounds.js";
import {
  createLabelAnchors,
  MAX_LABEL_ZOOM,
} from "@fieldpeg/common/map/create-label-anchors.js";
import { matchStyleClasses } from "@fieldpeg/common/map/match-style-classes.js";
import { projectGeometry } from "@fieldpeg/common/map/project-geometry.js";
import {
  isFeatureVisible,
  isInScaleRange,
} from "@fieldpeg/common/map/scale-range.js";
import { getSymbolMarginDp } from "@fieldpeg/common/map/symbol-paint.js";
import { createLabelPlacer } from "./create-label-placer.js";

// A label with a halo is four native elements.
const MAX_LABEL_COUNT = 36;
// Candidates beyond these, for each layer, would hardly ever be among the labels drawn.
const MAX_CANDIDATE_COUNT = 3 * MAX_LABEL_COUNT;

/** A label sits just above its marker, or above a line so thin that it would strike the text through. */
function getClearanceDp({ geometryType, style, label }, classIndexes) {
  if (geometryType === "polygon") return 0;
  const classes = classIndexes.map((index) => style.classes[index]);
  const isWideLine =
    geometryType === "line" &&
    classes.some(({ symbols }) =>
      symbols.some(({ strokeWidthDp }) => strokeWidthDp >= label.sizeDp / 2),
    );
  return isWideLine
    ? 0
    : getSymbolMarginDp({ geometryType, style: { classes } });
}

function listRecordAnchors({ layer, records }, bounds) {
  return records
    .findRecords(bounds)
    .slice(0, MAX_CANDIDATE_COUNT)
    .flatMap(({ feature }) => {
      const classIndexes = matchStyleClasses(layer.style, feature);
      const anchors = createLabelAnchors({
        layer,
        feature,
        parts: projectGeometry(feature.geometry),
      });
      return anchors.map((anchor) => ({ ...anchor, classIndexes }));
    });
}

/** Returns a layer's candidates by priority: records, then the package's from coarse to fine. */
function listCandidates(source, frame) {
  const { layer, reader, records } = source;
  const { bounds, center, scale } = frame;
  const maxZoom = Math.min(Math.ceil(frame.zoom), MAX_LABEL_ZOOM);
  const getDistance = ({ point }) =>
    Math.hypot(point[0] - center[0], point[1] - center[1]);
  const isCandidate = ({ point, minZoom, classIndexes }) =>
    minZoom <= maxZoom &&
    containsPoint(bounds, point) &&
    isFeatureVisible({ style: layer.style, classIndexes, scale });

  let anchors = listRecordAnchors(source, bounds).filter(isCandidate);
  for (
    let minZoom = 0;
    minZoom <= maxZoom && anchors.length < MAX_CANDIDATE_COUNT;
    minZoom++
  ) {
    const levelAnchors = reader
      .readLabelAnchors({ minZoom, bounds })
      .filter(
        (anchor) =>
          isCandidate(anchor) &&
          !records.replacedIndexes.has(anchor.featureIndex),
      )
      .sort((left, right) => getDistance(left) - getDistance(right));
    anchors = anchors.concat(levelAnchors);
  }

  return anchors.map(({ text, point, angle, classIndexes }, rank) => ({
    text,
    style: layer.label,
    point,
    lineAngle: layer.geometryType === "line" ? angle : null,
    clearanceDp: getClearanceDp(layer, classIndexes),
    rank,
  }));
}

/**
 * Chooses the labels of a frame. Layers take turns, so that one cannot use up the label limit.
 *
 * @param {import("../create-map-source.js").LayerSource[]} sources Top layer first.
 * @param {import("./create-frame.js").Frame} frame
 */
export function placeLayerLabels(sources, frame) {
  const placer = createLabelPlacer({ frame, maxLabelCount: MAX_LABEL_COUNT });
  sources
    .filter(
      ({ layer }) => layer.label && isInScaleRange(layer.label, frame.scale),
    )
    .flatMap((source) => listCandidates(source, frame))
    .sort((left, right) => left.rank - right.rank)
    .forEach(placer.addLabel);
  return placer.labels;
}
