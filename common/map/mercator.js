/** The side of one tile, and so of the whole world at zoom 0. */
export const TILE_SIZE_DP = 256;

/** The equatorial radius of WGS 84. */
export const SEMI_MAJOR_AXIS_METERS = 6_378_137;

/** The factor from degrees to radians. */
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The length of the equator in Web Mercator. */
export const WORLD_SIZE_METERS = 2 * Math.PI * SEMI_MAJOR_AXIS_METERS;

const MAX_LATITUDE = 85.0511287798066;

/**
 * Projects a position to a world point: Web Mercator scaled to the unit square, with y down.
 *
 * @param {number[]} position `[longitude, latitude]`. Polar latitudes are clamped.
 * @returns {number[]} `[x, y]`.
 */
export function projectPosition(position) {
  const latitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, position[1]));
  const sine = Math.sin(latitude * RADIANS_PER_DEGREE);
  return [
    position[0] / 360 + 0.5,
    0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI),
  ];
}

/**
 * The inverse of `projectPosition`.
 *
 * @param {number[]} point A world point.
 * @returns {number[]} `[longitude, latitude]`.
 */
export function unprojectPoint(point) {
  return [
    (point[0] - 0.5) * 360,
    Math.atan(Math.sinh((0.5 - point[1]) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
  ];
}

/**
 * Projects a bbox to world bounds.
 *
 * @param {number[]} bbox `[west, south, east, north]`.
 * @returns {number[]} `[minX, minY, maxX, maxY]`.
 */
export function projectBbox(bbox) {
  const northWest = projectPosition([bbox[0], bbox[3]]);
  const southEast = projectPosition([bbox[2], bbox[1]]);
  return [northWest[0], northWest[1], southEast[0], southEast[1]];
}

/**
 * Returns the side of the world in dp.
 *
 * @param {number} zoom May be fractional.
 */
export function getWorldSizeDp(zoom) {
  return TILE_SIZE_DP * 2 ** zoom;
}

/**
 * Returns the ground length of one world unit.
 *
 * @param {number} latitude In degrees.
 */
export function getMetersPerWorldUnit(latitude) {
  return WORLD_SIZE_METERS * Math.cos(latitude * RADIANS_PER_DEGREE);
}
