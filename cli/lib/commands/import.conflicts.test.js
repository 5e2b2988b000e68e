import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createPublishedOffice } from "../../../test-support/sync/create-test-office.js";
import { startTestBackend } from "../../../test-support/sync/start-test-backend.js";

const backend = await startTestBackend();
after(backend.close);

const OFFICE_EDIT =
  "UPDATE pipes SET condition = 2, diameter = 400 WHERE name = 'P-1'";
const OFFICE_DELETION = "DELETE FROM pipes WHERE name = 'P-1'";

async function createConflict(
  t,
  { officeSql = OFFICE_EDIT, isDeletedInField = false } = {},
) {
  const { office, device } = await createPublishedOffice(t, backend);
  if (isDeletedInField) await device.deleteFeature(device.findFeature("P-1"));
  else await device.setAttributes("P-1", { condition: 3, remark: "Roots" });
  await device.sync();
  office.execute(officeSql);
  return office;
}

const listValues = ({ condition, diameter, remark }) => [
  condition,
  diameter,
  remark,
];

test("a field that both sides changed is listed with both values", async (t) => {
  const office = await createConflict(t);
  assert.match(
    await office.runCommand("import"),
    /fid 1, condition: office 2, field \(worker-\w+\) 3/,
  );
});

test("a conflicting field stays as it is on each side while the others merge", async (t) => {
  const office = await createConflict(t);
  for (const command of ["import", "publish", "import", "publish"])
    assert.match(await office.runCommand(command), /Conflicts: 1/);
  assert.deepEqual(listValues(office.getPipe("P-1")), [2, 400, "Roots"]);
  assert.deepEqual(listValues((await office.getRecord("P-1")).attributes), [
    3,
    400,
    "Roots",
  ]);
});

test("--keep field writes the field's value", async (t) => {
  const office = await createConflict(t);
  await office.runCommand("import", "--keep", "field");
  assert.deepEqual(listValues(office.getPipe("P-1")), [3, 400, "Roots"]);
});

test("--keep office sends the office's value at the next publish", async (t) => {
  const office = await createConflict(t);
  await office.runCommand("import", "--keep", "office");
  await office.runCommand("publish");
  assert.deepEqual(listValues((await office.getRecord("P-1")).attributes), [
    2,
    400,
    "Roots",
  ]);
});

test("geometry is one field", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await device.editFeature(device.findFeature("P-1"), {
    geometry: device.findFeature("P-2").geometry,
  });
  await device.sync();
  office.execute(
    "UPDATE pipes SET geom = (SELECT geom FROM pipes WHERE fid = 3) WHERE fid = 1",
  );
  assert.match(
    await office.runCommand("import"),
    /geometry: office and field .* have different shapes/,
  );
  await office.runCommand("import", "--keep", "office");
  await office.runCommand("publish");
  assert.deepEqual(
    (await office.getRecord("P-1")).geometry,
    device.findFeature("P-3").geometry,
  );
});

test("an office deletion does not remove a feature that the field has edited", async (t) => {
  const office = await createConflict(t, { officeSql: OFFICE_DELETION });
  assert.match(
    await office.runCommand("publish"),
    /deleted by office, edited by field/,
  );
  assert.equal((await office.getRecord("P-1")).deleted, false);
});

test("--keep field brings back a row that the office deleted", async (t) => {
  const office = await createConflict(t, { officeSql: OFFICE_DELETION });
  await office.runCommand("import", "--keep", "field");
  assert.deepEqual(listValues(office.getPipe("P-1")), [3, 300, "Roots"]);
});

test("--keep office confirms the office's deletion", async (t) => {
  const office = await createConflict(t, { officeSql: OFFICE_DELETION });
  await office.runCommand("import", "--keep", "office");
  await office.runCommand("publish");
  assert.equal((await office.getRecord("P-1")).deleted, true);
});

test("a field deletion does not remove a row that the office has edited", async (t) => {
  const office = await createConflict(t, { isDeletedInField: true });
  assert.match(
    await office.runCommand("import"),
    /deleted by field .*, edited by office/,
  );
  assert.equal(office.getPipe("P-1").diameter, 400);
});

test("--keep office brings back a feature that the field deleted", async (t) => {
  const office = await createConflict(t, { isDeletedInField: true });
  await office.runCommand("import", "--keep", "office");
  await office.runCommand("publish");
  const { deleted, attributes } = await office.getRecord("P-1");
  assert.deepEqual([deleted, attributes.diameter], [false, 400]);
});

test("status counts unimported edits and conflicts, and lists the device", async (t) => {
  const office = await createConflict(t);
  assert.match(
    await office.runCommand("status"),
    /pipes +1 +0\n.*worker-\w+ +[0-9a-f-]{36} +1 +\d{4}-/s,
  );
  await office.runCommand("import");
  assert.match(await office.runCommand("status"), /pipes +1 +1\n/);
  await office.runCommand("import", "--keep", "field");
  assert.match(await office.runCommand("status"), /Nothing to import/);
});

test("a row that names a new parent row is imported in one run", async (t) => {
  const prepare = (office) =>
    office.execute(`
      CREATE UNIQUE INDEX pipe_names ON pipes (name);
      ALTER TABLE pipes ADD COLUMN outlet TEXT REFERENCES pipes (name)`);
  const { office, device } = await createPublishedOffice(t, backend, {
    prepare,
  });
  const { layerId, geometry } = device.findFeature("P-1");
  await device.setAttributes("P-1", { outlet: "P-child" });
  await device.addFeature({
    layerId,
    geometry,
    attributes: { name: "P-child", outlet: "P-parent" },
  });
  await device.addFeature({
    layerId,
    geometry,
    attributes: { name: "P-parent" },
  });
  await device.sync();
  await office.runCommand("import");
  assert.deepEqual(
    [office.getPipe("P-1").outlet, office.getPipe("P-child").outlet],
    ["P-child", "P-parent"],
  );
});
