import { MAX_FEATURE_COUNT } from "@fieldpeg/common/validation/limits.js";

import { createSourceError } from "./source-error.js";

/**
 * Refuses a project with too many features.
 *
 * @param {number} featureCount The project's, so far.
 * @param {string} filePath The source that is being read.
 * @throws {CommandError}
 */
export function checkFeatureCount(featureCount, filePath) {
  if (featureCount > MAX_FEATURE_COUNT) {
    throw createSourceError(
      filePath,
      `takes the project over the limit of ${MAX_FEATURE_COUNT.toLocaleString("en")} features. Export part of a GeoPackage with "exportArea" or "exportFilter" in fieldpeg.json.`,
    );
  }
}
