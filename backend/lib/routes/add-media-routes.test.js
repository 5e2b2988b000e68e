import assert from "node:assert/strict";
import { hash, randomBytes } from "node:crypto";
import { readdir } from "node:fs/promises";
import { MAX_PHOTO_BYTES } from "@fieldpeg/common/validation/limits.js";
import { createContractTest } from "../../../test-support/sync/create-contract-test.js";

const testContract = await createContractTest();

testContract(
  "an uploaded photo can be downloaded by a colleague",
  async ({ colleague, projectId, uploadPhoto }) => {
    const content = randomBytes(100_000);
    const { remoteKey } = await uploadPhoto(content);
    assert.deepEqual(
      Buffer.from(
        await colleague.apiClient.downloadMedia({ projectId, remoteKey }),
      ),
      content,
    );
  },
);

testContract(
  "a repeated upload returns the content hash again",
  async ({ uploadPhoto }) => {
    const content = randomBytes(64);
    await uploadPhoto(content);
    assert.equal(
      (await uploadPhoto(content)).remoteKey,
      hash("sha256", content),
    );
  },
);

testContract(
  "a photo one byte over the limit is refused and leaves no file",
  async ({ uploadPhoto }, { storage }) => {
    await assert.rejects(uploadPhoto(Buffer.alloc(MAX_PHOTO_BYTES + 1)), {
      status: 413,
      message: /20000000 bytes/,
    });
    assert.deepEqual(await readdir(storage.uploadDirectory), []);
  },
);

testContract(
  "a file that precedes projectId is refused",
  async ({ worker }) => {
    const body = new FormData();
    body.append("file", new Blob(["photo"]));
    assert.equal((await worker.request("POST /media", { body })).status, 400);
  },
);

testContract(
  "an upload declared as HTML is not served as HTML",
  async ({ worker, projectId }) => {
    const filePart = new Blob(["<script>alert(1)</script>"], {
      type: "text/html",
    });
    const { remoteKey } = await worker.apiClient.uploadMedia({
      projectId,
      filePart,
    });
    const { headers } = await worker.request(
      `GET /projects/${projectId}/media/${remoteKey}`,
    );
    assert.equal(headers.get("content-type"), "application/octet-stream");
  },
);

testContract(
  "a remoteKey cannot name a path",
  async ({ worker, projectId, firstPackage }) => {
    const remoteKey = `../packages/${firstPackage.sha256}`;
    await assert.rejects(
      worker.apiClient.downloadMedia({ projectId, remoteKey }),
      { status: 400 },
    );
  },
);
