import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { after, test } from "node:test";
import { createPublishedOffice } from "../../../test-support/sync/create-test-office.js";
import { startTestBackend } from "../../../test-support/sync/start-test-backend.js";
import { decodeGeometry } from "../geopackage/decode-geometry.js";
import { getPhotoPath } from "../office/import/photo-files.js";

const backend = await startTestBackend();
after(backend.close);

const NOTES_FILE_NAME = "field-notes.gpkg";
const AREA = {
  type: "Polygon",
  coordinates: [
    [
      [8, 48],
      [8.001, 48],
      [8, 48.001],
      [8, 48],
    ],
  ],
};

async function photographPipe(device, name) {
  await device.editFeature(device.findFeature(name), {
    media: [device.createPhoto(Buffer.from(name))],
  });
  await device.sync();
}

test("a note is imported with its shape, author and time", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  const noteId = await device.addNote({
    kind: "area",
    geometry: AREA,
    text: "Flooded",
  });
  await device.sync();
  await office.runCommand("import");
  const [row] = office.query("SELECT * FROM area_notes", NOTES_FILE_NAME);
  assert.deepEqual(
    [decodeGeometry(row.geom).geometry, row.text, row.author, row.created_at],
    [
      AREA,
      "Flooded",
      office.worker.username,
      device.replica.getNote(noteId).createdAt,
    ],
  );
});

test("each photo of a note is a file that fieldpeg_media lists", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await device.addNote({
    media: ["first", "second"].map((text) =>
      device.createPhoto(Buffer.from(text)),
    ),
  });
  await device.sync();
  await office.runCommand("import");
  const rows = office.query(
    "SELECT photo FROM fieldpeg_media",
    NOTES_FILE_NAME,
  );
  assert.deepEqual(
    rows.map(({ photo }) => readFileSync(office.getPath(photo), "utf8")),
    ["first", "second"],
  );
});

test("a deleted note leaves field-notes.gpkg", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  const noteId = await device.addNote();
  await device.sync();
  await office.runCommand("import");
  await device.replica.deleteNote({ base: device.replica.getNote(noteId) });
  await device.sync();
  await office.runCommand("import");
  assert.deepEqual(
    office.query("SELECT * FROM text_notes", NOTES_FILE_NAME),
    [],
  );
});

test("a feature photo fills the attachment column only where it is empty", async (t) => {
  function addAttachmentColumn(office) {
    office.execute(
      "ALTER TABLE pipes ADD picture TEXT; UPDATE pipes SET picture = 'plan.jpg' WHERE name = 'P-2'",
    );
    office.changeSettings(({ layers }) =>
      Object.assign(layers.pipes.fields, { picture: { format: "attachment" } }),
    );
  }
  const { office, device } = await createPublishedOffice(t, backend, {
    prepare: addAttachmentColumn,
  });
  await photographPipe(device, "P-1");
  await photographPipe(device, "P-2");
  await office.runCommand("import");
  assert.equal(
    readFileSync(office.getPath(office.getPipe("P-1").picture), "utf8"),
    "P-1",
  );
  assert.equal(office.getPipe("P-2").picture, "plan.jpg");
});

test("an office edit preserves a feature's photos", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await photographPipe(device, "P-1");
  await office.runCommand("import");
  office.execute("UPDATE pipes SET diameter = 400 WHERE name = 'P-1'");
  await office.runCommand("publish");
  assert.equal((await office.getRecord("P-1")).media.length, 1);
});

test("a device that starts from a newer package still receives a feature's photos", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await photographPipe(device, "P-1");
  await office.runCommand("publish");
  const newDevice = await office.createDevice(office.colleague);
  await newDevice.sync();
  assert.equal(
    Buffer.from(
      newDevice.files.get(newDevice.findFeature("P-1").media[0].localUri),
    ).toString(),
    "P-1",
  );
});

test("a photo name from the server cannot leave the photo directory", () => {
  assert.throws(
    () => getPhotoPath({ remoteKey: "../../.profile", mime: "image/jpeg" }),
    /not a SHA-256 hash/,
  );
});
