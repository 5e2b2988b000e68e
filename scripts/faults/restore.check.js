import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { execa } from "execa";
import { createDeployment } from "../../test-support/sync/create-deployment.js";
import { createPublishedOffice } from "../../test-support/sync/create-test-office.js";
import { RESTORE_CASES } from "../../test-support/sync/restore-cases.js";

const deployment = await createDeployment();
after(deployment.close);
const { database, dataDirectory, repository } = deployment;

for (const [title, runCase] of Object.entries(RESTORE_CASES)) {
  test(`after pg_dump and pg_restore, ${title}`, async (t) => {
    const published = await createPublishedOffice(t, deployment);
    const backupDirectory = await mkdtemp(
      path.join(tmpdir(), "fieldpeg-backup-"),
    );
    t.after(() => rm(backupDirectory, { recursive: true }));
    const [dumpPath, filesPath] = ["fieldpeg.dump", "data"].map((name) =>
      path.join(backupDirectory, name),
    );
    await execa("pg_dump", [
      "--format=custom",
      `--file=${dumpPath}`,
      database.databaseUrl,
    ]);
    await cp(dataDirectory, filesPath, { recursive: true });

    const restoreBackup = () =>
      deployment.restart(async () => {
        await execa("pg_restore", [
          "--clean",
          "--if-exists",
          "--single-transaction",
          `--dbname=${database.databaseUrl}`,
          dumpPath,
        ]);
        await rm(dataDirectory, { recursive: true });
        await cp(filesPath, dataDirectory, { recursive: true });
      });
    await runCase({
      ...published,
      restoreBackup,
      serverId: repository.serverId,
    });
  });
}
