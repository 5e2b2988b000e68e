import assert from "node:assert/strict";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { after, test } from "node:test";
import { MAX_PACKAGE_BYTES } from "@fieldpeg/common/validation/limits.js";
import { execaNode } from "execa";
import { getDatabaseUrl } from "../dev/server/local-database.js";
import { createDeployment } from "../test-support/sync/create-deployment.js";
import {
  createTestOrganization,
  sendRequest,
} from "../test-support/sync/create-test-organization.js";
import { retryUntilSuccess } from "../test-support/sync/retry-until-success.js";
import { spawnBackend } from "../test-support/sync/spawn-backend.js";
import {
  createNoteItem,
  TEST_PASSWORD,
} from "../test-support/sync/test-project.js";

const deployment = await createDeployment({
  nodeArguments: ["--max-old-space-size=128"],
});
after(deployment.close);

/** Sends only the headers of a POST. */
function startPost({ url, token, headers }) {
  const outgoing = request(url, {
    method: "POST",
    headers: {
      Authorization: `Bearer ${token}`,
      "Content-Type": "application/json",
      ...headers,
    },
  });
  outgoing.flushHeaders();
  return outgoing;
}

test("a new server has no account", async () => {
  assert.deepEqual(await deployment.database.query("select * from users"), []);
});

test("create-organization makes an admin who can sign in", async () => {
  await execaNode(
    new URL("create-organization.js", import.meta.url),
    ["--name", "Waterworks", "--admin", "ada", "--password-stdin"],
    {
      env: { DATABASE_URL: deployment.database.databaseUrl },
      extendEnv: false,
      input: `${TEST_PASSWORD}\n`,
    },
  );
  const { body } = await sendRequest({
    url: deployment.url,
    route: "POST /auth/login",
    json: { username: "ada", password: TEST_PASSWORD },
  });
  assert.equal(body.role, "admin");
});

test("the log is JSON without passwords, tokens or hashes, also when a query fails", async (t) => {
  const { admin, worker } = await createTestOrganization(deployment);
  await deployment.database.query(
    "alter table users add constraint frozen check (false) not valid",
  );
  t.after(() =>
    deployment.database.query("alter table users drop constraint frozen"),
  );
  await admin.request(`PATCH /users/${worker.username}`, {
    json: { password: TEST_PASSWORD },
  });
  const { logLines } = deployment.instance;
  await retryUntilSuccess(() =>
    assert.ok(
      logLines.some((line) => JSON.parse(line).msg === "request failed"),
    ),
  );
  assert.deepEqual(
    [TEST_PASSWORD, admin.token, "$argon2id"].filter((secret) =>
      logLines.join().includes(secret),
    ),
    [],
  );
});

for (const [path, contentType, limit] of [
  ["/sync", "application/json", 16_000_000],
  ["/media", "multipart/form-data; boundary=b", 20_000_000],
  [
    "/projects/{id}/packages",
    "multipart/form-data; boundary=b",
    MAX_PACKAGE_BYTES,
  ],
]) {
  test(`5 GB for ${path} are refused with the limit before they are sent`, async () => {
    const { editor, projectId } = await createTestOrganization(deployment);
    const url = deployment.url + path.replace("{id}", projectId);
    const outgoing = startPost({
      url,
      token: editor.token,
      headers: { "Content-Type": contentType, "Content-Length": 5e9 },
    });
    const [response] = await once(outgoing, "response");
    assert.match(
      (await json(response)).error.message,
      new RegExp(`limit of ${limit} bytes`),
    );
    outgoing.destroy();
  });
}

test("SIGTERM lets a running request finish, then exits with status 0", async () => {
  const { worker, projectId } = await createTestOrganization(deployment);
  const { url, stopProcess, logLines } = await deployment.startInstance();
  const outgoing = startPost({
    url: `${url}/sync`,
    token: worker.token,
    headers: { Expect: "100-continue" },
  });
  await once(outgoing, "continue");
  const exit = stopProcess("SIGTERM");
  await retryUntilSuccess(() => assert.match(logLines.join(), /draining/));
  const [response] = await once(
    outgoing.end(
      JSON.stringify({
        projectId,
        deviceId: "device",
        notes: [createNoteItem()],
      }),
    ),
    "response",
  );
  assert.deepEqual(
    [(await json(response)).results[0].status, await exit],
    [200, 0],
  );
});

test("a database that does not exist stops the start with one line", async () => {
  const environment = {
    DATABASE_URL: getDatabaseUrl("fieldpeg_test_missing"),
    DATA_DIRECTORY: deployment.dataDirectory,
  };
  await assert.rejects(spawnBackend({ environment }), {
    message:
      /^The Fieldpeg server cannot start. DATABASE_URL is not usable: .*\n$/,
  });
});
