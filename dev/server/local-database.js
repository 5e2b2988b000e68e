import pg from "pg";

/** The PostgreSQL server of tests and `dev:postgres`. The production server has no default. */
export const DATABASE_URL =
  process.env.DATABASE_URL ||
  "postgres://postgres:postgres@127.0.0.1:5432/postgres";

/** Returns the URL of another database on the server at `DATABASE_URL`. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one query on a connection of its own, and resolves with the rows. */
export async function runQuery({ databaseUrl = DATABASE_URL, text, values }) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates a UTF-8 database unless it exists, and resolves with its URL. */
export async function createDatabase(databaseName) {
  const existing = await runQuery({
    text: "select from pg_database where datname = $1",
    values: [databaseName],
  });
  if (existing.length === 0) {
    await runQuery({
      text: `create database ${pg.escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
    });
  }
  return getDatabaseUrl(databaseName);
}
