import { NOTES_LAYER_ID } from "@fieldpeg/common/sync/notes-layer-id.js";
import { desc, eq, sql } from "drizzle-orm";
import { assignments, devices, importCursors, users } from "./schema.js";

/** Creates the queries for import receipts and device activity. */
export function createStatusQueries(database) {
  function recordDeviceSync(values) {
    return database
      .insert(devices)
      .values(values)
      .onConflictDoUpdate({
        target: [devices.projectId, devices.userId, devices.deviceId],
        set: {
          packageVersion: sql`coalesce(excluded.package_version, ${devices.packageVersion})`,
          syncedAt: sql`now()`,
        },
      });
  }

  /** A cursor behind the stored one, as from an older copy of the office's files, is ignored. */
  function saveImportCursor({ projectId, layerId, ...state }) {
    return database
      .insert(importCursors)
      .values({ projectId, layerId, ...state })
      .onConflictDoUpdate({
        target: [importCursors.projectId, importCursors.layerId],
        set: state,
        setWhere: sql`${importCursors.sequence} <= excluded.sequence`,
      });
  }

  /** Counts, per layer, the records with a field revision that the office has not imported. */
  async function countUnimportedRecords(projectId) {
    const { rows } = await database.execute(sql`
      with cursors as (select * from import_cursors where project_id = ${projectId})
      select layer_id as "layerId", count(*)::integer as "unimportedCount",
        coalesce(max(conflict_count), 0) as "conflictCount"
      from (
        select edits.layer_id, record_id
        from (
          select coalesce(layer_id, ${NOTES_LAYER_ID}) as layer_id, record_id, sequence from revisions
          where project_id = ${projectId} and (layer_id is null or package_version is not null)
        ) as edits left join cursors using (layer_id)
        where edits.sequence > coalesce(cursors.sequence, 0)
        union select layer_id, unnest(pending_ids) from cursors
      ) as unimported left join cursors using (layer_id)
      group by layer_id order by layer_id`);
    return rows;
  }

  return {
    recordDeviceSync,
    saveImportCursor,
    countUnimportedRecords,
    listImportCursors: (projectId) =>
      database
        .select({
          layerId: importCursors.layerId,
          sequence: importCursors.sequence,
          pendingIds: importCursors.pendingIds,
        })
        .from(importCursors)
        .where(eq(importCursors.projectId, projectId))
        .orderBy(importCursors.layerId),
    listDevices: (projectId) =>
      database
        .select({
          deviceId: devices.deviceId,
          username: users.username,
          packageVersion: devices.packageVersion,
          syncedAt: devices.syncedAt,
        })
        .from(devices)
        .innerJoin(users, eq(users.id, devices.userId))
        .where(eq(devices.projectId, projectId))
        .orderBy(desc(devices.syncedAt)),
    listAssignedUsers: (projectId) =>
      database
        .select({ username: users.username })
        .from(assignments)
        .innerJoin(users, eq(users.id, assignments.userId))
        .where(eq(assignments.projectId, projectId))
        .orderBy(users.usernameKey),
  };
}
