import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { buildAndInspect } from "../../../test-support/run-fieldpeg.js";
import { createDataProject } from "../../../test-support/sources/source-files.js";

const FIXTURE_TEXT = readFileSync(
  new URL("../../../test-support/fixtures/fieldpeg-v1.json", import.meta.url),
  "utf8",
);

async function buildProject(t, options) {
  return buildAndInspect(await createDataProject(t, options));
}

function assertMembers(actual, expected) {
  assert.deepEqual(actual, { ...actual, ...expected });
}

test("opens the version 1 fixture whole", async (t) => {
  const {
    manifest,
    layers: { Trees: layer },
  } = await buildProject(t, { files: { "fieldpeg.json": FIXTURE_TEXT } });
  const { name, species, height, photo } = layer.fieldsByName;
  assert.equal(manifest.name, "Park");
  assertMembers(layer, {
    editable: true,
    visible: false,
    minScale: 25000,
    maxScale: 100,
    opacity: 0.8,
    attribution: "Parks office",
    title: ["field", "name"],
    searchFields: ["name"],
  });
  assertMembers(layer.style.classes[0].symbols[0], {
    markerShape: "star",
    fillColor: "#00aa00",
  });
  assertMembers(layer.label, { text: ["field", "name"], isBold: true });
  assertMembers(name, {
    label: "Name",
    required: true,
    unique: true,
    maxLength: 30,
    pattern: "^[A-Z]",
    group: "General",
  });
  assertMembers(species, {
    type: "key",
    entries: [
      { code: "1", label: "Tilia cordata" },
      { code: "2", label: "Quercus robur" },
    ],
  });
  assertMembers(height, { min: 0, max: 60, defaultValue: ["literal", 2] });
  assertMembers(photo, { format: "attachment", readOnly: true, hidden: true });
  assert.deepEqual(
    layer.features.map(({ properties }) => properties),
    [{ name: "Mühllinde", species: "1", height: 21.5, photo: null }],
  );
});

test("accepts a byte order mark", async (t) => {
  assert.equal(
    (
      await buildProject(t, {
        files: { "fieldpeg.json": `\ufeff${FIXTURE_TEXT}` },
      })
    ).manifest.name,
    "Park",
  );
});

test("a category field alone gives one class for each value", async (t) => {
  const { layers } = await buildProject(t, {
    settings: { layers: { trees: { style: { categoryField: "genus" } } } },
  });
  assert.deepEqual(
    layers.trees.style.classes.map(({ label }) => label),
    ["Quercus", "Tilia", "Other"],
  );
});

test("refuses a newer format version with the advice to upgrade", async (t) => {
  await assert.rejects(
    buildProject(t, { settings: { formatVersion: 2, futureSetting: true } }),
    /version 2 is newer.*Upgrade/,
  );
});

test("a syntax error names the file", async (t) => {
  await assert.rejects(
    buildProject(t, { files: { "fieldpeg.json": '{"name": "Park",}' } }),
    /fieldpeg\.json: not valid/,
  );
});

test("an unknown layer lists the known ones", async (t) => {
  await assert.rejects(
    buildProject(t, { settings: { layers: { tree: {} } } }),
    /fieldpeg\.json: layers: there is no layer "tree"\. Use one of: trees/,
  );
});

for (const [mistake, layerSettings, message] of [
  [
    "a misspelt setting",
    { editabel: true },
    /layers\.trees: "editabel" is not a setting/,
  ],
  [
    "a value of the wrong type",
    { editable: "yes" },
    /layers\.trees\.editable: must be boolean/,
  ],
  [
    "a colour name",
    { style: { fillColor: "red" } },
    /style\.fillColor: must be a colour/,
  ],
  [
    "an unknown field",
    { fields: { hight: {} } },
    /fields: there is no field "hight"/,
  ],
  [
    "a malformed filter",
    { exportFilter: "height >" },
    /exportFilter: unexpected end/,
  ],
  [
    "an unknown key list",
    { fields: { genus: { keyList: "genera" } } },
    /genus\.keyList: .*no list "genera"/,
  ],
  [
    "an empty range",
    { fields: { height: { min: 2, max: 1 } } },
    /height: "min" \(2\) is greater/,
  ],
  [
    "a range on text",
    { fields: { name: { max: 1 } } },
    /name\.max: does not apply/,
  ],
  [
    "a malformed pattern",
    { fields: { name: { pattern: "[" } } },
    /name\.pattern: Invalid regular expression/,
  ],
  [
    "a pattern that Hermes cannot compile",
    { fields: { name: { pattern: "(?i:oak)" } } },
    /name\.pattern: phones do not support/,
  ],
  [
    "a label on a field that is not exported",
    { label: { text: "genus" }, fields: { genus: { export: false } } },
    /genus\.export: .*reads this field/,
  ],
]) {
  test(`${mistake} is refused with the name of its setting`, async (t) => {
    await assert.rejects(
      buildProject(t, { settings: { layers: { trees: layerSettings } } }),
      message,
    );
  });
}
