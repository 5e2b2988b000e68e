import path from "node:path";

import { CommandError } from "../command-error.js";
import { GdalError } from "../gdal/load-gdal.js";

export const ENCODING_ADVICE =
  'Set "encoding" on its source in fieldpeg.json, or pass --encoding to init, for example windows-1252.';
export const CRS_ADVICE =
  'Set "crs" on its source in fieldpeg.json, or pass --crs to init, for example EPSG:25832.';
export const LAYER_CRS_ADVICE =
  'Correct its CRS in your GIS, or set "crs" for its layer under "layers" in fieldpeg.json.';

/**
 * Returns the error for a source file that cannot be used.
 *
 * @param {string} filePath
 * @param {string} cause
 */
export function createSourceError(filePath, cause) {
  return new CommandError(`${path.basename(filePath)}: ${cause}`);
}

/**
 * Returns a CommandError that names the file if `error` comes from SQLite or
 * GDAL, and otherwise `error` itself.
 *
 * @param {string} filePath
 * @param {Error} error
 */
export function convertReadError(filePath, error) {
  const isReadError = error instanceof GdalError || /SQLITE/.test(error.code);
  return isReadError
    ? createSourceError(filePath, `cannot be read (${error.message}).`)
    : error;
}
