import { strFromU8, strToU8 } from "fflate";
import SparkMd5 from "spark-md5";

const FREE_BYTES = 8e9;

/**
 * Creates a file service in memory.
 *
 * @param {object} [options]
 * @param {Map<string, Uint8Array>} [options.contents] The files by path. It is changed in place.
 * @param {(path: string) => void} [options.onChange] Called after a file is written or removed.
 * @param {Function} [options.fetchUrl] Absent: the global `fetch`.
 */
export function createFakeFiles({
  contents = new Map(),
  onChange = () => {},
  fetchUrl = fetch,
} = {}) {
  const dataUris = new WeakMap();
  const listPaths = (directory) =>
    [...contents.keys()].filter((path) => path.startsWith(`${directory}/`));

  function readBytes(path) {
    if (!contents.has(path))
      throw new Error(`readBytes: path must exist, got ${path}`);
    return contents.get(path);
  }

  function writeFile(path, content) {
    contents.set(
      path,
      typeof content === "string" ? strToU8(content) : new Uint8Array(content),
    );
    onChange(path);
  }

  function removeFile(path) {
    if (contents.delete(path)) onChange(path);
  }

  return {
    readBytes,
    writeFile,
    removeFile,
    getFreeBytes: () => FREE_BYTES,
    getSize: (path) => contents.get(path)?.length ?? null,
    getMd5: (path) => SparkMd5.ArrayBuffer.hash(readBytes(path)),
    readText: (path) => strFromU8(readBytes(path)),
    listNames: (directory) =>
      listPaths(directory).map((path) => path.slice(directory.length + 1)),
    removeDirectory: (directory) => listPaths(directory).forEach(removeFile),
    getUploadPart: ({ path, mime }) =>
      contents.has(path) ? new Blob([readBytes(path)], { type: mime }) : null,

    getUri(path) {
      const bytes = readBytes(path);
      if (!dataUris.has(bytes))
        dataUris.set(
          bytes,
          `data:image/jpeg;base64,${btoa(strFromU8(bytes, true))}`,
        );
      return dataUris.get(bytes);
    },

    openReader(path) {
      const bytes = readBytes(path);
      return {
        byteLength: bytes.length,
        readBytes: (offset, length) => bytes.slice(offset, offset + length),
        close() {},
      };
    },

    appendBytes(path, bytes) {
      const previousBytes = contents.get(path) ?? [];
      const joinedBytes = new Uint8Array(previousBytes.length + bytes.length);
      joinedBytes.set(previousBytes);
      joinedBytes.set(bytes, previousBytes.length);
      writeFile(path, joinedBytes);
    },

    async moveFile(sourcePath, path) {
      writeFile(path, readBytes(sourcePath));
      removeFile(sourcePath);
    },

    async downloadFile({ url, headers, path, signal, onProgress }) {
      const response = await fetchUrl(url, { headers, signal });
      if (!response.ok)
        throw new Error(
          `downloadFile: status must be 2xx, got ${response.status}`,
        );
      writeFile(path, await response.arrayBuffer());
      onProgress(readBytes(path).length);
    },
  };
}
