import { CommandError } from "../command-error.js";
import { loadGdal } from "../gdal/load-gdal.js";

/** GDAL's OAMS_TRADITIONAL_GIS_ORDER: easting or longitude first. */
const TRADITIONAL_AXIS_ORDER = 0;

// OSRSetFromUserInput would also open a file or a URL.
const CRS_PATTERN = /^\s*(\w+:[\w.:+]+\s*$|\+proj=|\w+\s*\[)/;

/**
 * Runs `operation` with GDAL's handle of `crs`.
 *
 * @param {object} gdal
 * @param {string} crs An authority code, WKT or a PROJ string.
 * @param {(handle: number) => unknown} operation
 * @throws {CommandError} If `crs` is unknown.
 */
export function withSpatialReference(gdal, crs, operation) {
  const handle = gdal.callFunction("OSRNewSpatialReference", "");
  try {
    const isKnown =
      CRS_PATTERN.test(crs) &&
      gdal.withPointerList([crs], (list) =>
        gdal.callFunction(
          "OSRSetFromUserInput",
          handle,
          gdal.module.getValue(list, "*"),
        ),
      ) === 0;
    if (!isKnown)
      throw new CommandError(
        `"${getCrsName(crs)}" is not a known coordinate reference system`,
      );
    gdal.callFunction(
      "OSRSetAxisMappingStrategy",
      handle,
      TRADITIONAL_AXIS_ORDER,
    );
    return operation(handle);
  } finally {
    gdal.callFunction("OSRDestroySpatialReference", handle);
  }
}

/**
 * Returns the WKT definition of `crs`.
 *
 * @param {string} crs
 */
export async function getCrsWkt(crs) {
  const gdal = await loadGdal();
  return withSpatialReference(gdal, crs, (handle) =>
    gdal.withPointerList([], (resultPointer) => {
      gdal.callFunction("OSRExportToWkt", handle, resultPointer);
      const textPointer = gdal.module.getValue(resultPointer, "*");
      const wkt = gdal.module.UTF8ToString(textPointer);
      gdal.module._free(textPointer);
      return wkt;
    }),
  );
}

/**
 * Returns the name in a WKT definition, or `crs` itself if it is not WKT.
 *
 * @param {string} crs
 */
export function getCrsName(crs) {
  return /\[\s*"([^"]*)"/.exec(crs)?.[1] ?? crs;
}
