import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import { after, test } from "node:test";
import { createPublishedOffice } from "../../../test-support/sync/create-test-office.js";
import { startTestBackend } from "../../../test-support/sync/start-test-backend.js";
import { decodeGeometry } from "../geopackage/decode-geometry.js";

const backend = await startTestBackend();
after(backend.close);

const NEW_LINE = {
  type: "LineString",
  coordinates: [
    [8.000_000_001, 48, 300],
    [8.01, 48.000_123_457, 301],
  ],
};

async function addPipe(device, attributes = { name: "P-new" }) {
  await device.addFeature({
    layerId: device.findFeature("P-2").layerId,
    geometry: NEW_LINE,
    attributes,
  });
}

function getVertices(office) {
  return decodeGeometry(office.getPipe("P-1").geom).geometry.coordinates[0];
}

/** Inserts a vertex without Z halfway along P-1, and syncs. */
async function insertMidpoint(device) {
  const pipe = device.findFeature("P-1");
  const [[start, end]] = pipe.geometry.coordinates;
  const midpoint = [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
  await device.editFeature(pipe, {
    geometry: {
      type: "MultiLineString",
      coordinates: [[start, midpoint, end]],
    },
  });
  await device.sync();
}

test("an import changes only the edited value", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  const [firstRow, ...otherRows] = office.query("SELECT * FROM pipes");
  await device.setAttributes("P-1", {
    remark: "Roots'); DROP TABLE pipes; --",
  });
  await device.sync();
  await office.runCommand("import");
  assert.deepEqual(office.query("SELECT * FROM pipes"), [
    { ...firstRow, remark: "Roots'); DROP TABLE pipes; --" },
    ...otherRows,
  ]);
});

test("invariant 10: importing twice equals importing once", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await addPipe(device);
  await device.sync();
  await office.runCommand("import");
  const rows = office.query("SELECT * FROM pipes");
  assert.equal(await office.runCommand("import"), "No rows were changed.\n");
  assert.deepEqual(
    [office.query("SELECT * FROM pipes"), rows.length],
    [rows, 7],
  );
});

test("invariant 10: publishing straight after an import creates no revision", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await addPipe(device);
  await device.deleteFeature(device.findFeature("P-3"));
  await insertMidpoint(device);
  await office.runCommand("import");
  await office.runCommand("publish");
  assert.equal(await office.getHeadSequence(), 9);
});

test("untouched vertices keep their source coordinates exactly", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  const originalVertices = getVertices(office);
  await insertMidpoint(device);
  await office.runCommand("import");
  assert.deepEqual(getVertices(office).toSpliced(1, 1), originalVertices);
});

test("a new vertex gets an interpolated Z", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await insertMidpoint(device);
  await office.runCommand("import");
  assert.equal(getVertices(office)[1][2].toFixed(3), "305.000");
});

test("a new feature enters the spatial index and the table's extent", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await addPipe(device);
  await device.sync();
  await office.runCommand("import");
  const isEastOfOldPipes = "> 426000";
  assert.equal(
    office.query(
      `SELECT * FROM rtree_pipes_geom WHERE maxx ${isEastOfOldPipes}`,
    ).length,
    1,
  );
  assert.equal(
    office.query(`SELECT * FROM gpkg_contents WHERE max_x ${isEastOfOldPipes}`)
      .length,
    1,
  );
});

test("a field deletion removes the row", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await device.deleteFeature(device.findFeature("P-1"));
  await device.sync();
  await office.runCommand("import");
  assert.equal(office.getPipe("P-1"), undefined);
});

test("deleting most of a layer needs --yes", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  for (const feature of device.listFeatures())
    await device.deleteFeature(feature);
  await device.sync();
  assert.match(
    (await office.tryCommand("import")).stderr,
    /deletes 6 features/,
  );
  assert.match(await office.runCommand("import", "--yes"), /6 deleted/);
});

test("a dry run lists each change with its author and writes nothing", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await device.setAttributes("P-1", { condition: 3 });
  await device.addNote();
  await device.sync();
  const sourceBytes = readFileSync(office.getPath("sewers.gpkg"));
  assert.match(
    await office.runCommand("import", "--dry-run"),
    /changed fid 1, condition, by worker-.*added text note "Cover is cracked"/s,
  );
  assert.deepEqual(
    [
      readFileSync(office.getPath("sewers.gpkg")),
      existsSync(office.getPath("field-notes.gpkg")),
    ],
    [sourceBytes, false],
  );
});

test("field text cannot send control codes to the terminal", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await device.addNote({ text: "\u001b[2J\u009b31m\u202ered\u0007" });
  await device.sync();
  assert.doesNotMatch(
    (await office.runCommand("import", "--dry-run")).replaceAll("\n", ""),
    /[\p{Cc}\u202e]/u,
  );
});

test("an edit's receipt goes from the device to the server to the office", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  const listReceipts = () => [
    device.findFeature("P-1").receipt,
    device.replica.listNotes()[0].receipt,
  ];
  await device.setAttributes("P-1", { condition: 3 });
  await device.addNote();
  assert.deepEqual(listReceipts(), ["device", "device"]);
  await device.sync();
  await office.runCommand("publish");
  await device.sync();
  assert.deepEqual(listReceipts(), ["server", "server"]);
  await office.runCommand("import");
  await device.sync();
  assert.deepEqual(listReceipts(), ["office", "office"]);
});

test("a file that has lost its sync tables imports no duplicates", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await addPipe(device);
  await device.sync();
  await office.runCommand("import");
  office.execute("DROP TABLE fieldpeg_records; DROP TABLE fieldpeg_links");
  assert.equal(await office.runCommand("import"), "No rows were changed.\n");
});

test("invariant 10: a field feature in a column with M values creates no revision", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  office.execute("UPDATE gpkg_geometry_columns SET m = 1");
  await addPipe(device);
  await device.sync();
  await office.runCommand("import");
  await office.runCommand("publish");
  assert.equal(await office.getHeadSequence(), 7);
});
