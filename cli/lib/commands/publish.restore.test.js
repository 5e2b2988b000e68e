import { after, test } from "node:test";
import { createPublishedOffice } from "../../../test-support/sync/create-test-office.js";
import { RESTORE_CASES } from "../../../test-support/sync/restore-cases.js";
import { startTestBackend } from "../../../test-support/sync/start-test-backend.js";

// In foreign key order. `npm run test:faults` runs the same cases with pg_dump.
const TABLE_NAMES = [
  "projects",
  "assignments",
  "packages",
  "records",
  "revisions",
  "media",
  "import_cursors",
  "devices",
];

const backend = await startTestBackend();
after(backend.close);

function queryEachTable(createStatement) {
  return backend.database.query(TABLE_NAMES.map(createStatement).join(";"));
}

async function restoreBackup() {
  await backend.database.query(`truncate ${TABLE_NAMES}`);
  await queryEachTable((name) => `insert into ${name} table backup_${name}`);
}

for (const [title, runCase] of Object.entries(RESTORE_CASES)) {
  test(`invariant 14: ${title}`, async (t) => {
    const published = await createPublishedOffice(t, backend);
    await queryEachTable(
      (name) =>
        `drop table if exists backup_${name}; create table backup_${name} as table ${name}`,
    );
    await runCase({
      ...published,
      restoreBackup,
      serverId: backend.repository.serverId,
    });
  });
}
