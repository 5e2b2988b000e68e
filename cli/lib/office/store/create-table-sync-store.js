import { listDifferences } from "@fieldpeg/common/sync/merge-records.js";
import { NOTES_LAYER_ID } from "@fieldpeg/common/sync/notes-layer-id.js";
import {
  groupItemsByType,
  splitIntoBatches,
} from "@fieldpeg/common/sync/split-into-batches.js";
import { addReviewValue } from "../review-table.js";
import { createOfficeEntry } from "./create-entry-store.js";
import { OFFICE_BATCH_LIMITS } from "./create-office-session.js";
import {
  acknowledgeItem,
  dropMissingMedia,
  markLostRecords,
  receiveRecord,
} from "./office-entry-transitions.js";

/**
 * Creates the office's `SyncStore` over all synchronized tables. Pulled records
 * are kept in the sync tables; only `fieldpeg import` writes them to rows.
 *
 * @param {object[]} tables From `openSynchronizedTables` and `openNotesTable`.
 */
export function createTableSyncStore(tables) {
  const listCheckpoints = () =>
    tables.flatMap(({ link }) => link.checkpoint ?? []);
  let checkpoint =
    listCheckpoints().sort(
      (first, second) => second.sequence - first.sequence,
    )[0] ?? null;
  let currentBatch = null;

  async function updateEachTable(update) {
    for (const file of new Set(tables.map((table) => table.file))) {
      await file.runTransaction(() =>
        tables.filter((table) => table.file === file).forEach(update),
      );
    }
  }

  async function* iterateBatches() {
    for (const table of tables) {
      const limits = {
        ...OFFICE_BATCH_LIMITS,
        // A request names one author, and each note keeps its own.
        ...(getScope(table) === "notes" && { maxCount: 1 }),
        getBytes: (entry) => entry.inFlight.bytes,
      };
      for (const entries of splitIntoBatches(
        table.entries.iterateInFlight(),
        limits,
      )) {
        currentBatch = { table, entries };
        yield {
          ...groupItemsByType(entries.map((entry) => entry.inFlight.item)),
          authorId: entries[0].inFlight.authorId,
        };
      }
    }
  }

  async function applyResults(results) {
    if (results.length === 0) return;
    await updateEachTable((table) => {
      if (table === currentBatch.table) {
        results.forEach((result, index) =>
          applyResult(table, currentBatch.entries[index], result),
        );
      }
      // The cursor passes over the office's own revisions, which need not be pulled back.
      let { cursor } = table.link;
      for (const { sequence } of results)
        if (sequence === cursor + 1) cursor = sequence;
      table.link.save({ cursor, checkpoint });
    });
  }

  function applyChanges({ features, notes, cursor }, scope) {
    return updateEachTable((table) => {
      if (getScope(table) !== scope) return;
      const records = [...features, ...notes].filter(
        ({ layerId = NOTES_LAYER_ID, sequence }) =>
          layerId === table.layerId && sequence > table.link.cursor,
      );
      for (const record of records)
        storeRecord(
          table,
          table.entries.get(record.id) ?? createOfficeEntry(record.id),
          record,
        );
      table.link.save({
        cursor: Math.max(table.link.cursor, cursor),
        checkpoint,
      });
    });
  }

  function* listHeldRevisions(selectedTables = tables) {
    for (const table of selectedTables) {
      if (table.link.checkpoint) yield table.link.checkpoint;
      yield* table.link.pastCheckpoints;
      for (const { base, incoming } of table.entries.iterateAll()) {
        for (const record of [base, incoming]) {
          if (record?.revisionId)
            yield { sequence: record.sequence, revisionId: record.revisionId };
        }
      }
    }
  }

  function applyRestore({ missingIds, checkpoint: newestKnownRevision }) {
    checkpoint = newestKnownRevision;
    // A file that has already recovered holds revisions from after the restore.
    const affectedTables = tables.filter(({ link }) =>
      missingIds.has(link.checkpoint?.revisionId),
    );
    let commonSequence = 0;
    for (const { sequence, revisionId } of listHeldRevisions(affectedTables)) {
      if (!missingIds.has(revisionId))
        commonSequence = Math.max(commonSequence, sequence);
    }
    return updateEachTable((table) => {
      if (!affectedTables.includes(table)) return;
      for (const entry of table.entries.iterateAll()) {
        const updated = markLostRecords(entry, missingIds);
        if (updated !== entry) table.entries.save(updated);
      }
      table.link.save({ cursor: 0, checkpoint, commonSequence });
    });
  }

  return {
    listCheckpoints,
    iterateBatches,
    applyResults,
    applyChanges,
    listHeldRevisions,
    applyRestore,
    getClientState: () => ({ checkpoint }),
    // It reaches the files in the transaction that stores the results or the page.
    saveCheckpoint(value) {
      checkpoint = value;
    },
    getCursor(scope) {
      const cursors = tables
        .filter((table) => getScope(table) === scope)
        .map(({ link }) => link.cursor);
      return Math.min(...cursors, Number.MAX_SAFE_INTEGER);
    },
  };
}

function getScope({ layerId }) {
  return layerId === NOTES_LAYER_ID ? "notes" : "features";
}

function applyResult(table, entry, result) {
  const unsent = { ...entry, inFlight: null };
  if (result.status === 200) table.entries.save(acknowledgeItem(entry, result));
  else if (result.status === 409) storeRecord(table, unsent, result.record);
  else if (result.status === 424)
    table.entries.save(dropMissingMedia(unsent, result.missingMediaIds));
  else table.entries.save(unsent);
}

function storeRecord(table, entry, record) {
  const updated = receiveRecord(entry, record, table.link.commonSequence);
  const lostRecord = entry.incoming;
  if (lostRecord?.isLost && updated.incoming === record) {
    for (const { name, mine } of listDifferences({
      base: null,
      mine: lostRecord,
      server: record,
    })) {
      addReviewValue({
        table,
        record: lostRecord,
        name,
        value: mine,
        reason: "The server lost it in a restore.",
      });
    }
  }
  table.entries.save(updated);
}
