import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";

async function syncEdit(device, attributes) {
  await device.setAttributes("P-1", attributes);
  return device.sync();
}

async function addPhotographedPipe(device) {
  const { layerId, geometry } = device.findFeature("P-1");
  await device.addFeature({
    layerId,
    geometry,
    attributes: { name: "P-new" },
    media: [device.createPhoto(Buffer.from("photo"))],
  });
  await device.sync();
}

async function readPhoto(office, { media: [{ remoteKey }] }) {
  return Buffer.from(
    await office.editor.apiClient.downloadMedia({
      projectId: office.getProjectId(),
      remoteKey,
    }),
  ).toString();
}

/**
 * Invariant 14, by test title. Each case takes a published `office`, the worker's
 * `device`, and `restoreBackup()`, which returns the server to its state at the start.
 */
export const RESTORE_CASES = {
  async "a device recreates its lost note and photo"({
    office,
    device,
    restoreBackup,
  }) {
    await device.addNote({ media: [device.createPhoto(Buffer.from("photo"))] });
    await device.sync();
    await restoreBackup();
    assert.equal((await device.sync()).status, "ok");
    assert.equal(
      await readPhoto(office, (await office.pull()).notes[0]),
      "photo",
    );
  },

  async "two devices that hold one lost feature recreate it once"({
    office,
    device,
    restoreBackup,
  }) {
    const otherDevice = await office.createDevice(office.colleague);
    await addPhotographedPipe(device);
    await otherDevice.sync();
    await restoreBackup();
    const statuses = [
      (await otherDevice.sync()).status,
      (await device.sync()).status,
    ];
    assert.deepEqual(
      [statuses, await office.getHeadSequence()],
      [["ok", "ok"], 7],
    );
  },

  async "a lost edit of an older feature is shown as a conflict"({
    device,
    restoreBackup,
  }) {
    await syncEdit(device, { condition: 3 });
    await restoreBackup();
    const [{ mine, server }] = (await device.sync()).conflicts[0].differences;
    assert.deepEqual([mine, server], [3, 1]);
  },

  async "an edit on a lost version does not replace the revision that took its number"({
    office,
    device,
    restoreBackup,
  }) {
    await syncEdit(device, { condition: 3 });
    await restoreBackup();
    await syncEdit(await office.createDevice(office.colleague), {
      condition: 7,
    });
    assert.equal(
      (await syncEdit(device, { condition: 4 })).conflicts.length,
      1,
    );
  },

  async "keep mine on a lost conflict does not replace an unseen revision"({
    office,
    device,
    restoreBackup,
  }) {
    await syncEdit(await office.createDevice(office.colleague), {
      condition: 7,
    });
    const { conflicts } = await syncEdit(device, { condition: 3 });
    await restoreBackup();
    await syncEdit(await office.createDevice(office.colleague), {
      condition: 8,
    });
    await device.replica.resolveConflict({
      id: conflicts[0].id,
      resolution: "mine",
    });
    assert.equal((await device.sync()).conflicts[0].differences[0].server, 8);
  },

  async "an edit from a lost package conflicts"({
    office,
    device,
    restoreBackup,
  }) {
    office.execute("UPDATE pipes SET diameter = 400 WHERE name = 'P-1'");
    await office.runCommand("publish");
    await device.installPackage();
    await restoreBackup();
    assert.equal(
      (await syncEdit(device, { condition: 3 })).conflicts.length,
      1,
    );
  },

  async "a package update does not drop a lost feature before the next sync"({
    office,
    device,
    restoreBackup,
  }) {
    await addPhotographedPipe(device);
    await restoreBackup();
    office.execute("UPDATE pipes SET diameter = 400 WHERE fid < 3");
    await office.runCommand("publish");
    await device.installPackage();
    await device.sync();
    assert.equal((await office.getRecord("P-new")).serverVersion, 1);
  },

  async "a recovery file from before the restore replaces nothing"({
    office,
    device,
    restoreBackup,
    serverId,
  }) {
    await syncEdit(device, { condition: 3 });
    await device.setAttributes("P-1", { condition: 4 });
    writeFileSync(
      office.getPath("work.zip"),
      await device.exportRecoveryFile(serverId),
    );
    await restoreBackup();
    await syncEdit(await office.createDevice(office.colleague), {
      condition: 7,
    });
    assert.match(
      (await office.tryCommand("recover", "work.zip")).stderr,
      /condition: device 4, colleague-\w+ 7/,
    );
  },

  async "the office sends its lost edits again, under a new package version"({
    office,
    restoreBackup,
  }) {
    office.execute(
      "UPDATE pipes SET diameter = 400 WHERE name = 'P-1'; DELETE FROM pipes WHERE name = 'P-2'",
    );
    await office.runCommand("publish");
    await restoreBackup();
    assert.match(await office.runCommand("publish"), /as version 3/);
    assert.deepEqual(
      [
        (await office.getRecord("P-1")).attributes.diameter,
        (await office.getRecord("P-2")).deleted,
      ],
      [400, true],
    );
  },

  async "the office sends a lost edit of the backup's very last revision again"({
    office,
    restoreBackup,
  }) {
    office.execute("UPDATE pipes SET diameter = 400 WHERE name = 'P-6'");
    await office.runCommand("publish");
    await restoreBackup();
    await office.runCommand("publish");
    assert.equal((await office.getRecord("P-6")).attributes.diameter, 400);
  },

  async "the office recreates an imported feature and its photo"({
    office,
    device,
    restoreBackup,
  }) {
    await addPhotographedPipe(device);
    await office.runCommand("import");
    await restoreBackup();
    await office.runCommand("publish");
    assert.equal(
      await readPhoto(office, await office.getRecord("P-new")),
      "photo",
    );
  },

  async "the office recreates an imported note with its author and photo"({
    office,
    device,
    restoreBackup,
  }) {
    await device.addNote({ media: [device.createPhoto(Buffer.from("photo"))] });
    await device.sync();
    await office.runCommand("import");
    await restoreBackup();
    await office.runCommand("publish");
    const [note] = (await office.pull()).notes;
    assert.deepEqual(
      [note.author, await readPhoto(office, note)],
      [office.worker.username, "photo"],
    );
  },

  async "an import reverts no row and removes no note"({
    office,
    device,
    restoreBackup,
  }) {
    await device.addNote();
    await syncEdit(device, { condition: 3 });
    await office.runCommand("import");
    await restoreBackup();
    await office.runCommand("import");
    assert.deepEqual(
      [
        office.getPipe("P-1").condition,
        office.query("SELECT * FROM text_notes", "field-notes.gpkg").length,
      ],
      [3, 1],
    );
  },

  async "a lost office edit conflicts with a field edit made after the restore"({
    office,
    device,
    restoreBackup,
  }) {
    office.execute("UPDATE pipes SET condition = 2 WHERE name = 'P-1'");
    await office.runCommand("publish");
    await restoreBackup();
    await syncEdit(device, { condition: 3 });
    assert.match(
      await office.runCommand("publish"),
      /condition: office 2, field .* 3/,
    );
  },
};
