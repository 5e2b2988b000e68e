import assert from "node:assert/strict";
import { test } from "node:test";

import { evaluateExpression } from "@fieldpeg/common/expressions/evaluate-expression.js";

import {
  buildQgisLayer,
  createOverrides,
} from "../../../../test-support/sources/qgis-project.js";

const NAME_STYLE = '<text-style fieldName="name"/>';

function createLabeling(settingsXml) {
  return `<labeling type="simple"><settings>${settingsXml}</settings></labeling>`;
}

function listTexts({ label }, heights) {
  return heights.map((height) =>
    evaluateExpression(label.text, {
      attributes: { name: "Oak", genus: "Quercus", height },
    }),
  );
}

test("reads a label's text, font, halo and scale range", async (t) => {
  const { label } = await buildQgisLayer(
    t,
    createLabeling(`
    <text-style fieldName="name" fontSize="12" fontWeight="75" textColor="0,0,255,255">
      <text-buffer bufferDraw="1" bufferSize="3" bufferSizeUnits="Point" bufferColor="255,255,0,255"/>
    </text-style>
    <rendering scaleVisibility="1" scaleMin="100" scaleMax="2000"/>`),
  );
  assert.deepEqual(label, {
    text: ["field", "name"],
    color: "#0000ff",
    sizeDp: 16,
    isBold: true,
    haloColor: "#ffff00",
    haloWidthDp: 2,
    minScale: 2000,
    maxScale: 100,
  });
});

test("labels that are switched off are not read", async (t) => {
  assert.equal(
    (
      await buildQgisLayer(t, createLabeling(NAME_STYLE), {
        attributes: { labelsEnabled: 0 },
      })
    ).label,
    null,
  );
});

test("a Show override hides a label where it is false, and not where it is null", async (t) => {
  const layer = await buildQgisLayer(
    t,
    createLabeling(
      NAME_STYLE + createOverrides("dd_properties", { Show: "height > 10" }),
    ),
  );
  assert.deepEqual(listTexts(layer, [20, 5, null]), ["Oak", null, "Oak"]);
});

test("rule-based labels take the text of the matching rule", async (t) => {
  const layer = await buildQgisLayer(
    t,
    `<labeling type="rule-based"><rules>
    <rule filter="height > 10"><settings>${NAME_STYLE}</settings></rule>
    <rule filter="ELSE"><settings><text-style fieldName="genus"/></settings></rule>
  </rules></labeling>`,
  );
  assert.deepEqual(listTexts(layer, [20, 5]), ["Oak", "Quercus"]);
});
