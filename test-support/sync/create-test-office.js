import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { getCrsWkt } from "../../cli/lib/crs/spatial-reference.js";
import {
  addSpatialReference,
  createGeoPackage,
} from "../../cli/lib/geopackage/create-geopackage.js";
import { createSpatialIndex } from "../../cli/lib/geopackage/create-spatial-index.js";
import { createTable } from "../../cli/lib/geopackage/create-table.js";
import { openDatabase } from "../../cli/lib/geopackage/open-database.js";
import { runFieldpeg } from "../run-fieldpeg.js";
import { createTestDevice } from "./create-test-device.js";
import { createTestAccounts } from "./create-test-organization.js";

const CRS = "EPSG:25832";
const PIPE_COLUMNS = {
  name: "TEXT",
  condition: "INTEGER",
  diameter: "INTEGER",
  remark: "TEXT",
  cost: "REAL",
};
const SETTINGS = {
  formatVersion: 1,
  name: "Sewers",
  sources: [{ path: "sewers.gpkg" }],
  layers: { pipes: { editable: true, fields: { cost: { export: false } } } },
};

/** Writes a GeoPackage in EPSG:25832 whose MultiLineString Z table holds the pipes P-1, P-2 and so on. */
export async function writeSewerFile({
  filePath,
  tableName = "pipes",
  rowCount = 6,
}) {
  const wkt = await getCrsWkt(CRS);
  const database = createGeoPackage(filePath);
  database.exec("BEGIN");
  const geometryColumn = {
    typeName: "MULTILINESTRING",
    hasZ: true,
    srsId: addSpatialReference(database, { crs: CRS, wkt }),
  };
  const table = createTable(database, {
    tableName,
    columns: PIPE_COLUMNS,
    geometryColumn,
  });
  for (let number = 1; number <= rowCount; number += 1) {
    const [x, y] = [425_400.123_456_7, 5_316_700.765_432_1 + number];
    table.insertFeature({
      geometry: {
        type: "LineString",
        coordinates: [
          [x, y, 300],
          [x + 100, y, 310],
        ],
      },
      attributes: {
        name: `P-${number}`,
        condition: 1,
        diameter: 300,
        cost: 1000.5,
      },
    });
  }
  createSpatialIndex(database, tableName);
  database.exec("COMMIT");
  database.close();
}

/**
 * Creates test accounts and a project directory, removed when the test ends.
 *
 * @param {{ after: Function }} t
 * @param {{ url: string, repository: object }} backend
 * @param {object} [options]
 * @param {(directory: string) => unknown} [options.writeProject] Absent: sewers.gpkg with editable pipes.
 */
export async function createTestOffice(
  t,
  backend,
  { writeProject, rowCount } = {},
) {
  backend.clearFaults?.();
  const accounts = await createTestAccounts(backend);
  const directory = mkdtempSync(path.join(tmpdir(), "fieldpeg office "));
  t.after(() => rmSync(directory, { recursive: true, force: true }));
  const getPath = (name) => path.join(directory, name);
  const readJson = (name) => JSON.parse(readFileSync(getPath(name), "utf8"));
  const environment = {
    FIELDPEG_SERVER: backend.url,
    FIELDPEG_TOKEN: accounts.editor.token,
    FIELDPEG_CONFIG_DIRECTORY: getPath("config"),
  };
  if (writeProject) {
    await writeProject(directory);
  } else {
    await writeSewerFile({ filePath: getPath("sewers.gpkg"), rowCount });
    writeFileSync(getPath("fieldpeg.json"), JSON.stringify(SETTINGS));
  }

  function runOnDatabase(fileName, operation) {
    const database = openDatabase(getPath(fileName));
    try {
      return operation(database);
    } finally {
      database.close();
    }
  }

  const office = {
    ...accounts,
    directory,
    environment,
    getPath,
    tryCommand: (...args) => runFieldpeg(directory, args, environment),
    /** Resolves with the standard output of a command that must succeed. */
    async runCommand(...args) {
      const { status, stdout, stderr } = await office.tryCommand(...args);
      assert.equal(status, 0, stderr);
      return stdout;
    },
    execute: (sql, fileName = "sewers.gpkg") =>
      runOnDatabase(fileName, (database) => database.exec(sql)),
    query: (sql, fileName = "sewers.gpkg") =>
      runOnDatabase(fileName, (database) =>
        database
          .prepare(sql)
          .all()
          .map((row) => ({ ...row })),
      ),
    getPipe: (name) =>
      office.query("SELECT * FROM pipes").find((row) => row.name === name),
    changeSettings(change) {
      const settings = readJson("fieldpeg.json");
      change(settings);
      writeFileSync(getPath("fieldpeg.json"), JSON.stringify(settings));
    },
    getProjectId: () =>
      readJson("fieldpeg-state.json").publications[0].projectId,
    pull: () =>
      accounts.editor.apiClient.getChanges({
        projectId: office.getProjectId(),
        cursor: 0,
        limit: 5000,
      }),
    getRecord: async (name) =>
      (await office.pull()).features.find(
        ({ attributes }) => attributes.name === name,
      ),
    getHeadSequence: async () => (await office.pull()).checkpoint.sequence,
    async createDevice(account = accounts.worker) {
      const device = await createTestDevice({
        account,
        projectId: office.getProjectId(),
      });
      await device.installPackage();
      return device;
    },
  };
  return office;
}

/** Publishes a new test office, and installs its package on the worker's device. */
export async function createPublishedOffice(
  t,
  backend,
  { prepare, ...options } = {},
) {
  const office = await createTestOffice(t, backend, options);
  await prepare?.(office);
  await office.runCommand(
    "publish",
    "--assign",
    office.worker.username,
    "--assign",
    office.colleague.username,
  );
  return { office, device: await office.createDevice() };
}
