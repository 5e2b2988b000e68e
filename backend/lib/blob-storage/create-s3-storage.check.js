import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import path from "node:path";
import { after, test } from "node:test";
import { createTestOrganization } from "../../../test-support/sync/create-test-organization.js";
import { startTestBackend } from "../../../test-support/sync/start-test-backend.js";
import { BLOB_STORAGE_CASES } from "../../../test-support/sync/blob-storage-cases.js";
import { startSeaweedfs } from "../../../test-support/sync/start-seaweedfs.js";
import { getBlobKey } from "./get-blob-key.js";
import { openBlobStorage } from "./open-blob-storage.js";
import { storeBlob } from "./receive-upload.js";

const BLOB_COUNT_ABOVE_ONE_PAGE = 1_001;

const seaweedfs = await startSeaweedfs();
const { s3 } = seaweedfs;
const backend = await startTestBackend({ s3 });
const secondInstance = await startTestBackend({
  s3,
  database: backend.database,
});
after(async () => {
  for (const { close } of [secondInstance, backend, seaweedfs]) await close();
});

for (const [title, runCase] of Object.entries(BLOB_STORAGE_CASES)) {
  test(title, async () =>
    runCase(await createTestOrganization(backend), backend),
  );
}

test("a photo uploaded to one instance is served by another", async () => {
  const { worker, projectId, uploadPhoto } =
    await createTestOrganization(backend);
  const { remoteKey } = await uploadPhoto(Buffer.from("photo"));
  const { body } = await worker.request(
    `GET /projects/${projectId}/media/${remoteKey}`,
    { url: secondInstance.url },
  );
  assert.equal(body.toString(), "photo");
});

test("a listing continues beyond its first page", async () => {
  const { project } = await createTestOrganization(backend);
  for (let index = 0; index < BLOB_COUNT_ABOVE_ONE_PAGE; index += 1) {
    await storeBlob({
      ...backend.storage,
      project,
      kind: "media",
      chunks: [randomBytes(16)],
    });
  }
  const keys = new Set();
  for await (const { key } of backend.storage.blobStorage.iterateBlobs(
    getBlobKey({ project, kind: "media" }),
  ))
    keys.add(key);
  assert.equal(keys.size, BLOB_COUNT_ABOVE_ONE_PAGE);
});

test("a wrong secret fails the start-up check", async () => {
  const dataDirectory = path.dirname(backend.storage.uploadDirectory);
  await assert.rejects(
    openBlobStorage({ dataDirectory, s3: { ...s3, secretAccessKey: "wrong" } }),
    /HTTP 403/,
  );
});
