const FULL_TURN_RADIANS = 2 * Math.PI;
const STEP_RADIANS = (4 * Math.PI) / 180;
const MIN_STEP_COUNT = 7;
const COLLINEARITY_TOLERANCE = 1e-8;

/** Returns null if the three positions are collinear. */
function findCircle(start, middle, end) {
  const [middleX, middleY] = [middle[0] - start[0], middle[1] - start[1]];
  const [endX, endY] = [end[0] - start[0], end[1] - start[1]];
  const middleSquared = middleX ** 2 + middleY ** 2;
  const endSquared = endX ** 2 + endY ** 2;
  if (endSquared === 0) {
    return {
      centerX: start[0] + middleX / 2,
      centerY: start[1] + middleY / 2,
      direction: 1,
    };
  }
  const determinant = 2 * (middleX * endY - middleY * endX);
  if (Math.abs(determinant) < COLLINEARITY_TOLERANCE * endSquared) return null;
  return {
    centerX:
      start[0] + (endY * middleSquared - middleY * endSquared) / determinant,
    centerY:
      start[1] + (middleX * endSquared - endX * middleSquared) / determinant,
    direction: Math.sign(determinant),
  };
}

/** Returns the vertices after `start`. */
function linearizeArc(start, middle, end) {
  const circle = findCircle(start, middle, end);
  if (!circle) return [middle, end];
  const { centerX, centerY, direction } = circle;
  const radius = Math.hypot(start[0] - centerX, start[1] - centerY);
  const startAngle = Math.atan2(start[1] - centerY, start[0] - centerX);
  const endAngle = Math.atan2(end[1] - centerY, end[0] - centerX);
  const sweepAngle =
    (direction * (endAngle - startAngle) + FULL_TURN_RADIANS) %
      FULL_TURN_RADIANS || FULL_TURN_RADIANS;

  // An odd number of steps of about 4° gives the same vertices as GDAL.
  const roundedCount = Math.max(
    Math.round(sweepAngle / STEP_RADIANS),
    MIN_STEP_COUNT,
  );
  const stepCount = roundedCount % 2 === 0 ? roundedCount + 1 : roundedCount;
  const vertices = [];
  for (let step = 1; step < stepCount; step += 1) {
    const fraction = step / stepCount;
    const angle = startAngle + direction * sweepAngle * fraction;
    const vertex = [
      centerX + radius * Math.cos(angle),
      centerY + radius * Math.sin(angle),
    ];
    if (start.length > 2 && end.length > 2)
      vertex.push(start[2] + (end[2] - start[2]) * fraction);
    vertices.push(vertex);
  }
  return [...vertices, end];
}

/**
 * Returns the line that approximates a CircularString.
 *
 * @param {number[][]} controlPoints
 */
export function linearizeArcs(controlPoints) {
  const vertices = controlPoints.slice(0, 1);
  for (let index = 2; index < controlPoints.length; index += 2) {
    vertices.push(
      ...linearizeArc(
        controlPoints[index - 2],
        controlPoints[index - 1],
        controlPoints[index],
      ),
    );
  }
  return vertices;
}
