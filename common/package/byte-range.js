/**
 * @typedef {object} ByteSource
 * @property {number} byteLength
 * @property {(offset: number, length: number) => Uint8Array} readBytes Synchronous.
 */

function assertRange({ byteLength }, offset, length) {
  const isValid =
    Number.isInteger(offset) &&
    Number.isInteger(length) &&
    offset >= 0 &&
    length >= 0 &&
    offset + length <= byteLength;
  if (!isValid) {
    throw new RangeError(
      `offset ${offset} and length ${length} must lie within ${byteLength} bytes`,
    );
  }
}

/**
 * Returns a part of `source` that refuses to read outside itself.
 *
 * @param {ByteSource} source
 * @param {{ offset: number, length: number }} range
 * @returns {ByteSource}
 */
export function openByteRange(source, range) {
  assertRange(source, range.offset, range.length);
  const part = {
    byteLength: range.length,
    readBytes(offset, length) {
      assertRange(part, offset, length);
      if (length === 0) return new Uint8Array(0);
      const bytes = source.readBytes(range.offset + offset, length);
      if (bytes.length !== length) {
        throw new RangeError(`expected ${length} bytes, read ${bytes.length}`);
      }
      // Typed array views, Flatbush's among them, need an aligned start.
      return bytes.byteOffset % 8 === 0 ? bytes : new Uint8Array(bytes);
    },
  };
  return part;
}

/** Views bytes from `openByteRange` as Uint32 values, without a copy. */
export function viewUint32(bytes) {
  return new Uint32Array(bytes.buffer, bytes.byteOffset, bytes.length >>> 2);
}
