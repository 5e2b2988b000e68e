import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import { createMemoryStorage } from "../../test-support/sync/create-memory-storage.js";
import { createTestDevice } from "../../test-support/sync/create-test-device.js";
import {
  MANHOLE_ATTRIBUTES,
  POINT,
} from "../../test-support/sync/test-project.js";

const FIXTURE_URL = new URL(
  "../../test-support/fixtures/replica-v1.json",
  import.meta.url,
);
const PACKAGE_FEATURE = {
  id: randomUUID(),
  layerId: "manholes",
  geometry: POINT,
  attributes: MANHOLE_ATTRIBUTES,
  serverVersion: 2,
};

test("a new feature stays created when it is edited again", async () => {
  const device = await createTestDevice();
  await device.addFeature();
  await device.setAttributes("MH-1", { depth: 3 });
  assert.equal(device.findFeature("MH-1").localState, "created");
});

test("an edited package feature is modified, on the package's version", async () => {
  const device = await createTestDevice();
  await device.editFeature(PACKAGE_FEATURE, { attributes: { depth: 3 } });
  const { localState, serverVersion } = device.findFeature("MH-1");
  assert.deepEqual([localState, serverVersion], ["modified", 2]);
});

test("a deleted package feature is marked deleted", async () => {
  const device = await createTestDevice();
  await device.deleteFeature(PACKAGE_FEATURE);
  assert.equal(
    device.replica.getFeature(PACKAGE_FEATURE.id).localState,
    "deleted",
  );
});

test("deleting a created feature removes it and its photos outright", async () => {
  const device = await createTestDevice();
  await device.addFeature({ media: [device.createPhoto()] });
  await device.deleteFeature(device.findFeature("MH-1"));
  assert.deepEqual(await device.storage.readAll(), []);
});

test("pending counts survive a restart", async () => {
  const device = await createTestDevice();
  await device.addFeature();
  await device.addNote({ media: [device.createPhoto(), device.createPhoto()] });
  await device.restart();
  assert.deepEqual(device.replica.getPendingCounts(), {
    editCount: 1,
    noteCount: 1,
    photoCount: 2,
    conflictCount: 0,
  });
});

test("discarding one item leaves the others pending", async () => {
  const device = await createTestDevice();
  const noteId = await device.addNote();
  await device.replica.discardItem(await device.addFeature());
  assert.deepEqual(
    device.replica.listPendingItems().map(({ id }) => id),
    [noteId],
  );
});

test("a save writes one key, whatever the record count", async () => {
  const device = await createTestDevice();
  for (let index = 0; index < 100; index += 1) await device.addFeature();
  assert.equal(device.storage.getWriteCount(), 100);
});

test("a save that fails at any write leaves no trace", async () => {
  for (const writeCount of [0, 1, 2]) {
    const device = await createTestDevice();
    device.storage.failAfterWrites(writeCount);
    await assert.rejects(
      device.addNote({ media: [device.createPhoto(), device.createPhoto()] }),
      /disk is full/,
    );
    assert.deepEqual(
      [device.replica.listNotes(), device.replica.listMediaItems()],
      [[], []],
    );
  }
});

test("hasEdit recognizes the draft that was saved", async () => {
  const device = await createTestDevice();
  await device.editFeature(PACKAGE_FEATURE, { editId: "saved" });
  await device.restart();
  assert.deepEqual(
    ["saved", "other"].map((editId) =>
      device.replica.hasEdit({ id: PACKAGE_FEATURE.id, editId }),
    ),
    [true, false],
  );
});

test("a listener learns which records changed", async () => {
  const device = await createTestDevice();
  const changes = [];
  device.replica.subscribe((change) => changes.push(change));
  const noteId = await device.addNote();
  assert.deepEqual(changes, [{ featureIds: [], noteIds: [noteId] }]);
});

test("the stored records of format version 1 open whole", async () => {
  const { replica } = await createTestDevice({
    storage: createMemoryStorage(JSON.parse(readFileSync(FIXTURE_URL, "utf8"))),
  });
  assert.deepEqual(
    {
      features: replica
        .listFeatures()
        .map(
          ({ attributes, localState }) => `${attributes.name} ${localState}`,
        ),
      notes: replica
        .listNotes()
        .map(({ text, media }) => `${text}, ${media[0].syncState}`),
      conflicts: replica
        .listConflicts()
        .map(({ differences }) => differences[0].name),
      discardedCount: replica.listDiscardedRecords().length,
      lastStatus: replica.getLastSyncRun().status,
    },
    {
      features: ["P-1 modified", "P-2 clean"],
      notes: ["Cover is cracked, pending"],
      conflicts: ["condition"],
      discardedCount: 1,
      lastStatus: "partial",
    },
  );
});

test("records of a newer format are refused with advice to upgrade", async () => {
  const storage = createMemoryStorage([["metadata", { formatVersion: 2 }]]);
  await assert.rejects(createTestDevice({ storage }), {
    code: "newerVersion",
    message: /Upgrade/,
  });
});
