import path from "node:path";

import { createNameAllocator } from "../create-name-allocator.js";
import { describeTable } from "../geopackage/describe-table.js";
import { getLayerGeometryType } from "../geopackage/geometry-types.js";
import { openLayerData } from "../qgis/open-layer-data.js";
import { isQgisProject, readQgisProject } from "../qgis/read-qgis-project.js";
import { createSettingError } from "../settings/settings-file.js";
import {
  convertReadError,
  createSourceError,
} from "../sources/source-error.js";

/**
 * @typedef {object} LayerSource One layer of a QGIS project, or one table of a data file.
 * @property {string} key Its unique name, under which fieldpeg.json lists it.
 * @property {string} name
 * @property {"vector" | "raster"} kind
 * @property {number} order
 * @property {boolean} visible
 * @property {boolean} editable
 * @property {object} settings Its overrides in fieldpeg.json.
 * @property {object} source Its source in fieldpeg.json.
 * @property {Array | null} filter Its QGIS subset filter.
 * @property {string | null} geometryType Null if the data decides.
 * @property {import("../sources/create-dataset-cache.js").Dataset | null} dataset Null if it is not exported.
 * @property {string} [tableName]
 * @property {import("../qgis/read-qgis-project.js").QgisLayer} [qgisLayer]
 */

/** Layers of data files are stacked in this order, so that none covers a smaller one. */
const STACKING_ORDER = ["point", "line", null, "polygon", "raster", "none"];

function getStackingRank(dataset, { name, kind }) {
  if (kind === "raster") return STACKING_ORDER.indexOf("raster");
  try {
    const { geometryColumn } = describeTable(dataset.database, name);
    return STACKING_ORDER.indexOf(
      geometryColumn ? getLayerGeometryType(geometryColumn.typeName) : "none",
    );
  } catch (error) {
    throw convertReadError(dataset.filePath, error);
  }
}

async function listSourceLayers(source, context) {
  const filePath = path.resolve(context.projectDirectory, source.path);
  if (isQgisProject(filePath)) {
    return readQgisProject({ filePath, report: context.report }).layers.map(
      (qgisLayer) => {
        const { name, kind, visible, editable, geometryType } = qgisLayer;
        return {
          name,
          kind,
          visible,
          editable,
          geometryType,
          source,
          qgisLayer,
          stackingRank: STACKING_ORDER.indexOf("polygon"),
        };
      },
    );
  }
  const dataset = await context.datasets.open({ ...source, filePath });
  if (dataset.entries.length === 0)
    throw createSourceError(filePath, "holds no layers.");
  return dataset.entries.map((entry) => ({
    ...entry,
    visible: true,
    editable: false,
    geometryType: null,
    source,
    dataset,
    tableName: entry.name,
    stackingRank: getStackingRank(dataset, entry),
  }));
}

function sortLayerSources(layerSources) {
  const hasOrder = ({ settings }) => settings.order !== undefined;
  const sorted = layerSources
    .filter((layerSource) => !hasOrder(layerSource))
    .sort((left, right) => left.stackingRank - right.stackingRank);
  for (const layerSource of layerSources
    .filter(hasOrder)
    .sort((left, right) => left.settings.order - right.settings.order)) {
    sorted.splice(layerSource.settings.order, 0, layerSource);
  }
  return sorted;
}

function decideEditable(
  { key, kind, dataset, tableName, editable, settings },
  report,
) {
  if (!dataset || !(settings.editable ?? editable)) return false;
  if (
    kind === "vector" &&
    describeTable(dataset.database, tableName).primaryKey
  )
    return true;
  if (settings.editable) {
    throw createSettingError(
      ["layers", key, "editable"],
      "a raster, a view or a table without an integer primary key cannot be edited.",
    );
  }
  report.add(
    key,
    "Read-only, because it is a view or has no integer primary key.",
  );
  return false;
}

async function openLayerSource(layerSource, context) {
  if (layerSource.settings.offline === false)
    return { ...layerSource, dataset: null };
  if (!layerSource.qgisLayer) return { ...layerSource, filter: null };
  const { syncActions } = layerSource.qgisLayer;
  const isRemoved =
    syncActions.includes("remove") && !syncActions.includes("offline");
  if (isRemoved && !layerSource.settings.offline) {
    context.report.add(
      layerSource.key,
      'Not exported: QFieldSync is set to remove it. To export it, set "offline" on the layer in fieldpeg.json.',
    );
    return { ...layerSource, dataset: null };
  }
  const { ok, message, ...data } = await openLayerData({
    qgisLayer: layerSource.qgisLayer,
    source: layerSource.source,
    context,
  });
  if (!ok) context.report.add(layerSource.key, `Not exported: ${message}.`);
  return { ...layerSource, dataset: null, ...data };
}

/**
 * Lists the layers of every source in fieldpeg.json, top first, and opens the
 * data of those that are exported.
 *
 * @param {import("./load-project.js").LoadContext} context
 * @returns {Promise<LayerSource[]>}
 */
export async function listLayerSources(context) {
  const allocateKey = createNameAllocator(
    (name, number) => `${name} (${number})`,
  );
  const settingsByKey = new Map(Object.entries(context.settings.layers ?? {}));
  const candidates = [];
  for (const source of context.settings.sources) {
    for (const candidate of await listSourceLayers(source, context)) {
      const key = allocateKey(candidate.name);
      // A QGIS project may repeat a name on purpose; two data files do so by accident.
      candidates.push({
        ...candidate,
        key,
        name: candidate.qgisLayer ? candidate.name : key,
        settings: settingsByKey.get(key) ?? {},
      });
    }
  }
  const keys = candidates.map(({ key }) => key);
  const unknownKey = [...settingsByKey.keys()].find(
    (key) => !keys.includes(key),
  );
  if (unknownKey !== undefined)
    throw createSettingError(
      ["layers"],
      `there is no layer "${unknownKey}". Use one of: ${keys.join(", ")}.`,
    );

  const layerSources = [];
  for (const [order, candidate] of sortLayerSources(candidates).entries()) {
    const layerSource = await openLayerSource(candidate, context);
    layerSources.push({
      ...layerSource,
      order,
      editable: decideEditable(layerSource, context.report),
    });
  }
  return layerSources;
}
