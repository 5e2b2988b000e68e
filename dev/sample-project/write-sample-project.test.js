import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";

import { validateAttributes } from "@fieldpeg/common/validation/validate-attributes.js";

import { buildAndInspect } from "../../test-support/run-fieldpeg.js";
import { createDirectory } from "../../test-support/sources/source-files.js";
import { buildSamplePackage } from "./build-sample-package.js";
import { writeSampleProject } from "./write-sample-project.js";

async function buildVillage(t) {
  const outputDirectory = createDirectory(t);
  await writeSampleProject({ outputDirectory });
  return buildAndInspect(outputDirectory);
}

test("the sample package is the same in every run", async (t) => {
  const outputPath = path.join(createDirectory(t), "village.zip");
  assert.equal(
    (await buildSamplePackage({ outputPath })).sha256,
    (await buildSamplePackage({ outputPath })).sha256,
  );
});

test("the editable layers have every field type", async (t) => {
  const { manifest } = await buildVillage(t);
  const types = manifest.layers
    .filter(({ editable }) => editable)
    .flatMap(({ fields }) => fields.map(({ type }) => type));
  assert.deepEqual(
    new Set(types),
    new Set(["text", "int", "decimal", "date", "bool", "key"]),
  );
});

test("every feature passes its layer's validators", async (t) => {
  const {
    manifest: { keyLists },
    layers,
  } = await buildVillage(t);
  const errors = Object.values(layers).flatMap((layer) =>
    layer.features.flatMap(({ properties }) =>
      validateAttributes({ layer, keyLists, attributes: properties }),
    ),
  );
  assert.deepEqual(errors, []);
});
