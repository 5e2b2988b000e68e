import { requireConfirmation } from "../../account/prompts.js";
import { CommandError } from "../../command-error.js";
import { adoptOrphanedRecords, assignFeatureIds } from "../feature-ids.js";
import { uploadPhotos } from "../import/photo-files.js";
import { planTablePush } from "./plan-table-push.js";

const MAX_ROUND_COUNT = 3;
// Below these counts, "most of a layer" is an everyday edit of a small table.
const MIN_BULK_DELETION_COUNT = 2;
const MIN_BULK_REVISION_COUNT = 5;

/**
 * Commits ids and the items to send, after asking about any bulk change.
 *
 * @returns {Promise<object[]>} `planTablePush`'s summary of each table.
 */
export function planOfficeEdits({
  files,
  tables,
  importCursors = [],
  isConfirmed,
  context,
}) {
  return files.runTransactions(async () => {
    const tablesWithLostIds = tables.filter((table) =>
      adoptOrphanedRecords(table, importCursors),
    );
    for (const table of tables) assignFeatureIds(table, tables);
    const summaries = tables.map(planTablePush);
    const warnings = summaries
      .filter(
        (summary, index) =>
          isBulkChange(summary) || tablesWithLostIds.includes(tables[index]),
      )
      .map(describeBulkChange);
    if (warnings.length > 0 && !isConfirmed)
      await requireConfirmation({
        stdin: context.stdin,
        warning: warnings.join(" "),
      });
    return summaries;
  });
}

/**
 * Sends the office's edits. Afterwards, the tables hold the server's records at one sequence.
 *
 * @returns {Promise<object[]>} `planTablePush`'s summary of each table.
 */
export async function pushOfficeEdits({
  session,
  server,
  projectId,
  ...options
}) {
  // Finishes an interrupted publish, so that its own revisions are not taken for field edits.
  await session.pushChanges();
  const { imports: importCursors } = await session.pullChanges({
    scope: "features",
  });

  const firstSummaries = await planOfficeEdits({ ...options, importCursors });
  const mediaItems = firstSummaries.flatMap(({ lostMedia }) => lostMedia);
  await uploadPhotos({
    server,
    projectId,
    projectDirectory: options.context.workingDirectory,
    mediaItems,
  });
  let summaries = firstSummaries;
  for (let round = 1; round <= MAX_ROUND_COUNT; round += 1) {
    const failures = await sendPlannedItems({
      session,
      summaries,
      output: options.context.output,
    });
    await session.pullChanges({ scope: "features" });
    const rejection = failures.find(
      ({ status }) => status === 403 || status === 422,
    );
    if (rejection)
      throw new CommandError(
        `The server rejected the row with fieldpeg_id ${rejection.id}: ${rejection.error.message}`,
      );
    if (failures.length === 0)
      return summaries.map((summary, index) => ({
        ...summary,
        counts: firstSummaries[index].counts,
      }));
    // A device synced these features meanwhile, so they are merged again.
    summaries = await planOfficeEdits({ ...options, isConfirmed: true });
  }
  throw new CommandError(
    "Devices keep changing the features that you edited. Publish again.",
  );
}

async function sendPlannedItems({ session, summaries, output }) {
  const total = summaries.reduce(
    (sum, { counts }) => sum + counts.added + counts.changed + counts.deleted,
    0,
  );
  const failures = [];
  if (total === 0) return failures;
  const progress = output.startProgress({
    label: "Sending the office's edits",
    total,
  });
  function onResults(results) {
    progress.increment(results.length);
    failures.push(...results.filter(({ status }) => status !== 200));
  }
  await session.pushChanges({ onResults }).finally(progress.stop);
  return failures;
}

function isBulkChange({ counts: { changed, deleted }, publishedCount }) {
  const isMost = (count, minCount) =>
    count >= minCount && count > publishedCount / 2;
  return (
    isMost(deleted, MIN_BULK_DELETION_COUNT) ||
    isMost(changed + deleted, MIN_BULK_REVISION_COUNT)
  );
}

function describeBulkChange({
  name,
  counts: { added, changed, deleted },
  publishedCount,
}) {
  const hint =
    added >= deleted && deleted > changed
      ? " Its fieldpeg_id column may have been lost."
      : "";
  return `This deletes ${deleted} and revises ${changed} of the ${publishedCount} features of ${name}.${hint}`;
}
