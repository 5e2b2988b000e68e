import assert from "node:assert/strict";
import { test } from "node:test";

import { decodeGeometry } from "./decode-geometry.js";
import { encodeGeometry } from "./encode-geometry.js";

const WKB_TYPE_OFFSET = 41;
const LINE = {
  type: "LineString",
  coordinates: [
    [1, 2, 3],
    [4, 5, 6],
  ],
};
const POLYGON = {
  type: "Polygon",
  coordinates: [
    [
      [0, 0],
      [9, 0],
      [9, 9],
      [0, 0],
    ],
    [
      [5, 1],
      [8, 1],
      [8, 4],
      [5, 1],
    ],
  ],
};

function recodeGeometry(geometry, column) {
  return decodeGeometry(encodeGeometry(geometry, { srsId: 4326, ...column }));
}

for (const typeName of ["POLYGON", "CURVEPOLYGON", "GEOMETRY"]) {
  test(`a polygon keeps its hole in a ${typeName} column`, () => {
    assert.deepEqual(recodeGeometry(POLYGON, { typeName }).geometry, POLYGON);
  });
}

test("a line is written as the column's MultiCurve Z", () => {
  assert.equal(
    encodeGeometry(LINE, {
      typeName: "MULTICURVE",
      srsId: 2056,
      hasZ: true,
    }).readUInt32LE(WKB_TYPE_OFFSET),
    1011,
  );
});

test("straight lines in a MultiCurve keep Z and count as having no arcs", () => {
  assert.deepEqual(
    recodeGeometry(LINE, { typeName: "MULTICURVE", hasZ: true }),
    {
      geometry: { type: "MultiLineString", coordinates: [LINE.coordinates] },
      hasArcs: false,
      hasM: false,
    },
  );
});

test("M values are dropped and flagged", () => {
  assert.deepEqual(
    recodeGeometry(LINE, { typeName: "LINESTRING", hasZ: true, hasM: true }),
    { geometry: LINE, hasArcs: false, hasM: true },
  );
});

test("an unknown Z stays unknown", () => {
  assert.deepEqual(
    recodeGeometry(POLYGON, { typeName: "POLYGON", hasZ: true }).geometry,
    POLYGON,
  );
});

test("a single-part column refuses a geometry of two parts", () => {
  const geometry = {
    type: "MultiLineString",
    coordinates: [LINE.coordinates, LINE.coordinates],
  };
  assert.throws(
    () => recodeGeometry(geometry, { typeName: "LINESTRING" }),
    /cannot hold 2 LineString parts/,
  );
});

test("a blob cut at any byte is refused", () => {
  const blob = encodeGeometry(POLYGON, {
    typeName: "MULTIPOLYGON",
    srsId: 4326,
  });
  for (let length = 1; length < blob.length; length += 1)
    assert.throws(() => decodeGeometry(blob.subarray(0, length)), RangeError);
});
