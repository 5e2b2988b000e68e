import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { createContractTest } from "../../../test-support/sync/create-contract-test.js";
import {
  createFeatureItem,
  createNextItem,
  createNoteItem,
} from "../../../test-support/sync/test-project.js";

const testContract = await createContractTest();

const listStatuses = ({ results }) => results.map(({ status }) => status);

testContract(
  "invariant 5: each accepted mutation raises the version and the sequence by one",
  async ({ pushItems }) => {
    const item = createFeatureItem();
    const { results } = await pushItems({
      features: [item, createFeatureItem(), createNextItem(item)],
    });
    assert.deepEqual(
      results.map(({ serverVersion }) => serverVersion),
      [1, 1, 2],
    );
    assert.deepEqual(
      results.map(({ sequence }) => sequence),
      [1, 2, 3],
    );
  },
);

testContract(
  "invariant 2: a replay returns the original result, also after a later edit",
  async ({ pushFeature, pull }) => {
    const item = createFeatureItem();
    const original = await pushFeature(item);
    await pushFeature(createNextItem(item));
    assert.deepEqual(await pushFeature(item), original);
    assert.equal((await pull()).checkpoint.sequence, 2);
  },
);

testContract(
  "a reused mutationId with another payload gets 422",
  async ({ pushFeature }) => {
    const item = createFeatureItem();
    await pushFeature(item);
    const result = await pushFeature({
      ...item,
      attributes: { ...item.attributes, depth: 9 },
    });
    assert.deepEqual(
      [result.status, result.error.code],
      [422, "mutationReused"],
    );
  },
);

testContract(
  "invariant 3: an edit of an older version gets 409 with the server's record",
  async ({ pushFeature, worker }) => {
    const item = createFeatureItem();
    await pushFeature(item);
    await pushFeature(createNextItem(item, { attributes: { depth: 3 } }));
    const { status, record } = await pushFeature(
      createNextItem(item, { attributes: { depth: 4 } }),
    );
    assert.deepEqual(
      [status, record.serverVersion, record.attributes.depth, record.author],
      [409, 2, 3, worker.username],
    );
  },
);

testContract(
  "an edit of a deleted record conflicts with its tombstone",
  async ({ pushFeature }) => {
    const item = createFeatureItem();
    await pushFeature(item);
    await pushFeature(createNextItem(item, { deleted: true }));
    assert.equal(
      (await pushFeature(createNextItem(item))).record.deleted,
      true,
    );
  },
);

testContract(
  "an edit of a version that the server never had gets 422",
  async ({ pushFeature }) => {
    assert.equal(
      (await pushFeature(createFeatureItem({ serverVersion: 3 }))).error.code,
      "unknownVersion",
    );
  },
);

testContract(
  "invariant 8: each malformed item gets its own 422",
  async ({ pushItems }) => {
    const malformedItems = [
      null,
      "text",
      createFeatureItem({ id: "1" }),
      createFeatureItem({ serverVersion: null }),
      createFeatureItem({ attributes: { remark: "a\0b" } }),
      createFeatureItem({ attributes: { remark: "\ud800" } }),
      createFeatureItem({ attributes: { remark: "x".repeat(1_000_001) } }),
      createFeatureItem({
        geometry: { type: "Point", coordinates: [500_000, 5_300_000] },
      }),
      createFeatureItem({ layerId: "unknown" }),
    ];
    const response = await pushItems({
      features: [createFeatureItem(), ...malformedItems, createFeatureItem()],
    });
    assert.deepEqual(listStatuses(response), [
      200,
      ...malformedItems.map(() => 422),
      200,
    ]);
  },
);

testContract("a note cannot take a feature's id", async ({ pushItems }) => {
  const feature = createFeatureItem();
  const response = await pushItems({
    features: [feature],
    notes: [createNoteItem({ id: feature.id, serverVersion: 1 })],
  });
  assert.deepEqual(listStatuses(response), [200, 422]);
});

testContract(
  "more than 500 items are refused with the limit",
  async ({ pushItems }) => {
    const notes = Array.from({ length: 501 }, () => createNoteItem());
    await assert.rejects(pushItems({ notes }), {
      status: 413,
      message: /limit is 500/,
    });
  },
);

testContract(
  "an unknown checkpoint gets 412 and applies nothing",
  async ({ pushItems, pull }) => {
    const checkpoint = { sequence: 1, revisionId: randomUUID() };
    await assert.rejects(pushItems({ checkpoint, notes: [createNoteItem()] }), {
      status: 412,
      code: "unknownCheckpoint",
    });
    assert.deepEqual((await pull()).notes, []);
  },
);

testContract(
  "invariant 13: an item whose photo was never uploaded gets 424",
  async ({ pushFeature }) => {
    const photo = { id: randomUUID(), remoteKey: "0".repeat(64) };
    const { status, missingMediaIds } = await pushFeature(
      createFeatureItem({ media: [photo] }),
    );
    assert.deepEqual([status, missingMediaIds], [424, [photo.id]]);
  },
);

testContract(
  "an edit keeps the photos that its author did not see",
  async ({ pushFeature, pull, uploadPhoto }) => {
    const item = createFeatureItem({ media: [await uploadPhoto()] });
    await pushFeature(item);
    await pushFeature(createNextItem(item, { media: [], baseMediaIds: [] }));
    assert.deepEqual((await pull()).features[0].media, item.media);
  },
);

testContract(
  "an edit removes a photo that its author saw",
  async ({ pushFeature, pull, uploadPhoto }) => {
    const item = createFeatureItem({ media: [await uploadPhoto()] });
    await pushFeature(item);
    await pushFeature(
      createNextItem(item, { media: [], baseMediaIds: [item.media[0].id] }),
    );
    assert.deepEqual((await pull()).features[0].media, []);
  },
);

testContract(
  "invariant 15: a worker cannot submit work in a colleague's name",
  async ({ pushItems, colleague }) => {
    await assert.rejects(
      pushItems({ authorId: colleague.id, notes: [createNoteItem()] }),
      { status: 403 },
    );
  },
);

testContract(
  "an office edit submitted in a worker's name gets 403",
  async ({ pushItems, editor, worker }) => {
    const response = await pushItems({
      account: editor,
      authorId: worker.id,
      features: [createFeatureItem({ packageVersion: null })],
    });
    assert.deepEqual(listStatuses(response), [403]);
  },
);

testContract(
  "invariant 8: a __proto__ member fails no other item",
  async ({ worker, projectId }) => {
    const features = [JSON.parse('{ "__proto__": {} }'), createFeatureItem()];
    const response = await worker.apiClient.requestJson({
      method: "POST",
      url: "/sync",
      headers: { "Content-Type": "application/json" },
      data: JSON.stringify({ projectId, deviceId: "phone", features }),
      isExpected: () => true,
    });
    assert.deepEqual(listStatuses(response), [422, 200]);
  },
);
