import assert from "node:assert/strict";
import { createHash, randomBytes } from "node:crypto";
import { mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { unzipSync } from "fflate";
import { buildTestPackage } from "../../../test-support/package/build-test-package.js";
import {
  createBasemapLayer,
  createGridProject,
} from "../../../test-support/package/create-grid-project.js";
import {
  createLayerInput,
  createManholeLayer,
  getGridPosition,
} from "../../../test-support/package/package-inputs.js";
import { createLimitGuard, PACKAGE_LIMITS } from "./create-limit-guard.js";
import { writePackage } from "./write-package.js";

const grid = await buildTestPackage(createGridProject(60));

function hashBytes(algorithm, bytes) {
  return createHash(algorithm).update(bytes).digest("hex");
}

function addRemark(layer, featureIndex) {
  const features = layer.readFeatures();
  features[featureIndex].attributes = {
    ...features[featureIndex].attributes,
    remark: "Cover replaced",
  };
  return { ...layer, readFeatures: () => features };
}

function listNewSegments(previous, next) {
  const previousHashes = new Set(
    previous.result.segments.map(({ sha256 }) => sha256),
  );
  return next.result.segments.filter(
    ({ sha256 }) => !previousHashes.has(sha256),
  );
}

test("counts the features of each layer", () => {
  assert.deepEqual(
    grid.reader.manifest.layers.map(({ featureCount }) => featureCount),
    [3600, 1, 1, 40, 0, 0],
  );
});

test("gives each layer its bbox, or null without geometry", () => {
  const [, , parcels, visits] = grid.reader.manifest.layers;
  assert.deepEqual(
    [parcels.bbox, visits.bbox],
    [[8, 48, 8.0009, 48.0009], null],
  );
});

test("takes the bbox from the features and not from the basemap", () => {
  assert.deepEqual(grid.reader.manifest.bbox, [
    ...getGridPosition(0, -1),
    ...getGridPosition(59, 59),
  ]);
});

test("takes the bbox from the basemap when no layer has features", async () => {
  const { reader } = await buildTestPackage({
    layers: [createBasemapLayer([{ zoom: 1, x: 1, y: 0 }])],
  });
  assert.deepEqual(reader.manifest.bbox.map(Math.round), [0, 0, 180, 85]);
});

test("writes the same bytes for the same input", async () => {
  const { result } = await buildTestPackage(createGridProject(60));
  assert.equal(result.sha256, grid.result.sha256);
});

test("returns the size and the hashes of the file", () => {
  const { bytes, sha256, md5 } = grid.result;
  assert.deepEqual(
    { bytes, sha256, md5 },
    {
      bytes: grid.bytes.length,
      sha256: hashBytes("sha256", grid.bytes),
      md5: hashBytes("md5", grid.bytes),
    },
  );
});

test("returns segments that cover the file in order", () => {
  const parts = grid.result.segments.map(({ offset, length }) =>
    grid.bytes.subarray(offset, offset + length),
  );
  assert.ok(Buffer.concat(parts).equals(grid.bytes));
});

test("hashes each segment", () => {
  for (const { offset, length, sha256 } of grid.result.segments) {
    assert.equal(
      hashBytes("sha256", grid.bytes.subarray(offset, offset + length)),
      sha256,
    );
  }
});

test("stores features as gzipped GeoJSON lines that other ZIP readers extract", () => {
  const entry = unzipSync(grid.bytes)["layers/0/features.geojsonl.gz"];
  const features = gunzipSync(entry)
    .toString()
    .trim()
    .split("\n")
    .map(JSON.parse);
  assert.equal(
    features.filter(
      ({ type, properties }) => type === "Feature" && properties.name,
    ).length,
    3600,
  );
});

test("keeps features without geometry in a point layer", async () => {
  const features = [
    { geometry: null },
    { geometry: { type: "Point", coordinates: [8, 48] } },
  ];
  const { reader } = await buildTestPackage({
    layers: [createLayerInput({ id: "points", features })],
  });
  assert.deepEqual(
    Array.from(reader.iterateFeatures("points"), ({ id }) => id),
    ["points-1", "points-0"],
  );
});

test("writes an empty layer", async () => {
  const { reader } = await buildTestPackage({
    layers: [createLayerInput({ id: "points", features: [] })],
  });
  assert.equal(reader.getFeature("points", "points-0"), null);
});

test("case O4: no basemap byte is in a new segment after one attribute changes", async () => {
  const marker = Buffer.from("BASEMAP-TILE");
  const tiles = Array.from({ length: 200 }, (_, x) => ({
    zoom: 10,
    x,
    y: 0,
  })).concat({ zoom: 0, x: 0, y: 0 });
  const basemap = createBasemapLayer(
    tiles.map((tile) => ({
      ...tile,
      bytes: Buffer.concat([marker, randomBytes(20_000), marker]),
    })),
  );
  const manholes = createManholeLayer(10);
  const previous = await buildTestPackage({ layers: [manholes, basemap] });
  const next = await buildTestPackage({
    layers: [addRemark(manholes, 7), basemap],
  });

  const newBytes = listNewSegments(previous, next).map(({ offset, length }) =>
    next.bytes.subarray(offset, offset + length),
  );

  assert.ok(newBytes.length > 0);
  assert.equal(Buffer.concat(newBytes).includes(marker), false);
});

test("keeps most segments of a large layer after one attribute changes", async () => {
  const features = Array.from({ length: 4000 }, (_, index) => ({
    geometry: { type: "Point", coordinates: getGridPosition(index, 0) },
    attributes: {
      payload: createHash("shake256", { outputLength: 2000 })
        .update(`${index}`)
        .digest("base64"),
    },
  }));
  const layer = createLayerInput({ id: "points", style: null, features });
  const previous = await buildTestPackage({ layers: [layer] });
  const next = await buildTestPackage({ layers: [addRemark(layer, 2000)] });

  const newByteCount = listNewSegments(previous, next).reduce(
    (sum, { length }) => sum + length,
    0,
  );

  assert.ok(
    newByteCount < next.bytes.length / 8,
    `${newByteCount} of ${next.bytes.length} bytes are new`,
  );
});

test("adds coarser levels to a basemap whose lowest has many tiles", async () => {
  const tiles = Array.from({ length: 64 }, (_, x) => ({ zoom: 14, x, y: 0 }));
  const { reader } = await buildTestPackage({
    layers: [createBasemapLayer(tiles)],
  });
  assert.deepEqual(
    reader
      .getLayerReader("basemap")
      .listImageLevels()
      .map(({ zoom }) => zoom),
    [12, 13, 14],
  );
});

test("names a basemap tile that is not an image", async () => {
  const tiles = Array.from({ length: 17 }, (_, x) => ({
    zoom: 14,
    x,
    y: 0,
    bytes: Buffer.from("not an image"),
  }));
  await assert.rejects(
    buildTestPackage({ layers: [createBasemapLayer(tiles)] }),
    /Tile 14\/0\/0 of layer "basemap"/,
  );
});

test("stops reading an endless layer at the feature limit", async () => {
  const layer = {
    ...createLayerInput({ id: "rows", features: [] }),
    *readFeatures() {
      while (true) yield { id: "row", geometry: null, attributes: {} };
    },
  };
  await assert.rejects(
    buildTestPackage({
      layers: [layer],
      limits: { ...PACKAGE_LIMITS, maxFeatureCount: 1000 },
    }),
    /more than the limit of 1,000 features/,
  );
});

test("stops reading endless tiles at the size limit", async () => {
  const layer = {
    ...createBasemapLayer([]),
    *readTiles() {
      while (true)
        yield {
          zoom: 0,
          x: 0,
          y: 0,
          mime: "image/png",
          bytes: new Uint8Array(100_000),
        };
    },
  };
  await assert.rejects(
    buildTestPackage({
      layers: [layer],
      limits: { ...PACKAGE_LIMITS, maxBytes: 1_000_000 },
    }),
    /package is larger than the limit/,
  );
});

test("limits a package to 4 GiB by default", () => {
  assert.throws(
    () => createLimitGuard(PACKAGE_LIMITS).addBytes(2 ** 32 + 1),
    /limit of 4 GiB/,
  );
});

test("leaves only the previous package after a failed build", async (t) => {
  const outputDirectory = await mkdtemp(join(tmpdir(), "fieldpeg-package-"));
  t.after(() => rm(outputDirectory, { recursive: true }));
  const outputPath = join(outputDirectory, "package.zip");
  await writeFile(outputPath, "previous");

  await assert.rejects(
    writePackage({
      ...createGridProject(4),
      outputPath,
      limits: { ...PACKAGE_LIMITS, maxFeatureCount: 17 },
    }),
  );

  assert.deepEqual(await readdir(outputDirectory), ["package.zip"]);
  assert.equal(await readFile(outputPath, "utf8"), "previous");
});
