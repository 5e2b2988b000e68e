import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { openBlobStorage } from "@fieldpeg/backend/lib/blob-storage/open-blob-storage.js";
import { openRepository } from "@fieldpeg/backend/lib/database/open-repository.js";
import { createTestDatabase } from "../database.js";
import { spawnBackend } from "./spawn-backend.js";

/**
 * Starts the production server as a process of its own. `repository` and `storage`
 * reach the same data from this process, for set-up. The caller calls `close()`.
 *
 * @param {object} [options]
 * @param {object} [options.database] Absent: a new test database.
 * @param {Record<string, string>} [options.environment]
 * @param {string[]} [options.nodeArguments]
 * @param {string[]} [options.commandLine] See `spawnBackend`.
 */
export async function createDeployment({
  database: ownDatabase,
  environment,
  nodeArguments,
  commandLine,
} = {}) {
  const database = ownDatabase ?? (await createTestDatabase());
  const dataDirectory = await mkdtemp(
    path.join(tmpdir(), "fieldpeg deployment "),
  );
  const instances = [];

  async function startInstance(port = "0") {
    const instance = await spawnBackend({
      environment: {
        DATABASE_URL: database.databaseUrl,
        DATA_DIRECTORY: dataDirectory,
        PORT: port,
        ...environment,
      },
      nodeArguments,
      commandLine,
    });
    instances.push(instance);
    return instance;
  }

  const instance = await startInstance();
  const deployment = {
    url: instance.url,
    instance,
    database,
    dataDirectory,
    repository: await openRepository(database),
    storage: await openBlobStorage({ dataDirectory }),
    startInstance,
    /** Kills the server with SIGKILL, runs `whileStopped`, and starts it on the same port. */
    async restart(whileStopped) {
      await deployment.instance.stopProcess();
      await whileStopped?.();
      deployment.instance = await startInstance(new URL(deployment.url).port);
    },
    async close() {
      await Promise.all(instances.map(({ stopProcess }) => stopProcess()));
      await deployment.repository.close();
      if (!ownDatabase) await database.drop();
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
  return deployment;
}
