import { projectBbox } from "@fieldpeg/common/map/mercator.js";

export const WORLD_BBOX = [-180, -90, 180, 90];

/**
 * Returns the XYZ tiles that cover `bbox`, as inclusive ranges.
 *
 * @param {number[]} bbox
 * @param {number} zoom
 */
export function getTileRange(bbox, zoom) {
  const tilesPerSide = 2 ** zoom;
  const [minX, minY, maxX, maxY] = projectBbox(bbox).map((ordinate) =>
    Math.min(
      Math.max(Math.floor(ordinate * tilesPerSide), 0),
      tilesPerSide - 1,
    ),
  );
  return {
    minX,
    minY,
    maxX,
    maxY,
    tileCount: (maxX - minX + 1) * (maxY - minY + 1),
  };
}

/**
 * Returns whether an XYZ tile overlaps `bbox`.
 *
 * @param {{ zoom: number, x: number, y: number }} tile
 * @param {number[]} bbox
 */
export function isTileInBbox({ zoom, x, y }, bbox) {
  const { minX, minY, maxX, maxY } = getTileRange(bbox, zoom);
  return x >= minX && x <= maxX && y >= minY && y <= maxY;
}
