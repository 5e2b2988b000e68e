import assert from "node:assert/strict";
import { test } from "node:test";

import { createPoint } from "../../../test-support/sources/source-files.js";
import { createTransformer } from "./create-transformer.js";

const CENTIMETER_IN_DEGREES = 1e-7;

/** The expected positions are those of GDAL 3.6's gdaltransform. */
const CASES = [
  ["EPSG:25832", [425404.888, 5316784.009], [8.00000001, 48.0]],
  ["EPSG:2056", [2750000, 1264000], [9.42996885, 47.50961833]],
  ["EPSG:27700", [529400, 181000], [-0.13662718, 51.51311509]],
];

for (const [crs, position, expected] of CASES) {
  test(`transforms ${crs} to within 1 cm`, async () => {
    const { coordinates } = (await createTransformer({ crs })).toWgs84(
      createPoint(...position),
    );
    assert.ok(
      Math.hypot(coordinates[0] - expected[0], coordinates[1] - expected[1]) <
        CENTIMETER_IN_DEGREES,
      String(coordinates),
    );
  });
}

test("a round trip drifts less than 2 mm", async () => {
  const { toWgs84, fromWgs84 } = await createTransformer({ crs: "EPSG:2056" });
  const [x, y] = fromWgs84(toWgs84(createPoint(2750000, 1264000))).coordinates;
  assert.ok(Math.hypot(x - 2750000, y - 1264000) < 0.002);
});

test("a datum shift leaves Z unchanged", async () => {
  const { toWgs84 } = await createTransformer({ crs: "EPSG:2056" });
  assert.equal(
    toWgs84(createPoint(2750000, 1264000, 312.45)).coordinates[2],
    312.45,
  );
});

test("names the datum shift that it used and the grid that it lacked", async () => {
  const transformer = await createTransformer({ crs: "EPSG:31467" });
  transformer.toWgs84(createPoint(3356000, 5645000));
  assert.deepEqual(transformer.describeDatumShift(), {
    operationNames: ["DHDN to WGS 84 (2)"],
    missingGridNames: ["de_adv_BETA2007.tif"],
  });
});

test("refuses an unknown CRS", async () => {
  await assert.rejects(
    createTransformer({ crs: "EPSG:1" }),
    /"EPSG:1" is not a known coordinate reference system/,
  );
});
