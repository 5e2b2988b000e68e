import { on } from "node:events";
import { buffer } from "node:stream/consumers";
import { promisify } from "node:util";
import { crc32 } from "node:zlib";
import yauzl from "yauzl";

// The app stores entries uncompressed. This margin allows a file that someone has zipped again.
const MAX_EXPANSION_BYTES = 100_000_000;

/**
 * Reads every entry of a ZIP and checks its CRC, so that a file damaged in
 * transit cannot submit altered values.
 *
 * @param {Buffer} bytes
 * @returns {Promise<Map<string, Buffer>>} By entry name.
 */
export async function readVerifiedZip(bytes) {
  const zipFile = await promisify(yauzl.fromBuffer)(bytes, {
    lazyEntries: true,
  });
  const openReadStream = promisify(zipFile.openReadStream.bind(zipFile));
  const entryEvents = on(zipFile, "entry", { close: ["end"] });
  const files = new Map();
  let totalBytes = 0;

  zipFile.readEntry();
  for await (const [entry] of entryEvents) {
    totalBytes += entry.uncompressedSize;
    if (totalBytes > bytes.length + MAX_EXPANSION_BYTES) {
      throw new Error(
        `it expands by more than the limit of ${MAX_EXPANSION_BYTES} bytes`,
      );
    }
    const content = await buffer(await openReadStream(entry));
    if (crc32(content) !== entry.crc32)
      throw new Error(`${entry.fileName} fails its checksum`);
    files.set(entry.fileName, content);
    zipFile.readEntry();
  }
  return files;
}
