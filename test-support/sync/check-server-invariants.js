import assert from "node:assert/strict";
import { hash } from "node:crypto";

/**
 * Asserts invariants 2, 5, 12 and 13 on one project's stored state.
 *
 * @returns {Promise<number>} The number of revisions.
 */
export async function checkServerInvariants({ database, account, projectId }) {
  const selectRows = (tableName) =>
    database.query(
      `select * from ${tableName} where project_id = $1 order by sequence`,
      [projectId],
    );
  const revisions = await selectRows("revisions");
  const newestById = new Map();
  for (const [index, revision] of revisions.entries()) {
    assert.equal(
      Number(revision.sequence),
      index + 1,
      "invariant 5: sequences have no gaps",
    );
    assert.equal(
      revision.version,
      (newestById.get(revision.record_id)?.version ?? 0) + 1,
      "invariant 5: versions rise by one",
    );
    newestById.set(revision.record_id, revision);
  }
  assert.equal(
    new Set(revisions.map((revision) => revision.mutation_id)).size,
    revisions.length,
    "invariant 2",
  );
  const listRevisionIds = (rows) =>
    Array.from(rows, (row) => row.revision_id).sort();
  assert.deepEqual(
    listRevisionIds(await selectRows("records")),
    listRevisionIds(newestById.values()),
    "each record is its newest revision",
  );

  const hashDownload = async (path) =>
    hash(
      "sha256",
      (await account.request(`GET /projects/${projectId}/${path}`)).body,
    );
  for (const { remoteKey } of revisions.flatMap(
    ({ content }) => content.media,
  )) {
    assert.equal(
      await hashDownload(`media/${remoteKey}`),
      remoteKey,
      "invariant 13",
    );
  }
  const project = (await account.apiClient.listProjects()).find(
    ({ id }) => id === projectId,
  );
  if (project)
    assert.equal(await hashDownload("package"), project.sha256, "invariant 12");
  return revisions.length;
}
