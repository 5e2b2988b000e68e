import { RADIANS_PER_DEGREE } from "@fieldpeg/common/map/mercator.js";
import geomagnetism from "geomagnetism";

import { getTurnDegrees, normalizeDegrees } from "./great-circle.js";

// The Earth's field is 22 to 67 µT. A reading far outside that range comes from
// nearby metal or an uncalibrated sensor.
const MIN_FIELD_MICROTESLA = 15;
const MAX_FIELD_MICROTESLA = 100;
const SMOOTHING_FACTOR = 0.2;

/**
 * Returns the tilt-compensated direction that the user faces, clockwise from
 * magnetic north, or null if the reading is implausible.
 *
 * @param {object} reading
 * @param {number[]} reading.magneticField In µT, in the device's axes.
 * @param {number[]} reading.upVector Points to the sky, in the device's axes.
 * @param {number} reading.screenRotationDegrees The device's counter-clockwise rotation.
 */
export function getMagneticHeading({
  magneticField,
  upVector,
  screenRotationDegrees,
}) {
  const fieldStrength = Math.hypot(...magneticField);
  if (
    fieldStrength < MIN_FIELD_MICROTESLA ||
    fieldStrength > MAX_FIELD_MICROTESLA
  )
    return null;

  const up = upVector.map((component) => component / Math.hypot(...upVector));
  const east = getCrossProduct(magneticField, up);
  const north = getCrossProduct(up, east);

  // The screen's horizontal axis stays level whether the phone lies flat or is held upright.
  const rotation = screenRotationDegrees * RADIANS_PER_DEGREE;
  const forward = getCrossProduct(up, [
    Math.cos(rotation),
    -Math.sin(rotation),
    0,
  ]);

  const heading = Math.atan2(
    getDotProduct(forward, east),
    getDotProduct(forward, north),
  );
  return Number.isFinite(heading)
    ? normalizeDegrees(heading / RADIANS_PER_DEGREE)
    : null;
}

/** Returns the angle to add to a magnetic heading for true north, from the World Magnetic Model. */
export function getDeclinationDegrees(
  [longitude, latitude],
  date = new Date(),
) {
  return geomagnetism
    .model(date, { allowOutOfBoundsModel: true })
    .point([latitude, longitude]).decl;
}

/** Moves a heading a step towards a new reading, by the shorter turn. Null starts at the reading. */
export function smoothHeading(previousDegrees, readingDegrees) {
  if (previousDegrees === null) return normalizeDegrees(readingDegrees);
  return normalizeDegrees(
    previousDegrees +
      SMOOTHING_FACTOR * getTurnDegrees(previousDegrees, readingDegrees),
  );
}

function getCrossProduct([leftX, leftY, leftZ], [rightX, rightY, rightZ]) {
  return [
    leftY * rightZ - leftZ * rightY,
    leftZ * rightX - leftX * rightZ,
    leftX * rightY - leftY * rightX,
  ];
}

function getDotProduct(left, right) {
  return left[0] * right[0] + left[1] * right[1] + left[2] * right[2];
}
