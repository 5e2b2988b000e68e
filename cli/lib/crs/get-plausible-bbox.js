import { padBounds } from "@fieldpeg/common/map/bounds.js";

import { loadGdal } from "../gdal/load-gdal.js";
import {
  describeRaster,
  OPEN_RASTER,
  openGdalDataset,
} from "../gdal/run-utility.js";
import { WORLD_BBOX } from "../raster/get-tile-range.js";
import { WGS84 } from "./create-transformer.js";

/** A country can use one UTM zone several zones beyond its area of use, as Norway does. */
const AREA_MARGIN_DEGREES = 20;

/** Only WKT 2 holds the area of use, and gdal3.js writes that only for a dataset. */
async function readWkt2(epsgCrs) {
  const gdal = await loadGdal();
  const source = openGdalDataset(gdal, {
    gdalPath: `<VRTDataset rasterXSize="1" rasterYSize="1"><SRS>${epsgCrs}</SRS><VRTRasterBand/></VRTDataset>`,
    kind: OPEN_RASTER,
    drivers: ["VRT"],
  });
  try {
    return describeRaster(gdal, { source }).coordinateSystem.wkt;
  } finally {
    gdal.callFunction("GDALClose", source);
  }
}

/**
 * Returns the bbox in which data in `crs` is plausible: its area of use with a
 * wide margin, or the world if it has none.
 *
 * @param {string} crs A known CRS.
 */
export async function getPlausibleBbox(crs) {
  if (crs === WGS84) return WORLD_BBOX;
  const wkt = /^EPSG:\d+$/i.test(crs) ? await readWkt2(crs) : crs;
  const match = /BBOX\[([^\]]+)\]/.exec(wkt);
  if (!match) return WORLD_BBOX;
  const [south, west, north, east] = match[1].split(",").map(Number);
  const bbox = padBounds([west, south, east, north], AREA_MARGIN_DEGREES);
  const crossesAntimeridian = west > east || bbox[0] < -180 || bbox[2] > 180;
  return crossesAntimeridian ? [-180, bbox[1], 180, bbox[3]] : bbox;
}
