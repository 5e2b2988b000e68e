import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { openBlobStorage } from "@fieldpeg/backend/lib/blob-storage/open-blob-storage.js";
import { createApp } from "@fieldpeg/backend/lib/create-app.js";
import { openRepository } from "@fieldpeg/backend/lib/database/open-repository.js";
import { FIELD_ROUTES } from "@fieldpeg/backend/lib/routes/route-groups.js";
import { addFaultInjection } from "../../dev/server/add-fault-injection.js";
import { createMemoryRepository } from "../../dev/server/create-memory-repository.js";
import { createTestDatabase } from "../database.js";

/** The repositories that the contract tests run against. */
export const REPOSITORY_KINDS = ["PostgreSQL", "stand-in"];

/**
 * Starts the backend in this process, on a loopback port. The caller calls `close()`.
 *
 * @param {object} [options]
 * @param {string} [options.repositoryKind] One of `REPOSITORY_KINDS`.
 * @param {object} [options.database] From `createTestDatabase`. Absent: a new one, dropped at `close()`.
 * @param {object} [options.s3] Absent: blobs go to a temporary directory.
 */
export async function startTestBackend({
  repositoryKind = "PostgreSQL",
  database: sharedDatabase,
  s3,
} = {}) {
  const isStandIn = repositoryKind === "stand-in";
  const database = isStandIn
    ? null
    : (sharedDatabase ?? (await createTestDatabase()));
  const repository = isStandIn
    ? createMemoryRepository()
    : await openRepository(database);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "fieldpeg backend "));
  const storage = await openBlobStorage({ dataDirectory, s3 });
  const app = createApp({
    repository,
    ...storage,
    routes: isStandIn ? FIELD_ROUTES : undefined,
    serverOptions: { forceCloseConnections: true, logger: { level: "error" } },
  });
  const faultControls = addFaultInjection(app, { repository });
  const url = await app.listen({ host: "127.0.0.1", port: 0 });

  async function closeBackend() {
    await app.close();
    await repository.close?.();
    if (!sharedDatabase) await database?.drop();
    await rm(dataDirectory, { recursive: true, force: true });
  }
  return {
    url,
    app,
    repository,
    database,
    storage,
    ...faultControls,
    close: closeBackend,
  };
}
