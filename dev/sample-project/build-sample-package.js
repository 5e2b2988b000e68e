import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { buildPackage } from "../../cli/lib/project/build-package.js";
import { loadProject } from "../../cli/lib/project/load-project.js";
import { writeSampleProject } from "./write-sample-project.js";

/**
 * Builds the package of Peg Village.
 *
 * @param {{ outputPath: string }} options
 * @returns {Promise<object>} The result of `buildPackage`.
 */
export async function buildSamplePackage({ outputPath }) {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), "fieldpeg-sample-"));
  try {
    await writeSampleProject({ outputDirectory: projectDirectory });
    mkdirSync(path.dirname(outputPath), { recursive: true });
    const project = await loadProject({ projectDirectory });
    return await buildPackage({ project, outputPath }).finally(project.close);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}
