import assert from "node:assert/strict";
import {
  cpSync,
  existsSync,
  mkdirSync,
  readFileSync,
  writeFileSync,
} from "node:fs";
import { after, test } from "node:test";
import { runFieldpeg } from "../../../test-support/run-fieldpeg.js";
import {
  createPublishedOffice,
  createTestOffice,
} from "../../../test-support/sync/create-test-office.js";
import { startTestBackend } from "../../../test-support/sync/start-test-backend.js";

const backend = await startTestBackend();
after(backend.close);

const listSortedIds = (features) => features.map(({ id }) => id).sort();

test("the first publish gives the source, the server and the package the same ids", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  const sourceIds = listSortedIds(
    office.query("SELECT fieldpeg_id AS id FROM pipes"),
  );
  assert.deepEqual(listSortedIds((await office.pull()).features), sourceIds);
  assert.deepEqual(listSortedIds(device.listFeatures()), sourceIds);
});

test("a project is listed only once its package is uploaded", async (t) => {
  const office = await createTestOffice(t, backend);
  backend.setFault({ route: "POST /projects/{id}/packages", status: 503 });
  assert.equal((await office.tryCommand("publish")).status, 1);
  assert.deepEqual(await office.editor.apiClient.listProjects(), []);
});

test("an edit made after a publish lost its reply is not a conflict", async (t) => {
  const office = await createTestOffice(t, backend);
  backend.setFault({
    route: "POST /sync",
    dropsReply: true,
    skipCount: 1,
    count: 1,
  });
  assert.equal((await office.tryCommand("publish")).status, 1);
  office.execute("UPDATE pipes SET diameter = 400 WHERE name = 'P-1'");
  await office.runCommand("publish");
  assert.deepEqual(
    [
      (await office.getRecord("P-1")).attributes.diameter,
      await office.getHeadSequence(),
    ],
    [400, 7],
  );
});

test("invariant 9: publishing an unchanged source creates no revision and no package version", async (t) => {
  const { office } = await createPublishedOffice(t, backend);
  assert.equal(
    await office.runCommand("publish"),
    '"Sewers" is up to date at version 1.\n',
  );
  assert.equal(await office.getHeadSequence(), 6);
});

test("a new note creates no package version", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await device.addNote();
  await device.sync();
  assert.match(await office.runCommand("publish"), /up to date at version 1/);
});

test("a column that is not exported never reaches the server", async (t) => {
  const { office } = await createPublishedOffice(t, backend);
  assert.deepEqual(
    Object.keys((await office.getRecord("P-1")).attributes).sort(),
    ["condition", "diameter", "name", "remark"],
  );
});

test("case S2: a package published before the import holds the field's edit", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await device.setAttributes("P-1", { remark: "depth 2.4" });
  await device.sync();
  await office.runCommand("publish");
  await device.installPackage();
  assert.deepEqual(
    [
      device.findFeature("P-1").attributes.remark,
      device.replica.listFeatures(),
    ],
    ["depth 2.4", []],
  );
});

test("case O1: the field's value survives an office publish from an older copy", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  cpSync(office.getPath("sewers.gpkg"), office.getPath("older.gpkg"));
  await device.setAttributes("P-1", { condition: 3 });
  await device.sync();
  await office.runCommand("import");
  cpSync(office.getPath("older.gpkg"), office.getPath("sewers.gpkg"));
  office.execute("UPDATE pipes SET diameter = 400 WHERE name = 'P-1'");
  await office.runCommand("publish");
  await office.runCommand("import");
  for (const { condition, diameter } of [
    (await office.getRecord("P-1")).attributes,
    office.getPipe("P-1"),
  ]) {
    assert.deepEqual([condition, diameter], [3, 400]);
  }
});

test("a deleted row becomes a tombstone", async (t) => {
  const { office } = await createPublishedOffice(t, backend);
  office.execute("DELETE FROM pipes WHERE name = 'P-1'");
  await office.runCommand("publish");
  assert.equal((await office.getRecord("P-1")).deleted, true);
});

test("a revision of most of a layer needs --yes", async (t) => {
  const { office } = await createPublishedOffice(t, backend);
  office.execute("UPDATE pipes SET diameter = 500");
  assert.equal((await office.tryCommand("publish")).status, 1);
  assert.match(
    await office.runCommand("publish", "--yes"),
    /0 added, 6 changed, 0 deleted/,
  );
});

test("a dry run lists each change and writes nothing", async (t) => {
  const { office } = await createPublishedOffice(t, backend);
  office.execute(
    "UPDATE pipes SET diameter = 400 WHERE fid = 1; DELETE FROM pipes WHERE fid = 2",
  );
  const sourceBytes = readFileSync(office.getPath("sewers.gpkg"));
  assert.match(
    await office.runCommand("publish", "--dry-run"),
    /changed fid 1, diameter\n {2}deleted fid 2/,
  );
  assert.deepEqual(
    [
      readFileSync(office.getPath("sewers.gpkg")),
      await office.getHeadSequence(),
    ],
    [sourceBytes, 6],
  );
});

test("a dry run of a first publish leaves no ids and no state", async (t) => {
  const office = await createTestOffice(t, backend);
  assert.match(await office.runCommand("publish", "--dry-run"), /6 added/);
  assert.deepEqual(
    [
      office.getPipe("P-1").fieldpeg_id,
      existsSync(office.getPath("fieldpeg-state.json")),
    ],
    [undefined, false],
  );
});

test("a file in two projects passes one project's field edit to the other", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  mkdirSync(office.getPath("second"));
  const settings = {
    formatVersion: 1,
    name: "Second",
    sources: [{ path: "../sewers.gpkg" }],
    layers: { pipes: { editable: true } },
  };
  writeFileSync(
    office.getPath("second/fieldpeg.json"),
    JSON.stringify(settings),
  );
  const publishSecond = () =>
    runFieldpeg(office.getPath("second"), ["publish"], office.environment);
  await publishSecond();
  await device.setAttributes("P-1", { condition: 3 });
  await device.sync();
  await office.runCommand("import");
  assert.match((await publishSecond()).stdout, /0 added, 1 changed, 0 deleted/);
});

test("a row above the record limit is packaged read-only, without a record", async (t) => {
  const prepare = (office) =>
    office.execute(
      "UPDATE pipes SET remark = hex(zeroblob(600000)) WHERE fid = 1",
    );
  const { office, device } = await createPublishedOffice(t, backend, {
    prepare,
  });
  assert.deepEqual(
    [
      device.findFeature("P-1").isGeometryReadOnly,
      await office.getRecord("P-1"),
    ],
    [true, undefined],
  );
});

test("an unknown user in --assign stops the publish at once", async (t) => {
  const office = await createTestOffice(t, backend);
  assert.match(
    (await office.tryCommand("publish", "--assign", "nobody")).stderr,
    /User "nobody" does not exist/,
  );
  assert.deepEqual(await office.editor.apiClient.listProjects(), []);
});

test("a record whose geometry does not fit its table is packaged without it", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  device.packageVersion = 99;
  await device.editFeature(device.findFeature("P-1"), {
    geometry: { type: "Point", coordinates: [8, 48] },
  });
  await device.sync();
  await office.runCommand("publish");
  await device.installPackage();
  assert.equal(device.findFeature("P-1").geometry, null);
});
