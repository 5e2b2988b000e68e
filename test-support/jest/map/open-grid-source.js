import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createMapSource } from "../../../src/lib/map/create-map-source.js";
import { openPackageBytes } from "../../package/open-package-bytes.js";

const bytesBySize = new Map();

function buildGridPackage(size) {
  const outputDirectory = mkdtempSync(join(tmpdir(), "fieldpeg-grid-"));
  try {
    const outputPath = join(outputDirectory, "package.zip");
    execFileSync(process.execPath, [
      require.resolve("../../package/write-grid-package.js"),
      outputPath,
      String(size),
    ]);
    return new Uint8Array(readFileSync(outputPath));
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/**
 * Opens a new map source on the package of `createGridProject(size)`.
 *
 * @param {number} [size]
 */
export function openGridSource(size = 4) {
  if (!bytesBySize.has(size)) bytesBySize.set(size, buildGridPackage(size));
  const { reader, countBytesRead } = openPackageBytes(bytesBySize.get(size));
  const source = createMapSource({ reader });

  /** Sets a record made of the package's feature `id`, such as "manholes-5", and `changes`. */
  function editFeature(id, changes) {
    const [layerId] = id.split("-");
    const feature = reader.getFeature(layerId, id) ?? {
      id,
      layerId,
      serverVersion: 0,
    };
    const attributes = { ...feature.attributes, ...changes.attributes };
    source.setRecords([
      [id, { ...feature, localState: "modified", ...changes, attributes }],
    ]);
  }

  return { reader, source, editFeature, countBytesRead };
}
