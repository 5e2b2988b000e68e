import assert from "node:assert/strict";
import { test } from "node:test";

import { isExpressionTrue } from "@fieldpeg/common/expressions/evaluate-expression.js";

import {
  buildQgisLayer,
  buildQgisProject,
  createElement,
  createRenderer,
} from "../../../../test-support/sources/qgis-project.js";

const [RED, GREEN, BLUE] = ["#ff0000", "#00ff00", "#0000ff"];
const SYMBOLS = [RED, GREEN, BLUE].map((color) => ({ color }));

/** Returns the fill colours with which each value of one attribute is drawn. */
function listColors({ style }, fieldName, values) {
  return values.map((value) =>
    style.classes
      .filter(({ filter }) =>
        isExpressionTrue(filter, { attributes: { [fieldName]: value } }),
      )
      .slice(0, style.drawsAllMatches ? undefined : 1)
      .map(({ symbols }) => symbols[0].fillColor),
  );
}

function buildSingleSymbol(t, symbol, name) {
  return buildQgisLayer(t, createRenderer({ type: "singleSymbol" }, [symbol]), {
    name,
  });
}

function buildRules(t, rulesXml, symbols = SYMBOLS) {
  return buildQgisLayer(
    t,
    createRenderer(
      { type: "RuleRenderer" },
      symbols,
      `<rules>${rulesXml}</rules>`,
    ),
  );
}

function getFirstSymbol(layer) {
  return layer.style.classes[0].symbols[0];
}

test("reads a marker's shape and its size in millimeters", async (t) => {
  const { markerShape, markerSizeDp } = getFirstSymbol(
    await buildSingleSymbol(t, { name: "hexagon", size: 2.54 }),
  );
  assert.deepEqual([markerShape, markerSizeDp], ["hexagon", 9.6]);
});

test("reads a fill whose colour has a suffix, and its outline", async (t) => {
  const symbol = getFirstSymbol(
    await buildSingleSymbol(
      t,
      {
        className: "SimpleFill",
        color: "0,255,0,51,rgb:0,1,0,0.2",
        outline_color: "0,0,255,255",
      },
      "beds",
    ),
  );
  assert.deepEqual(
    [symbol.fillColor, symbol.fillOpacity, symbol.strokeColor],
    [GREEN, 0.2, BLUE],
  );
});

test("reads a line's custom dashes", async (t) => {
  const layer = await buildSingleSymbol(
    t,
    {
      className: "SimpleLine",
      line_color: BLUE,
      use_custom_dash: 1,
      customdash: "6;3",
      customdash_unit: "Point",
    },
    "paths",
  );
  assert.deepEqual(getFirstSymbol(layer).dashDp, [8, 4]);
});

test("reads the prop notation of older projects", async (t) => {
  const xml =
    '<renderer-v2 type="singleSymbol"><symbols><symbol><layer class="SimpleMarker"><prop k="color" v="0,0,255,255"/></layer></symbol></symbols></renderer-v2>';
  assert.equal(getFirstSymbol(await buildQgisLayer(t, xml)).fillColor, BLUE);
});

test("the category without a value takes all values that no category lists", async (t) => {
  const categoriesXml = `<categories><category value="" symbol="2"/>
    <category symbol="0"><val value="Tilia"/><val value="Acer"/></category>
    <category value="Quercus" symbol="1" render="false"/></categories>`;
  const layer = await buildQgisLayer(
    t,
    createRenderer(
      { type: "categorizedSymbol", attr: "genus" },
      SYMBOLS,
      categoriesXml,
    ),
  );
  assert.deepEqual(
    listColors(layer, "genus", ["Acer", "Quercus", "Ulmus", null]),
    [[RED], [], [BLUE], [BLUE]],
  );
});

test("a value on the border of two graduated classes takes the lower", async (t) => {
  const rangesXml =
    '<ranges><range lower="0" upper="10" symbol="0"/><range lower="10" upper="20" symbol="1"/></ranges>';
  const layer = await buildQgisLayer(
    t,
    createRenderer(
      { type: "graduatedSymbol", attr: "height" },
      SYMBOLS,
      rangesXml,
    ),
  );
  assert.deepEqual(listColors(layer, "height", [0, 10, 10.1, 21]), [
    [RED],
    [RED],
    [GREEN],
    [],
  ]);
});

test("an ELSE rule also takes features for which its siblings are null", async (t) => {
  const layer = await buildRules(
    t,
    '<rule filter="height > 10" symbol="0"/><rule filter="ELSE" symbol="1"/>',
  );
  assert.deepEqual(listColors(layer, "height", [20, 5, null]), [
    [RED],
    [GREEN],
    [GREEN],
  ]);
});

test("a nested rule inherits its parent's filter and scale range", async (t) => {
  const layer = await buildRules(
    t,
    '<rule filter="height > 10" scalemaxdenom="5000"><rule filter="20 > height" symbol="0"/></rule>',
  );
  assert.deepEqual(listColors(layer, "height", [5, 15, 25]), [[], [RED], []]);
  assert.equal(layer.style.classes[0].minScale, 5000);
});

test("rules are drawn in the order of their symbol levels", async (t) => {
  const layer = await buildRules(t, '<rule symbol="0"/><rule symbol="1"/>', [
    { color: RED, pass: 2 },
    { color: GREEN },
  ]);
  assert.deepEqual(listColors(layer, "height", [1]), [[GREEN, RED]]);
});

test("the features of an unsupported rule are still drawn, and the rule is reported", async (t) => {
  const layer = await buildRules(
    t,
    '<rule label="Near" filter="is_selected()" symbol="0"/>',
  );
  assert.equal(listColors(layer, "height", [1])[0].length, 1);
  assert.match(
    layer.report,
    /trees: The rule "Near" is left out: is_selected\(\) is not supported/,
  );
});

test("a data-defined colour reads project variables", async (t) => {
  const { layers } = await buildQgisProject(t, {
    layers: [
      {
        xml: createRenderer({ type: "singleSymbol" }, [
          { overrides: { fillColor: "CASE WHEN height > 10 THEN @tall END" } },
        ]),
      },
    ],
    projectXml:
      "<properties><Variables><variableNames><value>tall</value></variableNames><variableValues><value>0,0,255</value></variableValues></Variables></properties>",
  });
  assert.deepEqual(listColors(layers.trees, "height", [20, 5, null]), [
    [BLUE],
    [RED],
    [RED],
  ]);
});

test("a size in map units shrinks as the map is zoomed out", async (t) => {
  const { style } = await buildSingleSymbol(t, {
    size: 2,
    size_unit: "MapUnit",
  });
  const getSizeAt = (scale) =>
    style.classes.find(({ minScale }) => minScale >= scale).symbols[0]
      .markerSizeDp;
  assert.ok(getSizeAt(1000) > 5 * getSizeAt(10_000));
});

test("a cluster renderer gives the style that it wraps", async (t) => {
  const layer = await buildQgisLayer(
    t,
    createElement(
      "renderer-v2",
      { type: "pointCluster" },
      createRenderer({ type: "singleSymbol" }, [{ color: GREEN }]),
    ),
  );
  assert.equal(getFirstSymbol(layer).fillColor, GREEN);
});

test("an unsupported renderer is reported", async (t) => {
  assert.match(
    (await buildQgisLayer(t, '<renderer-v2 type="heatmapRenderer"/>')).report,
    /heatmapRenderer renderer is not supported/,
  );
});
