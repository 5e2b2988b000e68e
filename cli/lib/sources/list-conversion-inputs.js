import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { WGS84 } from "../crs/create-transformer.js";
import { normalizeCsv, WKT_COLUMN_NAME } from "./csv/normalize-csv.js";
import { decodeText } from "./decode-text.js";
import { readKmlLayers } from "./read-kml-layers.js";
import { listZipEntries } from "./read-zip.js";
import { createSourceError } from "./source-error.js";
import { writeSnapshot } from "./write-snapshot.js";

/**
 * @typedef {object} ConversionInput One dataset for GDAL to open.
 * @property {string} gdalPath
 * @property {string} driver
 * @property {string[]} [openOptions]
 * @property {string} [layerName] Absent: the layers keep their names.
 * @property {string} [crs] Absent: the layers keep theirs.
 * @property {boolean} [hasOwnKey] Its row ids are data, and are preserved.
 * @property {(number | null)[]} [geometryRowNumbers] See `normalizeCsv`.
 */

const SHAPEFILE_SIDECARS = [".shx", ".dbf"];

function createShapefileInput({
  gdalPath,
  shapefileName,
  siblingNames,
  filePath,
  encoding,
}) {
  for (const extension of SHAPEFILE_SIDECARS) {
    const sidecarName = shapefileName.replace(/\.shp$/i, extension);
    if (
      !siblingNames.some(
        (name) => name.toLowerCase() === sidecarName.toLowerCase(),
      )
    ) {
      throw createSourceError(
        filePath,
        `its sidecar file ${sidecarName} is missing. Put it beside the .shp file, or change "path" in fieldpeg.json.`,
      );
    }
  }
  return {
    gdalPath,
    driver: "ESRI Shapefile",
    openOptions: encoding ? [`ENCODING=${encoding}`] : [],
  };
}

function listShapefileInputs({ gdal, filePath, encoding }) {
  return [
    createShapefileInput({
      gdalPath: gdal.mountFile(filePath),
      shapefileName: path.basename(filePath),
      siblingNames: readdirSync(path.dirname(filePath)),
      filePath,
      encoding,
    }),
  ];
}

function listZipInputs({ gdal, filePath, encoding }) {
  const siblingNames = listZipEntries(filePath).map((entry) => entry.name);
  const archivePath = `/vsizip/${gdal.mountFile(filePath)}`;
  const geodatabaseNames = new Set(
    siblingNames.flatMap((name) => /^(.*\.gdb)\//i.exec(name)?.[1] ?? []),
  );
  const shapefileNames = siblingNames.filter((name) => /\.shp$/i.test(name));
  const baseNames = new Set(
    shapefileNames.map((name) => path.posix.basename(name).toLowerCase()),
  );
  const needsDirectoryNames = baseNames.size < shapefileNames.length;
  const inputs = [
    ...shapefileNames.map((shapefileName) => ({
      ...createShapefileInput({
        gdalPath: `${archivePath}/${shapefileName}`,
        shapefileName,
        siblingNames,
        filePath,
        encoding,
      }),
      ...(needsDirectoryNames && {
        layerName: shapefileName.replace(/\.shp$/i, ""),
      }),
    })),
    ...[...geodatabaseNames].map((name) => ({
      gdalPath: `${archivePath}/${name}`,
      driver: "OpenFileGDB",
      hasOwnKey: true,
    })),
  ];
  if (inputs.length === 0)
    throw createSourceError(
      filePath,
      "holds no Shapefile or File Geodatabase. Unpack it and name the data file.",
    );
  return inputs;
}

function listGeoJsonInputs({ gdal, filePath, encoding, createTemporaryPath }) {
  let inputPath = filePath;
  if (encoding) {
    inputPath = createTemporaryPath(path.basename(filePath));
    writeFileSync(
      inputPath,
      decodeText({ bytes: readFileSync(filePath), filePath, encoding }),
    );
  }
  return [
    {
      gdalPath: gdal.mountFile(inputPath),
      driver: "GeoJSON",
      openOptions: ["ARRAY_AS_STRING=YES"],
    },
  ];
}

function listKmlInputs({ gdal, createTemporaryPath, ...options }) {
  return [...readKmlLayers(options)].map(([layerName, features]) => {
    const inputPath = createTemporaryPath("layer.geojson");
    writeFileSync(
      inputPath,
      JSON.stringify({ type: "FeatureCollection", features }),
    );
    return {
      gdalPath: gdal.mountFile(inputPath),
      driver: "GeoJSON",
      layerName,
    };
  });
}

function listCsvInputs({ gdal, createTemporaryPath, ...options }) {
  const outputPath = createTemporaryPath("table.csv");
  const { hasGeometry, isGeographic, geometryRowNumbers } = normalizeCsv({
    ...options,
    outputPath,
  });
  const geometryOptions = hasGeometry
    ? [`GEOM_POSSIBLE_NAMES=${WKT_COLUMN_NAME}`, "KEEP_GEOM_COLUMNS=NO"]
    : [];
  return [
    {
      gdalPath: `CSV:${gdal.mountFile(outputPath)}`,
      driver: "CSV",
      crs: isGeographic ? WGS84 : undefined,
      openOptions: [
        "HEADERS=YES",
        "SEPARATOR=COMMA",
        "EMPTY_STRING_AS_NULL=YES",
        "MAX_LINE_SIZE=-1",
        ...geometryOptions,
      ],
      layerName: path.parse(options.filePath).name,
      geometryRowNumbers: hasGeometry ? geometryRowNumbers : undefined,
    },
  ];
}

function listSpatiaLiteInputs({ gdal, filePath, createTemporaryPath }) {
  const snapshotPath = createTemporaryPath("snapshot.sqlite");
  writeSnapshot(filePath, snapshotPath);
  return [
    {
      gdalPath: gdal.mountFile(snapshotPath),
      driver: "SQLite",
      hasOwnKey: true,
    },
  ];
}

function createDirectLister(input) {
  return ({ gdal, filePath }) => [
    { ...input, gdalPath: gdal.mountFile(filePath) },
  ];
}

const INPUT_LISTERS = new Map([
  [".shp", listShapefileInputs],
  [".zip", listZipInputs],
  [".geojson", listGeoJsonInputs],
  [".json", listGeoJsonInputs],
  [".gdb", createDirectLister({ driver: "OpenFileGDB", hasOwnKey: true })],
  [".sqlite", listSpatiaLiteInputs],
  [".spatialite", listSpatiaLiteInputs],
  [".db", listSpatiaLiteInputs],
  [".kml", listKmlInputs],
  [".kmz", listKmlInputs],
  // Without these options GDAL writes a .gfs file beside the source and tries to fetch its schema.
  [
    ".gml",
    createDirectLister({
      driver: "GML",
      openOptions: ["WRITE_GFS=NO", "DOWNLOAD_SCHEMA=NO"],
    }),
  ],
  [".dxf", createDirectLister({ driver: "DXF" })],
  [".fgb", createDirectLister({ driver: "FlatGeobuf" })],
  [".csv", listCsvInputs],
  [".tsv", listCsvInputs],
  [".txt", listCsvInputs],
]);

/**
 * Returns whether `filePath` has the extension of a vector format that can be converted.
 *
 * @param {string} filePath
 */
export function isConvertibleFile(filePath) {
  return INPUT_LISTERS.has(path.extname(filePath).toLowerCase());
}

/**
 * Prepares a vector file for GDAL, which must never write to it or beside it.
 *
 * @param {object} options Those of `convertToGeoPackage`, and `gdal`.
 * @returns {ConversionInput[]}
 */
export function listConversionInputs(options) {
  return INPUT_LISTERS.get(path.extname(options.filePath).toLowerCase())(
    options,
  );
}
