import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { truncateSync } from "node:fs";
import { test } from "node:test";
import { fileURLToPath } from "node:url";

import {
  buildAndInspect,
  runFieldpeg,
} from "../../test-support/run-fieldpeg.js";
import {
  createDataProject,
  createDirectory,
} from "../../test-support/sources/source-files.js";

const CONTROL_TEXT = "a\u001b[2Jb\u009b31mc\r\u202ed";
const CONTROL_PATTERN = /(?!\n)[\p{Cc}\u202e]/u;

test("the executable prints a failure as one line, with exit status 1", (t) => {
  const executablePath = fileURLToPath(new URL("../index.js", import.meta.url));
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [executablePath, "build", "--output", "map.zip"],
    { cwd: createDirectory(t), encoding: "utf8" },
  );
  assert.deepEqual([status, stdout], [1, ""]);
  assert.match(stderr, /^fieldpeg: fieldpeg\.json was not found.*\n$/);
});

for (const args of [[], ["init"], ["build"], ["inspect", "a", "--unknown"]]) {
  test(`"fieldpeg ${args.join(" ")}" is a usage error, with exit status 2`, async (t) => {
    assert.equal((await runFieldpeg(createDirectory(t), args)).status, 2);
  });
}

test("--help succeeds and prints to stdout", async (t) => {
  const { status, stdout } = await runFieldpeg(createDirectory(t), ["--help"]);
  assert.equal(status, 0);
  assert.match(stdout, /Usage: fieldpeg/);
});

test("build refuses to replace a source", async (t) => {
  assert.match(
    (
      await runFieldpeg(await createDataProject(t), [
        "build",
        "--output",
        "data.gpkg",
      ])
    ).stderr,
    /would replace the data file/,
  );
});

test("inspect names a truncated package", async (t) => {
  const directory = await createDataProject(t);
  truncateSync((await buildAndInspect(directory)).packagePath, 500);
  assert.match(
    (await runFieldpeg(directory, ["inspect", "map.zip"])).stderr,
    /^fieldpeg: map\.zip: .+\n$/,
  );
});

test("printed names carry no terminal control codes", async (t) => {
  const directory = await createDataProject(t, {
    settings: { name: CONTROL_TEXT },
  });
  await buildAndInspect(directory);
  assert.match(
    (await runFieldpeg(directory, ["inspect", "map.zip"])).stdout,
    /^Name: abcd\n/,
  );
});

test("printed JSON escapes terminal control codes and keeps the text", async (t) => {
  const directory = await createDataProject(t, {
    tables: {
      notes: { columns: { text: "TEXT" }, rows: [{ text: CONTROL_TEXT }] },
    },
  });
  await buildAndInspect(directory);
  const { stdout } = await runFieldpeg(directory, [
    "inspect",
    "map.zip",
    "--layer",
    "notes",
  ]);
  assert.doesNotMatch(stdout, CONTROL_PATTERN);
  assert.equal(JSON.parse(stdout).properties.text, CONTROL_TEXT);
});
