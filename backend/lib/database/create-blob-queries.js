import { and, eq, gt, isNull, lt, or, sql } from "drizzle-orm";
import { runWithProjectLock } from "./run-with-project-lock.js";
import { media, packages, projects } from "./schema.js";

/** Creates the queries that tie blobs to rows: uploaded media and garbage collection. */
export function createBlobQueries(database) {
  async function findMedia({ projectId, remoteKey }) {
    const [row] = await database
      .select()
      .from(media)
      .where(
        and(eq(media.projectId, projectId), eq(media.remoteKey, remoteKey)),
      );
    return row;
  }

  /** `verifyBlob` runs under the project lock, which excludes garbage collection. */
  function addMedia({ verifyBlob, ...values }) {
    return runWithProjectLock(
      database,
      values.projectId,
      async (transaction) => {
        await verifyBlob();
        await transaction
          .insert(media)
          .values(values)
          .onConflictDoUpdate({
            target: [media.projectId, media.remoteKey],
            set: { uploadedAt: sql`now()` },
          });
      },
    );
  }

  return {
    findMedia,
    addMedia,
    listAllProjects: () =>
      database
        .select({ id: projects.id, organizationId: projects.organizationId })
        .from(projects),
    deleteUnreferencedMedia: ({ projectId, cutoff }) =>
      runWithProjectLock(database, projectId, (transaction) =>
        transaction
          .delete(media)
          .where(
            and(
              eq(media.projectId, projectId),
              eq(media.isReferenced, false),
              lt(media.uploadedAt, cutoff),
            ),
          ),
      ),
    listLiveHashes: (options) => listLiveHashes(database, options),
    /** Calls `deleteBlob` under the project lock, unless a row has come to reference the blob. */
    deleteBlobIfUnused: ({ deleteBlob, ...options }) =>
      runWithProjectLock(database, options.projectId, async (transaction) => {
        const isUnused =
          (await listLiveHashes(transaction, options)).length === 0;
        if (isUnused) await deleteBlob();
        return isUnused;
      }),
  };
}

/** Lists the hashes of media, and of packages not superseded before `cutoff`; with `sha256`, only that one. */
async function listLiveHashes(database, { projectId, cutoff, sha256 }) {
  const mediaHashes = database
    .select({ sha256: media.remoteKey })
    .from(media)
    .where(
      and(
        eq(media.projectId, projectId),
        sha256 && eq(media.remoteKey, sha256),
      ),
    );
  const packageHashes = database
    .select({ sha256: packages.sha256 })
    .from(packages)
    .where(
      and(
        eq(packages.projectId, projectId),
        sha256 && eq(packages.sha256, sha256),
        or(isNull(packages.supersededAt), gt(packages.supersededAt, cutoff)),
      ),
    );
  return (await mediaHashes.unionAll(packageHashes)).map((row) => row.sha256);
}
