import assert from "node:assert/strict";
import { after, test } from "node:test";
import {
  createTestOrganization,
  sendRequest,
} from "../../../test-support/sync/create-test-organization.js";
import { listRouteCalls } from "../../../test-support/sync/list-route-calls.js";
import { startTestBackend } from "../../../test-support/sync/start-test-backend.js";

const CALLERS = [
  "no token",
  "another organization's admin",
  "an unassigned worker",
  "a worker",
  "an editor",
  "an admin",
];

/** The status for each of `CALLERS`. Sign-out is last, because it revokes their tokens. */
const EXPECTED_STATUSES = {
  "GET /health": [200, 200, 200, 200, 200, 200],
  "POST /auth/login": [200, 200, 200, 200, 200, 200],
  "GET /auth/session": [401, 200, 200, 200, 200, 200],
  "GET /openapi.json": [401, 200, 200, 200, 200, 200],
  "GET /projects": [401, 200, 200, 200, 200, 200],
  "GET /projects/{projectId}/package": [401, 404, 403, 200, 200, 200],
  "GET /projects/{projectId}/package/segments": [401, 404, 403, 200, 200, 200],
  "POST /media": [401, 404, 403, 200, 200, 200],
  "GET /projects/{projectId}/media/{remoteKey}": [401, 404, 403, 200, 200, 200],
  "POST /sync": [401, 404, 403, 200, 200, 200],
  "GET /projects/{projectId}/changes": [401, 404, 403, 200, 200, 200],
  "POST /projects/{projectId}/missing-revisions": [
    401, 404, 403, 200, 200, 200,
  ],
  "POST /projects": [401, 404, 403, 403, 200, 200],
  "POST /projects/{projectId}/packages": [401, 404, 403, 403, 200, 200],
  "POST /projects/{projectId}/imports": [401, 404, 403, 403, 200, 200],
  "GET /projects/{projectId}/status": [401, 404, 403, 403, 200, 200],
  "PUT /projects/{projectId}/assignments/{username}": [
    401, 404, 403, 403, 200, 200,
  ],
  "DELETE /projects/{projectId}/assignments/{username}": [
    401, 404, 403, 403, 200, 200,
  ],
  "GET /users": [401, 200, 403, 403, 200, 200],
  // The username is taken, so 409 means that the caller was allowed.
  "POST /users": [401, 409, 403, 403, 403, 409],
  "PATCH /users/{username}": [401, 404, 403, 403, 403, 200],
  "POST /auth/logout": [401, 200, 200, 200, 200, 200],
};

const backend = await startTestBackend();
after(backend.close);
const organization = await createTestOrganization(backend);
const otherOrganization = await createTestOrganization(backend);
const calls = await listRouteCalls(organization);

test("the authorization table lists every route", () => {
  const routes = Object.entries(backend.app.swagger().paths).flatMap(
    ([path, operations]) =>
      Object.keys(operations).map(
        (method) => `${method.toUpperCase()} ${path}`,
      ),
  );
  assert.deepEqual(Object.keys(EXPECTED_STATUSES).sort(), routes.sort());
});

test("invariant 15: a project cannot be assigned to another organization's user", async () => {
  const route = `PUT /projects/${organization.projectId}/assignments/${otherOrganization.worker.username}`;
  assert.equal((await organization.admin.request(route)).status, 404);
});

test("invariant 15: another organization's photo cannot be read through an own project", async () => {
  const { remoteKey } = await otherOrganization.uploadPhoto();
  assert.equal(
    (
      await organization.admin.request(
        `GET /projects/${organization.projectId}/media/${remoteKey}`,
      )
    ).status,
    404,
  );
});

for (const [route, statuses] of Object.entries(EXPECTED_STATUSES)) {
  test(`${route} admits exactly the callers that may use it`, async () => {
    const { unassigned, worker, editor, admin } = organization;
    for (const [index, { token }] of [
      {},
      otherOrganization.admin,
      unassigned,
      worker,
      editor,
      admin,
    ].entries()) {
      const { status } = await sendRequest({
        url: backend.url,
        token,
        ...calls[route],
      });
      assert.equal(status, statuses[index], `${CALLERS[index]} got ${status}`);
    }
  });
}
