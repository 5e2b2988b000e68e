import path from "node:path";

import { MAX_FEATURE_COUNT } from "@fieldpeg/common/validation/limits.js";

import { describeTable } from "../geopackage/describe-table.js";
import { quoteIdentifier } from "../geopackage/open-database.js";
import { toSettingsPath } from "../settings/settings-file.js";
import { checkFeatureCount } from "../sources/check-feature-count.js";
import {
  convertReadError,
  createSourceError,
} from "../sources/source-error.js";
import { deriveLayerId, deriveRecordLayerId } from "./derive-ids.js";
import { ID_COLUMN_NAME } from "./load-table.js";
import { openLayerTable } from "./open-layer-table.js";
import { summarizeGeometries } from "./summarize-geometries.js";

/** Groups vector layers by their table. An editable layer leads its group. */
function groupByTable(layerSources) {
  const groups = new Map();
  for (const layerSource of layerSources.filter(
    ({ kind, dataset }) => kind === "vector" && dataset,
  )) {
    const tableKey = JSON.stringify([
      layerSource.dataset.filePath,
      layerSource.tableName,
    ]);
    groups.set(tableKey, [...(groups.get(tableKey) ?? []), layerSource]);
  }
  return [...groups.values()].map((group) =>
    group.sort((left, right) => right.editable - left.editable),
  );
}

function mayHaveRecords({ editable, dataset, tableName }) {
  return (
    editable ||
    describeTable(dataset.database, tableName).columns.some(
      ({ name }) => name === ID_COLUMN_NAME,
    )
  );
}

/** Files of one name in different directories derive the same id. A table with records keeps it. */
function chooseRecordLayerId(layerSource, leaders, projectDirectory) {
  const deriveId = ({ dataset, tableName }) =>
    deriveRecordLayerId(dataset.filePath, tableName);
  const { dataset, tableName } = layerSource;
  const id = deriveId(layerSource);
  const duplicates = leaders.filter(
    (other) =>
      other !== layerSource &&
      other.tableName === tableName &&
      deriveId(other) === id,
  );
  if (duplicates.length === 0) return id;
  if (!mayHaveRecords(layerSource))
    return deriveLayerId(
      tableName,
      `${toSettingsPath(projectDirectory, dataset.filePath)}/${tableName}`,
    );
  const conflicting = duplicates.find(mayHaveRecords);
  if (!conflicting) return id;
  throw createSourceError(
    dataset.filePath,
    `a file of the same name in ${path.dirname(conflicting.dataset.filePath)} also has an editable table "${tableName}". Rename the file that has not been published yet.`,
  );
}

/** Returns 0 for a filtered table, whose features are counted as they are read. */
function countUnfilteredRows(group, settings) {
  const isFiltered =
    settings.exportArea ||
    group.every(({ filter }) => filter) ||
    group.some((layerSource) => layerSource.settings.exportFilter);
  if (isFiltered) return 0;
  const [{ dataset, tableName }] = group;
  return dataset.database
    .prepare(
      `SELECT count(*) AS rowCount FROM (SELECT 1 FROM ${quoteIdentifier(tableName)} LIMIT ?)`,
    )
    .get(MAX_FEATURE_COUNT + 1).rowCount;
}

/**
 * Opens each table that an exported vector layer shows.
 *
 * @param {import("./list-layer-sources.js").LayerSource[]} layerSources
 * @param {import("./load-project.js").LoadContext} context
 * @returns {Promise<{ table: object, layerSources: object[] }[]>}
 */
export async function openProjectTables(layerSources, context) {
  const groups = groupByTable(layerSources);
  const leaders = groups.map(([leader]) => leader);
  const results = [];
  let rowCount = 0;
  for (const group of groups) {
    const [layerSource] = group;
    const { filePath } = layerSource.dataset;
    try {
      rowCount += countUnfilteredRows(group, context.settings);
      checkFeatureCount(rowCount, filePath);
      const table = await openLayerTable({
        layerSource,
        recordLayerId: chooseRecordLayerId(
          layerSource,
          leaders,
          context.projectDirectory,
        ),
        context,
      });
      results.push({
        table: { ...table, ...summarizeGeometries(table) },
        layerSources: group,
      });
    } catch (error) {
      throw convertReadError(filePath, error);
    }
  }
  return results;
}
