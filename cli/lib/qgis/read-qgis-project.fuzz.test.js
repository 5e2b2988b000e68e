import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";

import { isExpressionTrue } from "@fieldpeg/common/expressions/evaluate-expression.js";
import fc from "fast-check";
import { strToU8, zipSync } from "fflate";

import {
  createElement,
  createOverrides,
  createProjectXml,
  createRenderer,
  createWidgets,
  QGIS_TABLES,
} from "../../../test-support/sources/qgis-project.js";
import {
  createDataProject,
  writeFiles,
} from "../../../test-support/sources/source-files.js";
import { CommandError } from "../command-error.js";
import { loadProject } from "../project/load-project.js";

const LAYER_SETS = [
  [
    {
      xml: createRenderer(
        { type: "RuleRenderer" },
        [
          { overrides: { fillColor: "if(height > 9, '#00ff00', '1,2,3')" } },
          {
            size_unit: "MapUnit",
            size_map_unit_scale: "3x:0,0,1,2,0,0",
            name: "star",
          },
        ],
        '<rules><rule filter="height > 5" scalemaxdenom="5000"><rule symbol="0" label="Tall"/></rule><rule filter="ELSE" symbol="1"/></rules>',
      ),
    },
  ],
  [
    {
      xml: createRenderer(
        { type: "categorizedSymbol", attr: "genus" },
        [
          {
            className: "SimpleLine",
            line_color: "1,2,3,4",
            line_width: 1,
            line_style: "dash",
            use_custom_dash: 1,
            customdash: "5;2",
          },
        ],
        '<categories><category value="Tilia" symbol="0" render="true" type="string"/></categories><ranges><range lower="1" upper="2" symbol="0"/></ranges>',
      ),
    },
  ],
  [
    {
      source: "./data.gpkg|layername=trees|subset=height > 1",
      attributes: {
        geometry: "Point",
        hasScaleBasedVisibilityFlag: 1,
        minScale: 5000,
      },
      xml: createElement(
        "labeling",
        { type: "simple" },
        createElement(
          "settings",
          {},
          '<text-style fieldName="name" fontSize="9" fontSizeUnit="Point"><text-buffer bufferDraw="1" bufferSize="1"/></text-style>',
          createOverrides("dd_properties", { Show: "height > 5" }),
        ),
      ),
    },
  ],
  [
    {
      xml:
        createWidgets({
          species: [
            "ValueRelation",
            {
              Layer: "species",
              Key: "code",
              Value: "label",
              FilterExpression: "genus = current_value('genus')",
            },
          ],
          genus: ["ValueMap", { map: [{ Lime: "Tilia" }] }],
          height: ["Range", { Min: 0, Max: 60 }],
          name: [
            "ExternalResource",
            { RelativeStorage: 2, DefaultRoot: "photos" },
          ],
        }) +
        '<constraints><constraint field="name" constraints="7"/></constraints><defaults><default field="name" expression="uuid()"/></defaults>',
    },
    { name: "species" },
  ],
];
const REPLACEMENTS = [
  ..." 0 1 -1 1e999 NaN true ELSE __proto__ constructor ( % .. fid height name species raster MapUnit data.gpkg park.qgs".split(
    " ",
  ),
  ..."RuleRenderer graduatedSymbol singleSymbol pointCluster SimpleFill SvgMarker MarkerLine FilledMarker SVGFill rule-based".split(
    " ",
  ),
  ..."ValueMap ValueRelation RelationReference CheckBox DateTime ExternalResource gdal wms spatialite delimitedtext".split(
    " ",
  ),
];

/** Attribute values, element texts, leaf elements and single characters. */
const TARGET_PATTERNS = [
  /(?<==")[^"]*/g,
  /(?<==")[^"]*/g,
  /(?<=>)[^<>]+(?=<)|(?<=CDATA\[)[^\]]*/g,
  /<[^<>]*\/>|<(\w+)[^<>]*>[^<>]*<\/\1>/g,
  /./g,
];

function applyMutation(xml, { pattern, position, replacement }) {
  const matches = [...xml.matchAll(pattern)];
  const { index, 0: text } = matches[position % matches.length];
  return xml.slice(0, index) + replacement + xml.slice(index + text.length);
}

function createProjectFile({ layers, mutations, damagedByte }) {
  const xml = mutations.reduce(applyMutation, createProjectXml({ layers }));
  if (damagedByte === null) return ["park.qgs", xml];
  const bytes = zipSync(
    { "park.qgs": strToU8(xml) },
    { mtime: new Date(2026, 0) },
  );
  bytes[damagedByte % bytes.length] ^= 0xff;
  return ["park.qgz", bytes];
}

function checkLayer(layer) {
  JSON.stringify(layer, (name, value) => {
    assert.ok(
      typeof value !== "number" || Number.isFinite(value),
      `${name} is ${value}`,
    );
    return value;
  });
  for (const feature of layer.readFeatures?.() ?? []) {
    for (const { filter } of layer.style?.classes ?? [])
      isExpressionTrue(filter, feature);
  }
}

test("a damaged project gives a message, or layers that can be drawn", async (t) => {
  const projectDirectory = await createDataProject(t, { tables: QGIS_TABLES });
  const mutation = fc.record({
    pattern: fc.constantFrom(...TARGET_PATTERNS),
    position: fc.nat(),
    replacement: fc.constantFrom(...REPLACEMENTS),
  });
  const input = fc.record({
    layers: fc.constantFrom(...LAYER_SETS),
    mutations: fc.array(mutation, { minLength: 1, maxLength: 4 }),
    damagedByte: fc.oneof(
      { arbitrary: fc.constant(null), weight: 9 },
      fc.nat(),
    ),
  });

  await fc.assert(
    fc.asyncProperty(
      input.map(createProjectFile),
      async ([fileName, content]) => {
        writeFiles(projectDirectory, { [fileName]: content });
        // The SQLite binding frees its statements only between turns of the event loop.
        await setImmediate();
        let project;
        try {
          project = await loadProject({
            projectDirectory,
            settings: { sources: [{ path: fileName }] },
          });
          project.layers.forEach(checkLayer);
        } catch (error) {
          if (!(error instanceof CommandError)) throw error;
        } finally {
          project?.close();
        }
      },
    ),
    { seed: 1, numRuns: Number(process.env.FUZZ_RUNS ?? 300) },
  );
});
