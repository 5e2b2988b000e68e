import { after, test } from "node:test";
import { createTestOrganization } from "../../../test-support/sync/create-test-organization.js";
import { startTestBackend } from "../../../test-support/sync/start-test-backend.js";
import { BLOB_STORAGE_CASES } from "../../../test-support/sync/blob-storage-cases.js";

const backend = await startTestBackend();
after(backend.close);

for (const [title, runCase] of Object.entries(BLOB_STORAGE_CASES)) {
  test(title, async () =>
    runCase(await createTestOrganization(backend), backend),
  );
}
