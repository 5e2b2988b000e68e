// The package and photo limits are tested under the same cap in backend/index.test.js.
import assert from "node:assert/strict";
import { after, test } from "node:test";

import { execaNode } from "execa";

import { createDeployment } from "../../test-support/sync/create-deployment.js";
import { createTestOffice } from "../../test-support/sync/create-test-office.js";
import { createTestOrganization } from "../../test-support/sync/create-test-organization.js";
import { createNoteItem } from "../../test-support/sync/test-project.js";

const MEMORY_CAP = ["--max-old-space-size=128"];
const COMMAND_URL = new URL("../../cli/index.js", import.meta.url);

const deployment = await createDeployment({ nodeArguments: MEMORY_CAP });
after(deployment.close);

test("under a memory cap, the server refuses 501 items and names the limit", async () => {
  const { pushItems } = await createTestOrganization(deployment);
  const notes = Array.from({ length: 501 }, () => createNoteItem());
  await assert.rejects(pushItems({ notes }), { status: 413, message: /500/ });
});

test("under a memory cap, the server refuses a record above 1 MB and names the limit", async () => {
  const { pushItems } = await createTestOrganization(deployment);
  const notes = [createNoteItem({ text: "x".repeat(2_000_000) })];
  const { results } = await pushItems({ notes });
  assert.match(results[0].error.message, /limit is 1/);
});

test("under a memory cap, fieldpeg refuses 10,000,001 features and names the limit", async (t) => {
  const office = await createTestOffice(t, deployment);
  office.execute(`
    CREATE TABLE numbers (fid INTEGER PRIMARY KEY);
    WITH RECURSIVE series (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM series LIMIT 10000001)
      INSERT INTO numbers SELECT n FROM series;
    INSERT INTO gpkg_contents (table_name, data_type) VALUES ('numbers', 'attributes')`);
  await assert.rejects(
    execaNode(COMMAND_URL, ["build", "--output", "map.zip"], {
      cwd: office.directory,
      nodeOptions: MEMORY_CAP,
    }),
    {
      exitCode: 1,
      stderr: /limit of 10,000,000 features/,
    },
  );
});
