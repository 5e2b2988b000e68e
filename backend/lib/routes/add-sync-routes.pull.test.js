import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { createContractTest } from "../../../test-support/sync/create-contract-test.js";
import {
  createFeatureItem,
  createNextItem,
  createNoteItem,
} from "../../../test-support/sync/test-project.js";

const testContract = await createContractTest();

const listIds = (records) => records.map(({ id }) => id);

testContract(
  "a pulled record has the item's shape with its author and revision",
  async ({ pushFeature, pull, worker }) => {
    const item = createFeatureItem();
    const { revisionId } = await pushFeature(item);
    const { mutationId, packageVersion, ...expected } = item;
    assert.deepEqual((await pull()).features, [
      {
        ...expected,
        serverVersion: 1,
        author: worker.username,
        sequence: 1,
        revisionId,
      },
    ]);
  },
);

testContract(
  "changes hold each record once, in sequence order, tombstones included",
  async ({ pushItems, pull }) => {
    const [first, second] = [createFeatureItem(), createFeatureItem()];
    await pushItems({
      features: [first, second, createNextItem(first, { deleted: true })],
    });
    assert.deepEqual(listIds((await pull()).features), [second.id, first.id]);
  },
);

testContract(
  "the cursor continues where a page ended",
  async ({ pushItems, pull }) => {
    const notes = [createNoteItem(), createNoteItem(), createNoteItem()];
    await pushItems({ notes });
    const firstPage = await pull({ limit: 2 });
    const secondPage = await pull({ limit: 2, cursor: firstPage.cursor });
    assert.deepEqual(
      listIds([...firstPage.notes, ...secondPage.notes]),
      listIds(notes),
    );
    assert.deepEqual([firstPage.hasMore, secondPage.hasMore], [true, false]);
  },
);

testContract(
  "a page of large records ends before its count limit",
  async ({ pushItems, pull }) => {
    await pushItems({
      notes: [1, 2, 3].map(() => createNoteItem({ text: "x".repeat(30_000) })),
    });
    const { notes, hasMore } = await pull({ limit: 10 });
    assert.deepEqual([notes.length, hasMore], [1, true]);
  },
);

testContract(
  "the unpackaged scope holds notes and features that have had a photo",
  async ({ pushItems, pull, uploadPhoto }) => {
    const photographed = createFeatureItem({ media: [await uploadPhoto()] });
    const note = createNoteItem();
    await pushItems({
      features: [
        createFeatureItem(),
        photographed,
        createNextItem(photographed, { media: [] }),
      ],
      notes: [note],
    });
    const { features, notes } = await pull({ scope: "unpackaged" });
    assert.deepEqual(listIds([...features, ...notes]), [
      photographed.id,
      note.id,
    ]);
  },
);

testContract("a pull with an unknown checkpoint gets 412", async ({ pull }) => {
  await assert.rejects(
    pull({ checkpoint: { sequence: 1, revisionId: randomUUID() } }),
    { code: "unknownCheckpoint" },
  );
});

testContract(
  "a revision is missing if its sequence now belongs to another",
  async ({ pushItems, worker, projectId }) => {
    const { checkpoint } = await pushItems({ notes: [createNoteItem()] });
    const lostRevision = { sequence: 1, revisionId: randomUUID() };
    const { revisionIds } = await worker.apiClient.findMissingRevisions({
      projectId,
      revisions: [checkpoint, lostRevision],
    });
    assert.deepEqual(revisionIds, [lostRevision.revisionId]);
  },
);

testContract("an infinite cursor gets 400", async ({ pull }) => {
  await assert.rejects(pull({ cursor: -Infinity }), { status: 400 });
});
