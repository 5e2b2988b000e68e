import { createHash } from "node:crypto";
import path from "node:path";

const MAX_SLUG_LENGTH = 40;

function hashText(text) {
  return createHash("sha256").update(text.normalize()).digest("hex");
}

/**
 * Returns an ASCII layer id that depends only on its arguments.
 *
 * @param {string} name Makes the id readable.
 * @param {string} identity Makes the id unique.
 */
export function deriveLayerId(name, identity) {
  const slug =
    name
      .normalize()
      .toLowerCase()
      .match(/[a-z\d]+/g)
      ?.join("_")
      .slice(0, MAX_SLUG_LENGTH) ?? "layer";
  return `${slug}-${hashText(identity).slice(0, 8)}`;
}

/**
 * Returns the `layerId` of a table's records. It leaves out the directory and
 * the extension, so it survives moving the file or copying it to a GeoPackage.
 *
 * @param {string} filePath
 * @param {string} tableName
 */
export function deriveRecordLayerId(filePath, tableName) {
  return deriveLayerId(tableName, `${path.parse(filePath).name}/${tableName}`);
}

/**
 * Returns the function that gives a row without a stored id its UUID.
 *
 * @param {string} recordLayerId
 * @returns {(fid: number | bigint) => string}
 */
export function createFeatureIdDeriver(recordLayerId) {
  const hash = hashText(recordLayerId);
  const prefix = `${hash.slice(0, 8)}-${hash.slice(8, 12)}-4${hash.slice(12, 14)}`;
  return (fid) => {
    const digits = BigInt.asUintN(64, BigInt(fid))
      .toString(16)
      .padStart(16, "0");
    return `${prefix}${digits[0]}-8${digits.slice(1, 4)}-${digits.slice(4)}`;
  };
}
