import { fileURLToPath } from "node:url";
import { openRepository } from "@fieldpeg/backend/lib/database/open-repository.js";
import { createDatabase } from "./local-database.js";
import { startDevelopmentServer } from "./start-development-server.js";

const DATABASE_NAME = "fieldpeg_dev";
const DATA_DIRECTORY = fileURLToPath(
  new URL("../.cache/server-data", import.meta.url),
);

/**
 * Starts the whole backend on the `fieldpeg_dev` database, which persists between runs.
 *
 * @param {{ host?: string, port?: number, packagePaths?: string[] }} [options]
 */
export async function startPostgresServer(options) {
  const databaseUrl = await createDatabase(DATABASE_NAME).catch((error) => {
    throw new Error(
      `PostgreSQL is not usable (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  const repository = await openRepository({ databaseUrl });
  return startDevelopmentServer({
    ...options,
    repository,
    dataDirectory: DATA_DIRECTORY,
    onClose: async () => repository.close(),
  });
}
