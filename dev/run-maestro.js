// `npm run test:device`: runs the smoke flow on a connected device, with the test login.
import { spawnSync } from "node:child_process";

import { TEST_LOGINS } from "./test-logins.js";

const { username, password } = TEST_LOGINS.worker;
const commandArguments = [
  "test",
  "-e",
  `USERNAME=${username}`,
  "-e",
  `PASSWORD=${password}`,
  "maestro/smoke.yaml",
];
const { error, status } = spawnSync("maestro", commandArguments, {
  stdio: "inherit",
});
if (error)
  console.error(
    `Maestro did not start (${error.code}). Install it and put it on PATH.`,
  );
process.exitCode = status ?? 1;
