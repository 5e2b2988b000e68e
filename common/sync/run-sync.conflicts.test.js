import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createTestCrew } from "../../test-support/sync/create-test-crew.js";
import { startTestBackend } from "../../test-support/sync/start-test-backend.js";

const backend = await startTestBackend({ repositoryKind: "stand-in" });
after(backend.close);

/** The colleague syncs `theirs` first, so that `mine` conflicts. */
async function createConflict({
  mine = { depth: 3, remark: "mine" },
  theirs = { depth: 4, condition: 9 },
} = {}) {
  const crew = await createTestCrew(backend);
  const { device, otherDevice } = crew;
  await otherDevice.setAttributes("MH-1", theirs);
  await otherDevice.sync();
  await device.editFeature(device.findFeature("MH-1"), {
    attributes: mine,
    media: [device.createPhoto(Buffer.from("my photo"))],
  });
  const run = await device.sync();
  const resolve = (resolution, choices) =>
    device.replica.resolveConflict({
      id: run.conflicts[0].id,
      resolution,
      choices,
    });
  return { ...crew, run, resolve };
}

test("a conflict is listed with the other author, and the run is partial", async () => {
  const { run, colleague } = await createConflict();
  assert.deepEqual(
    [run.status, run.conflicts[0].serverVersion.author],
    ["partial", colleague.username],
  );
});

test("keep server replaces the local copy", async () => {
  const { device, resolve } = await createConflict();
  await resolve("server");
  const { localState, attributes } = device.findFeature("MH-1");
  assert.deepEqual([localState, attributes.depth], ["clean", 4]);
});

test("after keep server, the discarded value and its photo stay exportable", async () => {
  const { device, resolve } = await createConflict();
  await resolve("server");
  await device.sync();
  assert.match(
    (await device.exportRecoveryFile("server")).toString("latin1"),
    /"remark":"mine".*my photo/s,
  );
});

test("keep mine replaces the displayed version", async () => {
  const { device, resolve, getServerFeature } = await createConflict();
  await resolve("mine");
  await device.sync();
  assert.deepEqual((await getServerFeature("MH-1")).attributes, {
    name: "MH-1",
    condition: 50,
    depth: 3,
    remark: "mine",
  });
});

test("keep mine conflicts again with a third edit, even one that was already pulled", async () => {
  const { device, otherDevice, resolve } = await createConflict();
  await otherDevice.setAttributes("MH-1", { depth: 5 });
  await otherDevice.sync();
  await device.sync();
  await resolve("mine");
  assert.equal(
    (await device.sync()).conflicts[0].serverVersion.attributes.depth,
    5,
  );
});

test("a merge applies the choice and each side's other fields", async () => {
  const { device, resolve, getServerFeature } = await createConflict();
  await resolve("merge", { "attribute:depth": "server" });
  await device.sync();
  assert.deepEqual((await getServerFeature("MH-1")).attributes, {
    name: "MH-1",
    condition: 9,
    depth: 4,
    remark: "mine",
  });
});

test("conflicts without an overlapping field merge in one action", async () => {
  const { device } = await createConflict({ mine: { remark: "mine" } });
  assert.deepEqual(
    [
      await device.replica.mergeDisjointConflicts(),
      (await device.sync()).status,
    ],
    [1, "ok"],
  );
});

test("a conflict with an overlapping field is not merged automatically", async () => {
  const { device } = await createConflict();
  assert.equal(await device.replica.mergeDisjointConflicts(), 0);
});

test("a form opened before a pull conflicts with what the pull brought", async () => {
  const { device, otherDevice } = await createTestCrew(backend);
  const openedFeature = device.findFeature("MH-1");
  await otherDevice.setAttributes("MH-1", { depth: 4 });
  await otherDevice.sync();
  await device.sync();
  await device.editFeature(openedFeature, { attributes: { remark: "mine" } });
  assert.equal((await device.sync()).conflicts.length, 1);
});

test("case S3: an edit of a deleted feature is a resolvable conflict that blocks no other edit", async () => {
  const { device, otherDevice, getServerFeature } =
    await createTestCrew(backend);
  await otherDevice.deleteFeature(otherDevice.findFeature("MH-1"));
  await otherDevice.sync();
  await device.setAttributes("MH-1", { depth: 3 });
  await device.setAttributes("MH-2", { depth: 3 });
  const { sentCount, conflicts } = await device.sync();
  await device.replica.resolveConflict({
    id: conflicts[0].id,
    resolution: "mine",
  });
  await device.sync();
  assert.deepEqual(
    [sentCount, (await getServerFeature("MH-1")).deleted],
    [1, false],
  );
});

test("a deletion of an edited feature conflicts", async () => {
  const { device, otherDevice } = await createTestCrew(backend);
  await otherDevice.setAttributes("MH-1", { depth: 4 });
  await otherDevice.sync();
  await device.deleteFeature(device.findFeature("MH-1"));
  assert.equal(
    (await device.sync()).conflicts[0].differences[0].kind,
    "deleted",
  );
});
