import { copyFileSync, mkdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";

import { createRandom } from "../../benchmarks/lib/create-random.js";
import { getCrsWkt } from "../../cli/lib/crs/spatial-reference.js";
import {
  addSpatialReference,
  createGeoPackage,
} from "../../cli/lib/geopackage/create-geopackage.js";
import { createSpatialIndex } from "../../cli/lib/geopackage/create-spatial-index.js";
import { createTable } from "../../cli/lib/geopackage/create-table.js";
import { drawCoverPhoto } from "./draw-cover-photo.js";
import { generateParcels } from "./generate-parcels.js";
import { generateSewer, PHOTO_PATHS } from "./generate-sewer.js";
import { createCurve } from "./plane-geometry.js";
import { LAND_AREAS, STREAM, STREETS } from "./village-plan.js";

const CRS = "EPSG:25832";
/** 48.0 N, 8.0 E in `CRS`. */
const CENTER = [425_404.887, 5_316_784.009];
const SEED = 4711;

const WORK_ORDERS = [
  { task: "Inspect MH-4711", due_on: "2026-10-05", is_done: false },
  { task: "Flush the main sewer", due_on: "2026-10-12", is_done: false },
  { task: "Prune the lime tree T-101", due_on: "2026-09-21", is_done: true },
];

function listTables() {
  const random = createRandom(SEED);
  const streets = STREETS.map((street) => ({
    ...street,
    line: createCurve(street.controlPoints),
  }));
  const streamLine = createCurve(STREAM.controlPoints);
  const { manholes, pipes } = generateSewer({ streets, random });
  const { parcels, buildings, trees } = generateParcels({
    streets,
    streamLine,
    random,
  });
  const landAreas = LAND_AREAS.map(({ ring, isRounded, ...attributes }) => ({
    ring: isRounded ? createCurve([...ring, ring[0]]).slice(0, -1) : ring,
    attributes,
  }));
  const gasMain = {
    line: streets[0].line.map(([east, north]) => [east, north + 2.5]),
    attributes: { name: "G-1" },
  };
  return [
    {
      tableName: "manholes",
      typeName: "POINT",
      hasZ: true,
      features: manholes,
      columns: {
        name: "TEXT(20)",
        street: "TEXT",
        status: "TEXT",
        depth: "REAL",
        inspected_on: "DATE",
        is_accessible: "BOOLEAN",
        remark: "TEXT",
        photo: "TEXT",
      },
    },
    {
      tableName: "trees",
      typeName: "POINT",
      features: trees,
      columns: {
        name: "TEXT",
        species: "TEXT",
        height: "REAL",
        is_protected: "BOOLEAN",
      },
    },
    {
      tableName: "pipes",
      typeName: "LINESTRING",
      hasZ: true,
      features: pipes,
      columns: {
        name: "TEXT(20)",
        condition: "INTEGER",
        material: "TEXT",
        diameter: "INTEGER",
        flushed_at: "DATETIME",
        remark: "TEXT",
      },
    },
    {
      tableName: "gas_mains",
      typeName: "LINESTRING",
      features: [gasMain],
      columns: { name: "TEXT" },
    },
    {
      tableName: "streets",
      typeName: "LINESTRING",
      features: streets.map((street) => ({
        line: street.line,
        attributes: street,
      })),
      columns: { name: "TEXT", kind: "TEXT" },
    },
    {
      tableName: "streams",
      typeName: "LINESTRING",
      features: [{ line: streamLine, attributes: STREAM }],
      columns: { name: "TEXT" },
    },
    {
      tableName: "buildings",
      typeName: "POLYGON",
      features: buildings,
      columns: {
        address: "TEXT",
        house_number: "INTEGER",
        use: "TEXT",
        built_in: "INTEGER",
      },
    },
    {
      tableName: "parcels",
      typeName: "POLYGON",
      features: parcels,
      columns: { number: "TEXT", address: "TEXT", use: "TEXT", remark: "TEXT" },
    },
    {
      tableName: "land_use",
      typeName: "POLYGON",
      features: landAreas,
      columns: { name: "TEXT", use: "TEXT" },
    },
    {
      tableName: "work_orders",
      features: WORK_ORDERS.map((attributes) => ({ attributes })),
      columns: { task: "TEXT", due_on: "DATE", is_done: "BOOLEAN" },
    },
  ];
}

function createGeometry({ point, line, ring }) {
  const toPosition = (offsets) =>
    offsets.map(
      (offset, axis) =>
        Math.round((offset + (CENTER[axis] ?? 0)) * 1000) / 1000,
    );
  if (point) return { type: "Point", coordinates: toPosition(point) };
  if (line) return { type: "LineString", coordinates: line.map(toPosition) };
  return ring
    ? { type: "Polygon", coordinates: [[...ring, ring[0]].map(toPosition)] }
    : null;
}

/**
 * Writes the office files of Peg Village: village.gpkg, fieldpeg.json and photos.
 * The features are the same in every run.
 *
 * @param {{ outputDirectory: string }} options
 */
export async function writeSampleProject({ outputDirectory }) {
  const wkt = await getCrsWkt(CRS);
  const databasePath = path.join(outputDirectory, "village.gpkg");
  mkdirSync(path.join(outputDirectory, "photos"), { recursive: true });
  rmSync(databasePath, { force: true });

  const database = createGeoPackage(databasePath);
  database.exec("BEGIN");
  const srsId = addSpatialReference(database, { crs: CRS, wkt });
  for (const { tableName, typeName, hasZ, columns, features } of listTables()) {
    const table = createTable(database, {
      tableName,
      columns,
      geometryColumn: typeName && { typeName, srsId, hasZ },
    });
    for (const feature of features)
      table.insertFeature({
        geometry: createGeometry(feature),
        attributes: feature.attributes,
      });
    if (typeName) createSpatialIndex(database, tableName);
  }
  database.exec("COMMIT");
  database.close();

  for (const photoPath of PHOTO_PATHS) {
    writeFileSync(
      path.join(outputDirectory, photoPath),
      drawCoverPhoto({ isCracked: photoPath.includes("cracked") }),
    );
  }
  copyFileSync(
    new URL("fieldpeg.json", import.meta.url),
    path.join(outputDirectory, "fieldpeg.json"),
  );
}
