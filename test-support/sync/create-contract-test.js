import { after, test } from "node:test";
import { createTestOrganization } from "./create-test-organization.js";
import { REPOSITORY_KINDS, startTestBackend } from "./start-test-backend.js";

/**
 * Resolves with `testContract(title, run)`, which registers one test for
 * PostgreSQL and one for the stand-in. `run` gets a new organization and the backend.
 */
export async function createContractTest() {
  const backends = await Promise.all(
    REPOSITORY_KINDS.map((repositoryKind) =>
      startTestBackend({ repositoryKind }),
    ),
  );
  after(() => Promise.all(backends.map((backend) => backend.close())));
  return function testContract(title, run) {
    for (const [index, backend] of backends.entries()) {
      test(`${title} (${REPOSITORY_KINDS[index]})`, async () =>
        run(await createTestOrganization(backend), backend));
    }
  };
}
