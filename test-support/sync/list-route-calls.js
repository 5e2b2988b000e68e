import { hash } from "node:crypto";
import {
  createFeatureItem,
  createManifest,
  createNoteItem,
  POINT,
  TEST_PASSWORD,
} from "./test-project.js";

const PACKAGE_TEXT = "package";

/** Returns a multipart body with text `fields`, then a file. */
export function createUploadBody(fields) {
  const body = new FormData();
  for (const [name, value] of Object.entries(fields))
    body.append(
      name,
      typeof value === "string" ? value : JSON.stringify(value),
    );
  body.append("file", new Blob([PACKAGE_TEXT]));
  return body;
}

/** Returns valid metadata for the file of `createUploadBody`. */
export function createPackageMetadata(changes) {
  const sha256 = hash("sha256", PACKAGE_TEXT);
  return {
    manifest: createManifest(),
    sha256,
    segments: [{ offset: 0, length: PACKAGE_TEXT.length, sha256 }],
    minVersion: 1,
    ...changes,
  };
}

/** Returns one valid call of every route, as options of `sendRequest`, by route pattern. */
export async function listRouteCalls({
  projectId,
  colleague: { username },
  uploadPhoto,
  pushItems,
}) {
  const photo = await uploadPhoto();
  const { checkpoint } = await pushItems({ notes: [createNoteItem()] });
  const calls = {
    "GET /health": {},
    "POST /auth/login": { json: { username, password: TEST_PASSWORD } },
    "GET /auth/session": {},
    "GET /openapi.json": {},
    "GET /projects": {},
    "GET /projects/{projectId}/package": {},
    "GET /projects/{projectId}/package/segments": {},
    "POST /media": { fields: { projectId } },
    "GET /projects/{projectId}/media/{remoteKey}": {},
    "POST /sync": {
      json: {
        projectId,
        deviceId: "device",
        checkpoint,
        packageVersion: 1,
        features: [createFeatureItem({ media: [photo], baseMediaIds: [] })],
        notes: [createNoteItem({ kind: "point", geometry: POINT })],
      },
    },
    "GET /projects/{projectId}/changes": {},
    "POST /projects/{projectId}/missing-revisions": {
      json: { revisions: [checkpoint] },
    },
    "POST /projects": { json: { id: projectId, name: "Sewers" } },
    "POST /projects/{projectId}/packages": {
      fields: { metadata: createPackageMetadata() },
    },
    "POST /projects/{projectId}/imports": {
      json: {
        checkpoint,
        cursors: [
          {
            layerId: "manholes",
            sequence: 1,
            pendingIds: [photo.id],
            conflictCount: 0,
          },
        ],
      },
    },
    "GET /projects/{projectId}/status": {},
    "PUT /projects/{projectId}/assignments/{username}": {},
    "DELETE /projects/{projectId}/assignments/{username}": {},
    "GET /users": {},
    "POST /users": {
      json: { username, password: TEST_PASSWORD, role: "worker" },
    },
    "PATCH /users/{username}": { json: { isDisabled: false } },
    "POST /auth/logout": {},
  };
  const parameters = { projectId, username, remoteKey: photo.remoteKey };
  for (const [pattern, call] of Object.entries(calls)) {
    call.route = pattern.replace(
      /\{(\w+)\}/g,
      (match, name) => parameters[name],
    );
    if (call.fields) call.body = createUploadBody(call.fields);
  }
  return calls;
}
