import assert from "node:assert/strict";
import { createApiClient } from "@fieldpeg/common/api/create-api-client.js";
import { createContractTest } from "../../../test-support/sync/create-contract-test.js";
import { sendRequest } from "../../../test-support/sync/create-test-organization.js";
import { TEST_PASSWORD } from "../../../test-support/sync/test-project.js";

const testContract = await createContractTest();

function signIn({ url }, username, password = TEST_PASSWORD) {
  return createApiClient({ baseUrl: url }).login({ username, password });
}

testContract("health needs no token", async (organization, { url }) => {
  assert.equal((await sendRequest({ url, route: "GET /health" })).status, 200);
});

testContract(
  "login returns a token for the user and the server",
  async ({ worker }, backend) => {
    const { token, userId, serverId } = await signIn(backend, worker.username);
    const { body } = await sendRequest({
      url: backend.url,
      token,
      route: "GET /auth/session",
    });
    assert.deepEqual(
      [userId, serverId, body.userId],
      [worker.id, backend.repository.serverId, worker.id],
    );
  },
);

testContract(
  "login ignores the case of the username and spaces around it",
  async ({ worker }, backend) => {
    assert.equal(
      (await signIn(backend, `${worker.username.toUpperCase()} `)).userId,
      worker.id,
    );
  },
);

testContract(
  "a wrong password and an unknown user get the same refusal",
  async ({ worker }, backend) => {
    const expected = {
      status: 401,
      code: "unauthorized",
      message: "Sign-in failed: wrong username or password",
    };
    await assert.rejects(signIn(backend, worker.username, "wrong"), expected);
    await assert.rejects(signIn(backend, "nobody"), expected);
  },
);

testContract("logout revokes the token", async ({ worker }) => {
  await worker.apiClient.logout();
  await assert.rejects(worker.apiClient.listProjects(), {
    code: "unauthorized",
  });
});

testContract(
  "ten failed logins block that user from that address, and no colleague",
  async ({ worker, colleague }, backend) => {
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await assert.rejects(signIn(backend, worker.username, "wrong"), {
        status: 401,
      });
    }
    await assert.rejects(signIn(backend, worker.username), {
      status: 429,
      code: "rateLimited",
    });
    assert.equal(
      (await signIn(backend, colleague.username)).userId,
      colleague.id,
    );
  },
);
