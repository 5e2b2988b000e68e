import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { writeFileSync } from "node:fs";
import { after, test } from "node:test";
import { createPublishedOffice } from "../../../test-support/sync/create-test-office.js";
import { startTestBackend } from "../../../test-support/sync/start-test-backend.js";

const backend = await startTestBackend();
after(backend.close);

async function recoverDevice({
  office,
  device,
  serverId = backend.repository.serverId,
}) {
  writeFileSync(
    office.getPath("work.zip"),
    await device.exportRecoveryFile(serverId),
  );
  return office.tryCommand("recover", "work.zip");
}

test("a recovered note has its author and its photo", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await device.addNote({ media: [device.createPhoto()] });
  await recoverDevice({ office, device });
  const [{ author, media }] = (await office.pull()).notes;
  assert.deepEqual([author, media.length], [office.worker.username, 1]);
});

test("a sync after a recovery duplicates nothing", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await device.setAttributes("P-1", { condition: 2 });
  backend.setFault({ route: "POST /sync", status: 500, count: 1 });
  await device.sync();
  await device.setAttributes("P-1", { condition: 3 });
  await device.addNote({ media: [device.createPhoto()] });
  await recoverDevice({ office, device });
  assert.equal(await office.getHeadSequence(), 9);
  assert.deepEqual(
    [(await device.sync()).status, await office.getHeadSequence()],
    ["ok", 9],
  );
});

test("a recovery does not replace a colleague's newer version", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await device.setAttributes("P-1", { condition: 2 });
  backend.setFault({ route: "POST /sync", status: 500, count: 1 });
  await device.sync();
  await device.setAttributes("P-1", { condition: 3 });
  const otherDevice = await office.createDevice(office.colleague);
  await otherDevice.setAttributes("P-1", { condition: 7 });
  await otherDevice.sync();
  const { status, stderr } = await recoverDevice({ office, device });
  assert.match(stderr, /condition: device 3, colleague-\w+ 7/);
  assert.deepEqual(
    [status, (await office.getRecord("P-1")).attributes.condition],
    [1, 7],
  );
});

test("a file for another server is refused", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  assert.match(
    (await recoverDevice({ office, device, serverId: randomUUID() })).stderr,
    /another server/,
  );
});

test("a device that pulled its recovered edit keeps the colleague's photo in it", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  const otherDevice = await office.createDevice(office.colleague);
  await otherDevice.editFeature(otherDevice.findFeature("P-1"), {
    media: [otherDevice.createPhoto()],
  });
  await otherDevice.sync();
  await office.runCommand("publish");
  await device.installPackage();
  await device.editFeature(device.findFeature("P-1"), {
    media: [device.createPhoto()],
  });
  await recoverDevice({ office, device });
  backend.setFault({ route: "POST /media", status: 500, count: 1 });
  await device.sync();
  await device.sync();
  assert.equal(device.findFeature("P-1").media.length, 2);
});
