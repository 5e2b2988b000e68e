import assert from "node:assert/strict";
import { readdirSync, readFileSync, rmSync, truncateSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { zipSync } from "fflate";

import { buildAndInspect } from "../../../test-support/run-fieldpeg.js";
import {
  createConvertedTrees,
  createDirectory,
  createGeoJson,
  findFeature,
  listValues,
} from "../../../test-support/sources/source-files.js";

const TREE_NAMES = ["Mühllinde", "Old oak", "Sapling"];

async function createShapefileWithout(t, extension, args) {
  const directory = await createConvertedTrees(t, "trees.shp", args);
  rmSync(path.join(directory, `trees.${extension}`));
  return directory;
}

for (const [fileName, ...args] of [
  ["trees.shp"],
  ["trees.geojson"],
  ["trees.gml"],
  ["trees.sqlite"],
  ["trees.gdb", "-f", "OpenFileGDB"],
]) {
  test(`reads the attributes and projected coordinates of ${fileName}`, async (t) => {
    const { layers } = await buildAndInspect(
      await createConvertedTrees(t, fileName, [
        ...args,
        "-t_srs",
        "EPSG:25832",
      ]),
      [fileName],
    );
    const { geometry, properties } = findFeature(layers.trees, "Mühllinde");
    assert.deepEqual(
      geometry.coordinates.map((degrees) => degrees.toFixed(7)),
      ["8.0000000", "48.0000000"],
    );
    assert.equal(properties.height, 21.5);
  });
}

test("reads a DXF drawing in the CRS that --crs names", async (t) => {
  const directory = await createConvertedTrees(t, "plan.dxf", [
    "-t_srs",
    "EPSG:25832",
  ]);
  const { manifest } = await buildAndInspect(directory, [
    "plan.dxf",
    "--crs",
    "EPSG:25832",
  ]);
  assert.deepEqual(manifest.bbox, [8, 48, 8.1, 48.1]);
});

async function buildZippedShapefiles(t, directoryNames) {
  const shapefileDirectory = await createConvertedTrees(t, "trees.shp");
  const entries = directoryNames.flatMap((directoryName) =>
    readdirSync(shapefileDirectory).map((name) => [
      `${directoryName}/${name}`,
      readFileSync(path.join(shapefileDirectory, name)),
    ]),
  );
  return buildAndInspect(
    createDirectory(t, { "export.zip": zipSync(Object.fromEntries(entries)) }),
    ["export.zip"],
  );
}

test("reads a Shapefile in a subdirectory of a ZIP", async (t) => {
  const { layers } = await buildZippedShapefiles(t, ["export"]);
  assert.deepEqual(listValues(layers.trees, "name"), TREE_NAMES);
});

test("adds the directory to Shapefiles of one name in a ZIP", async (t) => {
  const { layers } = await buildZippedShapefiles(t, ["north", "south"]);
  assert.deepEqual(Object.keys(layers), ["north/trees", "south/trees"]);
});

async function buildPlacemark(t, xml) {
  const directory = createDirectory(t, {
    "a.kml": `<kml><Placemark>${xml}</Placemark></kml>`,
  });
  return (await buildAndInspect(directory, ["a.kml"])).layers.a.features[0];
}

test("reads KML coordinates with a space after the comma", async (t) => {
  const { geometry } = await buildPlacemark(
    t,
    "<LineString><coordinates>8, 48 8.1, 48.1</coordinates></LineString>",
  );
  assert.deepEqual(geometry.coordinates, [
    [8, 48],
    [8.1, 48.1],
  ]);
});

test("a KML style adds no attribute and replaces none", async (t) => {
  const { properties } = await buildPlacemark(
    t,
    `<Style><PolyStyle><color>ff0000ff</color></PolyStyle></Style>
    <ExtendedData><Data name="fill"><value>gravel</value></Data></ExtendedData>`,
  );
  assert.deepEqual(properties, { fill: "gravel" });
});

test("reads a KML Folder as a layer with its ExtendedData", async (t) => {
  const kml = `<kml><Folder><name>Hydrants</name><Placemark><name>H1</name>
    <ExtendedData><Data name="owner"><value>City</value></Data></ExtendedData>
    <Point><coordinates>8,48</coordinates></Point></Placemark></Folder></kml>`;
  const { layers } = await buildAndInspect(
    createDirectory(t, { "a.kml": kml }),
    ["a.kml"],
  );
  assert.deepEqual(layers.Hydrants.features[0].properties, {
    name: "H1",
    owner: "City",
  });
});

test("writes nothing beside a GML file", async (t) => {
  const sourceDirectory = await createConvertedTrees(t, "trees.gml", [
    "-dsco",
    "XSISCHEMA=OFF",
  ]);
  await buildAndInspect(createDirectory(t), [
    path.join(sourceDirectory, "trees.gml"),
  ]);
  assert.deepEqual(readdirSync(sourceDirectory), ["trees.gml"]);
});

for (const name of ["fid", "geom"]) {
  test(`keeps an attribute named ${name}`, async (t) => {
    const { layers } = await buildAndInspect(
      createDirectory(t, {
        "a.geojson": createGeoJson({ properties: { [name]: "A-1" } }),
      }),
      ["a.geojson"],
    );
    assert.deepEqual(listValues(layers.a, name), ["A-1"]);
  });
}

test("a missing .prj names the file and the crs setting", async (t) => {
  await assert.rejects(
    buildAndInspect(await createShapefileWithout(t, "prj"), ["trees.shp"]),
    /trees\.shp: .*\.prj.*"crs"/,
  );
});

test("a missing .dbf is named", async (t) => {
  await assert.rejects(
    buildAndInspect(await createShapefileWithout(t, "dbf"), ["trees.shp"]),
    /trees\.shp: .*trees\.dbf is missing/,
  );
});

test("undecodable text names the file and the encoding setting", async (t) => {
  const directory = await createShapefileWithout(t, "cpg", [
    "-lco",
    "ENCODING=CP1252",
  ]);
  await assert.rejects(
    buildAndInspect(directory, ["trees.shp"]),
    /trees\.shp: .*cannot be decoded.*"encoding"/,
  );
});

test("--encoding decodes a Shapefile without a .cpg", async (t) => {
  const directory = await createShapefileWithout(t, "cpg", [
    "-lco",
    "ENCODING=CP1252",
  ]);
  const { layers } = await buildAndInspect(directory, [
    "trees.shp",
    "--encoding",
    "windows-1252",
  ]);
  assert.deepEqual(listValues(layers.trees, "name"), TREE_NAMES);
});

test("a truncated Shapefile is refused instead of read in part", async (t) => {
  const directory = await createConvertedTrees(t, "trees.shp");
  truncateSync(path.join(directory, "trees.shp"), 140);
  await assert.rejects(
    buildAndInspect(directory, ["trees.shp"]),
    /trees\.shp: cannot be read/,
  );
});

test("a truncated .dbf is named as the cause", async (t) => {
  const directory = await createConvertedTrees(t, "trees.shp");
  truncateSync(path.join(directory, "trees.dbf"), 600);
  await assert.rejects(
    buildAndInspect(directory, ["trees.shp"]),
    /trees\.shp: cannot be read .*DBF/,
  );
});

for (const extension of [
  "gpkg",
  "geojson",
  "zip",
  "kml",
  "sqlite",
  "mbtiles",
  "tif",
  "qgs",
  "qgz",
  "docx",
]) {
  test(`a .${extension} file of other content gives one line that names it`, async (t) => {
    const fileName = `a.${extension}`;
    await assert.rejects(
      buildAndInspect(createDirectory(t, { [fileName]: "plain text" }), [
        fileName,
      ]),
      { message: new RegExp(`^fieldpeg: ${fileName}: .+$`) },
    );
  });
}
