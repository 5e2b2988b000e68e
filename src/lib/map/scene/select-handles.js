import { containsPoint } from "@fieldpeg/common/map/bounds.js";
import { projectPosition } from "@fieldpeg/common/map/mercator.js";
import { getScreenOffset } from "../world-camera.js";

const MAX_HANDLE_COUNT = 80;
const MAX_CANDIDATE_COUNT = 400;
const MIN_SPACING_DP = { vertex: 14, midpoint: 28 };
const TOUCH_RADIUS_DP = 24;

function getPriority({ isSelected, kind }) {
  if (isSelected) return 0;
  return kind === "vertex" ? 1 : 2;
}

/** Keeps one handle of each priority in each small cell of the frame, in linear time. */
function listCandidates(handles, frame) {
  const cellsPerWorld =
    frame.worldSizeDp / (MIN_SPACING_DP.vertex / Math.SQRT2);
  const candidatesByCell = new Map();
  for (const handle of handles) {
    const point = projectPosition(handle.position);
    if (!containsPoint(frame.bounds, point)) continue;
    const priority = getPriority(handle);
    const x = (point[0] - frame.center[0]) * cellsPerWorld;
    const y = (point[1] - frame.center[1]) * cellsPerWorld;
    const cellKey = `${priority},${Math.floor(x)},${Math.floor(y)}`;
    candidatesByCell.set(cellKey, {
      handle,
      point,
      priority,
      distance: Math.hypot(x, y),
    });
  }
  return Array.from(candidatesByCell.values())
    .sort(
      (left, right) =>
        left.priority - right.priority || left.distance - right.distance,
    )
    .slice(0, MAX_CANDIDATE_COUNT);
}

/**
 * Chooses the edit handles to draw: the selected one, then vertices, then midpoints, nearest to
 * the center first and never on top of each other. Zooming in reveals the rest.
 *
 * @param {{ handles: object[], frame: import("./create-frame.js").Frame }} options
 * @returns {{ id: string, kind: string, isSelected: boolean, point: number[],
 *   neighborPoints: number[][] }[]} With world points.
 */
export function selectHandles({ handles, frame }) {
  const selectedHandles = [];
  for (const { handle, point } of listCandidates(handles, frame)) {
    const { id, kind, isSelected = false, neighbors = [] } = handle;
    const minSpacing = MIN_SPACING_DP[kind] / frame.worldSizeDp;
    const isCrowded = selectedHandles.some(
      (other) =>
        Math.hypot(other.point[0] - point[0], other.point[1] - point[1]) <
        minSpacing,
    );
    if (isCrowded) continue;
    selectedHandles.push({
      id,
      kind,
      isSelected,
      point,
      neighborPoints: neighbors.map(projectPosition),
    });
    if (selectedHandles.length === MAX_HANDLE_COUNT) break;
  }
  return selectedHandles;
}

/**
 * Returns the handle that a touch at the screen offset `offset` means, or null.
 *
 * @param {ReturnType<typeof selectHandles>} handles
 * @param {import("../world-camera.js").WorldCamera} camera
 * @param {number[]} offset
 */
export function findTouchedHandle(handles, camera, offset) {
  "worklet";
  let nearestHandle = null;
  let nearestDistance = TOUCH_RADIUS_DP;
  for (let index = 0; index < handles.length; index++) {
    const handleOffset = getScreenOffset(camera, handles[index].point);
    const distance = Math.hypot(
      handleOffset[0] - offset[0],
      handleOffset[1] - offset[1],
    );
    if (distance > nearestDistance) continue;
    nearestHandle = handles[index];
    nearestDistance = distance;
  }
  return nearestHandle;
}
