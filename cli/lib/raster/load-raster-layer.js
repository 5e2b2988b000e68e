import { chooseTransformer } from "../project/choose-transformer.js";
import { createLayer } from "../project/create-layer.js";
import { deriveLayerId } from "../project/derive-ids.js";
import { readRasterPresentation } from "../qgis/read-presentation.js";
import { applyLayerSettings } from "../settings/apply-layer-settings.js";
import { convertReadError } from "../sources/source-error.js";
import { writeSnapshot } from "../sources/write-snapshot.js";
import { WORLD_BBOX } from "./get-tile-range.js";
import { openAlignedGeoPackageTiles, openMbTiles } from "./open-tile-table.js";
import { openWarpedRaster } from "./open-warped-raster.js";

function openRaster(layerSource, context) {
  const { settings, datasets, gridDirectories, report } = context;
  const { dataset, tableName, key } = layerSource;
  const { filePath, format } = dataset;
  const limits = {
    exportArea: settings.exportArea ?? WORLD_BBOX,
    maxZoom: layerSource.settings.maxZoom,
  };
  if (format === "mbtiles") return openMbTiles({ dataset, ...limits });

  let inputPath = filePath;
  if (format === "geopackage") {
    const alignedTiles = openAlignedGeoPackageTiles({
      dataset,
      tableName,
      ...limits,
    });
    if (alignedTiles) return alignedTiles;
    inputPath = datasets.createTemporaryPath("snapshot.gpkg");
    writeSnapshot(filePath, inputPath);
  }
  return openWarpedRaster({
    ...limits,
    filePath,
    inputPath,
    openOptions: format === "geopackage" ? [`TABLE=${tableName}`] : [],
    chooseTransformer: (options) =>
      chooseTransformer({ ...options, layerSource, context }),
    gridDirectories,
    addNote: (message) => report.add(key, message),
    onClose: datasets.onClose,
    createTemporaryPath: datasets.createTemporaryPath,
  });
}

/**
 * Creates a raster layer, with `readTiles()` and an estimated `tileCount`.
 *
 * @param {import("../project/list-layer-sources.js").LayerSource} layerSource
 * @param {import("../project/load-project.js").LoadContext} context
 */
export async function loadRasterLayer(layerSource, context) {
  const { key, dataset, qgisLayer } = layerSource;
  let raster;
  try {
    raster = await openRaster(layerSource, context);
  } catch (error) {
    throw convertReadError(dataset.filePath, error);
  }

  async function* readTiles() {
    try {
      yield* raster.readTiles();
    } catch (error) {
      throw convertReadError(dataset.filePath, error);
    }
  }

  const layer = createLayer(layerSource, {
    id: deriveLayerId(key, key),
    attribution: raster.attribution ?? null,
    tileCount: raster.tileCount,
    readTiles,
    ...(qgisLayer &&
      readRasterPresentation({ layerSource, report: context.report })),
  });
  return applyLayerSettings({ layer, layerSource });
}
