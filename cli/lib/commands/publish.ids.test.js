import assert from "node:assert/strict";
import { renameSync, rmSync } from "node:fs";
import { after, test } from "node:test";
import {
  createPublishedOffice,
  writeSewerFile,
} from "../../../test-support/sync/create-test-office.js";
import { startTestBackend } from "../../../test-support/sync/start-test-backend.js";

const backend = await startTestBackend();
after(backend.close);

const COPY_FIRST_PIPE = `INSERT INTO pipes (geom, name, condition, diameter, fieldpeg_id)
  SELECT geom, name, condition, diameter, fieldpeg_id FROM pipes WHERE fid = 1;`;

test("renumbered rows create no revision", async (t) => {
  const { office } = await createPublishedOffice(t, backend);
  office.execute("UPDATE pipes SET fid = 100 - fid");
  await office.runCommand("publish");
  assert.equal(await office.getHeadSequence(), 6);
});

test("of two rows with one id, the one that matches the base keeps it", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  office.execute(
    `${COPY_FIRST_PIPE} UPDATE pipes SET name = 'P-7' WHERE fid = 1`,
  );
  await office.runCommand("publish");
  assert.equal(office.getPipe("P-1").fieldpeg_id, device.findFeature("P-1").id);
});

test("of two changed rows with one id, the one with the original fid keeps it", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  office.execute(
    `${COPY_FIRST_PIPE} UPDATE pipes SET name = 'half ' || fid WHERE name = 'P-1'`,
  );
  await office.runCommand("publish");
  assert.equal(
    office.getPipe("half 1").fieldpeg_id,
    device.findFeature("P-1").id,
  );
});

test("a row pasted from another layer gets an id of its own", async (t) => {
  const { office } = await createPublishedOffice(t, backend);
  const pipeId = office.getPipe("P-1").fieldpeg_id;
  await writeSewerFile({
    filePath: office.getPath("drains.gpkg"),
    tableName: "drains",
    rowCount: 1,
  });
  office.execute(
    `ALTER TABLE drains ADD fieldpeg_id TEXT; UPDATE drains SET name = 'D-1', fieldpeg_id = '${pipeId}'`,
    "drains.gpkg",
  );
  office.changeSettings(({ sources, layers }) => {
    sources.push({ path: "drains.gpkg" });
    layers.drains = { editable: true };
  });
  await office.runCommand("publish");
  assert.notEqual((await office.getRecord("D-1")).id, pipeId);
});

test("lost ids stop a publish before anything changes", async (t) => {
  const { office } = await createPublishedOffice(t, backend);
  office.execute("UPDATE pipes SET fieldpeg_id = NULL");
  assert.match(
    (await office.tryCommand("publish")).stderr,
    /deletes 6 .* fieldpeg_id column may have been lost.*--yes/,
  );
  assert.deepEqual(
    [await office.getHeadSequence(), office.getPipe("P-1").fieldpeg_id],
    [6, null],
  );
});

async function replaceSourceFile(office) {
  rmSync(office.getPath("sewers.gpkg"));
  await writeSewerFile({ filePath: office.getPath("sewers.gpkg") });
}

test("a file replaced by a new export stops a publish", async (t) => {
  const { office } = await createPublishedOffice(t, backend);
  await replaceSourceFile(office);
  assert.match(
    (await office.tryCommand("publish")).stderr,
    /deletes 6 .* fieldpeg_id column may have been lost/,
  );
  assert.equal(await office.getHeadSequence(), 6);
});

test("a confirmed replacement keeps only the new rows and unimported field work", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await device.setAttributes("P-1", { name: "renamed in the field" });
  await device.sync();
  await replaceSourceFile(office);
  await office.runCommand("publish", "--yes");
  await office.runCommand("import");
  assert.deepEqual(office.query("SELECT name FROM pipes WHERE fid > 6"), [
    { name: "renamed in the field" },
  ]);
});

test("a renamed file stops a publish, which gives its published name", async (t) => {
  const { office } = await createPublishedOffice(t, backend);
  renameSync(office.getPath("sewers.gpkg"), office.getPath("sewers-2027.gpkg"));
  office.changeSettings((settings) => {
    settings.sources = [{ path: "sewers-2027.gpkg" }];
  });
  assert.match(
    (await office.tryCommand("publish")).stderr,
    /published as table "pipes" of sewers\.gpkg/,
  );
});
