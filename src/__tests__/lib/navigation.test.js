import fastCheck from "fast-check";
import { Geodesic } from "geographiclib-geodesic";

import { formatDistance } from "../../lib/formatting.js";
import {
  getBearingDegrees,
  getDistanceMeters,
  getRingAreaSquareMeters,
  getTurnDegrees,
} from "../../lib/navigation/great-circle.js";
import {
  getDeclinationDegrees,
  getMagneticHeading,
  smoothHeading,
} from "../../lib/navigation/heading.js";
import { parseCoordinates } from "../../lib/navigation/parse-coordinates.js";

const sphere = new Geodesic.Geodesic(6_371_008, 0);

function generateDegrees(min, max) {
  return fastCheck
    .integer({ min: min * 1e6, max: max * 1e6 })
    .map((microdegrees) => microdegrees / 1e6);
}

function generatePosition([west, south, east, north]) {
  return fastCheck.tuple(
    generateDegrees(west, east),
    generateDegrees(south, north),
  );
}

describe.each([
  ["anywhere", [-180, -89, 180, 89], [-180, -89, 180, 89]],
  ["within a village", [8, 48, 8.01, 48.01], [8, 48, 8.01, 48.01]],
  ["across the antimeridian", [179, -60, 180, 60], [-180, -60, -179, 60]],
  ["at high latitudes", [-180, 85, 180, 89.99], [-180, 85, 180, 89.99]],
])("%s", (_, fromBbox, toBbox) => {
  function checkAgainstGeographicLib(check) {
    const property = fastCheck.property(
      generatePosition(fromBbox),
      generatePosition(toBbox),
      (from, to) =>
        check(from, to, sphere.Inverse(from[1], from[0], to[1], to[0])),
    );
    fastCheck.assert(property, { seed: 1, numRuns: 1000 });
  }

  test("the distance is within 1 cm of GeographicLib's", () => {
    checkAgainstGeographicLib((from, to, expected) => {
      // The haversine formula loses precision at the antipode.
      fastCheck.pre(expected.a12 < 179.9);
      expect(Math.abs(getDistanceMeters(from, to) - expected.s12)).toBeLessThan(
        0.01,
      );
    });
  });

  test("the bearing is within 0.001° of GeographicLib's", () => {
    checkAgainstGeographicLib((from, to, expected) => {
      fastCheck.pre(expected.s12 > 1 && expected.a12 < 179.9);
      expect(
        Math.abs(getTurnDegrees(getBearingDegrees(from, to), expected.azi1)),
      ).toBeLessThan(0.001);
    });
  });
});

test("the area of a field is within 0.01% of GeographicLib's", () => {
  const ring = [
    [8, 48],
    [8.004, 48.001],
    [8.003, 48.003],
    [7.999, 48.002],
  ];
  const polygon = sphere.Polygon(false);
  for (const [longitude, latitude] of ring)
    polygon.AddPoint(latitude, longitude);
  expect(
    getRingAreaSquareMeters(ring) / polygon.Compute(false, true).area,
  ).toBeCloseTo(1, 4);
});

test.each([
  [999.4, "999 m"],
  [999.6, "1.0 km"],
  [1260, "1.3 km"],
])("%d m is shown as %s", (meters, expected) => {
  expect(formatDistance(meters)).toBe(expected);
});

test.each([0, 45, 90])(
  "a phone that faces east reads 90° when tilted up by %i°",
  (tiltDegrees) => {
    const tilt = (tiltDegrees * Math.PI) / 180;
    const upVector = [0, Math.sin(tilt), Math.cos(tilt)];
    // North is to the left, along -x, and the field dips against the up vector.
    const magneticField = [-21, -44 * upVector[1], -44 * upVector[2]];
    expect(
      getMagneticHeading({ magneticField, upVector, screenRotationDegrees: 0 }),
    ).toBeCloseTo(90);
  },
);

test("an uncalibrated magnetometer gives no heading", () => {
  expect(
    getMagneticHeading({
      magneticField: [0, 0, 0],
      upVector: [0, 0, 1],
      screenRotationDegrees: 0,
    }),
  ).toBeNull();
});

test("smoothing crosses north by the shorter turn", () => {
  expect(smoothHeading(359, 9)).toBeCloseTo(1);
});

test("the declination in Seattle is about 15° east", () => {
  expect(
    getDeclinationDegrees([-122.33, 47.61], new Date("2025-06-01")),
  ).toBeCloseTo(15, 0);
});

test.each([
  ["48.009, 8.5", [8.5, 48.009]],
  ["48,009 8,5", [8.5, 48.009]],
  ["48,009; 8,5", [8.5, 48.009]],
  ["-33.9,18.4", [18.4, -33.9]],
  ["33.9° s 18.4° w", [-18.4, -33.9]],
  ["12 34", null],
  ["98.0, 8.0", null],
])("parseCoordinates reads %j as %j", (text, expected) => {
  expect(parseCoordinates(text)).toEqual(expected);
});
