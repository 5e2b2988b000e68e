// `npm test`: checks the prerequisites, then runs every layer, or the layers named as arguments.
import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";

import { execa } from "execa";

import { runQuery } from "../dev/server/local-database.js";
import { findChromium } from "../test-support/find-chromium.js";

const NODE_TEST_DIRECTORIES = [
  "common",
  "backend",
  "cli",
  "dev",
  "scripts",
  "benchmarks",
];
const workerCount = Math.min(availableParallelism(), 4);

const COMMANDS_BY_LAYER = {
  lint: ["npm", "run", "--silent", "lint"],
  node: [
    process.execPath,
    "--test",
    "--test-reporter=spec",
    `--test-concurrency=${workerCount}`,
    ...listNodeTests(),
  ],
  jest: ["jest", `--maxWorkers=${workerCount}`],
  e2e: ["playwright", "test", "--config", "e2e"],
  build: [
    process.execPath,
    "--test",
    "--test-reporter=spec",
    "scripts/phone-bundle.check.js",
    "scripts/prebuild.check.js",
  ],
};

// Node 20's test runner takes no glob patterns.
function listNodeTests() {
  return NODE_TEST_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true })
      .filter(
        (file) => file.endsWith(".test.js") && !file.includes("node_modules"),
      )
      .map((file) => path.join(directory, file)),
  );
}

async function findMissingPrerequisite() {
  if (!findChromium())
    return "Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.";
  try {
    const [role] = await runQuery({
      text: "select rolcreatedb or rolsuper as allowed from pg_roles where rolname = current_user",
    });
    return role.allowed
      ? null
      : "The PostgreSQL user cannot create databases. Set DATABASE_URL to one that can.";
  } catch (error) {
    return `PostgreSQL is not usable (${error.message || error.code}). Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/postgres.`;
  }
}

async function main() {
  const layers =
    process.argv.length > 2
      ? process.argv.slice(2)
      : Object.keys(COMMANDS_BY_LAYER);
  const unknownLayer = layers.find((layer) => !COMMANDS_BY_LAYER[layer]);
  const problem = unknownLayer
    ? `A layer must be one of ${Object.keys(COMMANDS_BY_LAYER).join(", ")}, got ${unknownLayer}.`
    : await findMissingPrerequisite();
  if (problem) {
    console.error(problem);
    return 1;
  }

  const results = [];
  for (const layer of layers) {
    console.log(`\n== ${layer}`);
    const [command, ...commandArguments] = COMMANDS_BY_LAYER[layer];
    results.push({
      layer,
      ...(await execa(command, commandArguments, {
        stdio: "inherit",
        preferLocal: true,
        reject: false,
      })),
    });
  }
  for (const { layer, failed, durationMs } of results) {
    console.log(
      `${layer.padEnd(6)}${failed ? "FAILED" : "passed"} in ${Math.round(durationMs / 1000)} s`,
    );
  }
  return results.some(({ failed }) => failed) ? 1 : 0;
}

process.exitCode = await main();
