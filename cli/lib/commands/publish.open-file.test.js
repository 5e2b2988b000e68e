import assert from "node:assert/strict";
import { fork } from "node:child_process";
import { once } from "node:events";
import { after, test } from "node:test";
import { createPublishedOffice } from "../../../test-support/sync/create-test-office.js";
import { startTestBackend } from "../../../test-support/sync/start-test-backend.js";

const HOLDER_URL = new URL(
  "../../../test-support/sync/hold-geopackage-open.js",
  import.meta.url,
);

const backend = await startTestBackend();
after(backend.close);

function openInOtherProcess(t, office) {
  const child = fork(HOLDER_URL, [office.getPath("sewers.gpkg")]);
  t.after(() => child.kill());
  async function runQuery(sql) {
    child.send(sql);
    return (await once(child, "message"))[0];
  }
  return { child, runQuery };
}

test("publish sends an edit that is still in another process's write-ahead log", async (t) => {
  const { office } = await createPublishedOffice(t, backend);
  await openInOtherProcess(t, office).runQuery(
    "UPDATE pipes SET diameter = 400 WHERE fid = 1",
  );
  await office.runCommand("publish");
  assert.equal((await office.getRecord("P-1")).attributes.diameter, 400);
});

test("import succeeds during another process's read, and that process then sees the edit", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  const { runQuery } = openInOtherProcess(t, office);
  await runQuery("BEGIN");
  await runQuery("SELECT count(*) FROM pipes");
  await device.setAttributes("P-1", { condition: 3 });
  await device.sync();
  await office.runCommand("import");
  await runQuery("COMMIT");
  assert.deepEqual(
    await runQuery("SELECT condition FROM pipes WHERE fid = 1"),
    [{ condition: 3 }],
  );
});

test("publish rolls back the journal of a writer that was killed", async (t) => {
  const { office } = await createPublishedOffice(t, backend);
  const { child, runQuery } = openInOtherProcess(t, office);
  for (const sql of [
    "PRAGMA journal_mode = DELETE",
    "PRAGMA cache_size = 1",
    "BEGIN",
    "UPDATE pipes SET remark = hex(zeroblob(200000))",
  ]) {
    await runQuery(sql);
  }
  child.kill("SIGKILL");
  await once(child, "exit");
  assert.match(await office.runCommand("publish"), /up to date/);
});
