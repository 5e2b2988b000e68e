import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { getCrsWkt } from "../../cli/lib/crs/spatial-reference.js";
import { loadGdal } from "../../cli/lib/gdal/load-gdal.js";
import {
  translateVector,
  withVectorDataset,
} from "../../cli/lib/gdal/run-utility.js";
import {
  addSpatialReference,
  createGeoPackage,
} from "../../cli/lib/geopackage/create-geopackage.js";
import { createTable } from "../../cli/lib/geopackage/create-table.js";

/** Returns a GeoJSON point. */
export function createPoint(...coordinates) {
  return { type: "Point", coordinates };
}

/** Returns a FeatureCollection of one feature. */
export function createGeoJson({
  geometry = createPoint(8, 48),
  properties = {},
}) {
  return {
    type: "FeatureCollection",
    features: [{ type: "Feature", geometry, properties }],
  };
}

/** A table definition for `writeGeoPackage`. */
export const TREES = {
  typeName: "POINT",
  columns: {
    name: "TEXT",
    genus: "TEXT",
    species: "INTEGER",
    height: "REAL",
    photo: "TEXT",
  },
  rows: [
    {
      geometry: createPoint(8, 48),
      name: "Mühllinde",
      genus: "Tilia",
      species: 1,
      height: 21.5,
    },
    {
      geometry: createPoint(8.001, 48.001),
      name: "Old oak",
      genus: "Quercus",
      species: 2,
      height: 9,
    },
    { geometry: createPoint(8.1, 48.1), name: "Sapling" },
  ],
};

/**
 * Writes files below `directory`. An object is written as JSON.
 *
 * @param {string} directory
 * @param {Record<string, string | Uint8Array | object>} files
 */
export function writeFiles(directory, files) {
  for (const [name, content] of Object.entries(files)) {
    const filePath = path.join(directory, name);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(
      filePath,
      typeof content === "string" || ArrayBuffer.isView(content)
        ? content
        : JSON.stringify(content),
    );
  }
}

/** Creates a directory that holds `files` and is removed after the test `t`. */
export function createDirectory(t, files = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), "fieldpeg büro "));
  t.after(() => rmSync(directory, { recursive: true }));
  writeFiles(directory, files);
  return directory;
}

/**
 * Writes a GeoPackage.
 *
 * @param {string} filePath
 * @param {Record<string, { typeName?: string, crs?: string | null, columns: object, rows: object[] }>} tables
 *   `crs` defaults to WGS 84; null leaves it undefined.
 * @param {string} [sql] Runs last.
 */
export async function writeGeoPackage(filePath, tables, sql = "") {
  const database = createGeoPackage(filePath);
  database.exec("BEGIN");
  for (const [tableName, { typeName, crs, columns, rows }] of Object.entries(
    tables,
  )) {
    const defaultSrsId = crs === null ? -1 : 4326;
    const srsId = crs
      ? addSpatialReference(database, { crs, wkt: await getCrsWkt(crs) })
      : defaultSrsId;
    const table = createTable(database, {
      tableName,
      columns,
      geometryColumn: typeName && { typeName, srsId },
    });
    for (const { geometry, ...attributes } of rows)
      table.insertFeature({ geometry, attributes });
  }
  database.exec(`${sql}; COMMIT`);
  database.close();
}

/**
 * Creates a project directory with data.gpkg as its only source.
 *
 * @param {import("node:test").TestContext} t
 * @param {{ tables?: object, sql?: string, files?: object, settings?: object }} [options]
 */
export async function createDataProject(
  t,
  { tables = { trees: TREES }, sql, files, settings } = {},
) {
  const directory = createDirectory(t, {
    "fieldpeg.json": {
      formatVersion: 1,
      sources: [{ path: "data.gpkg" }],
      ...settings,
    },
    ...files,
  });
  await writeGeoPackage(path.join(directory, "data.gpkg"), tables, sql);
  return directory;
}

/**
 * Creates a directory that holds `TREES` in another format, written by ogr2ogr.
 *
 * @param {import("node:test").TestContext} t
 * @param {string} fileName
 * @param {string[]} [args]
 */
export async function createConvertedTrees(t, fileName, args = []) {
  const inputPath = path.join(await createDataProject(t), "data.gpkg");
  const directory = createDirectory(t);
  const gdal = await loadGdal();
  withVectorDataset(
    gdal,
    { gdalPath: gdal.mountFile(inputPath), drivers: ["GPKG"] },
    (source) => {
      translateVector(gdal, {
        source,
        outputPath: gdal.mountFile(path.join(directory, fileName)),
        args,
      });
    },
  );
  return directory;
}

/** Returns the sorted values of one attribute in a layer of `buildAndInspect`. */
export function listValues(layer, fieldName) {
  return layer.features.map(({ properties }) => properties[fieldName]).sort();
}

/** Returns the feature with the attribute `name` in a layer of `buildAndInspect`. */
export function findFeature(layer, name) {
  return layer.features.find(({ properties }) => properties.name === name);
}
