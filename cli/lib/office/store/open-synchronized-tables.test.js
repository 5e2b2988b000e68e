import assert from "node:assert/strict";
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { importTables } from "../import/import-tables.js";
import { readPublication, STATE_FILE_NAME } from "../state-file.js";
import { openGeoPackageFiles } from "./open-geopackage-files.js";
import { openSynchronizedTables } from "./open-synchronized-tables.js";

const FIXTURE_URL = new URL(
  "../../../../test-support/fixtures/office-v1",
  import.meta.url,
);

function copyFixture(t) {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), "fieldpeg-"));
  cpSync(FIXTURE_URL, projectDirectory, { recursive: true });
  const files = openGeoPackageFiles({ isDryRun: false });
  t.after(() => {
    files.close();
    rmSync(projectDirectory, { recursive: true });
  });
  const statePath = path.join(projectDirectory, STATE_FILE_NAME);
  const [{ serverId }] = JSON.parse(
    readFileSync(statePath, "utf8"),
  ).publications;
  async function openTables() {
    const publication = readPublication({ projectDirectory, serverId });
    return openSynchronizedTables({
      files,
      publication,
      settings: {},
      context: { workingDirectory: projectDirectory },
    });
  }
  return { statePath, openTables };
}

test("the sync tables and state file of format version 1 open whole", async (t) => {
  const [table] = await copyFixture(t).openTables();
  const [{ counts, conflicts }] = importTables({ tables: [table] });
  assert.deepEqual(
    [table.link.cursor, counts, conflicts],
    [5, { added: 0, changed: 2, deleted: 0 }, []],
  );
});

test("newer sync tables are refused with advice to upgrade", async (t) => {
  const { openTables } = copyFixture(t);
  const [table] = await openTables();
  table.database.exec("UPDATE fieldpeg_links SET format_version = 2");
  await assert.rejects(openTables(), /sewers.gpkg: .* Upgrade fieldpeg/);
});

test("a newer state file is refused with advice to upgrade", async (t) => {
  const { statePath, openTables } = copyFixture(t);
  writeFileSync(statePath, JSON.stringify({ formatVersion: 2 }));
  await assert.rejects(
    openTables(),
    /fieldpeg-state.json: .* Upgrade fieldpeg/,
  );
});
