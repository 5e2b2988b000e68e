// Runs in each thread of the pool that `writeOverviews` starts for one layer.
import { padBounds } from "@fieldpeg/common/map/bounds.js";
import { getGridSize } from "@fieldpeg/common/map/display-pieces.js";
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
import {
  createOverviewContext,
  drawOverviewTile,
} from "./draw-overview-tile.js";

const RARE_CLASS_SHARE = 0.05;
const MAX_CELL_SIZE_DP = 1.5;

const { fileDescriptor, layer, latitude, display, sourceIndexes } = workerData;
const { getLevelZoom, iterateDisplayBlocks } = openDisplayLevels({
  descriptors: display.levels,
  entry: {
    readBytes: (offset, length) =>
      readFileRange(fileDescriptor, offset, length),
  },
});
const context = createOverviewContext();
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

/**
 * Reads the pieces that show in a tile. A grid cell is a fraction of a symbol's size, so of the
 * tiny pieces of one class in one cell, the topmost covers the others and alone is kept.
 */
function readVisiblePieces(tile) {
  const { zoom } = tile;
  const scale = getExactScale({ zoom, latitude });
  const marginDp = getSymbolMarginDp(layer);
  const bounds = padBounds(
    getTileBounds(tile),
    marginDp / getWorldSizeDp(zoom),
  );
  const gridUnitsPerDp = getGridSize(getLevelZoom(zoom)) / getWorldSizeDp(zoom);
  const cellSize = Math.min(marginDp / 3, MAX_CELL_SIZE_DP) * gridUnitsPerDp;

  const largePieces = [];
  const cellsByClass = layer.style.classes.map(() => new Map());
  for (const pieces of iterateDisplayBlocks({ zoom, bounds })) {
    for (const piece of pieces) {
      if (!isInScaleRange(layer.style.classes[piece.classIndex], scale))
        continue;
      if (piece.radius > 2 * cellSize) {
        largePieces.push(piece);
        continue;
      }
      const cells = cellsByClass[piece.classIndex];
      const cellKey =
        (((piece.y / cellSize) & 0x3fff) << 14) |
        ((piece.x / cellSize) & 0x3fff);
      if (!cells.has(cellKey) || comparePieces(piece, cells.get(cellKey)) > 0)
        cells.set(cellKey, piece);
    }
  }
  return largePieces.concat(
    cellsByClass.flatMap((cells) => [...cells.values()]),
  );
}

/** Returns the PNG of an XYZ tile, or null if no feature is in it. */
export function drawTile(tile) {
  const pieces = readVisiblePieces(tile).sort(comparePieces);
  if (pieces.length === 0) return null;
  return drawOverviewTile({
    context,
    layer,
    tile,
    levelZoom: getLevelZoom(tile.zoom),
    pieces,
  });
}
