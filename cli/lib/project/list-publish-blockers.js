import { existsSync } from "node:fs";
import path from "node:path";

import { hashSource } from "../sources/working-copies.js";

/**
 * Lists the reasons why publishing would strand the office's or the crews' edits,
 * each with the steps to take.
 *
 * @param {import("./list-layer-sources.js").LayerSource[]} layerSources
 * @param {import("./load-project.js").LoadContext} context
 * @returns {Promise<string[]>}
 */
export async function listPublishBlockers(
  layerSources,
  { settings, projectDirectory },
) {
  const blockers = [];
  for (const { key, dataset, editable, qgisLayer } of layerSources.filter(
    (layerSource) => layerSource.dataset,
  )) {
    const fileName = path.basename(dataset.filePath);
    if (editable && dataset.format === "converted") {
      blockers.push(
        `"${key}" is editable, but ${fileName} is not a GeoPackage. Run "fieldpeg init" to copy it to one.`,
      );
    } else if (qgisLayer && qgisLayer.location.filePath !== dataset.filePath) {
      blockers.push(
        `The QGIS layer "${key}" still points at ${path.basename(qgisLayer.location.filePath)}. In QGIS, choose Change Data Source, select ${fileName} and save the project.`,
      );
    }
  }
  for (const copy of settings.workingCopies ?? []) {
    const originalPath = path.resolve(projectDirectory, copy.original);
    if (
      existsSync(originalPath) &&
      (await hashSource(originalPath)) !== copy.sha256
    ) {
      blockers.push(
        `${copy.original} has changed since it was copied to ${copy.path}. Make the same changes in ${copy.path}, then remove its entry from "workingCopies" in fieldpeg.json.`,
      );
    }
  }
  return blockers;
}
