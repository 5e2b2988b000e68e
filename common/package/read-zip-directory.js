import { decodeAscii } from "./ascii-json.js";

const END_RECORD = { name: "end record", signature: 0x06054b50, length: 22 };
const CENTRAL_HEADER = {
  name: "central header",
  signature: 0x02014b50,
  length: 46,
};
// A package's local headers have no extra field, so data starts right after the entry's name.
const LOCAL_HEADER_LENGTH = 30;
const STORED_METHOD = 0;

function viewRecord(bytes, { name, signature, length }) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length < length || view.getUint32(0, true) !== signature) {
    throw new Error(`the ZIP ${name} is missing`);
  }
  return view;
}

/**
 * Reads where each entry's data lies in a package's ZIP file.
 *
 * @param {import("./byte-range.js").ByteSource} file
 * @returns {Map<string, { offset: number, length: number }>} By entry name.
 */
export function readZipDirectory(file) {
  const endOffset = Math.max(0, file.byteLength - END_RECORD.length);
  const endRecord = viewRecord(
    file.readBytes(endOffset, file.byteLength - endOffset),
    END_RECORD,
  );
  const directoryLength = endRecord.getUint32(12, true);
  const directoryOffset = endRecord.getUint32(16, true);
  if (directoryOffset + directoryLength !== endOffset) {
    throw new Error(
      `the ZIP directory must end at offset ${endOffset}, got ${directoryOffset + directoryLength}`,
    );
  }

  const entries = new Map();
  let bytes = file.readBytes(directoryOffset, directoryLength);
  while (bytes.length > 0) {
    const header = viewRecord(bytes, CENTRAL_HEADER);
    const nameLength = header.getUint16(28, true);
    const nameEnd = CENTRAL_HEADER.length + nameLength;
    const name = decodeAscii(bytes.subarray(CENTRAL_HEADER.length, nameEnd));
    if (header.getUint16(10, true) !== STORED_METHOD) {
      throw new Error(
        `the ZIP entry ${JSON.stringify(name)} must be stored, not compressed`,
      );
    }
    entries.set(name, {
      offset: header.getUint32(42, true) + LOCAL_HEADER_LENGTH + nameLength,
      length: header.getUint32(24, true),
    });
    const extraLength = header.getUint16(30, true);
    const commentLength = header.getUint16(32, true);
    bytes = bytes.subarray(nameEnd + extraLength + commentLength);
  }
  return entries;
}
