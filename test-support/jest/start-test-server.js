import { randomUUID } from "node:crypto";

import { createApiClient } from "@fieldpeg/common/api/create-api-client.js";

import { TEST_LOGINS } from "../../dev/test-logins.js";
import { createTestProject } from "./test-project.js";

const cleanups = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

/** Runs `cleanUp` after the current test. */
export function registerCleanup(cleanUp) {
  cleanups.push(cleanUp);
}

/** Starts a stand-in server for the current test, with a colleague who can read and edit its records. */
export async function startTestServer(project = createTestProject()) {
  const { startServer, httpAdapter: adapter } = globalThis.nodeHost;
  const server = await startServer(project);
  registerCleanup(server.close);
  const { url: baseUrl, projectId } = server;
  const { token } = await createApiClient({ baseUrl, adapter }).login(
    TEST_LOGINS.colleague,
  );
  const apiClient = createApiClient({
    baseUrl,
    adapter,
    getToken: () => token,
  });

  const getChanges = () =>
    apiClient.getChanges({ projectId, cursor: 0, limit: 1000 });
  const findFeature = async (name) =>
    (await getChanges()).features.find(
      (feature) => feature.attributes.name === name,
    );

  /** Pushes server records, with their changes, as the colleague. */
  function pushAsColleague(records) {
    const features = records.map(
      ({ author, sequence, revisionId, ...record }) => ({
        ...record,
        mutationId: randomUUID(),
        packageVersion: 1,
      }),
    );
    return apiClient.pushItems({
      projectId,
      deviceId: "colleague",
      checkpoint: null,
      features,
      notes: [],
    });
  }

  async function editAsColleague(name, { attributes, ...changes }) {
    const record = await findFeature(name);
    const { results } = await pushAsColleague([
      {
        ...record,
        ...changes,
        attributes: { ...record.attributes, ...attributes },
      },
    ]);
    expect(results[0]).toMatchObject({ status: 200 });
  }

  return {
    ...server,
    apiClient,
    getChanges,
    findFeature,
    pushAsColleague,
    editAsColleague,
  };
}
