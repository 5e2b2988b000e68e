import { existsSync } from "node:fs";

import { GdalError, loadGdal } from "../gdal/load-gdal.js";
import { translateVector, withVectorDataset } from "../gdal/run-utility.js";
import { openDatabase, quoteIdentifier } from "../geopackage/open-database.js";
import { checkFeatureCount } from "./check-feature-count.js";
import { listConversionInputs } from "./list-conversion-inputs.js";
import { createSourceError, ENCODING_ADVICE } from "./source-error.js";

// GDAL's defaults, `fid` and `geom`, would replace attributes of those names.
const GENERATED_KEY_NAME = "fieldpeg_fid";
const GENERATED_GEOMETRY_NAME = "fieldpeg_geom";
/** Warnings about GeoPackage conformance and options, which lose no data. */
const HARMLESS_WARNING_PATTERN =
  /not normally allowed by the GeoPackage|Registering non-standard|does not support open option|Several features with id|does not support layer name|measured/i;
const ENCODING_WARNING_PATTERN = /Recode from|couldn't be converted correctly/;

function convertInput({ gdal, input, outputPath, filePath }) {
  withVectorDataset(gdal, { ...input, drivers: [input.driver] }, (source) => {
    for (
      let index = 0;
      index < gdal.callFunction("GDALDatasetGetLayerCount", source);
      index += 1
    ) {
      checkFeatureCount(
        gdal.callFunction(
          "OGR_L_GetFeatureCount",
          gdal.callFunction("GDALDatasetGetLayer", source, index),
          0,
        ),
        filePath,
      );
    }
    const args = ["-f", "GPKG", "-lco", "SPATIAL_INDEX=NO", "-gt", "unlimited"];
    if (existsSync(outputPath)) args.push("-update");
    if (input.crs) args.push("-a_srs", input.crs);
    if (input.layerName) args.push("-nln", input.layerName);
    if (!input.hasOwnKey)
      args.push(
        "-unsetFid",
        "-lco",
        `FID=${GENERATED_KEY_NAME}`,
        "-lco",
        `GEOMETRY_NAME=${GENERATED_GEOMETRY_NAME}`,
      );
    translateVector(gdal, {
      source,
      outputPath: gdal.mountFile(outputPath),
      args,
    });
  });
}

function listMessages(gdal, logLines, pattern) {
  return logLines.flatMap(
    (line) => pattern.exec(gdal.restoreHostPaths(line))?.[1] ?? [],
  );
}

function findLoggedError(gdal, logLines) {
  // PROJ logs errors while GDAL tries out notations of a valid CRS.
  const [message] = listMessages(gdal, logLines, /^ERROR \d+: (?!PROJ)(.*)/);
  return message && new GdalError(message);
}

/**
 * Runs `operation`, and returns GDAL's warnings. Throws the first error in the
 * log, since GDAL continues after an unreadable feature, and its last error is
 * often only a consequence.
 */
function collectWarnings(gdal, operation) {
  const logLines = [];
  try {
    gdal.captureLog(logLines, operation);
  } catch (error) {
    if (!(error instanceof GdalError)) throw error;
    throw findLoggedError(gdal, logLines) ?? error;
  }
  const loggedError = findLoggedError(gdal, logLines);
  if (loggedError) throw loggedError;
  return listMessages(gdal, logLines, /^Warning \d+: (.*)/);
}

/** GDAL reads malformed WKT as a null geometry, without an error. */
function checkWktRows({ input, outputPath, filePath }) {
  const database = openDatabase(outputPath, { readOnly: true });
  const emptyRows = database
    .prepare(
      `SELECT ${GENERATED_KEY_NAME} AS fid FROM ${quoteIdentifier(input.layerName)} WHERE ${GENERATED_GEOMETRY_NAME} IS NULL`,
    )
    .all();
  database.close();
  const rowNumber = emptyRows
    .map(({ fid }) => input.geometryRowNumbers[fid - 1])
    .find(Boolean);
  if (rowNumber)
    throw createSourceError(
      filePath,
      `row ${rowNumber}: the geometry is not valid WKT. To read other columns, set "xField" and "yField", or "wktField", on its source in fieldpeg.json.`,
    );
}

/**
 * Converts a vector file to a GeoPackage in the same CRS, so that one reader
 * serves every format.
 *
 * @param {object} options The members of a source in fieldpeg.json, and:
 * @param {string} options.filePath
 * @param {string} options.outputPath
 * @param {(fileName: string) => string} options.createTemporaryPath
 * @param {(message: string) => void} options.addNote
 */
export async function convertToGeoPackage({ outputPath, ...options }) {
  const { filePath, encoding, addNote } = options;
  const gdal = await loadGdal();
  const inputs = listConversionInputs({ ...options, gdal });
  if (inputs.length === 0)
    throw createSourceError(filePath, "holds no layers.");
  gdal.callFunction("CPLSetConfigOption", "DXF_ENCODING", encoding ?? 0);
  gdal.callFunction("CPLSetConfigOption", "OGR_SQLITE_SYNCHRONOUS", "OFF");

  for (const input of inputs) {
    const warnings = collectWarnings(gdal, () =>
      convertInput({ gdal, input, outputPath, filePath }),
    ).filter((warning) => !HARMLESS_WARNING_PATTERN.test(warning));
    if (warnings.some((warning) => ENCODING_WARNING_PATTERN.test(warning))) {
      throw createSourceError(
        filePath,
        `its text cannot be decoded. ${ENCODING_ADVICE}`,
      );
    }
    if (input.geometryRowNumbers) checkWktRows({ input, outputPath, filePath });
    if (warnings.length > 0) addNote(`GDAL warns: ${warnings[0]}`);
  }
}
