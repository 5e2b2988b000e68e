import { ERROR_CODES } from "@fieldpeg/common/api/error-codes.js";
import { MAX_PHOTO_BYTES } from "@fieldpeg/common/validation/limits.js";
import { getAccessibleProject } from "../accounts/access-control.js";
import { getBlobKey } from "../blob-storage/get-blob-key.js";
import { receiveUpload, storeBlob } from "../blob-storage/receive-upload.js";
import { sendBlob } from "../blob-storage/send-blob.js";
import { HttpError } from "../http-error.js";
import {
  BINARY,
  createObjectSchema,
  SHA256,
  UUID,
} from "../schemas/basic-schemas.js";
import { compileSchema } from "../schemas/compile-schema.js";

const MAX_FIELD_BYTES = 16_384;
// Any other declared type, such as HTML or SVG, could run scripts in a browser.
const SERVED_MIME_TYPES = ["image/jpeg", "image/png", "image/webp"];

const findProjectIdError = compileSchema(UUID, "projectId");

/** Adds photo upload and download. */
export function addMediaRoutes(
  app,
  { repository, blobStorage, uploadDirectory },
) {
  app.post(
    "/media",
    {
      config: {
        role: "worker",
        documentation: {
          consumes: ["multipart/form-data"],
          body: createObjectSchema({ projectId: UUID, file: BINARY }),
        },
      },
      schema: {
        summary: "Upload one photo",
        response: { 200: createObjectSchema({ remoteKey: SHA256 }) },
      },
    },
    async (request) => {
      const {
        fieldValue: projectId,
        mime,
        chunks,
      } = await receiveUpload({
        request,
        fieldName: "projectId",
        maxFieldBytes: MAX_FIELD_BYTES,
        maxFileBytes: MAX_PHOTO_BYTES,
      });
      const message = findProjectIdError(projectId);
      if (message)
        throw new HttpError(400, ERROR_CODES.invalidRequest, message);
      const project = await getAccessibleProject({
        repository,
        user: request.user,
        projectId,
      });

      const { sha256, bytes, verifyBlob } = await storeBlob({
        blobStorage,
        uploadDirectory,
        project,
        kind: "media",
        chunks,
      });
      await repository.addMedia({
        projectId: project.id,
        remoteKey: sha256,
        mime: SERVED_MIME_TYPES.includes(mime)
          ? mime
          : "application/octet-stream",
        bytes,
        verifyBlob,
      });
      return { remoteKey: sha256 };
    },
  );

  app.get(
    "/projects/:projectId/media/:remoteKey",
    {
      config: {
        role: "worker",
        documentation: {
          produces: SERVED_MIME_TYPES,
          response: { 200: BINARY },
        },
      },
      schema: {
        summary: "Download one photo",
        params: createObjectSchema({ projectId: UUID, remoteKey: SHA256 }),
      },
    },
    async (request, reply) => {
      const { project } = request;
      const { remoteKey } = request.params;
      const media = await repository.findMedia({
        projectId: project.id,
        remoteKey,
      });
      if (!media)
        throw new HttpError(
          404,
          ERROR_CODES.notFound,
          `Photo ${remoteKey} does not exist`,
        );
      const key = getBlobKey({ project, kind: "media", sha256: remoteKey });
      return sendBlob({
        request,
        reply,
        blobStorage,
        blob: { key, sha256: remoteKey, bytes: media.bytes, mime: media.mime },
      });
    },
  );
}
