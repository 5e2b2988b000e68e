import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createTestCrew } from "../../test-support/sync/create-test-crew.js";
import { startTestBackend } from "../../test-support/sync/start-test-backend.js";
import {
  createFeatureItem,
  createManifest,
} from "../../test-support/sync/test-project.js";
import { ApiError } from "../api/api-error.js";

const backend = await startTestBackend({ repositoryKind: "stand-in" });
after(backend.close);

/** Returns an API client that runs `interfere` between each push's commit and its reply. */
function interceptPush(apiClient, interfere) {
  async function pushItems(body) {
    const response = await apiClient.pushItems(body);
    await interfere(body);
    return response;
  }
  return { ...apiClient, pushItems };
}

test("a synced edit is clean, with the new version", async () => {
  const { device } = await createTestCrew(backend);
  await device.setAttributes("MH-1", { depth: 3 });
  const { status, sentCount, receivedCount } = await device.sync();
  const { localState, serverVersion } = device.findFeature("MH-1");
  assert.deepEqual(
    [status, sentCount, receivedCount, localState, serverVersion],
    ["ok", 1, 0, "clean", 2],
  );
});

test("case S1: a lost reply leaves one feature and no conflict", async () => {
  const { device, pull } = await createTestCrew(backend);
  await device.addFeature();
  backend.setFault({ route: "POST /sync", dropsReply: true, count: 1 });
  assert.equal((await device.sync()).error.code, "unreachable");
  assert.deepEqual(
    [(await device.sync()).status, (await pull()).checkpoint.sequence],
    ["ok", 3],
  );
});

test("an edit after a lost reply follows the stored payload in one run", async () => {
  const { device, getServerFeature } = await createTestCrew(backend);
  await device.setAttributes("MH-1", { depth: 3 });
  backend.setFault({ route: "POST /sync", dropsReply: true, count: 1 });
  await device.sync();
  await device.setAttributes("MH-1", { depth: 4 });
  await device.sync();
  const { serverVersion, attributes } = await getServerFeature("MH-1");
  assert.deepEqual([serverVersion, attributes.depth], [3, 4]);
});

test("deleting a created feature that was once sent sends a tombstone", async () => {
  const { device, getServerFeature } = await createTestCrew(backend);
  await device.addFeature({ attributes: { name: "MH-3", condition: 1 } });
  backend.setFault({ route: "POST /sync", dropsReply: true, count: 1 });
  await device.sync();
  await device.deleteFeature(device.findFeature("MH-3"));
  await device.sync();
  assert.equal((await getServerFeature("MH-3")).deleted, true);
});

test("an edit saved during a sync stays pending on the acknowledged version", async () => {
  const { device, worker } = await createTestCrew(backend);
  await device.setAttributes("MH-1", { depth: 3 });
  await device.sync({
    apiClient: interceptPush(worker.apiClient, () =>
      device.setAttributes("MH-1", { depth: 4 }),
    ),
  });
  const { localState, serverVersion, attributes } = device.findFeature("MH-1");
  assert.deepEqual(
    [localState, serverVersion, attributes.depth],
    ["modified", 2, 4],
  );
});

test("case S4: a form that stays open while the user's own sync finishes saves without a conflict", async () => {
  const { device } = await createTestCrew(backend);
  await device.setAttributes("MH-1", { depth: 3 });
  const openedFeature = device.findFeature("MH-1");
  await device.sync();
  await device.editFeature(openedFeature, {
    attributes: { remark: "typed meanwhile" },
  });
  assert.equal((await device.sync()).status, "ok");
});

test("case S6: a sync succeeds after one that failed offline, with no restart", async () => {
  const { device, worker } = await createTestCrew(backend);
  await device.setAttributes("MH-1", { depth: 3 });
  const pushItems = () =>
    Promise.reject(new ApiError({ code: "unreachable", message: "offline" }));
  assert.equal(
    (await device.sync({ apiClient: { ...worker.apiClient, pushItems } }))
      .status,
    "failed",
  );
  assert.equal((await device.sync()).status, "ok");
});

test("a rejected item stays pending with its error while the others sync", async () => {
  const { device } = await createTestCrew(backend);
  await device.setAttributes("MH-1", { condition: 150 });
  await device.setAttributes("MH-2", { condition: 3 });
  assert.equal((await device.sync()).status, "partial");
  assert.deepEqual(
    device.replica
      .listPendingItems()
      .map(({ record, error }) => [record.attributes.name, error.code]),
    [["MH-1", "invalidItem"]],
  );
});

for (const [status, code] of [
  [401, "unauthorized"],
  [403, "forbidden"],
  [500, "serverError"],
]) {
  test(`invariant 17: a ${status} ends the run after one request and keeps the work`, async () => {
    const { device } = await createTestCrew(backend);
    await device.addNote();
    backend.setFault({ route: "POST /sync", status });
    const requestCount = backend.listRequests().length;
    assert.equal((await device.sync()).error.code, code);
    assert.deepEqual(
      [
        backend.listRequests().slice(requestCount),
        device.replica.getPendingCounts().noteCount,
      ],
      [["POST /sync"], 1],
    );
  });
}

test("after a timeout, the next run sends smaller batches", async () => {
  const { device, worker } = await createTestCrew(backend);
  for (let index = 0; index < 300; index += 1) await device.addNote();
  const batchSizes = [];
  const apiClient = interceptPush(worker.apiClient, ({ notes }) => {
    batchSizes.push(notes.length);
    if (notes.length > 200)
      throw new ApiError({
        code: "unreachable",
        message: "timeout",
        isTimeout: true,
      });
  });
  await device.sync({ apiClient });
  await device.sync({ apiClient });
  assert.deepEqual(batchSizes, [300, 125, 125, 50]);
});

test("thousands of changes that a newer package holds are offered as an update, not pulled", async () => {
  const { device, editor, pushItems, pull, publishPackage } =
    await createTestCrew(backend);
  for (let batchIndex = 0; batchIndex < 4; batchIndex += 1) {
    await pushItems({
      account: editor,
      features: Array.from({ length: 500 }, () =>
        createFeatureItem({ packageVersion: null }),
      ),
    });
  }
  await publishPackage(
    createManifest({ checkpoint: (await pull()).checkpoint }),
  );
  const { status, isUpdateRecommended, receivedCount } = await device.sync();
  assert.deepEqual(
    [status, isUpdateRecommended, receivedCount],
    ["ok", true, 0],
  );
});

test("a package drops only the clean features at or below its checkpoint", async () => {
  const { device, pull } = await createTestCrew(backend);
  await device.addNote();
  await device.sync();
  const { checkpoint } = await pull();
  await device.setAttributes("MH-2", { depth: 2.4 });
  await device.sync();
  await device.replica.applyPackage({
    manifest: { checkpoint },
    packageVersion: 2,
  });
  await device.sync();
  assert.deepEqual(
    [
      device.listFeatures().map(({ attributes }) => attributes.depth),
      device.replica.listNotes().length,
    ],
    [[2.4], 1],
  );
});

test("a note's deletion reaches a colleague", async () => {
  const { device, otherDevice } = await createTestCrew(backend);
  const noteId = await device.addNote();
  await device.sync();
  await otherDevice.sync();
  await device.replica.deleteNote({ base: device.replica.getNote(noteId) });
  await device.sync();
  assert.deepEqual(
    [(await otherDevice.sync()).receivedCount, otherDevice.replica.listNotes()],
    [1, []],
  );
});

test("unsynced work syncs from its file copies after the database is lost", async () => {
  const { device } = await createTestCrew(backend);
  await device.setAttributes("MH-1", { depth: 3 });
  await device.addNote({ media: [device.createPhoto()] });
  device.storage.loseDatabase();
  await device.restart();
  const { status, sentCount } = await device.sync();
  assert.deepEqual([status, sentCount], ["ok", 2]);
});

for (const isRestarted of [false, true]) {
  test(`invariant 7: a sync that fails at any write completes at the next run${isRestarted ? ", after a restart" : ""}`, async (t) => {
    let hasFailed = true;
    let writeCount = 0;
    for (; hasFailed; writeCount += 1) {
      const { device, otherDevice, pull } = await createTestCrew(backend);
      await otherDevice.addNote({ media: [otherDevice.createPhoto()] });
      await otherDevice.sync();
      await device.setAttributes("MH-1", { depth: 3 });
      await device.addNote({ media: [device.createPhoto()] });
      device.storage.failAfterWrites(writeCount);
      await device.sync();
      hasFailed = device.storage.hasFailed();
      device.storage.failAfterWrites(Infinity);
      if (isRestarted) await device.restart();
      assert.deepEqual(
        [
          (await device.sync()).status,
          device.replica.listNotes().length,
          (await pull()).checkpoint.sequence,
        ],
        ["ok", 2, 5],
      );
    }
    t.diagnostic(`failed each of ${writeCount - 1} writes`);
  });
}
