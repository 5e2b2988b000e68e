import {
  MAX_FEATURE_COUNT,
  MAX_PACKAGE_BYTES,
} from "@fieldpeg/common/validation/limits.js";
import { CommandError } from "../command-error.js";

/** The limits of one package. */
export const PACKAGE_LIMITS = {
  maxBytes: MAX_PACKAGE_BYTES,
  maxFeatureCount: MAX_FEATURE_COUNT,
};

/**
 * Creates counters that stop a build as soon as it passes a limit.
 *
 * @param {typeof PACKAGE_LIMITS} limits
 */
export function createLimitGuard({ maxBytes, maxFeatureCount }) {
  let byteCount = 0;
  let featureCount = 0;
  return {
    addBytes(length) {
      byteCount += length;
      if (byteCount <= maxBytes) return;
      const gibibytes = Number((maxBytes / 2 ** 30).toPrecision(2));
      throw new CommandError(
        `The package is larger than the limit of ${gibibytes} GiB. Set a smaller export area, or leave out a layer.`,
      );
    },
    addFeature() {
      featureCount += 1;
      if (featureCount <= maxFeatureCount) return;
      throw new CommandError(
        `The project has more than the limit of ${maxFeatureCount.toLocaleString("en-US")} features. Set an export area or a filter, or leave out a layer.`,
      );
    },
  };
}
