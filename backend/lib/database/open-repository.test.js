import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { after, test } from "node:test";
import { createTestOrganization } from "../../../test-support/sync/create-test-organization.js";
import { startTestBackend } from "../../../test-support/sync/start-test-backend.js";
import pg from "pg";
import { createTestDatabase } from "../../../test-support/database.js";
import { createTestDevice } from "../../../test-support/sync/create-test-device.js";
import {
  createFeatureItem,
  TEST_PASSWORD,
} from "../../../test-support/sync/test-project.js";
import { openRepository } from "./open-repository.js";

const FIXTURE_URL = new URL(
  "../../../test-support/fixtures/database-v1.sql",
  import.meta.url,
);

// Both instances migrate the empty database at once.
const database = await createTestDatabase();
const instances = await Promise.all([
  startTestBackend({ database }),
  startTestBackend({ database }),
]);
after(async () => {
  await Promise.all(instances.map(({ close }) => close()));
  await database.drop();
});

test("instances that start together agree on the server id", () => {
  assert.equal(
    instances[0].repository.serverId,
    instances[1].repository.serverId,
  );
});

test("invariant 2: one batch sent to two instances at once is applied once", async () => {
  const { worker, projectId } = await createTestOrganization(instances[0]);
  for (let round = 1; round <= 20; round += 1) {
    const json = {
      projectId,
      deviceId: "device",
      features: Array.from({ length: 20 }, () => createFeatureItem()),
    };
    const [first, second] = await Promise.all(
      instances.map(({ url }) => worker.request("POST /sync", { url, json })),
    );
    assert.deepEqual(
      [first.body, first.body.checkpoint.sequence],
      [second.body, round * 20],
    );
  }
});

test("failed logins are counted across instances", async () => {
  const { worker } = await createTestOrganization(instances[0]);
  const json = { username: worker.username, password: "wrong" };
  const statuses = [];
  for (let attempt = 0; attempt <= 10; attempt += 1) {
    statuses.push(
      (
        await worker.request("POST /auth/login", {
          url: instances[attempt % 2].url,
          json,
        })
      ).status,
    );
  }
  assert.deepEqual(statuses, [...Array(10).fill(401), 429]);
});

test("case S5: five devices send 60 edits each at once, and agree after the next sync", async () => {
  const { worker, projectId } = await createTestOrganization(instances[0]);
  const devices = await Promise.all(
    Array.from({ length: 5 }, () =>
      createTestDevice({ account: worker, projectId }),
    ),
  );
  const ids = await Promise.all(
    devices.flatMap((device) =>
      Array.from({ length: 60 }, () => device.addFeature()),
    ),
  );
  await Promise.all(devices.map((device) => device.sync()));
  await Promise.all(devices.map((device) => device.sync()));
  for (const device of devices)
    assert.deepEqual(
      device
        .listFeatures()
        .map(({ id }) => id)
        .sort(),
      ids.sort(),
    );
});

test("a push of 500 items makes as many queries as a push of one", async (t) => {
  const { pushItems } = await createTestOrganization(instances[0]);
  const { mock } = t.mock.method(pg.Client.prototype, "query");
  async function countQueries(length) {
    mock.resetCalls();
    await pushItems({
      features: Array.from({ length }, () => createFeatureItem()),
    });
    return mock.callCount();
  }
  // The first push also loads the manifest.
  await countQueries(1);
  assert.equal(await countQueries(500), await countQueries(1));
});

test("a push probes the id indexes while the statistics lack its project", async (t) => {
  const createFeatures = () =>
    Array.from({ length: 500 }, () => createFeatureItem());
  const analyzedProject = await createTestOrganization(instances[0]);
  await analyzedProject.pushItems({ features: createFeatures() });
  await database.query("analyze records, revisions");
  const { pushItems } = await createTestOrganization(instances[0]);
  const { mock } = t.mock.method(pg.Client.prototype, "query");
  await pushItems({ features: createFeatures() });

  const lookups = mock.calls
    .map((call) => call.arguments)
    .filter(([{ text }]) => text.includes("requested.id"));
  const plans = await Promise.all(
    lookups.map(([{ text }, values]) =>
      database.query(`explain ${text}`, values),
    ),
  );
  assert.deepEqual(
    JSON.stringify(plans).match(/(?<=Scan using )\w+(?= on re)/g),
    ["revisions_mutation", "records_record_id_project_id_pk"],
  );
});

test("the database of schema version 1 opens whole", async (t) => {
  const fixtureDatabase = await createTestDatabase();
  await fixtureDatabase.query(readFileSync(FIXTURE_URL, "utf8"));
  const backend = await startTestBackend({ database: fixtureDatabase });
  t.after(() => backend.close().then(fixtureDatabase.drop));
  const [{ username }] = await fixtureDatabase.query(
    "select username from users where role = 'editor'",
  );
  const { token } = (
    await backend.app
      .inject()
      .post("/auth/login")
      .body({ username, password: TEST_PASSWORD })
  ).json();
  const getJson = async (path) =>
    (
      await backend.app
        .inject()
        .get(path)
        .headers({ authorization: `Bearer ${token}` })
    ).json();

  const [project] = await getJson("/projects");
  const { features, notes, imports } = await getJson(
    `/projects/${project.id}/changes`,
  );
  const { devices } = await getJson(`/projects/${project.id}/status`);
  assert.deepEqual(
    [
      project.name,
      features.length,
      notes[0].media.length,
      imports.length,
      devices.length,
    ],
    ["Sewers", 2, 1, 1, 3],
  );
});

test("a database of a newer schema is refused with advice to upgrade", async () => {
  await database.query(
    "insert into drizzle.__drizzle_migrations (hash, created_at) values ('newer', 9e15)",
  );
  await assert.rejects(openRepository(database), /Upgrade Fieldpeg/);
});
