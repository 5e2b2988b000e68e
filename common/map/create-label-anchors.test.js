import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createSquareRing,
  getGridPosition,
} from "../../test-support/package/package-inputs.js";
import { createLabelAnchors } from "./create-label-anchors.js";
import { unprojectPoint } from "./mercator.js";
import { projectGeometry } from "./project-geometry.js";
import { isPointInRings } from "./ring-crossings.js";

const POINT = { type: "Point", coordinates: [8, 48] };

function listAnchors({ geometryType = "point", geometry = POINT, name = "A" }) {
  return createLabelAnchors({
    layer: { geometryType, label: { text: ["field", "name"] } },
    feature: { geometry, attributes: { name } },
    parts: projectGeometry(geometry),
  });
}

test("gives no anchor for null text", () => {
  assert.deepEqual(listAnchors({ name: null }), []);
});

test("labels the number 0", () => {
  assert.equal(listAnchors({ name: 0 })[0].text, "0");
});

test("anchors a polygon outside its central hole", () => {
  const coordinates = [
    createSquareRing({ column: 0, row: 0, size: 3 }),
    createSquareRing({ column: 1, row: 1, size: 1 }),
  ];
  const [{ point }] = listAnchors({
    geometryType: "polygon",
    geometry: { type: "Polygon", coordinates },
  });
  assert.deepEqual(
    coordinates.map((ring) => isPointInRings(unprojectPoint(point), [ring])),
    [true, false],
  );
});

test("repeats the label of a long line at higher zooms", () => {
  const geometry = {
    type: "LineString",
    coordinates: [getGridPosition(0, 0), getGridPosition(20, 0)],
  };
  const anchors = listAnchors({ geometryType: "line", geometry });
  assert.deepEqual(
    anchors.map(({ minZoom }) => minZoom),
    [14, 19, 19, 20, 20, 20, 20],
  );
});
