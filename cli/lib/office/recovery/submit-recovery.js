import { listDifferences } from "@fieldpeg/common/sync/merge-records.js";
import {
  groupItemsByType,
  splitIntoBatches,
} from "@fieldpeg/common/sync/split-into-batches.js";
import { formatDifference } from "../format-changes.js";
import { OFFICE_BATCH_LIMITS } from "../store/create-office-session.js";

/**
 * Sends a recovery file's photos and items in its author's name, with the
 * device's own mutation ids.
 *
 * @returns {Promise<{ acceptedCount: number, failures: string[] }>} Both count records.
 */
export async function submitRecovery({ server, recovery }) {
  const { projectId, deviceId, userId: authorId } = recovery;
  const failures = [];
  const failedIds = new Set();

  async function pushItems(items) {
    for (const batch of splitIntoBatches(items, OFFICE_BATCH_LIMITS)) {
      for (const item of batch) await uploadPhotos({ server, recovery, item });
      const { results } = await server.pushItems({
        projectId,
        deviceId,
        authorId,
        checkpoint: null,
        ...groupItemsByType(batch),
      });
      for (const result of results.filter(({ status }) => status !== 200)) {
        failedIds.add(result.id);
        failures.push(
          describeFailure(
            recovery.itemChains.find(([{ id }]) => id === result.id).at(-1),
            result,
          ),
        );
      }
    }
  }

  const itemChains = await selectItemChains({ server, recovery });
  await pushItems(itemChains.map(([first]) => first));
  // A second item assumes that the first was accepted. Otherwise it could replace a colleague's version.
  await pushItems(
    itemChains
      .flatMap((chain) => chain.slice(1))
      .filter(({ id }) => !failedIds.has(id)),
  );
  return { acceptedCount: itemChains.length - failures.length, failures };
}

/** After a restore, the file's version numbers may name other revisions, so its items go as new records. */
async function selectItemChains({
  server,
  recovery: { projectId, checkpoint, packageCheckpoint, itemChains },
}) {
  const revisions = [checkpoint, packageCheckpoint].filter(Boolean);
  const { revisionIds } = await server.findMissingRevisions({
    projectId,
    revisions,
  });
  return revisionIds.length === 0
    ? itemChains
    : itemChains.map((chain) => [{ ...chain.at(-1), serverVersion: 0 }]);
}

async function uploadPhotos({ server, recovery, item }) {
  for (const mediaItem of item.media) {
    const bytes = recovery.getMediaBytes(mediaItem.id);
    if (!bytes) continue;
    const filePart = new Blob([bytes], { type: "image/jpeg" });
    mediaItem.remoteKey = (
      await server.uploadMedia({ projectId: recovery.projectId, filePart })
    ).remoteKey;
  }
}

function describeFailure(item, { record, error }) {
  const heading = `${item.layerId ?? "Note"} ${item.id}: ${error.message}`;
  const differences = record
    ? listDifferences({ base: null, mine: item, server: record })
    : [];
  return [
    heading,
    ...differences.map(
      (difference) =>
        `  ${formatDifference(difference, { mine: "device", server: record.author })}`,
    ),
  ].join("\n");
}
