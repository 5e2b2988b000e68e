import assert from "node:assert/strict";
import { after, test } from "node:test";
import { createTestOrganization } from "../../../test-support/sync/create-test-organization.js";
import { startTestBackend } from "../../../test-support/sync/start-test-backend.js";
import { TEST_PASSWORD } from "../../../test-support/sync/test-project.js";

const backend = await startTestBackend();
after(backend.close);

const signIn = ({ apiClient, username }, password = TEST_PASSWORD) =>
  apiClient.login({ username, password });

test("a username is taken whatever its case, in any organization", async () => {
  const [{ admin }, { worker }] = [
    await createTestOrganization(backend),
    await createTestOrganization(backend),
  ];
  const json = {
    username: worker.username.toUpperCase(),
    password: TEST_PASSWORD,
    role: "worker",
  };
  assert.equal(
    (await admin.request("POST /users", { json })).body.error.code,
    "usernameTaken",
  );
});

test("the user list holds only the own organization, without password hashes", async () => {
  const { body } = await (
    await createTestOrganization(backend)
  ).admin.request("GET /users");
  assert.deepEqual(
    [body.length, Object.keys(body[0])],
    [5, ["id", "username", "role", "isDisabled"]],
  );
});

test("a disabled user loses their token and cannot sign in", async () => {
  const { admin, worker } = await createTestOrganization(backend);
  await admin.request(`PATCH /users/${worker.username}`, {
    json: { isDisabled: true },
  });
  await assert.rejects(worker.apiClient.listProjects(), { status: 401 });
  await assert.rejects(signIn(worker), { status: 401 });
});

test("a password reset revokes the token", async () => {
  const { admin, worker } = await createTestOrganization(backend);
  await admin.request(`PATCH /users/${worker.username}`, {
    json: { password: "another password" },
  });
  await assert.rejects(worker.apiClient.listProjects(), { status: 401 });
  assert.equal((await signIn(worker, "another password")).userId, worker.id);
});

test("an admin cannot disable their own account", async () => {
  const { admin } = await createTestOrganization(backend);
  assert.equal(
    (
      await admin.request(`PATCH /users/${admin.username}`, {
        json: { isDisabled: true },
      })
    ).status,
    400,
  );
});

test("an expired token is refused", async () => {
  const { worker } = await createTestOrganization(backend);
  await backend.database.query(
    "update sessions set expires_at = now() where user_id = $1",
    [worker.id],
  );
  await assert.rejects(worker.apiClient.listProjects(), { status: 401 });
});

test("the database holds an Argon2id hash and no token", async () => {
  const { worker } = await createTestOrganization(backend);
  const { token } = await signIn(worker);
  const rows = await backend.database.query(
    "select * from users join sessions on user_id = id where id = $1",
    [worker.id],
  );
  assert.match(rows[0].password_hash, /^\$argon2id\$/);
  assert.equal(JSON.stringify(rows).includes(token), false);
});
