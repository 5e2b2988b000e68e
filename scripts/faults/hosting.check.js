import assert from "node:assert/strict";
import { once } from "node:events";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { get } from "node:https";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { execa } from "execa";
import { createDeployment } from "../../test-support/sync/create-deployment.js";
import { sendRequest } from "../../test-support/sync/create-test-organization.js";

test("the server serves https with the configured certificate", async (t) => {
  const directory = await mkdtemp(path.join(tmpdir(), "fieldpeg-tls-"));
  t.after(() => rm(directory, { recursive: true }));
  const [certFile, keyFile] = ["server.crt", "server.key"].map((name) =>
    path.join(directory, name),
  );
  await execa`openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1 -out ${certFile} -keyout ${keyFile}`;
  const { url, close } = await createDeployment({
    environment: { TLS_CERT_FILE: certFile, TLS_KEY_FILE: keyFile },
  });
  t.after(close);
  const [response] = await once(
    get(`${url}/health`, { ca: await readFile(certFile) }),
    "response",
  );
  assert.equal(response.resume().statusCode, 200);
});

test("behind a proxy, a forged X-Forwarded-For does not reset the login limit", async (t) => {
  const { url, close } = await createDeployment({
    environment: { TRUST_PROXY: "true" },
  });
  t.after(close);
  async function getLoginStatus(forwardedFor) {
    const json = { username: "ann", password: "wrong" };
    return (
      await sendRequest({
        url,
        route: "POST /auth/login",
        json,
        headers: { "X-Forwarded-For": forwardedFor },
      })
    ).status;
  }
  for (let attempt = 0; attempt < 10; attempt += 1)
    await getLoginStatus(`198.51.100.${attempt}, 192.0.2.1`);
  assert.deepEqual(
    [await getLoginStatus("192.0.2.1"), await getLoginStatus("192.0.2.2")],
    [429, 401],
  );
});

test(
  "SIGTERM to npm run backend:start reaches the server",
  { timeout: 60_000 },
  async (t) => {
    const { instance, close } = await createDeployment({
      commandLine: ["npm", "run", "backend:start"],
      environment: {
        PATH: process.env.PATH,
        npm_config_update_notifier: "false",
      },
    });
    t.after(close);
    await instance.stopProcess("SIGTERM");
    assert.match(instance.logLines.join(), /draining requests/);
  },
);
