import assert from "node:assert/strict";
import { statSync } from "node:fs";
import { Readable } from "node:stream";
import { after, test } from "node:test";
import {
  createPublishedOffice,
  createTestOffice,
} from "../../../test-support/sync/create-test-office.js";
import { startTestBackend } from "../../../test-support/sync/start-test-backend.js";
import { TEST_PASSWORD } from "../../../test-support/sync/test-project.js";
import { runProgram } from "../run-program.js";

const backend = await startTestBackend();
after(backend.close);

/** Resolves with everything that the command prints. */
async function runWithPassword(
  { directory, environment },
  args,
  password = TEST_PASSWORD,
) {
  const texts = [];
  const stream = { write: (text) => texts.push(text) };
  const stdin = Readable.from(`${password}\n`);
  await runProgram({
    args: [...args, "--password-stdin"],
    workingDirectory: directory,
    environment,
    stdin,
    stdout: stream,
    stderr: stream,
  });
  return texts.join("");
}

async function signInAsAdmin(t, { server = backend.url, password } = {}) {
  const office = await createTestOffice(t, backend);
  delete office.environment.FIELDPEG_SERVER;
  delete office.environment.FIELDPEG_TOKEN;
  return {
    office,
    text: await runWithPassword(
      office,
      ["login", "--server", server, "--username", office.admin.username],
      password,
    ),
  };
}

test("login stores a token that only its owner can read", async (t) => {
  const { office } = await signInAsAdmin(t);
  assert.equal(
    statSync(office.getPath("config/credentials.json")).mode & 0o777,
    0o600,
  );
});

test("http is refused for any host but loopback", async (t) => {
  assert.match(
    (await signInAsAdmin(t, { server: "http://127.0.0.1.invalid" })).text,
    /must start with https/,
  );
});

test("a wrong password has its own message", async (t) => {
  assert.match(
    (await signInAsAdmin(t, { password: "wrong" })).text,
    /^fieldpeg: Sign-in failed/,
  );
});

test("a server that does not answer has its own message", async (t) => {
  const office = await createTestOffice(t, backend);
  backend.setFault({ route: "GET /users", dropsReply: true });
  assert.match(
    (await office.tryCommand("user", "list")).stderr,
    /^fieldpeg: Server unreachable/,
  );
});

test("a stored token is not sent to another server", async (t) => {
  const { office } = await signInAsAdmin(t);
  office.environment.FIELDPEG_SERVER = `${backend.url}/other`;
  assert.match(
    (await office.tryCommand("user", "list")).stderr,
    /not signed in/,
  );
});

test("an added user can sign in with the given role", async (t) => {
  const { office } = await signInAsAdmin(t);
  await runWithPassword(office, ["user", "add", "jörg", "--role", "editor"]);
  assert.equal(
    (
      await office.worker.apiClient.login({
        username: "JÖRG",
        password: TEST_PASSWORD,
      })
    ).role,
    "editor",
  );
});

test("a short password is refused with the minimum", async (t) => {
  const { office } = await signInAsAdmin(t);
  assert.match(
    await runWithPassword(
      office,
      ["user", "reset-password", office.worker.username],
      "short",
    ),
    /8 characters/,
  );
});

test("user list shows a disabled user", async (t) => {
  const { office } = await signInAsAdmin(t);
  await office.runCommand("user", "disable", office.worker.username);
  assert.match(
    await office.runCommand("user", "list"),
    /worker-\w+ +worker +disabled/,
  );
});

test("unassigned work stays on the device and syncs after a new assignment", async (t) => {
  const { office, device } = await createPublishedOffice(t, backend);
  await device.addNote();
  await office.runCommand("unassign", office.worker.username);
  assert.equal((await device.sync()).error.code, "forbidden");
  await office.runCommand("assign", office.worker.username);
  assert.equal((await device.sync()).sentCount, 1);
});
