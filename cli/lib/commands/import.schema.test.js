import assert from "node:assert/strict";
import { writeFileSync } from "node:fs";
import { after, test } from "node:test";
import {
  createPublishedOffice,
  writeSewerFile,
} from "../../../test-support/sync/create-test-office.js";
import { startTestBackend } from "../../../test-support/sync/start-test-backend.js";

const backend = await startTestBackend();
after(backend.close);

function changePipeSettings(office, changes) {
  office.changeSettings(({ layers }) => Object.assign(layers.pipes, changes));
}

function addPipe(device, attributes) {
  const { layerId, geometry } = device.findFeature("P-1");
  return device.addFeature({ layerId, geometry, attributes });
}

function writeQgisProject(office, layers) {
  const treeItems = layers.map(
    ({ id, name }) =>
      `<layer-tree-layer id="${id}" name="${name}" checked="Qt::Checked"/>`,
  );
  const mapLayers = layers.map(
    ({
      id,
      name,
      fileName,
    }) => `<maplayer type="vector" geometry="Line"><id>${id}</id><layername>${name}</layername>
      <datasource>./${fileName}|layername=${name}</datasource><provider>ogr</provider></maplayer>`,
  );
  writeFileSync(
    office.getPath("sewers.qgs"),
    `<qgis version="3.34.0"><layer-tree-group>${treeItems.join("")}</layer-tree-group><projectlayers>${mapLayers.join("")}</projectlayers></qgis>`,
  );
  office.changeSettings((settings) => {
    settings.sources = [{ path: "sewers.qgs" }];
    settings.layers = Object.fromEntries(
      layers.map(({ name }) => [name, { editable: true }]),
    );
  });
}

test("case O2: edits made before a required column was added all apply", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await device.setAttributes("P-1", { condition: 9 });
  await device.setAttributes("P-2", { condition: 9 });
  await addPipe(device, { condition: 9 });
  office.execute("ALTER TABLE pipes ADD material TEXT");
  office.changeSettings(({ layers }) =>
    Object.assign(layers.pipes.fields, { material: { required: true } }),
  );
  assert.match(await office.runCommand("publish"), /version 2/);
  assert.equal((await device.sync()).status, "ok");
  await office.runCommand("import");
  assert.deepEqual(
    office.query("SELECT material FROM pipes WHERE condition = 9"),
    Array(3).fill({ material: null }),
  );
});

test("case O3: pending edits reach a table that was removed from QGIS and added again", async (t) => {
  const pipes = { name: "pipes", fileName: "sewers.gpkg" };
  const prepare = (office) =>
    writeQgisProject(office, [{ ...pipes, id: "pipes_first" }]);
  const { office, device } = await createPublishedOffice(t, backend, {
    prepare,
  });
  await device.setAttributes("P-1", { condition: 3 });
  await writeSewerFile({
    filePath: office.getPath("drains.gpkg"),
    tableName: "drains",
  });
  writeQgisProject(office, [
    { name: "drains", fileName: "drains.gpkg", id: "drains" },
  ]);
  await office.runCommand("publish");
  writeQgisProject(office, [{ ...pipes, id: "pipes_second" }]);
  await office.runCommand("publish");
  await device.sync();
  await office.runCommand("import");
  assert.equal(office.getPipe("P-1").condition, 3);
});

for (const [description, changes] of [
  ["turned read-only", { editable: false }],
  ["is no longer exported", { editable: false, offline: false }],
]) {
  test(`invariant 11: a layer that ${description} still imports its edits`, async (t) => {
    const { office, device } = await createPublishedOffice(t, backend);
    await device.setAttributes("P-1", { condition: 3 });
    changePipeSettings(office, changes);
    await office.runCommand("publish");
    await device.sync();
    await office.runCommand("import");
    assert.equal(office.getPipe("P-1").condition, 3);
  });
}

test("adding an empty column and dropping another create no revision", async (t) => {
  const { office } = await createPublishedOffice(t, backend);
  office.execute(
    "ALTER TABLE pipes ADD material TEXT; ALTER TABLE pipes DROP diameter",
  );
  await office.runCommand("publish");
  assert.equal(await office.getHeadSequence(), 6);
});

test("giving a number column a key list creates no revision", async (t) => {
  const { office } = await createPublishedOffice(t, backend);
  office.changeSettings(({ layers }) =>
    Object.assign(layers.pipes.fields, {
      condition: { keyList: [{ code: "1", label: "Good" }] },
    }),
  );
  await office.runCommand("publish");
  const device = await office.createDevice();
  assert.deepEqual(
    [
      await office.getHeadSequence(),
      device.findFeature("P-1").attributes.condition,
    ],
    [6, "1"],
  );
});

test("a value for a dropped column is kept in the review table", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await device.setAttributes("P-1", { diameter: 250, condition: 3 });
  await device.sync();
  office.execute("ALTER TABLE pipes DROP diameter");
  assert.match(
    await office.runCommand("import"),
    /diameter = 250 is kept in fieldpeg_review/,
  );
  assert.deepEqual(office.query("SELECT field, value FROM fieldpeg_review"), [
    { field: "diameter", value: "250" },
  ]);
});

test("a value that its column cannot hold survives on the server", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await device.setAttributes("P-1", { remark: "Roots" });
  await device.sync();
  office.execute(
    "ALTER TABLE pipes DROP remark; ALTER TABLE pipes ADD remark INTEGER; UPDATE pipes SET diameter = 1 WHERE fid = 1",
  );
  assert.match(await office.runCommand("import"), /INTEGER cannot hold it/);
  await office.runCommand("publish");
  assert.equal((await office.getRecord("P-1")).attributes.remark, "Roots");
});

test("a declared rename creates no revision, and older edits reach the new column", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await device.setAttributes("P-1", { diameter: 250 });
  office.execute("ALTER TABLE pipes RENAME diameter TO width");
  changePipeSettings(office, { renames: { diameter: "width" } });
  await office.runCommand("publish");
  await device.sync();
  await office.runCommand("import");
  assert.deepEqual(
    [office.getPipe("P-1").width, await office.getHeadSequence()],
    [250, 7],
  );
});

test("a label on a renamed column reads the records' attribute", async (t) => {
  const { office } = await createPublishedOffice(t, backend);
  office.execute("ALTER TABLE pipes RENAME diameter TO width");
  changePipeSettings(office, {
    renames: { diameter: "width" },
    label: { text: "width" },
  });
  await office.runCommand("publish");
  assert.deepEqual(
    (await office.createDevice()).reader.manifest.layers[0].label.text,
    ["field", "diameter"],
  );
});

test("a row that leaves the export filter is hidden on devices and stays in the source", async (t) => {
  const prepare = (office) =>
    changePipeSettings(office, { exportFilter: "condition < 5" });
  const { office, device } = await createPublishedOffice(t, backend, {
    prepare,
  });
  office.execute("UPDATE pipes SET condition = 9 WHERE name = 'P-1'");
  await office.runCommand("publish");
  await device.sync();
  await office.runCommand("import");
  const { deleted, excluded } = await office.getRecord("P-1");
  assert.deepEqual(
    [
      deleted,
      excluded,
      device.findFeature("P-1"),
      office.getPipe("P-1").condition,
    ],
    [false, true, undefined, 9],
  );
});

test("invariant 10: a field edit that leaves the export filter is excluded by the import", async (t) => {
  const prepare = (office) =>
    changePipeSettings(office, { exportFilter: "condition < 5" });
  const { office, device } = await createPublishedOffice(t, backend, {
    prepare,
  });
  await device.setAttributes("P-1", { condition: 9 });
  await device.sync();
  await office.runCommand("import");
  const { excluded, sequence } = await office.getRecord("P-1");
  await office.runCommand("publish");
  assert.deepEqual(
    [excluded, await office.getHeadSequence()],
    [true, sequence],
  );
});

test("a row that never matched the export filter never reaches the server", async (t) => {
  const prepare = (office) =>
    changePipeSettings(office, { exportFilter: "name <> 'P-1'" });
  const { office } = await createPublishedOffice(t, backend, { prepare });
  assert.equal(await office.getRecord("P-1"), undefined);
});

test("a duplicate in a unique field is imported and reported", async (t) => {
  const prepare = (office) =>
    changePipeSettings(office, { fields: { name: { unique: true } } });
  const { office, device } = await createPublishedOffice(t, backend, {
    prepare,
  });
  await addPipe(device, { name: "P-2" });
  await device.sync();
  assert.match(
    await office.runCommand("import"),
    /duplicate name "P-2" is in 2 rows/,
  );
});

test("a feature whose value a unique index refuses is imported without that value", async (t) => {
  const prepare = (office) =>
    office.execute("CREATE UNIQUE INDEX pipe_names ON pipes (name)");
  const { office, device } = await createPublishedOffice(t, backend, {
    prepare,
  });
  await addPipe(device, { name: "P-2", condition: 9 });
  await device.sync();
  assert.match(
    await office.runCommand("import"),
    /name = "P-2" is kept in fieldpeg_review/,
  );
  assert.equal(office.getPipe(null).condition, 9);
});

test("a feature that the table refuses is imported once the schema allows it", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await addPipe(device, { name: "P-new" });
  await device.sync();
  office.execute(
    "CREATE TRIGGER closed BEFORE INSERT ON pipes BEGIN SELECT RAISE(ABORT, 'No new pipes'); END",
  );
  assert.match(
    await office.runCommand("import"),
    /No new pipes. The next import tries again/,
  );
  office.execute("DROP TRIGGER closed");
  assert.match(await office.runCommand("import"), /1 added/);
});
