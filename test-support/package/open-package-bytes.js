import { openPackage } from "@fieldpeg/common/package/open-package.js";

/**
 * Opens a package from memory.
 *
 * @param {Uint8Array} bytes
 * @returns {{ reader: object, openingByteCount: number, countBytesRead(action: () => void): number }}
 */
export function openPackageBytes(bytes) {
  let readByteCount = 0;
  const reader = openPackage({
    byteLength: bytes.length,
    readBytes(offset, length) {
      readByteCount += length;
      return bytes.subarray(offset, offset + length);
    },
  });
  return {
    reader,
    openingByteCount: readByteCount,
    countBytesRead(action) {
      readByteCount = 0;
      action();
      return readByteCount;
    },
  };
}
