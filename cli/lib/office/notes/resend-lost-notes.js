import { existsSync } from "node:fs";
import path from "node:path";
import { createChangeSummary, formatNote } from "../format-changes.js";
import { uploadPhotos } from "../import/photo-files.js";
import { createInFlight } from "../store/create-in-flight.js";
import { createOfficeSession } from "../store/create-office-session.js";
import { createTableSyncStore } from "../store/create-table-sync-store.js";
import { NOTES_FILE_NAME, openNotesTable } from "./open-notes-table.js";

/**
 * Sends the imported notes that a restore removed, with their photos and in their authors' names.
 *
 * @returns {Promise<object>} A change summary.
 */
export async function resendLostNotes({
  context,
  server,
  publication,
  files,
  isDryRun,
}) {
  const { workingDirectory: projectDirectory } = context;
  const { projectId } = publication;
  const summary = createChangeSummary("Notes");
  if (!existsSync(path.join(projectDirectory, NOTES_FILE_NAME))) return summary;

  const table = await openNotesTable({
    files,
    publication,
    projectDirectory,
    isDryRun,
  });
  const session = await createOfficeSession({
    store: createTableSyncStore([table]),
    server,
    projectId,
  });
  // A device may have sent a note again already.
  await session.pullChanges({ scope: "notes" });
  const lostNotes = Array.from(
    table.entries.iterateLost(),
    (entry) => entry.incoming ?? entry.base,
  );
  for (const note of lostNotes)
    summary.addChange(
      "changed",
      () => `${formatNote(note)}, sent again after the restore`,
    );
  if (isDryRun || lostNotes.length === 0) return summary;

  await uploadPhotos({
    server,
    projectId,
    projectDirectory,
    mediaItems: lostNotes.flatMap(({ media }) => media),
  });
  const users = await server.listUsers();
  let hasDroppedPhotos;
  do {
    hasDroppedPhotos = false;
    await table.file.runTransaction(() => planNotePush(table.entries, users));
    await session.pushChanges({
      onResults(results) {
        hasDroppedPhotos ||= results.some(({ status }) => status === 424);
      },
    });
  } while (hasDroppedPhotos);
  return summary;
}

function planNotePush(entries, users) {
  for (const entry of entries.iterateLost()) {
    const record = entry.incoming ?? entry.base;
    const inFlight = createInFlight({
      record,
      snapshot: null,
      base: entry.incoming ? entry.base : undefined,
    });
    // The restore also removes an account that was added after the backup.
    const author = users.find(({ username }) => username === record.author);
    entries.save({ ...entry, inFlight: { ...inFlight, authorId: author?.id } });
  }
}
