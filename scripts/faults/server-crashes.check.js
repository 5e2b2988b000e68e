import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { after, test } from "node:test";
import { setTimeout } from "node:timers/promises";
import { checkServerInvariants } from "../../test-support/sync/check-server-invariants.js";
import { createDeployment } from "../../test-support/sync/create-deployment.js";
import { createTestDevice } from "../../test-support/sync/create-test-device.js";
import { createTestOffice } from "../../test-support/sync/create-test-office.js";
import {
  createTestOrganization,
  sendRequest,
} from "../../test-support/sync/create-test-organization.js";
import { retryUntilSuccess } from "../../test-support/sync/retry-until-success.js";
import { startPostgresCluster } from "../../test-support/sync/start-postgres-cluster.js";

const DELAYS_MS = [0, 2, 5, 10, 20, 40, 80];
const EDIT_COUNT = 600;

const cluster = await startPostgresCluster();
const { database } = cluster;
const deployment = await createDeployment({ database });
after(() => deployment.close().finally(cluster.close));

/** Runs `operation`, and injects a fault `delayMs` after the server logs a request whose URL ends with `urlEnd`. */
async function interruptRequest({ operation, urlEnd, delayMs, injectFault }) {
  const { logLines } = deployment.instance;
  const lineCount = logLines.length;
  const result = operation();
  await retryUntilSuccess(
    () =>
      assert.ok(
        logLines.slice(lineCount).some((line) => line.includes(`${urlEnd}"`)),
        "no request",
      ),
    { intervalMs: 1 },
  );
  await setTimeout(delayMs);
  await injectFault();
  return result;
}

async function checkInterruptedSyncs(t, fault) {
  let interruptedCount = 0;
  for (const delayMs of DELAYS_MS) {
    const { worker: account, projectId } =
      await createTestOrganization(deployment);
    const device = await createTestDevice({ account, projectId });
    await device.addNote({
      media: [device.createPhoto(randomBytes(5_000_000))],
    });
    for (let index = 0; index < EDIT_COUNT; index += 1)
      await device.addFeature();

    if (
      (await interruptRequest({ operation: device.sync, delayMs, ...fault }))
        .status !== "ok"
    )
      interruptedCount += 1;
    assert.equal((await device.sync()).status, "ok");
    assert.equal(
      await checkServerInvariants({ database, account, projectId }),
      EDIT_COUNT + 1,
    );
  }
  assert.ok(interruptedCount > 0);
  t.diagnostic(
    `${interruptedCount} of ${DELAYS_MS.length} faults interrupted the run`,
  );
}

test("SIGKILL of the server during a sync loses and duplicates nothing", (t) =>
  checkInterruptedSyncs(t, {
    urlEnd: "/sync",
    injectFault: deployment.restart,
  }));

test("SIGKILL of the server during an upload loses and duplicates nothing", (t) =>
  checkInterruptedSyncs(t, {
    urlEnd: "/media",
    injectFault: deployment.restart,
  }));

test("a PostgreSQL crash during a sync loses and duplicates nothing, and the server stays up", (t) =>
  checkInterruptedSyncs(t, {
    urlEnd: "/sync",
    injectFault: () => cluster.crash().then(cluster.start),
  }));

test("health reports 503 while PostgreSQL is down", async (t) => {
  await cluster.crash();
  t.after(cluster.start);
  assert.equal(
    (await sendRequest({ url: deployment.url, route: "GET /health" })).status,
    503,
  );
});

for (const urlEnd of ["/sync", "/packages"]) {
  test(`a publish completes after SIGKILL of the server during ${urlEnd}`, async (t) => {
    let interruptedCount = 0;
    for (const delayMs of DELAYS_MS) {
      const office = await createTestOffice(t, deployment, {
        rowCount: EDIT_COUNT,
      });
      // The rows follow an empty first /sync, so that request needs longer delays.
      const fault = {
        urlEnd,
        delayMs: urlEnd === "/sync" ? delayMs * 5 : delayMs,
        injectFault: deployment.restart,
      };
      interruptedCount += (
        await interruptRequest({
          operation: () => office.tryCommand("publish"),
          ...fault,
        })
      ).status;
      assert.match(await office.runCommand("publish"), /version 1\./);
      assert.equal(
        await checkServerInvariants({
          database,
          account: office.editor,
          projectId: office.getProjectId(),
        }),
        EDIT_COUNT,
      );
    }
    assert.ok(interruptedCount > 0);
    t.diagnostic(
      `${interruptedCount} of ${DELAYS_MS.length} faults interrupted the publish`,
    );
  });
}
