import {
  createLabelAnchors,
  MAX_LABEL_ZOOM,
} from "@fieldpeg/common/map/create-label-anchors.js";
import { getWorldSizeDp } from "@fieldpeg/common/map/mercator.js";
import { stringifyAsciiJson } from "@fieldpeg/common/package/ascii-json.js";
import { INDEX_GRID_SIZE } from "@fieldpeg/common/package/package-format.js";
import { createItemTableWriter } from "./create-table-writer.js";

const CELL_SIZE_DP = 32;
const ANCHORS_PER_BLOCK = 32;

function getCellKey(point, zoom) {
  const cellCount = getWorldSizeDp(zoom) / CELL_SIZE_DP;
  return (
    Math.floor(point[1] * cellCount) * cellCount +
    Math.floor(point[0] * cellCount)
  );
}

/**
 * Creates the writer of a layer's label anchors. Each anchor is stored at the lowest zoom at which
 * it is the first in its grid cell, so that a view reads few, evenly spread candidates.
 *
 * @param {{ entry: object, layer: object }} options
 */
export function createLabelWriter({ entry, layer }) {
  const tablesByZoom = [];
  // Features arrive in Hilbert order, which finishes one cell before it enters the next.
  const lastCellKeys = [];

  function claimZoom({ point, minZoom }) {
    let claimedZoom = MAX_LABEL_ZOOM;
    for (let zoom = MAX_LABEL_ZOOM - 1; zoom >= minZoom; zoom--) {
      const cellKey = getCellKey(point, zoom);
      if (cellKey === lastCellKeys[zoom]) break;
      lastCellKeys[zoom] = cellKey;
      claimedZoom = zoom;
    }
    return claimedZoom;
  }

  return {
    addFeature({ feature, parts, classIndexes, featureIndex }) {
      for (const anchor of createLabelAnchors({ layer, feature, parts })) {
        const zoom = claimZoom(anchor);
        tablesByZoom[zoom] ??= createItemTableWriter({
          entry,
          encodeBlock: (rows) => Buffer.from(stringifyAsciiJson(rows)),
          maxBlockWeight: ANCHORS_PER_BLOCK,
        });
        const [x, y] = anchor.point.map((value) =>
          Math.round(value * INDEX_GRID_SIZE),
        );
        tablesByZoom[zoom].addItem({
          item: [x, y, anchor.angle, featureIndex, classIndexes, anchor.text],
          bounds: [...anchor.point, ...anchor.point],
          weight: 1,
        });
      }
    },

    finish: () =>
      tablesByZoom.flatMap((table, zoom) => ({ zoom, table: table.finish() })),
  };
}
