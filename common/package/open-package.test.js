import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { buildTestPackage } from "../../test-support/package/build-test-package.js";
import { createGridProject } from "../../test-support/package/create-grid-project.js";
import { openPackageBytes } from "../../test-support/package/open-package-bytes.js";
import { readWholePackage } from "../../test-support/package/read-whole-package.js";

const fixtureBytes = readFileSync(
  new URL("../../test-support/fixtures/package-v1.zip", import.meta.url),
);
const { reader } = openPackageBytes(fixtureBytes);
const largePackage = await buildTestPackage(createGridProject(100));

test("reads every table of the version 1 fixture", () => {
  assert.deepEqual(readWholePackage(reader), {
    featureCount: 58,
    locatedFeatureCount: 58,
    pieceCount: 18,
    anchorCount: 17,
    imageCount: 2,
    wordPostingCount: 114,
    valuePostingCount: 1,
    attachmentByteCount: 10,
  });
});

test("returns a feature with its Z values and non-ASCII text", () => {
  assert.deepEqual(reader.getFeature("streets", "streets-0"), {
    id: "streets-0",
    layerId: "streets",
    geometry: {
      type: "LineString",
      coordinates: [
        [8.0009, 47.9997, 312.45],
        [8, 47.9997, 311],
      ],
    },
    attributes: { name: "Mühlweg" },
    serverVersion: 2,
  });
});

test("returns null for an unknown feature id", () => {
  assert.equal(reader.getFeature("streets", "streets-1"), null);
});

test("iterates a table without geometry in source order", () => {
  const names = Array.from(
    reader.iterateFeatures("visits"),
    ({ attributes }) => attributes.name,
  );
  assert.deepEqual(
    names,
    Array.from({ length: 40 }, (_, index) => `Visit ${index}`),
  );
});

test("iterates nothing for a raster layer or one that is not exported", () => {
  assert.deepEqual(
    [...reader.iterateFeatures("basemap"), ...reader.iterateFeatures("online")],
    [],
  );
});

test("reads an attachment by its path", () => {
  const { mime, bytes } = reader.readAttachment("DCIM/Grüße.txt");
  assert.deepEqual(
    [mime, Buffer.from(bytes).toString()],
    ["text/plain", "attachment"],
  );
});

test("returns null for a prefix of an attachment's path", () => {
  assert.equal(reader.readAttachment("DCIM/"), null);
});

test("opens a package of 10,000 features by reading under 8 kB", () => {
  assert.ok(
    largePackage.openingByteCount < 8000,
    `read ${largePackage.openingByteCount} bytes`,
  );
});

test("finds one of 10,000 features by reading under 12 kB", () => {
  const byteCount = largePackage.countBytesRead(() =>
    largePackage.reader.getFeature("manholes", "manholes-4711"),
  );
  assert.ok(byteCount < 12_000, `read ${byteCount} bytes`);
});

test("refuses a package that is truncated at any length", () => {
  for (let length = 0; length < fixtureBytes.length; length++) {
    assert.throws(() => openPackageBytes(fixtureBytes.subarray(0, length)), {
      code: "damaged",
    });
  }
});

test("refuses an HTML page", () => {
  const bytes = Buffer.from(
    "<html><body>Sign in to this network</body></html>",
  );
  assert.throws(() => openPackageBytes(bytes), { code: "damaged" });
});

test("refuses a newer format version with a message that says to upgrade", () => {
  const text = fixtureBytes
    .toString("latin1")
    .replace('"formatVersion":1', '"formatVersion":2');
  assert.throws(() => openPackageBytes(Buffer.from(text, "latin1")), {
    code: "newerVersion",
    message: /Upgrade/,
  });
});
