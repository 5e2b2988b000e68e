import { closeSync, fstatSync, openSync } from "node:fs";
import { openPackage } from "@fieldpeg/common/package/open-package.js";
import { readFileRange } from "./read-file-range.js";

/**
 * Opens the package at `path`.
 *
 * @param {string} path
 * @returns {ReturnType<typeof openPackage> & { close(): void }}
 */
export function openPackageFile(path) {
  const fileDescriptor = openSync(path, "r");
  try {
    const reader = openPackage({
      byteLength: fstatSync(fileDescriptor).size,
      readBytes: (offset, length) =>
        readFileRange(fileDescriptor, offset, length),
    });
    return { ...reader, close: () => closeSync(fileDescriptor) };
  } catch (error) {
    closeSync(fileDescriptor);
    throw error;
  }
}
