import { fileURLToPath } from "node:url";
import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { servers } from "./schema.js";

const MIGRATION_LOCK_ID = 4_650_001;
const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL("../../drizzle", import.meta.url)),
};

/**
 * Applies the pending migrations, one instance at a time.
 *
 * @param {import("pg").Pool} pool
 * @returns {Promise<{ serverId: string }>}
 * @throws If a newer server has migrated the database.
 */
export async function migrateDatabase(pool) {
  const client = await pool.connect();
  try {
    const database = drizzle({ client, casing: "snake_case" });
    await database.execute(sql`select pg_advisory_lock(${MIGRATION_LOCK_ID})`);
    await migrate(database, MIGRATION_CONFIG);

    const knownVersion = readMigrationFiles(MIGRATION_CONFIG).length;
    const storedVersion = await database.$count(
      sql`drizzle.__drizzle_migrations`,
    );
    if (storedVersion > knownVersion) {
      throw new Error(
        `The database has schema version ${storedVersion}, and this server reads version ${knownVersion}. Upgrade Fieldpeg.`,
      );
    }

    const [existing] = await database.select().from(servers);
    const server =
      existing ?? (await database.insert(servers).values({}).returning())[0];
    return { serverId: server.id };
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}
