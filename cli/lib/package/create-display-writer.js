import { getBoundsSize, getPathsBounds } from "@fieldpeg/common/map/bounds.js";
import {
  createDisplayPieces,
  getGridSize,
  MAX_LEVEL_ZOOM,
} from "@fieldpeg/common/map/display-pieces.js";
import { projectGeometry } from "@fieldpeg/common/map/project-geometry.js";
import { encodeDisplayBlock } from "@fieldpeg/common/package/display-block.js";
import { createItemTableWriter } from "./create-table-writer.js";

const COARSER_LEVEL_ZOOMS = [18, 16, 14, 12, 10, 8, 6, 4, 2];
const MAX_COARSER_COST_RATIO = 0.55;
const SAMPLE_FEATURE_COUNT = 1000;
const MAX_BLOCK_COST = 80;
const COMMAND_LENGTH_PER_COST = 128;

/** Estimates the work of drawing a display piece, where a marker costs 1. */
export function getPieceCost(piece) {
  return 1 + piece.commands.length / COMMAND_LENGTH_PER_COST;
}

/**
 * Chooses the levels of detail worth storing, from a sample. Simplifying hardly changes a layer
 * of points or of small polygons, so such a layer has the finest level alone.
 */
function selectLevelZooms({ spool, geometryType }) {
  const step = Math.ceil(spool.featureCount / SAMPLE_FEATURE_COUNT);
  const geometries = [];
  for (let index = 0; index < spool.featureCount; index += step) {
    geometries.push(spool.readFeature(index).feature.geometry);
  }
  const parts = geometries.filter(Boolean).flatMap(projectGeometry);
  const getLevelCost = (levelZoom) =>
    createDisplayPieces({
      parts,
      geometryType,
      levelZoom,
      classIndexes: [0],
      featureIndex: 0,
    }).reduce((sum, piece) => sum + getPieceCost(piece), 0);

  const levelZooms = [MAX_LEVEL_ZOOM];
  let finerCost = getLevelCost(MAX_LEVEL_ZOOM);
  for (const levelZoom of COARSER_LEVEL_ZOOMS) {
    const cost = getLevelCost(levelZoom);
    if (cost >= finerCost * MAX_COARSER_COST_RATIO) continue;
    levelZooms.unshift(levelZoom);
    finerCost = cost;
  }
  return levelZooms;
}

/**
 * Creates the writer of a layer's display pieces, which `openDisplayLevels` reads.
 *
 * @param {{ entry: object, layer: object, spool: object }} options
 */
export function createDisplayWriter({ entry, layer, spool }) {
  const { geometryType } = layer;
  const levels = selectLevelZooms({ spool, geometryType }).map((zoom) => ({
    zoom,
    gridSize: getGridSize(zoom),
    table: createItemTableWriter({
      entry,
      encodeBlock: encodeDisplayBlock,
      maxBlockWeight: MAX_BLOCK_COST,
    }),
  }));
  const classes = (layer.style?.classes ?? []).map((_, index) => ({
    index,
    featureCount: 0,
    totalSize: 0,
  }));

  /** Small polygons are drawn over large ones, and rare lines and points over common ones. */
  function getDepth({ featureCount, totalSize }) {
    return geometryType === "polygon"
      ? totalSize / Math.max(featureCount, 1)
      : featureCount;
  }

  return {
    addFeature({ parts, classIndexes, featureIndex }) {
      for (const classIndex of classIndexes) {
        classes[classIndex].featureCount += 1;
        classes[classIndex].totalSize += getBoundsSize(
          getPathsBounds(parts[0]),
        );
      }
      for (const { zoom, gridSize, table } of levels) {
        const pieces = createDisplayPieces({
          parts,
          geometryType,
          levelZoom: zoom,
          classIndexes,
          featureIndex,
        });
        for (const piece of pieces) {
          const bounds = piece.bounds.map((value) => value / gridSize);
          table.addItem({ item: piece, bounds, weight: getPieceCost(piece) });
        }
      }
    },

    finish: () => ({
      levels: levels.map(({ zoom, table }) => ({
        zoom,
        table: table.finish(),
      })),
      classCounts: classes.map(({ featureCount }) => featureCount),
      classOrder: classes
        .toSorted((left, right) => getDepth(right) - getDepth(left))
        .map(({ index }) => index),
    }),
  };
}
