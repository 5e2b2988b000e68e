import { ERROR_CODES } from "@fieldpeg/common/api/error-codes.js";
import { hasRole } from "../accounts/access-control.js";
import { getBlobKey } from "../blob-storage/get-blob-key.js";
import { sendBlob } from "../blob-storage/send-blob.js";
import { HttpError } from "../http-error.js";
import {
  BINARY,
  COUNT,
  createArraySchema,
  createObjectSchema,
  PROJECT_PARAMETERS,
  SHA256,
  TEXT,
  UUID,
  VERSION,
  allowNull,
} from "../schemas/basic-schemas.js";
import { BBOX, SEGMENTS } from "../schemas/package-schemas.js";

const PROJECT = createObjectSchema({
  id: UUID,
  name: TEXT,
  version: VERSION,
  bytes: COUNT,
  crs: allowNull(TEXT),
  bbox: BBOX,
  sha256: SHA256,
  md5: TEXT,
});

/** Adds the project list and package downloads. */
export function addDownloadRoutes(app, { repository, blobStorage }) {
  app.get(
    "/projects",
    {
      config: { role: "worker" },
      schema: {
        summary:
          "List a worker's assigned projects, or all of an editor's organization",
        response: { 200: createArraySchema(PROJECT) },
      },
    },
    async ({ user }) =>
      repository.listPublishedProjects({
        organizationId: user.organizationId,
        assignedUserId: hasRole(user, "editor") ? undefined : user.id,
      }),
  );

  app.get(
    "/projects/:projectId/package",
    {
      config: {
        role: "worker",
        documentation: {
          produces: ["application/zip"],
          response: { 200: BINARY, 206: BINARY },
        },
      },
      schema: {
        summary: "Download the current package; takes Range and If-Match",
        params: PROJECT_PARAMETERS,
      },
    },
    async (request, reply) => {
      const { project } = request;
      requirePackage(project);
      const { sha256, bytes } = project;
      const key = getBlobKey({ project, kind: "packages", sha256 });
      return sendBlob({
        request,
        reply,
        blobStorage,
        blob: { key, sha256, bytes, mime: "application/zip" },
      });
    },
  );

  app.get(
    "/projects/:projectId/package/segments",
    {
      config: { role: "worker" },
      schema: {
        summary: "List the hashed segments that cover the current package",
        params: PROJECT_PARAMETERS,
        response: {
          200: createObjectSchema({ sha256: SHA256, segments: SEGMENTS }),
        },
      },
    },
    async ({ project }) => {
      requirePackage(project);
      const segments = await repository.getSegments({
        projectId: project.id,
        version: project.version,
      });
      return { sha256: project.sha256, segments };
    },
  );
}

function requirePackage(project) {
  if (!project.version)
    throw new HttpError(
      404,
      ERROR_CODES.notFound,
      `Project ${project.id} has no package yet`,
    );
}
