import assert from "node:assert/strict";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";
import { createApiClient } from "@fieldpeg/common/api/create-api-client.js";
import { createTestDevice } from "../../test-support/sync/create-test-device.js";
import { sendRequest } from "../../test-support/sync/create-test-organization.js";
import { buildSamplePackage } from "../sample-project/build-sample-package.js";
import { TEST_LOGINS } from "../test-logins.js";
import { startStandInServer } from "./start-stand-in-server.js";

const directory = await mkdtemp(path.join(tmpdir(), "fieldpeg-"));
const outputPath = path.join(directory, "sample.zip");
await buildSamplePackage({ outputPath });
const server = await startStandInServer({ packagePaths: [outputPath] });
after(() => Promise.all([server.close(), rm(directory, { recursive: true })]));

async function signIn(login) {
  server.clearFaults();
  const { token } = await createApiClient({ baseUrl: server.url }).login(login);
  return {
    apiClient: createApiClient({ baseUrl: server.url, getToken: () => token }),
  };
}

async function createEditedDevice(name) {
  const device = await createTestDevice({
    account: await signIn(TEST_LOGINS.worker),
    projectId: server.projectIds[0],
  });
  await device.installPackage();
  await device.editFeature(
    device
      .listFeatures()
      .find(({ attributes }) => attributes.name?.startsWith(name)),
    { attributes: { remark: "Seen" } },
  );
  return device;
}

test("one test login has no maps", async () => {
  assert.deepEqual(
    await (await signIn(TEST_LOGINS.unassigned)).apiClient.listProjects(),
    [],
  );
});

test("an edit of a seeded feature syncs without pulling the package's features again", async () => {
  const { status, sentCount, receivedCount } = await (
    await createEditedDevice("MH-")
  ).sync();
  assert.deepEqual([status, sentCount, receivedCount], ["ok", 1, 0]);
});

test("a 409 fault makes the pushed edit conflict with a colleague's", async () => {
  const device = await createEditedDevice("P-");
  server.setFault({ route: "POST /sync", status: 409, count: 1 });
  assert.equal(
    (await device.sync()).conflicts[0].serverVersion.author,
    TEST_LOGINS.colleague.username,
  );
});

test("a fault set over HTTP affects the given number of requests", async () => {
  const { apiClient } = await signIn(TEST_LOGINS.worker);
  await sendRequest({
    url: server.url,
    route: "POST /dev/faults",
    json: { route: "GET /projects", status: 401, count: 1 },
  });
  await assert.rejects(apiClient.listProjects(), { code: "unauthorized" });
  assert.equal((await apiClient.listProjects()).length, 1);
});

test("a delay fault holds the response back", async () => {
  const { apiClient } = await signIn(TEST_LOGINS.worker);
  server.setFault({ route: "GET /projects", delayMs: 60_000 });
  await assert.rejects(
    apiClient.listProjects({ signal: AbortSignal.timeout(200) }),
    { code: "cancelled" },
  );
});

test("a browser may read a refusal", async () => {
  const { status, headers } = await sendRequest({
    url: server.url,
    route: "GET /projects",
    headers: { Origin: "http://localhost:8081" },
  });
  assert.deepEqual(
    [status, headers.get("access-control-allow-origin")],
    [401, "*"],
  );
});
