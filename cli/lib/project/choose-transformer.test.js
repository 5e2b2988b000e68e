import assert from "node:assert/strict";
import { test } from "node:test";

import { buildAndInspect } from "../../../test-support/run-fieldpeg.js";
import {
  createDataProject,
  createDirectory,
  createGeoJson,
  createPoint,
  TREES,
} from "../../../test-support/sources/source-files.js";

const WGS84_POINT = createPoint(8, 48);
const UTM_POINT = createPoint(425404.887513, 5316784.009113);
const DEGREES_DECLARED_AS_UTM = { trees: { ...TREES, crs: "EPSG:25832" } };

async function buildGeoJsonGeometry(t, geometry, args = []) {
  const directory = createDirectory(t, {
    "a.geojson": createGeoJson({ geometry }),
  });
  const { layers } = await buildAndInspect(directory, ["a.geojson", ...args]);
  return layers.a.features[0].geometry;
}

test("--crs applies to projected GeoJSON without a crs member", async (t) => {
  assert.deepEqual(
    await buildGeoJsonGeometry(t, UTM_POINT, ["--crs", "EPSG:25832"]),
    WGS84_POINT,
  );
});

test("a projected --crs leaves GeoJSON in degrees where it is", async (t) => {
  assert.deepEqual(
    await buildGeoJsonGeometry(t, WGS84_POINT, ["--crs", "EPSG:3857"]),
    WGS84_POINT,
  );
});

test("a geographic --crs replaces the default datum of GeoJSON", async (t) => {
  const { coordinates } = await buildGeoJsonGeometry(t, WGS84_POINT, [
    "--crs",
    "EPSG:4314",
  ]);
  assert.deepEqual(
    coordinates.map((degrees) => degrees.toFixed(3)),
    ["7.999", "47.999"],
  );
});

test("metres in a geographic CRS name the file and the crs setting", async (t) => {
  await assert.rejects(
    buildGeoJsonGeometry(t, UTM_POINT),
    /a\.geojson: .*outside EPSG:4326.*"crs".*--crs/,
  );
});

test("degrees in a projected CRS name the file and the crs setting", async (t) => {
  const directory = await createDataProject(t, {
    tables: DEGREES_DECLARED_AS_UTM,
  });
  await assert.rejects(
    buildAndInspect(directory),
    /data\.gpkg: .*8, 48, are outside EPSG:25832.*"crs".*--crs/,
  );
});

test("--crs replaces a declared CRS that the coordinates are outside of", async (t) => {
  const directory = await createDataProject(t, {
    tables: DEGREES_DECLARED_AS_UTM,
  });
  const { manifest } = await buildAndInspect(directory, ["--crs", "EPSG:4326"]);
  assert.deepEqual(manifest.bbox, [8, 48, 8.1, 48.1]);
});

test("the crs setting of a layer is used outside its area of use", async (t) => {
  const directory = await createDataProject(t, {
    settings: { layers: { trees: { crs: "EPSG:25832" } } },
  });
  const { manifest } = await buildAndInspect(directory);
  assert.deepEqual(manifest.bbox.map(Math.round), [5, 0, 5, 0]);
});
