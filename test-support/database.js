import { randomBytes } from "node:crypto";
import {
  createDatabase,
  DATABASE_URL,
  runQuery,
} from "../dev/server/local-database.js";

export { DATABASE_URL };

/** Creates an empty database on the server at `DATABASE_URL`. The caller calls `drop()`. */
export async function createTestDatabase() {
  const name = `fieldpeg_test_${randomBytes(8).toString("hex")}`;
  const databaseUrl = await createDatabase(name);
  return {
    databaseUrl,
    query: (text, values) => runQuery({ databaseUrl, text, values }),
    drop: () => runQuery({ text: `drop database ${name} with (force)` }),
  };
}
