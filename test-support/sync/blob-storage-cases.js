import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { collectGarbage } from "@fieldpeg/backend/lib/blob-storage/collect-garbage.js";
import { getBlobKey } from "@fieldpeg/backend/lib/blob-storage/get-blob-key.js";
import { storeBlob } from "@fieldpeg/backend/lib/blob-storage/receive-upload.js";
import {
  createFeatureItem,
  createManifest,
  createNextItem,
} from "./test-project.js";

const HOUR_MS = 60 * 60_000;

// A negative grace period puts the cutoff in the future, so everything counts as old.
function collectExpired({ repository, storage }, gracePeriodMs = -HOUR_MS) {
  return collectGarbage({ repository, ...storage, gracePeriodMs });
}

function hasBlob({ storage }, key) {
  return storage.blobStorage.hasBlob(getBlobKey(key));
}

/** What every blob driver must do, by test title. Each case takes a new organization and its backend. */
export const BLOB_STORAGE_CASES = {
  async "a range of a package is served"({
    worker,
    projectId,
    publishPackage,
  }) {
    const { sha256, content } = await publishPackage(
      createManifest(),
      randomBytes(9_000_000),
    );
    const bytes = await worker.apiClient.getPackageRange({
      projectId,
      sha256,
      offset: 8_000_000,
      length: 500_000,
    });
    assert.ok(content.subarray(8_000_000, 8_500_000).equals(bytes));
  },

  async "a blob that the storage has lost gets 404"(
    { worker, project, projectId, firstPackage: { sha256 } },
    backend,
  ) {
    await backend.storage.blobStorage.deleteBlob(
      getBlobKey({ project, kind: "packages", sha256 }),
    );
    assert.equal(
      (await worker.request(`GET /projects/${projectId}/package`)).status,
      404,
    );
  },

  async "a superseded package is collected and the current one stays"(
    { project, firstPackage, publishPackage },
    backend,
  ) {
    const currentPackage = await publishPackage(createManifest());
    await collectExpired(backend);
    const isStored = ({ sha256 }) =>
      hasBlob(backend, { project, kind: "packages", sha256 });
    assert.deepEqual(
      [await isStored(firstPackage), await isStored(currentPackage)],
      [false, true],
    );
  },

  async "a collected package's rules still apply"(
    { publishPackage, pushFeature },
    backend,
  ) {
    await publishPackage(createManifest());
    await collectExpired(backend);
    assert.equal(
      (await pushFeature(createFeatureItem({ attributes: { condition: 150 } })))
        .status,
      422,
    );
  },

  async "nothing is collected within the grace period"(
    { publishPackage, uploadPhoto },
    backend,
  ) {
    await publishPackage(createManifest());
    await uploadPhoto();
    assert.deepEqual(await collectExpired(backend, HOUR_MS), {
      deletedCount: 0,
    });
  },

  async "a photo that nothing references is collected, and then gets 424"(
    { project, uploadPhoto, pushFeature },
    backend,
  ) {
    const photo = await uploadPhoto();
    await collectExpired(backend);
    assert.equal(
      await hasBlob(backend, {
        project,
        kind: "media",
        sha256: photo.remoteKey,
      }),
      false,
    );
    assert.equal(
      (await pushFeature(createFeatureItem({ media: [photo] }))).status,
      424,
    );
  },

  async "invariant 13: a photo of an old revision is never collected"(
    { worker, projectId, uploadPhoto, pushFeature },
    backend,
  ) {
    const item = createFeatureItem({
      media: [await uploadPhoto(Buffer.from("photo"))],
    });
    await pushFeature(item);
    await pushFeature(createNextItem(item, { media: [] }));
    await collectExpired(backend);
    const bytes = await worker.apiClient.downloadMedia({
      projectId,
      remoteKey: item.media[0].remoteKey,
    });
    assert.equal(Buffer.from(bytes).toString(), "photo");
  },

  async "a blob whose row was never written is collected"(
    { project },
    backend,
  ) {
    const { sha256 } = await storeBlob({
      ...backend.storage,
      project,
      kind: "media",
      chunks: [randomBytes(8)],
    });
    await collectExpired(backend);
    assert.equal(
      await hasBlob(backend, { project, kind: "media", sha256 }),
      false,
    );
  },
};
