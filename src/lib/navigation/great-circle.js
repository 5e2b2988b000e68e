import { RADIANS_PER_DEGREE } from "@fieldpeg/common/map/mercator.js";

const EARTH_RADIUS_METERS = 6_371_008;

/** Returns `degrees` in the range [0, 360). */
export function normalizeDegrees(degrees) {
  return ((degrees % 360) + 360) % 360;
}

/** Returns the signed turn from one angle to another, in the range [-180, 180). */
export function getTurnDegrees(fromDegrees, toDegrees) {
  return normalizeDegrees(toDegrees - fromDegrees + 180) - 180;
}

/** Returns the haversine distance between two `[longitude, latitude]` positions. */
export function getDistanceMeters(from, to) {
  const { fromLatitude, toLatitude, longitudeDelta } = getAnglesInRadians(
    from,
    to,
  );
  const haversine =
    Math.sin((toLatitude - fromLatitude) / 2) ** 2 +
    Math.cos(fromLatitude) *
      Math.cos(toLatitude) *
      Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns the initial great-circle bearing, clockwise from true north. */
export function getBearingDegrees(from, to) {
  const { fromLatitude, toLatitude, longitudeDelta } = getAnglesInRadians(
    from,
    to,
  );
  const east = Math.sin(longitudeDelta) * Math.cos(toLatitude);
  const north =
    Math.cos(fromLatitude) * Math.sin(toLatitude) -
    Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeDelta);
  return normalizeDegrees(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Returns the length of a path of positions. */
export function getPathLengthMeters(positions) {
  return positions
    .slice(1)
    .reduce(
      (sum, position, index) =>
        sum + getDistanceMeters(positions[index], position),
      0,
    );
}

/** Returns the area on the sphere inside a ring, which may be open or closed. */
export function getRingAreaSquareMeters(ring) {
  const doubledArea = ring.reduce((sum, position, index) => {
    const angles = getAnglesInRadians(
      position,
      ring[(index + 1) % ring.length],
    );
    return (
      sum +
      angles.longitudeDelta *
        (Math.sin(angles.fromLatitude) + Math.sin(angles.toLatitude))
    );
  }, 0);
  return (Math.abs(doubledArea) * EARTH_RADIUS_METERS ** 2) / 2;
}

function getAnglesInRadians(from, to) {
  return {
    fromLatitude: from[1] * RADIANS_PER_DEGREE,
    toLatitude: to[1] * RADIANS_PER_DEGREE,
    longitudeDelta: getTurnDegrees(from[0], to[0]) * RADIANS_PER_DEGREE,
  };
}
