import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { validateAttributes } from "@fieldpeg/common/validation/validate-attributes.js";

import { buildAndInspect } from "../../../test-support/run-fieldpeg.js";
import {
  createConvertedTrees,
  createDataProject,
  createPoint,
  findFeature,
  listValues,
  TREES,
  writeGeoPackage,
} from "../../../test-support/sources/source-files.js";
import { loadProject } from "./load-project.js";
import { openDatabase } from "../geopackage/open-database.js";

const LINE = {
  type: "LineString",
  coordinates: [
    [8, 48],
    [8.001, 48],
  ],
};
const STORED_ID = "7c9e6679-7425-40de-944b-e07fc1f90ae7";

async function buildLayers(t, options) {
  return (await buildAndInspect(await createDataProject(t, options))).layers;
}

async function buildWithDomain(t, columnName, rowsSql) {
  const sql = `
    CREATE TABLE gpkg_data_columns (table_name, column_name, name, constraint_name);
    INSERT INTO gpkg_data_columns VALUES ('trees', '${columnName}', NULL, 'domain');
    CREATE TABLE gpkg_data_column_constraints (constraint_name DEFAULT 'domain', constraint_type,
      value, description, min, min_is_inclusive, max, max_is_inclusive);
    INSERT INTO gpkg_data_column_constraints ${rowsSql}`;
  return (await buildLayers(t, { sql })).trees;
}

function listValidValues(layer, fieldName, values) {
  return values.filter(
    (value) =>
      validateAttributes({
        layer,
        keyLists: [],
        attributes: { [fieldName]: value },
      }).length === 0,
  );
}

test("a layer is read-only by default", async (t) => {
  assert.equal((await buildLayers(t)).trees.editable, false);
});

test("the name column is the default title", async (t) => {
  assert.deepEqual((await buildLayers(t)).trees.title, ["field", "name"]);
});

test("points are stacked above lines, and lines above polygons", async (t) => {
  const tables = Object.fromEntries(
    ["POLYGON", "POINT", "LINESTRING"].map((typeName) => [
      typeName,
      { typeName, columns: {}, rows: [] },
    ]),
  );
  assert.deepEqual(Object.keys(await buildLayers(t, { tables })), [
    "POINT",
    "LINESTRING",
    "POLYGON",
  ]);
});

test("a table of mixed geometry keeps every row, in one layer for each type", async (t) => {
  const rows = [
    { name: "point", geometry: createPoint(8, 48) },
    { name: "line", geometry: LINE },
    {
      name: "both",
      geometry: {
        type: "GeometryCollection",
        geometries: [createPoint(8, 48), LINE],
      },
    },
    { name: "empty" },
  ];
  const layers = await buildLayers(t, {
    tables: {
      sketch: { typeName: "GEOMETRY", columns: { name: "TEXT" }, rows },
    },
  });
  assert.deepEqual(listValues(layers["sketch (points)"], "name"), [
    "both",
    "empty",
    "point",
  ]);
  assert.deepEqual(listValues(layers["sketch (lines)"], "name"), [
    "both",
    "line",
  ]);
});

test("a coded domain becomes a key list", async (t) => {
  const layer = await buildWithDomain(
    t,
    "species",
    "(constraint_type, value, description) VALUES ('enum', 1, 'Lime'), ('enum', 2, NULL)",
  );
  assert.deepEqual(layer.fieldsByName.species.entries, [
    { code: "1", label: "Lime" },
    { code: "2", label: "2" },
  ]);
});

test("a range domain refuses its exclusive bound", async (t) => {
  const layer = await buildWithDomain(
    t,
    "height",
    "(constraint_type, min, min_is_inclusive, max, max_is_inclusive) VALUES ('range', 0, 0, 60, 1)",
  );
  assert.deepEqual(listValidValues(layer, "height", [null, 0, 0.1, 60, 61]), [
    null,
    0.1,
    60,
  ]);
});

test("a glob domain becomes a pattern", async (t) => {
  const layer = await buildWithDomain(
    t,
    "name",
    "(constraint_type, value) VALUES ('glob', 'T.[0-9]*')",
  );
  assert.deepEqual(listValidValues(layer, "name", ["T.1a", "Tx1", "T.a"]), [
    "T.1a",
  ]);
});

test("the export area leaves out the features outside it", async (t) => {
  const { trees } = await buildLayers(t, {
    settings: { exportArea: [8.05, 48.05, 8.2, 48.2] },
  });
  assert.deepEqual(listValues(trees, "name"), ["Sapling"]);
});

test("an export filter can read a column that is not exported", async (t) => {
  const { trees } = await buildLayers(t, {
    settings: {
      layers: {
        trees: {
          exportFilter: "genus = 'Quercus'",
          fields: { genus: { export: false } },
        },
      },
    },
  });
  assert.deepEqual(
    trees.features.map(({ properties }) => [
      properties.name,
      "genus" in properties,
    ]),
    [["Old oak", false]],
  );
});

test("only the first of several rows with one stored id keeps it", async (t) => {
  const { trees } = await buildLayers(t, {
    sql: `ALTER TABLE trees ADD fieldpeg_id TEXT DEFAULT '${STORED_ID}'`,
  });
  assert.equal(findFeature(trees, "Mühllinde").id, STORED_ID);
  assert.equal(new Set(trees.features.map(({ id }) => id)).size, 3);
});

test("files of one name in two directories get different layer ids", async (t) => {
  const directory = await createDataProject(t, {
    files: { "north/readme.txt": "" },
    settings: { sources: [{ path: "data.gpkg" }, { path: "north/data.gpkg" }] },
  });
  await writeGeoPackage(path.join(directory, "north/data.gpkg"), {
    trees: TREES,
  });
  const { layers } = await buildAndInspect(directory);
  assert.notEqual(
    layers.trees.recordLayerId,
    layers["trees (2)"].recordLayerId,
  );
});

test("the same data gives the same package in another directory", async (t) => {
  const first = await buildAndInspect(await createDataProject(t));
  const second = await buildAndInspect(await createDataProject(t));
  assert.deepEqual(
    readFileSync(first.packagePath),
    readFileSync(second.packagePath),
  );
});

test("building an editable layer leaves its GeoPackage unchanged", async (t) => {
  const directory = await createDataProject(t, {
    settings: { layers: { trees: { editable: true } } },
  });
  const originalBytes = readFileSync(path.join(directory, "data.gpkg"));
  await buildAndInspect(directory);
  assert.deepEqual(
    readFileSync(path.join(directory, "data.gpkg")),
    originalBytes,
  );
});

test("reads the edits that a desktop GIS still holds in the write-ahead log", async (t) => {
  const directory = await createDataProject(t);
  const database = openDatabase(path.join(directory, "data.gpkg"));
  database.exec("PRAGMA journal_mode = WAL; UPDATE trees SET height = 30");
  const { layers } = await buildAndInspect(directory).finally(() =>
    database.close(),
  );
  assert.deepEqual(listValues(layers.trees, "height"), [30, 30, 30]);
});

test("a damaged geometry names its row", async (t) => {
  await assert.rejects(
    buildLayers(t, { sql: "UPDATE trees SET geom = x'475000' WHERE fid = 2" }),
    /data\.gpkg: row 2 of "trees": the geometry is damaged/,
  );
});

test("a view without end is refused at the feature limit", async (t) => {
  const sql = `
    CREATE VIEW numbers AS WITH RECURSIVE series (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM series)
      SELECT n FROM series CROSS JOIN trees AS first CROSS JOIN trees AS second;
    INSERT INTO gpkg_contents (table_name, data_type) VALUES ('numbers', 'attributes')`;
  await assert.rejects(
    buildLayers(t, { sql }),
    /data\.gpkg: .*limit of 10,000,000 features/,
  );
});

test("automatic categories leave out the values of rows that are not exported", async (t) => {
  const directory = await createDataProject(t, {
    settings: {
      layers: {
        trees: {
          exportFilter: "height > 10",
          style: { categoryField: "genus" },
        },
      },
    },
  });
  const { layers } = await buildAndInspect(directory);
  assert.deepEqual(
    layers.trees.style.classes
      .filter(({ filter }) => filter)
      .map(({ label }) => label),
    ["Tilia"],
  );
});

test("shows which file is being converted", async (t) => {
  const events = [];
  const project = await loadProject({
    projectDirectory: await createConvertedTrees(t, "trees.shp"),
    settings: { sources: [{ path: "trees.shp" }] },
    output: {
      startProgress({ label }) {
        events.push(label);
        return { stop: () => events.push("stop") };
      },
    },
  });
  project.close();
  assert.deepEqual(events, ["Reading trees.shp", "stop"]);
});
