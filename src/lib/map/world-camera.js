import {
  RADIANS_PER_DEGREE,
  TILE_SIZE_DP,
} from "@fieldpeg/common/map/mercator.js";

// These functions also run on the UI thread. A worklet is not hoisted, so each is declared before
// those that call it. A screen offset is `[x, y]` in dp from the middle of the viewport.

/** @typedef {{ x: number, y: number, zoom: number, bearing: number }} WorldCamera */

/** The whole world is one tile. */
export const MIN_ZOOM = 0;

/** About 1:80 on a phone at 48° N. */
export const MAX_ZOOM = 23;

function clampValue(value, min, max) {
  "worklet";
  return Math.max(min, Math.min(max, value));
}

/** Rotates a vector clockwise on screen. */
export function rotateVector(x, y, degrees) {
  "worklet";
  const cosine = Math.cos(degrees * RADIANS_PER_DEGREE);
  const sine = Math.sin(degrees * RADIANS_PER_DEGREE);
  return [x * cosine - y * sine, x * sine + y * cosine];
}

/** Returns the screen offset of a world point. */
export function getScreenOffset(camera, point) {
  "worklet";
  const worldSizeDp = TILE_SIZE_DP * 2 ** camera.zoom;
  return rotateVector(
    (point[0] - camera.x) * worldSizeDp,
    (point[1] - camera.y) * worldSizeDp,
    -camera.bearing,
  );
}

/** Returns the world point at a screen offset, or the nearest one if that is off the map. */
export function getWorldPoint(camera, offset) {
  "worklet";
  const worldSizeDp = TILE_SIZE_DP * 2 ** camera.zoom;
  const vector = rotateVector(offset[0], offset[1], camera.bearing);
  return [
    clampValue(camera.x + vector[0] / worldSizeDp, 0, 1),
    clampValue(camera.y + vector[1] / worldSizeDp, 0, 1),
  ];
}

/** Returns the camera after the map is dragged by `delta`, in dp. */
export function panCamera(camera, delta) {
  "worklet";
  const center = getWorldPoint(camera, [-delta[0], -delta[1]]);
  return { ...camera, x: center[0], y: center[1] };
}

/** Returns the camera zoomed by `zoomDelta` around the screen offset `focus`. */
export function zoomCamera(camera, focus, zoomDelta) {
  "worklet";
  const point = getWorldPoint(camera, focus);
  const zoom = clampValue(camera.zoom + zoomDelta, MIN_ZOOM, MAX_ZOOM);
  return panCamera({ ...camera, x: point[0], y: point[1], zoom }, focus);
}

/**
 * Returns the view transform that puts north-up content, drawn around the world point `point`,
 * where `camera` sees it.
 *
 * @param {WorldCamera} camera
 * @param {number[]} point
 * @param {number | null} zoom The zoom at which the content was drawn; null keeps its size.
 */
export function getAnchorTransform(camera, point, zoom) {
  "worklet";
  const offset = getScreenOffset(camera, point);
  return [
    { translateX: offset[0] },
    { translateY: offset[1] },
    { rotate: `${-camera.bearing}deg` },
    { scale: zoom === null ? 1 : 2 ** (camera.zoom - zoom) },
  ];
}
