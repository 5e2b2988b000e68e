import { readSync } from "node:fs";

/**
 * Reads up to `length` bytes at `offset` of an open file.
 *
 * @param {number} fileDescriptor
 * @param {number} offset
 * @param {number} length
 * @returns {Buffer}
 */
export function readFileRange(fileDescriptor, offset, length) {
  const bytes = Buffer.allocUnsafe(length);
  const readLength = readSync(fileDescriptor, bytes, 0, length, offset);
  return readLength === length ? bytes : bytes.subarray(0, readLength);
}
