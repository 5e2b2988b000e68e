import { unprojectPoint } from "@fieldpeg/common/map/mercator.js";
import { simplifyPath } from "@fieldpeg/common/map/simplify-path.js";
import { fromWorldCamera } from "../../lib/map/camera.js";
import { getWorldPoint } from "../../lib/map/world-camera.js";

const STROKE_TOLERANCE_DP = 2;

/**
 * Creates the functions that turn a finished gesture's world coordinates into calls of MapView's
 * callbacks, which take longitude and latitude.
 */
export function createGestureReporters({
  applyCamera,
  commitCamera,
  onPress,
  onLongPress,
  onHandlePress,
  onHandleDragEnd,
  onFreehandEnd,
}) {
  return {
    reportCamera: (camera) => commitCamera(fromWorldCamera(camera)),
    // The camera may have changed while the finger held the map still.
    reportEditEnd: applyCamera,
    reportPress: (point) => onPress?.({ position: unprojectPoint(point) }),
    reportLongPress: (point) =>
      onLongPress?.({ position: unprojectPoint(point) }),
    reportHandlePress: (id) => onHandlePress?.({ id }),
    reportHandleDrag: (id, point) =>
      onHandleDragEnd?.({ id, position: unprojectPoint(point) }),
    reportStroke(offsets, camera) {
      const positions = simplifyPath(offsets, STROKE_TOLERANCE_DP).map(
        (offset) => unprojectPoint(getWorldPoint(camera, offset)),
      );
      onFreehandEnd?.({ positions });
    },
  };
}
