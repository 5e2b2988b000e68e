// Runs in each thread of the pool that `writeOverviews` starts for one layer.
import { padBounds } from "@fieldpeg/common/map/bounds.js";
import { getWorldSizeDp } from "@fieldpeg/common/map/mercator.js";
import {
  getExactScale,
  isInScaleRange,
} from "@fieldpeg/common/map/scale-range.js";
import { getSymbolMarginDp } from "@fieldpeg/common/map/symbol-paint.js";
import { getTileBounds } from "@fieldpeg/common/map/tile-grid.js";
import { openDisplayLevels } from "@fieldpeg/common/package/open-display-levels.js";
import { workerData } from "piscina";
import { readFileRange } from "../read-file-range.js";
import { drawOverviewTile } from "./draw-overview-tile.js";

const RARE_CLASS_SHARE = 0.05;

const { fileDescriptor, layer, latitude, display, sourceIndexes } = workerData;
const { getLevelZoom, readDisplayPieces } = openDisplayLevels({
  descriptors: display.levels,
  entry: {
    readBytes: (offset, length) =>
      readFileRange(fileDescriptor, offset, length),
  },
});
const totalCount = display.classCounts.reduce((sum, count) => sum + count, 0);
const classRanks = display.classCounts.map((count) =>
  count < totalCount * RARE_CLASS_SHARE ? 1 : 0,
);

/** Draws in source order, as the desktop GIS does, except that rare classes come last. */
function comparePieces(left, right) {
  return (
    classRanks[left.classIndex] - classRanks[right.classIndex] ||
    sourceIndexes[left.featureIndex] - sourceIndexes[right.featureIndex]
  );
}

/** Returns the PNG of an XYZ tile, or null if no feature is in it. */
export function drawTile(tile) {
  const { zoom } = tile;
  const scale = getExactScale({ zoom, latitude });
  const bounds = padBounds(
    getTileBounds(tile),
    getSymbolMarginDp(layer) / getWorldSizeDp(zoom),
  );
  const pieces = readDisplayPieces({ zoom, bounds })
    .filter(({ classIndex }) =>
      isInScaleRange(layer.style.classes[classIndex], scale),
    )
    .sort(comparePieces);
  return pieces.length > 0
    ? drawOverviewTile({ layer, tile, levelZoom: getLevelZoom(zoom), pieces })
    : null;
}
