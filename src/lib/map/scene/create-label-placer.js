import {
  containsPoint,
  createEmptyBounds,
  extendBounds,
} from "@fieldpeg/common/map/bounds.js";
import RBush from "rbush";
import { rotateVector } from "../world-camera.js";
import { getFramePoint } from "./create-frame.js";

// Text cannot be measured before it is drawn, so its width is estimated from above, in ems.
const NARROW_CHARACTER_PATTERN = /[ !'(),\-./:;I[\]fijlrt|]/;
const MEDIUM_CHARACTER_PATTERN = /[0-9a-ln-vx-zß-ÿ]/;
const CAPITAL_PATTERN = /[A-LN-VX-ZÀ-Þ\u0100-\u07ff]/;
const LINE_HEIGHT = 1.2;
const BASELINE_OFFSET = 0.35;
const PADDING_DP = 2;

function getCharacterWidth(character) {
  if (NARROW_CHARACTER_PATTERN.test(character)) return 0.42;
  if (MEDIUM_CHARACTER_PATTERN.test(character)) return 0.64;
  return CAPITAL_PATTERN.test(character) ? 0.78 : 1;
}

function estimateTextWidth(text, { sizeDp, isBold }) {
  const width = text
    .split("")
    .reduce((sum, character) => sum + getCharacterWidth(character), 0);
  return width * sizeDp * (isBold ? 1.1 : 1);
}

/** Covers a rotated label with a row of axis-aligned boxes. */
function getCollisionBoxes({ x, y, angle, width, height }) {
  const boxCount = Math.ceil(width / height);
  const boxWidth = width / boxCount;
  const [cosine, sine] = rotateVector(1, 0, angle);
  const halfWidth = (Math.abs(cosine) * boxWidth + Math.abs(sine) * height) / 2;
  const halfHeight =
    (Math.abs(sine) * boxWidth + Math.abs(cosine) * height) / 2;
  return Array.from({ length: boxCount }, (_, index) => {
    const distance = (index + 0.5) * boxWidth - width / 2;
    const centerX = x + distance * cosine;
    const centerY = y + distance * sine;
    return {
      minX: centerX - halfWidth,
      minY: centerY - halfHeight,
      maxX: centerX + halfWidth,
      maxY: centerY + halfHeight,
    };
  });
}

/**
 * Creates a placer that accepts each label that overlaps none accepted before it. Labels are
 * turned to read upright at the frame's bearing.
 *
 * @param {{ frame: import("./create-frame.js").Frame, maxLabelCount: number }} options
 */
export function createLabelPlacer({ frame, maxLabelCount }) {
  const tree = new RBush();
  const labels = [];
  const bounds = createEmptyBounds();

  return {
    /** The accepted `{ text, style, x, y, angle }`, centered at dp from the frame's corner. */
    labels,

    /** The bounds of the accepted labels, in the same coordinates. */
    bounds,

    /**
     * @param {object} candidate
     * @param {string} candidate.text
     * @param {object} candidate.style A layer's `label`.
     * @param {number[]} candidate.point A world point.
     * @param {number | null} [candidate.lineAngle] The direction of the line to follow.
     * @param {number} [candidate.clearanceDp] If above 0, the label sits this far above the point.
     */
    addLabel({ text, style, point, lineAngle = null, clearanceDp = 0 }) {
      if (labels.length >= maxLabelCount || !containsPoint(frame.bounds, point))
        return;

      const [anchorX, anchorY] = getFramePoint(frame, point);
      const direction = lineAngle ?? frame.bearing;
      const isUpsideDown = rotateVector(1, 0, direction - frame.bearing)[0] < 0;
      const angle = isUpsideDown ? direction + 180 : direction;
      const margin = 2 * (style.haloWidthDp ?? 0) + PADDING_DP;
      const height = style.sizeDp * LINE_HEIGHT + margin;
      const offset = rotateVector(
        0,
        clearanceDp > 0 ? -clearanceDp - height / 2 : 0,
        angle,
      );
      const x = anchorX + offset[0];
      const y = anchorY + offset[1];
      if (tree.collides({ minX: x, minY: y, maxX: x, maxY: y })) return;
      const boxes = getCollisionBoxes({
        x,
        y,
        angle,
        width: estimateTextWidth(text, style) + margin,
        height,
      });
      if (boxes.some((box) => tree.collides(box))) return;
      tree.load(boxes);
      boxes.forEach((box) =>
        extendBounds(bounds, [box.minX, box.minY, box.maxX, box.maxY]),
      );
      labels.push({ text, style, x, y, angle });
    },
  };
}

/** Returns the affine matrix that moves text, centered on its baseline at the origin, to a placed label. */
export function getLabelMatrix({ x, y, angle, style }) {
  const [cosine, sine] = rotateVector(1, 0, angle);
  const baseline = rotateVector(0, style.sizeDp * BASELINE_OFFSET, angle);
  return [cosine, sine, -sine, cosine, x + baseline[0], y + baseline[1]];
}
