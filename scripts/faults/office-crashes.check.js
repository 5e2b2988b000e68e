import assert from "node:assert/strict";
import { cpSync } from "node:fs";
import { after, test } from "node:test";
import { setTimeout } from "node:timers/promises";
import { execaNode } from "execa";
import { checkServerInvariants } from "../../test-support/sync/check-server-invariants.js";
import {
  createPublishedOffice,
  createTestOffice,
} from "../../test-support/sync/create-test-office.js";
import { retryUntilSuccess } from "../../test-support/sync/retry-until-success.js";
import { startTestBackend } from "../../test-support/sync/start-test-backend.js";

const COMMAND_URL = new URL("../../cli/index.js", import.meta.url);
const ROW_COUNT = 1_200;
const FIELD_EDIT_COUNT = 200;
const DELAYS_MS = [0, 30];

const backend = await startTestBackend();
after(backend.close);

function spawnCommand({ directory, environment }, command) {
  return execaNode(COMMAND_URL, [command], {
    cwd: directory,
    env: { ...environment, TMPDIR: directory },
    reject: false,
  });
}

function countRevisions(office) {
  return checkServerInvariants({
    database: backend.database,
    account: office.editor,
    projectId: office.getProjectId(),
  });
}

/** Kills `command` at and shortly after each of its requests, then runs it again and checks the result. */
async function checkEachKill(t, { command, createOffice, checkOffice }) {
  const referenceOffice = await createOffice();
  const firstIndex = backend.listRequests().length;
  await referenceOffice.runCommand(command);
  const requestCount = backend.listRequests().length - firstIndex;

  let killCount = 0;
  for (let requestIndex = 1; requestIndex < requestCount; requestIndex += 1) {
    for (const delayMs of DELAYS_MS) {
      const office = await createOffice();
      const expectedIndex = backend.listRequests().length + requestIndex;
      const subprocess = spawnCommand(office, command);
      await retryUntilSuccess(
        () => assert.ok(backend.listRequests()[expectedIndex], "no request"),
        { intervalMs: 2 },
      );
      await setTimeout(delayMs);
      subprocess.kill("SIGKILL");
      if ((await subprocess).isTerminated) killCount += 1;

      await office.runCommand(command);
      assert.deepEqual(
        office.query(
          "SELECT *, rtreecheck('rtree_pipes_geom') AS rtree FROM pragma_integrity_check",
        ),
        [{ integrity_check: "ok", rtree: "ok" }],
      );
      await checkOffice(office);
    }
  }
  assert.ok(killCount > 0);
  t.diagnostic(`killed ${command} ${killCount} times`);
}

test("a publish completes after SIGKILL at any step", (t) =>
  checkEachKill(t, {
    command: "publish",
    createOffice: () => createTestOffice(t, backend, { rowCount: ROW_COUNT }),
    async checkOffice(office) {
      const versions = (await office.editor.apiClient.listProjects()).map(
        ({ version }) => version,
      );
      assert.deepEqual(
        [await countRevisions(office), versions],
        [ROW_COUNT, [1]],
      );
    },
  }));

test("an import completes after SIGKILL at any step", (t) =>
  checkEachKill(t, {
    command: "import",
    async createOffice() {
      const { office, device } = await createPublishedOffice(t, backend);
      const { layerId, geometry } = device.findFeature("P-1");
      for (let index = 0; index < FIELD_EDIT_COUNT; index += 1)
        await device.addFeature({
          layerId,
          geometry,
          attributes: { name: "new" },
        });
      await device.addNote({ media: [device.createPhoto()] });
      await device.sync();
      return office;
    },
    async checkOffice(office) {
      await office.runCommand("publish");
      assert.deepEqual(
        [
          office.query("SELECT fid FROM pipes WHERE name = 'new'").length,
          office.query("SELECT fid FROM fieldpeg_media", "field-notes.gpkg")
            .length,
          await countRevisions(office),
        ],
        [FIELD_EDIT_COUNT, 1, 6 + FIELD_EDIT_COUNT + 1],
      );
    },
  }));

test("two publishes at once in one directory create one project", async (t) => {
  const office = await createTestOffice(t, backend, { rowCount: ROW_COUNT });
  const results = await Promise.all([
    spawnCommand(office, "publish"),
    spawnCommand(office, "publish"),
  ]);
  for (const { stdout, stderr } of results)
    assert.match(
      stdout + stderr,
      /version 1\.|Another publish or import is running/,
    );
  assert.deepEqual(
    [
      await countRevisions(office),
      (await office.editor.apiClient.listProjects()).length,
    ],
    [ROW_COUNT, 1],
  );
});

test("two publishes at once from two copies keep both edits", async (t) => {
  const { office } = await createPublishedOffice(t, backend);
  const copy = await createTestOffice(t, backend, {
    writeProject: (directory) =>
      cpSync(office.directory, directory, { recursive: true }),
  });
  office.execute("UPDATE pipes SET condition = 3 WHERE fid = 1");
  copy.execute("UPDATE pipes SET diameter = 400 WHERE fid = 1");
  await Promise.all([
    spawnCommand(office, "publish"),
    spawnCommand({ ...copy, environment: office.environment }, "publish"),
  ]);
  const { condition, diameter } = (await office.createDevice()).findFeature(
    "P-1",
  ).attributes;
  assert.deepEqual(
    [condition, diameter, await countRevisions(office)],
    [3, 400, 8],
  );
});
