import assert from "node:assert/strict";
import { test } from "node:test";

import { strToU8, zipSync } from "fflate";

import { buildAndInspect } from "../../../test-support/run-fieldpeg.js";
import {
  buildQgisLayer,
  buildQgisProject,
  createElement,
  createOption,
  createProjectXml,
  createWidgets,
} from "../../../test-support/sources/qgis-project.js";
import {
  createDataProject,
  createPoint,
  listValues,
} from "../../../test-support/sources/source-files.js";

function createCustomProperties(properties) {
  return createElement("customproperties", {}, createOption(properties));
}

const OFFLINE_XML = createCustomProperties({
  "QFieldSync/cloud_action": "offline",
});

test("reads a .qgz and takes the map's name from its title", async (t) => {
  const xml = createProjectXml({
    layers: [{}],
    projectXml: "<title>City park</title>",
  });
  const directory = await createDataProject(t, {
    files: { "park.qgz": zipSync({ "park.qgs": strToU8(xml) }) },
    settings: { sources: [{ path: "park.qgz" }] },
  });
  assert.equal((await buildAndInspect(directory)).manifest.name, "City park");
});

test("layers follow the layer tree, and an unchecked group hides its layers", async (t) => {
  const { manifest } = await buildQgisProject(t, {
    layers: [{ name: "trees" }, { name: "beds" }],
    treeXml:
      '<layer-tree-layer id="beds"/><layer-tree-group checked="Qt::Unchecked"><layer-tree-layer id="trees" checked="Qt::Checked"/></layer-tree-group>',
  });
  assert.deepEqual(
    manifest.layers.map(({ name, visible }) => [name, visible]),
    [
      ["beds", true],
      ["trees", false],
    ],
  );
});

test("reads a layer's scale range", async (t) => {
  const { minScale, maxScale } = await buildQgisLayer(t, "", {
    attributes: { hasScaleBasedVisibilityFlag: 1, minScale: 5000, maxScale: 0 },
  });
  assert.deepEqual([minScale, maxScale], [5000, null]);
});

test("the display expression becomes the title", async (t) => {
  assert.deepEqual(
    (
      await buildQgisLayer(
        t,
        "<previewExpression>upper(genus)</previewExpression>",
      )
    ).title,
    ["upper", ["field", "genus"]],
  );
});

test("a subset filter selects the layer's features", async (t) => {
  assert.deepEqual(
    listValues(
      await buildQgisLayer(t, "", {
        source: `./data.gpkg|layername=trees|subset="genus" || '' = 'Tilia'`,
      }),
      "name",
    ),
    ["Mühllinde"],
  );
});

test("a layer whose filter cannot be applied is not exported", async (t) => {
  const layer = await buildQgisLayer(t, "", {
    source:
      "./data.gpkg|layername=trees|subset=species IN (SELECT code FROM species)",
  });
  assert.equal(layer.offline, false);
  assert.match(
    layer.report,
    /trees: Not exported: its filter cannot be applied/,
  );
});

test("two layers over one table share its records", async (t) => {
  const { layers } = await buildQgisProject(t, {
    layers: [
      {
        name: "tall",
        source: "./data.gpkg|layername=trees|subset=height > 10",
      },
      { xml: OFFLINE_XML },
    ],
  });
  assert.notEqual(layers.tall.id, layers.trees.id);
  assert.equal(layers.tall.recordLayerId, layers.trees.id);
});

test("a layer's id does not depend on its id or name in QGIS", async (t) => {
  const original = await buildQgisLayer(t, "");
  const addedAgain = await buildQgisLayer(t, "", {
    name: "Street trees",
    source: "./data.gpkg|layername=trees",
  });
  assert.equal(addedAgain.id, original.id);
});

test("a layer whose file is missing is named and not exported", async (t) => {
  const layer = await buildQgisLayer(t, "", { source: "./lost.shp" });
  assert.equal(layer.offline, false);
  assert.match(
    layer.report,
    /trees: Not exported: its file lost\.shp was not found/,
  );
});

for (const [provider, source] of [
  ["postgres", "host=db.invalid password=secret"],
  ["wms", "type=xyz&url=https://tiles.invalid/secret"],
  ["ogr", "/vsicurl/https://data.invalid/secret.gpkg"],
]) {
  test(`a remote ${provider} layer is not exported, and its address is not disclosed`, async (t) => {
    const layer = await buildQgisLayer(t, "", { provider, source });
    assert.equal(layer.offline, false);
    assert.doesNotMatch(JSON.stringify(layer), /secret/);
  });
}

test("reads a delimited text layer with the project's columns and CRS", async (t) => {
  const { layers } = await buildQgisProject(t, {
    files: { "my wells.csv": "a,b\n5316784.009113,425404.887513" },
    layers: [
      {
        name: "wells",
        provider: "delimitedtext",
        source: "file:./my%20wells.csv?type=csv&xField=b&yField=a",
        xml: "<srs><spatialrefsys><authid>EPSG:25832</authid></spatialrefsys></srs>",
      },
    ],
  });
  assert.deepEqual(layers.wells.features[0].geometry, createPoint(8, 48));
});

test("QFieldSync's offline layers are editable, unless read-only or only a key list", async (t) => {
  const { manifest } = await buildQgisProject(t, {
    layers: [
      {
        xml:
          OFFLINE_XML +
          createWidgets({
            species: [
              "ValueRelation",
              { Layer: "species", Key: "code", Value: "label" },
            ],
          }),
      },
      { name: "paths", xml: OFFLINE_XML, attributes: { readOnly: 1 } },
      {
        name: "beds",
        xml: createCustomProperties({ "QFieldSync/action": "copy" }),
      },
      { name: "species", xml: OFFLINE_XML },
    ],
  });
  assert.deepEqual(
    manifest.layers.filter(({ editable }) => editable).map(({ name }) => name),
    ["trees"],
  );
});

test("a layer that QFieldSync removes is not exported", async (t) => {
  assert.equal(
    (
      await buildQgisLayer(
        t,
        createCustomProperties({ "QFieldSync/action": "remove" }),
      )
    ).offline,
    false,
  );
});

test("reads QFieldSync's locks", async (t) => {
  const { locks } = await buildQgisLayer(
    t,
    createCustomProperties({ "QFieldSync/is_feature_deletion_locked": true }),
  );
  assert.deepEqual(locks, {
    add: false,
    delete: true,
    geometry: false,
    attributes: false,
  });
});

function buildCsvLayers(t, queries) {
  return buildQgisProject(t, {
    layers: queries.map((query, index) => ({
      name: `csv${index}`,
      provider: "delimitedtext",
      source: `file:./a.csv?${query}`,
    })),
    files: { "a.csv": "lon,lat,end_lon,end_lat\n8,48,9,49" },
  });
}

test("a CSV layer without geometry ignores its coordinate columns", async (t) => {
  const { layers } = await buildCsvLayers(t, ["geomType=none"]);
  assert.equal(layers.csv0.geometryType, "none");
});

test("a CSV layer without a header row is reported as not exported", async (t) => {
  const { report } = await buildCsvLayers(t, ["geomType=none", "useHeader=No"]);
  assert.match(report, /csv1: Not exported: a\.csv has no header row/);
});

test("a CSV layer is not drawn at the coordinates of another", async (t) => {
  const { report } = await buildCsvLayers(t, [
    "xField=lon&yField=lat",
    "xField=end_lon&yField=end_lat",
  ]);
  assert.match(report, /csv1: Not exported: .*other coordinate columns/);
});

for (const [subset, expectedCount] of [
  ["name = 'oak'", 1],
  ["name <> 'oak'", 0],
  ["name NOT IN ('OAK', 'LIME')", 0],
  ["name LIKE 'o%'", 0],
  ["planted BETWEEN '2024/01/01' AND '2024/12/31'", 1],
]) {
  test(`the OGR SQL filter ${subset} keeps ${expectedCount} of 1 rows`, async (t) => {
    const properties = { name: "Oak", planted: "2024-02-03" };
    const { layers } = await buildQgisProject(t, {
      layers: [{ source: `./a.geojson|subset=${subset}` }],
      files: { "a.geojson": { type: "Feature", geometry: null, properties } },
    });
    assert.deepEqual(
      [layers.trees.offline, layers.trees.featureCount],
      [true, expectedCount],
    );
  });
}
