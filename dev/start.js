// `npm run dev`: builds the sample project, then starts a development server and Metro.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { setTimeout } from "node:timers/promises";
import { parseArgs } from "node:util";

import getPort from "get-port";
import qrcode from "qrcode-terminal";

import { buildSamplePackage } from "./sample-project/build-sample-package.js";
import { startPostgresServer } from "./server/start-postgres-server.js";
import { startStandInServer } from "./server/start-stand-in-server.js";
import { TEST_LOGINS } from "./test-logins.js";

const POLL_INTERVAL_MS = 250;

const { values: options } = parseArgs({
  options: {
    package: { type: "string", multiple: true, default: [] },
    postgres: { type: "boolean" },
    localhost: { type: "boolean" },
    port: { type: "string", default: "8081" },
    "server-port": { type: "string", default: "8090" },
  },
});

async function startServer() {
  const samplePath = path.join(import.meta.dirname, ".cache", "sample.zip");
  await buildSamplePackage({ outputPath: samplePath });
  // npm runs scripts in the repository root; INIT_CWD is where the user typed the command.
  const packagePaths = options.package.map((file) =>
    path.resolve(process.env.INIT_CWD ?? "", file),
  );
  return (options.postgres ? startPostgresServer : startStandInServer)({
    host: options.localhost ? "127.0.0.1" : "0.0.0.0",
    port: await getPort({ port: Number(options["server-port"]) }),
    packagePaths: [samplePath, ...packagePaths],
  });
}

function startMetro({ port, serverUrl }) {
  const expoPath = createRequire(import.meta.url).resolve("expo/bin/cli");
  const hostFlags = options.localhost ? ["--localhost"] : [];
  return spawn(
    process.execPath,
    [expoPath, "start", import.meta.dirname, "--port", port, ...hostFlags],
    {
      stdio: "inherit",
      env: {
        ...process.env,
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_PUBLIC_SERVER_PORT: new URL(serverUrl).port,
        ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: "1" }),
      },
    },
  );
}

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return (
    addresses.find(({ family, internal }) => family === "IPv4" && !internal)
      ?.address ?? "localhost"
  );
}

async function printInstructions({ metro, port, serverUrl }) {
  const previewUrl = `http://localhost:${port}`;
  while (!(await fetch(`${previewUrl}/status`).catch(() => null))) {
    if (metro.exitCode !== null || metro.killed) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
  // Expo prints its own QR code on a terminal.
  if (!process.stdout.isTTY && !options.localhost) {
    const phoneUrl = `exp://${getLanAddress()}:${port}`;
    qrcode.generate(phoneUrl, { small: true });
    console.log(`Phone:      scan the code with Expo Go, or open ${phoneUrl}`);
  }
  const { worker, ...otherLogins } = TEST_LOGINS;
  const otherNames = Object.values(otherLogins).map((login) => login.username);
  console.log(`Preview:    ${previewUrl}`);
  console.log(`Server:     ${serverUrl} ("Hosted cloud" in the app)`);
  console.log(
    `Test login: ${worker.username} / ${worker.password} (also ${otherNames.join(", ")})`,
  );
}

async function main() {
  const server = await startServer();
  const port = await getPort({ port: Number(options.port) });
  const metro = startMetro({ port, serverUrl: server.url });
  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, () => metro.kill(signal));
  await Promise.all([
    once(metro, "exit"),
    printInstructions({ metro, port, serverUrl: server.url }),
  ]);
  await server.close();
  process.exitCode = metro.exitCode ?? 0;
}

await main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
