import { ERROR_CODES } from "@fieldpeg/common/api/error-codes.js";
import { MAX_SYNC_ITEM_COUNT } from "@fieldpeg/common/validation/limits.js";
import {
  getAccessibleProject,
  requireRole,
} from "../accounts/access-control.js";
import { HttpError } from "../http-error.js";
import {
  allowNull,
  BOOLEAN,
  CHECKPOINT,
  COUNT,
  createArraySchema,
  createObjectSchema,
  NAME,
  PROJECT_PARAMETERS,
  UUID,
  VERSION,
} from "../schemas/basic-schemas.js";
import {
  FEATURE_ITEM,
  FEATURE_RECORD,
  IMPORT_CURSOR_PROPERTIES,
  ITEM_RESULT,
  NOTE_ITEM,
  NOTE_RECORD,
} from "../schemas/record-schemas.js";

const MAX_SYNC_BODY_BYTES = 16_000_000;
const MAX_REVISION_COUNT = 5_000;

const CHANGES_QUERY = {
  ...createObjectSchema(
    {
      cursor: { ...COUNT, default: 0 },
      limit: { type: "integer", minimum: 1, maximum: 5_000, default: 1_000 },
      scope: {
        type: "string",
        enum: ["all", "features", "notes", "unpackaged"],
        default: "all",
      },
      checkpointSequence: COUNT,
      checkpointRevisionId: UUID,
    },
    [],
  ),
  dependencies: { checkpointRevisionId: ["checkpointSequence"] },
};

const CHANGES_RESPONSE = createObjectSchema({
  features: createArraySchema(FEATURE_RECORD),
  notes: createArraySchema(NOTE_RECORD),
  cursor: COUNT,
  hasMore: BOOLEAN,
  checkpoint: CHECKPOINT,
  imports: createArraySchema(createObjectSchema(IMPORT_CURSOR_PROPERTIES)),
  isUpdateRecommended: BOOLEAN,
});

/** Adds push, pull and the query that follows a restore. */
export function addSyncRoutes(app, { repository, syncService }) {
  async function getAuthor(user, authorId) {
    if (!authorId || authorId === user.id) return user;
    requireRole(user, "editor");
    const author = (await repository.listUsers(user.organizationId)).find(
      ({ id }) => id === authorId,
    );
    if (!author)
      throw new HttpError(
        404,
        ERROR_CODES.notFound,
        `User ${authorId} does not exist`,
      );
    return author;
  }

  app.post(
    "/sync",
    {
      bodyLimit: MAX_SYNC_BODY_BYTES,
      config: {
        role: "worker",
        documentation: {
          body: createSyncBodySchema({
            feature: FEATURE_ITEM,
            note: NOTE_ITEM,
          }),
          response: {
            200: createObjectSchema({
              checkpoint: CHECKPOINT,
              results: createArraySchema(ITEM_RESULT),
            }),
          },
        },
      },
      // Items are validated one by one, so that a malformed one fails alone.
      schema: {
        summary: "Push edited features and notes",
        body: createSyncBodySchema({ feature: {}, note: {} }),
      },
    },
    async ({ user, body }) => {
      const { projectId, deviceId, features, notes } = body;
      const itemCount = features.length + notes.length;
      if (itemCount > MAX_SYNC_ITEM_COUNT) {
        throw new HttpError(
          413,
          ERROR_CODES.tooLarge,
          `The request has ${itemCount} items; the limit is ${MAX_SYNC_ITEM_COUNT}`,
        );
      }
      const project = await getAccessibleProject({
        repository,
        user,
        projectId,
      });
      const author = await getAuthor(user, body.authorId);
      const checkpoints = [body.checkpoint, body.packageCheckpoint];
      const response = await syncService.pushItems({
        project,
        author,
        deviceId,
        checkpoints,
        features,
        notes,
      });

      const acceptedFeature = features.find(
        (item, index) => response.results[index].status === 200,
      );
      const packageVersion =
        body.packageVersion ?? acceptedFeature?.packageVersion ?? null;
      await repository.recordDeviceSync({
        projectId,
        userId: author.id,
        deviceId,
        packageVersion,
      });
      return response;
    },
  );

  app.get(
    "/projects/:projectId/changes",
    {
      compress: {},
      config: {
        role: "worker",
        documentation: { response: { 200: CHANGES_RESPONSE } },
      },
      schema: {
        summary: "Pull the records changed after a sequence",
        params: PROJECT_PARAMETERS,
        querystring: CHANGES_QUERY,
      },
    },
    async ({ project, query }) => {
      const {
        scope,
        cursor,
        limit,
        checkpointSequence: sequence,
        checkpointRevisionId: revisionId,
      } = query;
      const checkpoint = revisionId ? { sequence, revisionId } : null;
      return syncService.listChanges({
        project,
        scope,
        cursor,
        limit,
        checkpoint,
      });
    },
  );

  app.post(
    "/projects/:projectId/missing-revisions",
    {
      config: { role: "worker" },
      schema: {
        summary: "List which of a client's revisions a restore has removed",
        params: PROJECT_PARAMETERS,
        body: createObjectSchema({
          revisions: createArraySchema(CHECKPOINT, MAX_REVISION_COUNT),
        }),
        response: {
          200: createObjectSchema({ revisionIds: createArraySchema(UUID) }),
        },
      },
    },
    async ({ project, body }) => ({
      revisionIds: await repository.listMissingRevisionIds({
        projectId: project.id,
        revisions: body.revisions,
      }),
    }),
  );
}

function createSyncBodySchema({ feature, note }) {
  return createObjectSchema(
    {
      projectId: UUID,
      deviceId: NAME,
      checkpoint: allowNull(CHECKPOINT),
      packageCheckpoint: {
        ...allowNull(CHECKPOINT),
        description: "The installed package's checkpoint",
      },
      packageVersion: {
        ...allowNull(VERSION),
        description: "The installed package's version",
      },
      authorId: {
        ...UUID,
        description: "Editors only: the user whose recovered work this is",
      },
      features: { ...createArraySchema(feature), default: [] },
      notes: { ...createArraySchema(note), default: [] },
    },
    ["projectId", "deviceId"],
  );
}
