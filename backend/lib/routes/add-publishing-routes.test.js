import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createTestOrganization } from "../../../test-support/sync/create-test-organization.js";
import { startTestBackend } from "../../../test-support/sync/start-test-backend.js";
import {
  createPackageMetadata,
  createUploadBody,
} from "../../../test-support/sync/list-route-calls.js";
import {
  createFeatureItem,
  createManifest,
} from "../../../test-support/sync/test-project.js";

const backend = await startTestBackend();
after(backend.close);

function uploadPackage({ editor, projectId }, changes) {
  return editor.request(`POST /projects/${projectId}/packages`, {
    body: createUploadBody({ metadata: createPackageMetadata(changes) }),
  });
}

test("the same package uploaded twice at once makes one version", async () => {
  const organization = await createTestOrganization(backend);
  const responses = await Promise.all([
    uploadPackage(organization),
    uploadPackage(organization),
  ]);
  assert.deepEqual(
    responses.map(({ body }) => body.version),
    [2, 2],
  );
});

test("minVersion skips the version numbers that a restore has freed", async () => {
  assert.equal(
    (
      await uploadPackage(await createTestOrganization(backend), {
        minVersion: 7,
      })
    ).body.version,
    7,
  );
});

test("invariant 12: a file that differs from its declared checksum is refused", async () => {
  const { body } = await uploadPackage(await createTestOrganization(backend), {
    sha256: "0".repeat(64),
  });
  assert.match(body.error.message, /file has SHA-256/);
});

test("segments that do not cover the file are refused", async () => {
  const segments = [{ offset: 0, length: 1, sha256: "0".repeat(64) }];
  assert.match(
    (await uploadPackage(await createTestOrganization(backend), { segments }))
      .body.error.message,
    /must cover/,
  );
});

test("a package with older records cannot replace the current one", async () => {
  const organization = await createTestOrganization(backend);
  const { checkpoint } = await organization.pushItems({
    features: [createFeatureItem()],
  });
  await organization.publishPackage(createManifest({ checkpoint }));
  assert.equal(
    (await uploadPackage(organization)).body.error.code,
    "stalePackage",
  );
});

test("more than 10,000,000 features are refused with the limit", async () => {
  const manifest = createManifest({
    layerChanges: { featureCount: 10_000_001 },
  });
  assert.match(
    (await uploadPackage(await createTestOrganization(backend), { manifest }))
      .body.error.message,
    /limit is 10000000/,
  );
});
