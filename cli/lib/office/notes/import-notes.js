import { isSameContent } from "@fieldpeg/common/sync/merge-records.js";
import { createChangeSummary, formatNote } from "../format-changes.js";
import { detachNoteRow, writeNoteRow } from "./note-tables.js";

/**
 * Writes the pulled notes to their layers. The caller supplies the transaction.
 *
 * @param {object} table From `openNotesTable`.
 * @returns {object} A change summary.
 */
export function importNotes({ name, database, entries }) {
  const summary = createChangeSummary(name);
  for (const entry of entries.iterateIncoming()) {
    const note = entry.incoming;
    const previousNote = entry.base?.deleted ? null : entry.base;
    // After a restore, the server's note can be older than the imported one, so both are kept.
    if (previousNote?.isLost && !isSameContent(previousNote, note))
      detachNoteRow({ database, note: previousNote });
    writeNoteRow({ database, note, previousNote });
    entries.save({ ...entry, base: note, incoming: null });

    const describeNote = () => formatNote(note);
    if (previousNote)
      summary.addChange(note.deleted ? "deleted" : "changed", describeNote);
    else if (!note.deleted) summary.addChange("added", describeNote);
  }
  return summary;
}
