import assert from "node:assert/strict";
import { appendFileSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import {
  buildAndInspect,
  runFieldpeg,
} from "../../../test-support/run-fieldpeg.js";
import { createProjectXml } from "../../../test-support/sources/qgis-project.js";
import {
  createConvertedTrees,
  createDataProject,
  createDirectory,
  writeFiles,
} from "../../../test-support/sources/source-files.js";
import { loadProject } from "../project/load-project.js";
import { readSettings } from "../settings/settings-file.js";

async function readPublishBlockers(projectDirectory) {
  const project = await loadProject({ projectDirectory });
  project.close();
  return project.publishBlockers.join("\n");
}

async function initializeEditableShapefile(
  t,
  { files = {}, source = "trees.shp" } = {},
) {
  const directory = await createConvertedTrees(t, "trees.shp");
  writeFiles(directory, files);
  return {
    directory,
    ...(await runFieldpeg(directory, ["init", source, "--editable", "trees"])),
  };
}

test("writes only the given overrides", async (t) => {
  const directory = await createConvertedTrees(t, "park.gpkg");
  await runFieldpeg(directory, [
    "init",
    "park.gpkg",
    "--name",
    "Park",
    "--editable",
    "trees",
  ]);
  assert.deepEqual(readSettings(directory), {
    $schema: "./fieldpeg.schema.json",
    formatVersion: 1,
    name: "Park",
    sources: [{ path: "park.gpkg" }],
    layers: { trees: { editable: true } },
  });
});

test("prints which layers are editable", async (t) => {
  assert.match(
    (await initializeEditableShapefile(t)).stdout,
    /^trees +editable$/m,
  );
});

test("keeps the existing settings when it runs again", async (t) => {
  const directory = await createDataProject(t, {
    settings: { layers: { trees: { minScale: 5000 } } },
  });
  await runFieldpeg(directory, ["init", "--editable", "trees"]);
  assert.deepEqual(readSettings(directory).layers, {
    trees: { minScale: 5000, editable: true },
  });
});

test("writes nothing if a source is missing", async (t) => {
  const directory = createDirectory(t);
  const { stderr } = await runFieldpeg(directory, ["init", "park.gpkg"]);
  assert.match(stderr, /park\.gpkg: the file was not found/);
  assert.deepEqual(readdirSync(directory), []);
});

test("copies an editable Shapefile to the GeoPackage to work in", async (t) => {
  const { directory, stdout } = await initializeEditableShapefile(t);
  assert.match(stdout, /Work in trees\.gpkg/);
  assert.equal((await buildAndInspect(directory)).layers.trees.featureCount, 3);
  assert.equal(await readPublishBlockers(directory), "");
});

test("a working copy never replaces an existing file", async (t) => {
  const { directory } = await initializeEditableShapefile(t, {
    files: { "trees.gpkg": "other data" },
  });
  assert.deepEqual(readSettings(directory).sources, [{ path: "trees-2.gpkg" }]);
  assert.equal(
    readFileSync(path.join(directory, "trees.gpkg"), "utf8"),
    "other data",
  );
});

test("a change to the copied original blocks publishing", async (t) => {
  const { directory } = await initializeEditableShapefile(t);
  appendFileSync(path.join(directory, "trees.dbf"), " ");
  assert.match(
    await readPublishBlockers(directory),
    /trees\.shp has changed since it was copied/,
  );
});

test("a QGIS layer that still points at the original blocks publishing", async (t) => {
  const { directory } = await initializeEditableShapefile(t, {
    source: "park.qgs",
    files: {
      "park.qgs": createProjectXml({ layers: [{ source: "./trees.shp" }] }),
    },
  });
  assert.match(
    await readPublishBlockers(directory),
    /still points at trees\.shp.*Change Data Source/,
  );
});

test("a Shapefile made editable in fieldpeg.json blocks publishing", async (t) => {
  const directory = await createConvertedTrees(t, "trees.shp");
  writeFiles(directory, {
    "fieldpeg.json": {
      formatVersion: 1,
      sources: [{ path: "trees.shp" }],
      layers: { trees: { editable: true } },
    },
  });
  assert.match(await readPublishBlockers(directory), /Run "fieldpeg init"/);
});
