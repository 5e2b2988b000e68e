import { existsSync, renameSync, rmSync } from "node:fs";
import path from "node:path";
import { NOTES_LAYER_ID } from "@fieldpeg/common/sync/notes-layer-id.js";
import { createGeoPackage } from "../../geopackage/create-geopackage.js";
import { createEntryStore } from "../store/create-entry-store.js";
import { openLink } from "../store/open-link.js";
import { createNoteTables } from "./note-tables.js";

export const NOTES_FILE_NAME = "field-notes.gpkg";

/**
 * Opens field-notes.gpkg with its sync state, creating it if needed. A dry run
 * creates it in memory.
 *
 * @returns {Promise<object>} The members of a synchronized table that the sync store uses.
 */
export async function openNotesTable({
  files,
  publication,
  projectDirectory,
  isDryRun,
}) {
  const filePath = path.join(projectDirectory, NOTES_FILE_NAME);
  if (!existsSync(filePath) && !isDryRun) {
    const partPath = `${filePath}.part`;
    rmSync(partPath, { force: true });
    createGeoPackage(partPath).close();
    renameSync(partPath, filePath);
  }
  const file = existsSync(filePath)
    ? files.getFile(filePath)
    : files.getFile(":memory:", createGeoPackage);
  const { database } = file;
  const link = await file.runTransaction(() => {
    createNoteTables(database);
    return openLink({
      database,
      filePath,
      publication,
      layerId: NOTES_LAYER_ID,
    });
  });
  return {
    layerId: NOTES_LAYER_ID,
    name: "Notes",
    tableName: "notes",
    database,
    file,
    link,
    entries: createEntryStore({ database, linkId: link.id }),
  };
}
