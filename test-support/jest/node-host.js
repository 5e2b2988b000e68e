// Loaded by the Jest environment outside the sandbox.
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import axios from "axios";

export const { Blob, FormData, fetch } = globalThis;
export const httpAdapter = axios.getAdapter("http");

/**
 * Starts a stand-in server with one project.
 *
 * @param {object} project `writePackage`'s input, with each layer's `features` as an array.
 */
export async function startServer(project) {
  // Imported here, so that unit tests do not wait for the backend and the CLI to load.
  const { writePackage } =
    await import("../../cli/lib/package/write-package.js");
  const { startStandInServer } =
    await import("../../dev/server/start-stand-in-server.js");
  const directory = await mkdtemp(path.join(tmpdir(), "fieldpeg-jest-"));
  const packagePath = path.join(directory, "package.zip");

  function buildPackage({ layers, ...options }) {
    const packageLayers = layers.map(({ features, tiles, ...layer }) => ({
      ...layer,
      ...(features && { readFeatures: () => features }),
      ...(tiles && { readTiles: () => tiles }),
    }));
    return writePackage({
      ...options,
      layers: packageLayers,
      outputPath: packagePath,
    });
  }

  const { segments } = await buildPackage(project);
  const server = await startStandInServer();
  const { projectId } = await server.publishPackage({ packagePath, segments });
  return {
    ...server,
    projectId,
    async publishProject(nextProject) {
      const built = await buildPackage(nextProject);
      await server.publishPackage({
        projectId,
        packagePath,
        segments: built.segments,
      });
    },
    async close() {
      await server.close();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
