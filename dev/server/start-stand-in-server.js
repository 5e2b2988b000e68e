import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { FIELD_ROUTES } from "@fieldpeg/backend/lib/routes/route-groups.js";
import { createMemoryRepository } from "./create-memory-repository.js";
import { startDevelopmentServer } from "./start-development-server.js";

/**
 * Starts the backend's field routes over an in-memory repository.
 *
 * @param {{ host?: string, port?: number, packagePaths?: string[] }} [options]
 */
export async function startStandInServer(options) {
  const dataDirectory = await mkdtemp(
    path.join(tmpdir(), "fieldpeg-stand-in-"),
  );
  return startDevelopmentServer({
    ...options,
    repository: createMemoryRepository(),
    routes: FIELD_ROUTES,
    dataDirectory,
    onClose: async () => rm(dataDirectory, { recursive: true, force: true }),
  });
}
