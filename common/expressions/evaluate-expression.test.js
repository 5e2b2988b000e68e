import assert from "node:assert/strict";
import { test } from "node:test";

import geodesic from "geographiclib-geodesic";

import { evaluateExpression, isExpressionTrue } from "./evaluate-expression.js";

const { WGS84 } = geodesic.Geodesic;

test("reads an absent attribute as null", () => {
  assert.equal(
    evaluateExpression(["field", "depth"], { attributes: {} }),
    null,
  );
});

test("a key code equals the number that it spells", () => {
  assert.ok(
    isExpressionTrue(["=", ["field", "material"], ["literal", 3016]], {
      attributes: { material: "3016" },
    }),
  );
});

test("an absent filter matches", () => {
  assert.equal(isExpressionTrue(null, {}), true);
});

test("a filter that evaluates to null does not match", () => {
  assert.equal(
    isExpressionTrue([">", ["field", "depth"], ["literal", 1]], {
      attributes: {},
    }),
    false,
  );
});

test("a key list filter compares the entry with the form", () => {
  const filter = [
    "=",
    ["field", "genus"],
    ["current_value", ["literal", "genus"]],
  ];
  const matchesGenus = (genus) =>
    isExpressionTrue(filter, {
      attributes: { genus },
      formAttributes: { genus: "Tilia" },
    });
  assert.deepEqual(["Tilia", "Quercus"].filter(matchesGenus), ["Tilia"]);
});

test("now gives the local time", () => {
  assert.equal(
    evaluateExpression(["now"], { now: new Date(2026, 2, 4, 23, 5, 6) }),
    "2026-03-04T23:05:06",
  );
});

test("user_name gives the signed-in user", () => {
  assert.equal(
    evaluateExpression(["variable", "user_name"], { userName: "ada" }),
    "ada",
  );
});

test("the length of a 1 km line is within 1 cm of GeographicLib's", () => {
  const geometry = {
    type: "LineString",
    coordinates: [
      [8, 48],
      [8.01, 48.006],
    ],
  };
  const actual = evaluateExpression(["geodesic_length", ["geometry"]], {
    geometry,
  });
  assert.ok(Math.abs(actual - WGS84.Inverse(48, 8, 48.006, 8.01).s12) < 0.01);
});

test("the area of a parcel is within 0.01% of GeographicLib's", () => {
  const ring = [
    [8, 48],
    [8.002, 48],
    [8.001, 48.001],
    [8, 48],
  ];
  const polygon = WGS84.Polygon(false);
  for (const [longitude, latitude] of ring)
    polygon.AddPoint(latitude, longitude);
  const actual = evaluateExpression(["geodesic_area", ["geometry"]], {
    geometry: { type: "Polygon", coordinates: [ring] },
  });
  assert.ok(Math.abs(actual / polygon.Compute(false, true).area - 1) < 0.0001);
});

test("an unknown operator is a programming error", () => {
  assert.throws(
    () => evaluateExpression(["constructor"], {}),
    /unknown operator "constructor"/,
  );
});
