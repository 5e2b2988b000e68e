import { NOTES_LAYER_ID } from "@fieldpeg/common/sync/notes-layer-id.js";
import {
  allowNull,
  CHECKPOINT,
  COUNT,
  createArraySchema,
  createObjectSchema,
  OK_RESPONSE,
  PROJECT_PARAMETERS,
  TEXT,
  VERSION,
} from "../schemas/basic-schemas.js";
import { IMPORT_CURSOR_PROPERTIES } from "../schemas/record-schemas.js";

const MAX_IMPORTS_BODY_BYTES = 16_000_000;
const MAX_CURSOR_COUNT = 1_000;

const STATUS = createObjectSchema({
  name: TEXT,
  version: allowNull(VERSION),
  assignedUsers: createArraySchema(TEXT),
  layers: createArraySchema(
    createObjectSchema({
      layerId: TEXT,
      name: TEXT,
      unimportedCount: COUNT,
      conflictCount: COUNT,
    }),
  ),
  devices: createArraySchema(
    createObjectSchema({
      deviceId: TEXT,
      username: TEXT,
      packageVersion: allowNull(VERSION),
      syncedAt: { type: "string", format: "date-time" },
    }),
  ),
});

/** Adds import acknowledgements and the project's status. */
export function addStatusRoutes(app, { repository, syncService }) {
  app.post(
    "/projects/:projectId/imports",
    {
      bodyLimit: MAX_IMPORTS_BODY_BYTES,
      config: { role: "editor" },
      schema: {
        summary:
          "Acknowledge an import, for receipts and status. It deletes nothing.",
        params: PROJECT_PARAMETERS,
        body: createObjectSchema({
          checkpoint: CHECKPOINT,
          cursors: createArraySchema(
            createObjectSchema({
              ...IMPORT_CURSOR_PROPERTIES,
              conflictCount: VERSION,
            }),
            MAX_CURSOR_COUNT,
          ),
        }),
        response: { 200: OK_RESPONSE },
      },
    },
    async ({ project, body: { checkpoint, cursors } }) => {
      await syncService.verifyCheckpoints(project, [checkpoint]);
      for (const cursor of cursors) {
        const sequence = Math.min(cursor.sequence, checkpoint.sequence);
        await repository.saveImportCursor({
          ...cursor,
          sequence,
          projectId: project.id,
        });
      }
      return { ok: true };
    },
  );

  app.get(
    "/projects/:projectId/status",
    {
      config: { role: "editor" },
      schema: {
        summary: "Report unimported edits, conflicts and devices",
        params: PROJECT_PARAMETERS,
        response: { 200: STATUS },
      },
    },
    async ({ project: { id: projectId, name, version } }) => {
      const manifest =
        version && (await repository.getManifest({ projectId, version }));
      const layerNames = new Map(
        manifest?.layers.map((layer) => [layer.id, layer.name]),
      ).set(NOTES_LAYER_ID, "Notes");
      const layers = await repository.countUnimportedRecords(projectId);
      return {
        name,
        version,
        assignedUsers: (await repository.listAssignedUsers(projectId)).map(
          (user) => user.username,
        ),
        layers: layers.map((layer) => ({
          ...layer,
          name: layerNames.get(layer.layerId) ?? layer.layerId,
        })),
        devices: await repository.listDevices(projectId),
      };
    },
  );
}
