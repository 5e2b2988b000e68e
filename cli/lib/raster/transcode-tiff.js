import { copyFileSync, existsSync, writeFileSync } from "node:fs";

import { fromFile } from "geotiff";
import sharp from "sharp";

import { createSourceError } from "../sources/source-error.js";

const PIXEL_IS_POINT = 2;
const USER_DEFINED_CODE = 32_767;

/** Returns the six lines of a world file, or null if the TIFF holds no georeference. */
function readWorldParameters(image) {
  const directory = image.getFileDirectory();
  const matrix = directory.getValue("ModelTransformation");
  const pixelSize = directory.getValue("ModelPixelScale");
  if (!matrix && !pixelSize) return null;
  const steps = matrix
    ? [matrix[0], matrix[4], matrix[1], matrix[5]]
    : [pixelSize[0], 0, 0, -pixelSize[1]];
  const [x, y] = image.getOrigin();
  // A world file locates the center of the first pixel.
  const offset =
    image.getGeoKeys()?.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0 : 0.5;
  return [
    ...steps,
    x + offset * (steps[0] + steps[2]),
    y + offset * (steps[1] + steps[3]),
  ];
}

function getWorldFilePath(tiffPath) {
  return tiffPath.replace(/\.tiff?$/i, ".tfw");
}

/**
 * Rewrites a JPEG- or WebP-compressed GeoTIFF, the usual form of an orthophoto,
 * with a codec that gdal3.js has. The georeference goes into a world file.
 *
 * @param {string} filePath
 * @param {string} outputPath
 * @returns {Promise<{ crs: string | null, noDataValue: number | null }>}
 */
export async function transcodeTiff(filePath, outputPath) {
  try {
    await sharp(filePath, { limitInputPixels: false, failOn: "error" })
      .tiff({ compression: "deflate", tile: true, bigtiff: true })
      .toFile(outputPath);
  } catch {
    throw createSourceError(
      filePath,
      "its compression is not supported, or it is damaged. Save it with DEFLATE, LZW or JPEG compression.",
    );
  }
  const tiff = await fromFile(filePath);
  try {
    const image = await tiff.getImage();
    const worldParameters = readWorldParameters(image);
    if (worldParameters)
      writeFileSync(getWorldFilePath(outputPath), worldParameters.join("\n"));
    else if (existsSync(getWorldFilePath(filePath)))
      copyFileSync(getWorldFilePath(filePath), getWorldFilePath(outputPath));
    const { ProjectedCSTypeGeoKey, GeographicTypeGeoKey } =
      image.getGeoKeys() ?? {};
    const code =
      ProjectedCSTypeGeoKey ?? GeographicTypeGeoKey ?? USER_DEFINED_CODE;
    return {
      crs: code === USER_DEFINED_CODE ? null : `EPSG:${code}`,
      noDataValue: image.getGDALNoData(),
    };
  } finally {
    await tiff.close();
  }
}
