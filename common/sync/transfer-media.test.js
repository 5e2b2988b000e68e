import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createTestCrew } from "../../test-support/sync/create-test-crew.js";
import { startTestBackend } from "../../test-support/sync/start-test-backend.js";

const backend = await startTestBackend({ repositoryKind: "stand-in" });
after(backend.close);

async function listPosts(operation) {
  const requestCount = backend.listRequests().length;
  await operation();
  return backend
    .listRequests()
    .slice(requestCount)
    .filter((request) => request.startsWith("POST"));
}

test("a photo is uploaded before its note", async () => {
  const { device } = await createTestCrew(backend);
  await device.addNote({ media: [device.createPhoto()] });
  assert.deepEqual(await listPosts(device.sync), ["POST /media", "POST /sync"]);
});

test("case S8: after the second upload fails, the next run sends only that photo and the note", async () => {
  const { device, pull } = await createTestCrew(backend);
  await device.addNote({ media: [device.createPhoto(), device.createPhoto()] });
  backend.setFault({
    route: "POST /media",
    status: 500,
    skipCount: 1,
    count: 1,
  });
  assert.equal((await device.sync()).status, "partial");
  assert.deepEqual(await listPosts(device.sync), ["POST /media", "POST /sync"]);
  assert.equal((await pull()).notes[0].media.length, 2);
});

test("an upload without a reply holds back no record that has no photo", async () => {
  const { device } = await createTestCrew(backend);
  await device.addNote({ media: [device.createPhoto()] });
  await device.setAttributes("MH-1", { depth: 3 });
  backend.setFault({ route: "POST /media", dropsReply: true });
  const { status, sentCount } = await device.sync();
  assert.deepEqual([status, sentCount], ["partial", 1]);
});

test("a missing photo file is an error of its note", async () => {
  const { device } = await createTestCrew(backend);
  const noteId = await device.addNote({ media: [device.createPhoto()] });
  device.files.clear();
  await device.sync();
  assert.equal(device.replica.getNote(noteId).error.code, "mediaFileMissing");
});

test("a 424 makes its photo pending again", async () => {
  const { device } = await createTestCrew(backend);
  await device.addNote({
    media: [{ ...device.createPhoto(), remoteKey: "0".repeat(64) }],
  });
  await device.sync();
  assert.deepEqual(
    [
      device.replica.getPendingCounts().photoCount,
      (await device.sync()).status,
    ],
    [1, "ok"],
  );
});

test("a colleague's photo is downloaded", async () => {
  const { device, otherDevice } = await createTestCrew(backend);
  const noteId = await otherDevice.addNote({
    media: [otherDevice.createPhoto(Buffer.from("photo"))],
  });
  await otherDevice.sync();
  await device.sync();
  assert.equal(
    Buffer.from(
      device.files.get(device.replica.getNote(noteId).media[0].localUri),
    ).toString(),
    "photo",
  );
});
