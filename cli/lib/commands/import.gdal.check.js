import assert from "node:assert/strict";
import { after, test } from "node:test";
import { execa } from "execa";
import { writeSampleProject } from "../../../dev/sample-project/write-sample-project.js";
import { createTestOffice } from "../../../test-support/sync/create-test-office.js";
import { startTestBackend } from "../../../test-support/sync/start-test-backend.js";

// Debian installs GDAL's bindings for this interpreter.
const PYTHON_PATH = process.env.GDAL_PYTHON ?? "/usr/bin/python3";
const TABLE_NAMES = ["manholes", "pipes", "parcels", "trees"];

const backend = await startTestBackend();
after(backend.close);

/** The sample project as GDAL writes it, with GDAL's own triggers and feature counts. */
async function writeGdalProject(directory) {
  await writeSampleProject({ outputDirectory: directory });
  await execa({ cwd: directory })`mv village.gpkg original.gpkg`;
  await execa({ cwd: directory })`ogr2ogr village.gpkg original.gpkg`;
}

async function publishSample(office) {
  await office.runCommand("publish", "--assign", office.worker.username);
  return office.createDevice();
}

async function importEveryKindOfEdit(t) {
  const office = await createTestOffice(t, backend, {
    writeProject: writeGdalProject,
  });
  const device = await publishSample(office);
  for (const layer of device.reader.manifest.layers.filter(
    ({ editable }) => editable,
  )) {
    const [first, second, third] = device.reader.iterateFeatures(layer.id);
    await device.editFeature(first, {
      geometry: second.geometry,
      media: [device.createPhoto()],
    });
    await device.deleteFeature(second);
    await device.addFeature({ ...third, id: undefined });
    const kind = {
      none: "text",
      point: "point",
      line: "line",
      polygon: "area",
    }[layer.geometryType];
    await device.addNote({
      kind,
      geometry: third.geometry,
      media: [device.createPhoto()],
    });
  }
  assert.equal((await device.sync()).status, "ok");
  await office.runCommand("import");
  return office;
}

test("GDAL's validator accepts the source and field-notes.gpkg after an import", async (t) => {
  const office = await importEveryKindOfEdit(t);
  for (const name of ["village.gpkg", "field-notes.gpkg"]) {
    const { all } = await execa({
      all: true,
    })`${PYTHON_PATH} -m osgeo_utils.samples.validate_gpkg --extra --warning-as-error ${office.getPath(name)}`;
    assert.equal(all, "");
  }
});

test("every spatial index passes rtreecheck and has one entry per row after an import", async (t) => {
  const office = await importEveryKindOfEdit(t);
  for (const name of TABLE_NAMES) {
    const query = `SELECT rtreecheck('rtree_${name}_geom'), (SELECT count(*) FROM rtree_${name}_geom) - (SELECT count(*) FROM ${name})`;
    assert.equal(
      (await execa`sqlite3 ${office.getPath("village.gpkg")} ${query}`).stdout,
      "ok|0",
    );
  }
});

test("ogrinfo shows only the edited remark after a round trip", async (t) => {
  const office = await createTestOffice(t, backend, {
    writeProject: writeGdalProject,
  });
  async function listLines() {
    const { stdout } = await execa({
      lines: true,
    })`ogrinfo -ro ${office.getPath("village.gpkg")} ${TABLE_NAMES}`;
    return stdout.filter((line) => !line.includes("fieldpeg_id"));
  }
  const originalLines = await listLines();
  const device = await publishSample(office);
  await device.setAttributes("MH-4711", { remark: "Deckel geprüft" });
  await device.sync();
  await office.runCommand("import");
  assert.deepEqual(
    (await listLines()).filter((line, index) => line !== originalLines[index]),
    ["  remark (String) = Deckel geprüft"],
  );
});
