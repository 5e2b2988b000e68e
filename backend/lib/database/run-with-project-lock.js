import { eq } from "drizzle-orm";
import { projects } from "./schema.js";

/**
 * Runs `work(transaction, project)` while holding the project's row lock.
 * Sequences and package versions are allocated under it, so they follow commit order.
 */
export function runWithProjectLock(database, projectId, work) {
  return database.transaction(async (transaction) => {
    const [project] = await transaction
      .select()
      .from(projects)
      .where(eq(projects.id, projectId))
      .for("no key update");
    return work(transaction, project);
  });
}
