import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { writePackage } from "../../cli/lib/package/write-package.js";
import { openPackageBytes } from "./open-package-bytes.js";

/**
 * Writes a package and opens it from memory.
 *
 * @param {object} project Options of `writePackage`.
 */
export async function buildTestPackage(project) {
  const outputDirectory = await mkdtemp(join(tmpdir(), "fieldpeg-package-"));
  try {
    const outputPath = join(outputDirectory, "package.zip");
    const result = await writePackage({
      name: "Test",
      crs: "EPSG:4326",
      ...project,
      outputPath,
    });
    const bytes = await readFile(outputPath);
    return { result, bytes, ...openPackageBytes(bytes) };
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
