import assert from "node:assert/strict";
import { test } from "node:test";
import sharp from "sharp";
import { buildTestPackage } from "../../../../test-support/package/build-test-package.js";
import { createManholeLayer } from "../../../../test-support/package/package-inputs.js";

const WORLD_BOUNDS = [0, 0, 1, 1];

async function buildLayerReader(size) {
  const { reader } = await buildTestPackage({
    layers: [createManholeLayer(size)],
  });
  return reader.getLayerReader("manholes");
}

async function countRedPixels(layerReader, zoom) {
  let pixelCount = 0;
  for (const tile of layerReader
    .findImageTiles({ zoom, bounds: WORLD_BOUNDS })
    .filter(({ hasImage }) => hasImage)) {
    const pixels = await sharp(layerReader.readImageTile(tile).bytes)
      .ensureAlpha()
      .raw()
      .toBuffer();
    for (let offset = 0; offset < pixels.length; offset += 4) {
      if (
        pixels[offset] > 220 &&
        pixels[offset + 1] < 40 &&
        pixels[offset + 3] > 220
      )
        pixelCount += 1;
    }
  }
  return pixelCount;
}

const denseReader = await buildLayerReader(100);

test("draws no overview of a sparse layer", async () => {
  assert.deepEqual((await buildLayerReader(20)).listImageLevels(), []);
});

test("draws overviews only at the zooms where a layer is dense", () => {
  assert.deepEqual(
    denseReader.listImageLevels().map(({ zoom }) => zoom),
    [12, 13, 14],
  );
});

test("shows the one damaged manhole among 10,000 at its full size on every level", async () => {
  for (const { zoom } of denseReader.listImageLevels()) {
    // An 8 dp circle covers 201 pixels at 2 pixels per dp.
    const pixelCount = await countRedPixels(denseReader, zoom);
    assert.ok(pixelCount > 150, `zoom ${zoom} has ${pixelCount} red pixels`);
  }
});
