import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:http";
import { test } from "node:test";
import { setImmediate } from "node:timers/promises";
import { createApiClient } from "./create-api-client.js";

const RANGE = { projectId: "project", sha256: "hash", offset: 10, length: 4 };
const PHOTO_BYTES = 800_000;
const BYTES_PER_SECOND = 128_000 / 8;

async function createClientOf(t, handleRequest) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  t.after(() => server.close().closeAllConnections());
  return createApiClient({
    baseUrl: `http://127.0.0.1:${server.address().port}`,
    getToken: () => "token",
  });
}

/** Starts a call on a controlled clock, and returns the adapter's side of it. */
async function startControlledCall(t, startCall) {
  t.mock.timers.enable({ apis: ["setTimeout"] });
  const call = {};
  const adapter = (config) =>
    new Promise((resolve, reject) => {
      Object.assign(call, {
        config,
        respond: (data) => resolve({ status: 200, headers: {}, data }),
      });
      config.signal.addEventListener("abort", () =>
        reject(new Error("aborted")),
      );
    });
  call.result = startCall(
    createApiClient({ baseUrl: "https://server.invalid", adapter }),
  );
  await setImmediate();
  return call;
}

const uploadPhoto = (client) =>
  client.uploadMedia({
    projectId: "project",
    filePart: new Blob([new Uint8Array(PHOTO_BYTES)]),
  });

test("case S9: an 800 kB photo uploads in 50 s at 128 kbit/s", async (t) => {
  const call = await startControlledCall(t, uploadPhoto);
  for (
    let loaded = BYTES_PER_SECOND;
    loaded <= PHOTO_BYTES;
    loaded += BYTES_PER_SECOND
  ) {
    t.mock.timers.tick(1_000);
    call.config.onUploadProgress({ loaded });
  }
  call.respond({ remoteKey: "key" });
  assert.deepEqual(await call.result, { remoteKey: "key" });
});

test("an upload times out after 20 s without progress", async (t) => {
  const call = await startControlledCall(t, uploadPhoto);
  call.config.onUploadProgress({ loaded: 1 });
  t.mock.timers.tick(20_000);
  await assert.rejects(call.result, { code: "unreachable", isTimeout: true });
});

test("a JSON call times out after 20 s", async (t) => {
  const call = await startControlledCall(t, (client) => client.listProjects());
  t.mock.timers.tick(19_999);
  assert.equal(call.config.signal.aborted, false);
  t.mock.timers.tick(1);
  await assert.rejects(call.result, { code: "unreachable", isTimeout: true });
});

test("an aborted call is cancelled, not unreachable", async (t) => {
  const controller = new AbortController();
  const client = await createClientOf(t, () => controller.abort());
  await assert.rejects(
    client.getPackageRange({ ...RANGE, signal: controller.signal }),
    { code: "cancelled" },
  );
});

test("a captive portal's page is never taken for a result", async (t) => {
  const client = await createClientOf(t, (request, response) =>
    response
      .setHeader("Content-Type", "text/html")
      .end("<html>Sign in to Wi-Fi</html>"),
  );
  const calls = [
    () => client.login({ username: "ann", password: "secret" }),
    () => client.listProjects(),
    () => client.pushItems({ features: [], notes: [] }),
    () => client.getChanges({ projectId: "project", cursor: 0 }),
    () => client.downloadMedia({ projectId: "project", remoteKey: "key" }),
    () => client.getPackageRange({ ...RANGE, length: 65_536 }),
  ];
  for (const call of calls) await assert.rejects(call, { code: "unreachable" });
});

test("a server that ignores Range is abandoned before its body ends", async (t) => {
  const client = await createClientOf(t, (request, response) =>
    response.writeHead(200, { "Content-Length": 1e9 }).write("first bytes"),
  );
  await assert.rejects(client.getPackageRange(RANGE), { code: "rangeRefused" });
});

test("a 206 for another range is refused", async (t) => {
  const client = await createClientOf(t, (request, response) =>
    response.writeHead(206, { "Content-Range": "bytes 0-3/100" }).end("data"),
  );
  await assert.rejects(client.getPackageRange(RANGE), { code: "rangeRefused" });
});

test("a redirect is not followed", async (t) => {
  const paths = [];
  const client = await createClientOf(t, (request, response) => {
    paths.push(request.url);
    response.writeHead(302, { Location: "/elsewhere" }).end();
  });
  await assert.rejects(client.listProjects(), { code: "unreachable" });
  assert.deepEqual(paths, ["/projects"]);
});
