import { ERROR_CODES } from "@fieldpeg/common/api/error-codes.js";
import { MAX_FEATURE_COUNT } from "@fieldpeg/common/validation/limits.js";
import { HttpError } from "./http-error.js";
import { compileSchema } from "./schemas/compile-schema.js";
import { PACKAGE_METADATA } from "./schemas/package-schemas.js";

const findMetadataError = compileSchema(PACKAGE_METADATA, "metadata");

/**
 * Parses the `metadata` field of a package upload.
 *
 * @param {string} text
 * @throws {HttpError}
 */
export function parsePackageMetadata(text) {
  let metadata;
  try {
    metadata = JSON.parse(text);
  } catch (error) {
    throw createMetadataError(`metadata must be JSON: ${error.message}`);
  }
  const message = findMetadataError(metadata);
  if (message) throw createMetadataError(message);

  const featureCount = metadata.manifest.layers.reduce(
    (sum, layer) => sum + (layer.featureCount ?? 0),
    0,
  );
  if (featureCount > MAX_FEATURE_COUNT) {
    throw new HttpError(
      413,
      ERROR_CODES.tooLarge,
      `The project has ${featureCount} features; the limit is ${MAX_FEATURE_COUNT}`,
    );
  }
  return metadata;
}

/**
 * Returns `segments` if they cover the file in order, or one segment if none are given.
 *
 * @throws {HttpError}
 */
export function getCoveringSegments(segments, { bytes, sha256 }) {
  if (segments.length === 0) return [{ offset: 0, length: bytes, sha256 }];
  const isCovered =
    segments[0].offset === 0 &&
    segments.every(
      ({ offset, length }, index) =>
        offset + length === (segments[index + 1]?.offset ?? bytes),
    );
  if (!isCovered)
    throw createMetadataError(
      `metadata/segments must cover the file's ${bytes} bytes in order`,
    );
  return segments;
}

function createMetadataError(message) {
  return new HttpError(400, ERROR_CODES.invalidRequest, message);
}
