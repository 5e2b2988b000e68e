import { ERROR_CODES } from "@fieldpeg/common/api/error-codes.js";
import { MAX_PACKAGE_BYTES } from "@fieldpeg/common/validation/limits.js";
import { getAccessibleProject } from "../accounts/access-control.js";
import { receiveUpload, storeBlob } from "../blob-storage/receive-upload.js";
import { HttpError } from "../http-error.js";
import {
  getCoveringSegments,
  parsePackageMetadata,
} from "../parse-package-metadata.js";
import {
  allowNull,
  BINARY,
  BOOLEAN,
  createObjectSchema,
  NAME,
  PROJECT_PARAMETERS,
  SHA256,
  UUID,
  VERSION,
} from "../schemas/basic-schemas.js";
import { PACKAGE_METADATA } from "../schemas/package-schemas.js";
import { getBlobKey } from "../blob-storage/get-blob-key.js";

const MAX_METADATA_BYTES = 64_000_000;

const PROJECT_STATE = createObjectSchema({
  id: UUID,
  version: allowNull(VERSION),
  sha256: allowNull(SHA256),
  isPackageStored: BOOLEAN,
});

/** Adds project creation and package upload. Both can be repeated. */
export function addPublishingRoutes(
  app,
  { repository, blobStorage, uploadDirectory, syncService },
) {
  app.post(
    "/projects",
    {
      config: { role: "editor" },
      schema: {
        summary:
          "Create a project unless it exists. Workers see it once it has a package.",
        body: createObjectSchema({ id: UUID, name: NAME }),
        response: { 200: PROJECT_STATE },
      },
    },
    async ({ user, body }) => {
      await repository.createProject({
        ...body,
        organizationId: user.organizationId,
      });
      const project = await getAccessibleProject({
        repository,
        user,
        projectId: body.id,
      });
      const { sha256 } = project;
      const isPackageStored =
        sha256 !== null &&
        (await blobStorage.hasBlob(
          getBlobKey({ project, kind: "packages", sha256 }),
        ));
      return { ...project, isPackageStored };
    },
  );

  app.post(
    "/projects/:projectId/packages",
    {
      config: {
        role: "editor",
        documentation: {
          consumes: ["multipart/form-data"],
          body: createObjectSchema({
            metadata: PACKAGE_METADATA,
            file: BINARY,
          }),
        },
      },
      schema: {
        summary: "Upload a package and make it current",
        params: PROJECT_PARAMETERS,
        response: { 200: createObjectSchema({ version: VERSION }) },
      },
    },
    async (request) => {
      const { project } = request;
      const { fieldValue, chunks } = await receiveUpload({
        request,
        fieldName: "metadata",
        maxFieldBytes: MAX_METADATA_BYTES,
        maxFileBytes: MAX_PACKAGE_BYTES,
      });
      const { manifest, sha256, segments, minVersion } =
        parsePackageMetadata(fieldValue);
      const blob = await storeBlob({
        blobStorage,
        uploadDirectory,
        project,
        kind: "packages",
        chunks,
      });
      if (blob.sha256 !== sha256) {
        throw new HttpError(
          400,
          ERROR_CODES.invalidRequest,
          `metadata/sha256 is ${sha256}, and file has SHA-256 ${blob.sha256}`,
        );
      }
      await syncService.verifyCheckpoints(project, [manifest.checkpoint]);

      const { version, isStale } = await repository.addPackage({
        ...blob,
        projectId: project.id,
        sequence: manifest.checkpoint?.sequence ?? 0,
        manifest,
        segments: getCoveringSegments(segments, blob),
        minVersion,
      });
      if (isStale) {
        throw new HttpError(
          409,
          ERROR_CODES.stalePackage,
          `Package version ${version} already holds newer records. Publish again.`,
        );
      }
      return { version };
    },
  );
}
