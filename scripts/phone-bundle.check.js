import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, before, test } from "node:test";

import { runExpo } from "./lib/run-expo.js";

const HERMES_MAGIC = "c61fbc03c103191f";
const FORBIDDEN_SOURCE_PATTERN =
  /^\/?(dev|backend|cli|test-support|benchmarks)\/|node_modules\/(react-native-web|@fieldpeg\/(?!common))/;

// The Hermes compiler has no build for Linux on Arm.
const hasHermesCompiler =
  process.platform !== "linux" || process.arch === "x64";
const outputDirectory = mkdtempSync(path.join(tmpdir(), "fieldpeg-export-"));

before(() => {
  const flags = [
    "--platform",
    "android",
    "--platform",
    "ios",
    "--source-maps",
    "--output-dir",
    outputDirectory,
  ];
  return runExpo([
    "export",
    ...flags,
    ...(hasHermesCompiler ? [] : ["--no-bytecode"]),
  ]);
});
after(() => rmSync(outputDirectory, { recursive: true }));

function readBundleFile(platform, suffix = "") {
  const metadata = JSON.parse(
    readFileSync(path.join(outputDirectory, "metadata.json")),
  );
  return readFileSync(
    path.join(outputDirectory, metadata.fileMetadata[platform].bundle + suffix),
  );
}

for (const platform of ["android", "ios"]) {
  test(
    `the production entry exports Hermes bytecode for ${platform}`,
    { skip: !hasHermesCompiler },
    () => {
      assert.equal(
        readBundleFile(platform).toString("hex", 0, 8),
        HERMES_MAGIC,
      );
    },
  );

  test(`the ${platform} bundle holds the app and no development, server or browser code`, () => {
    const { sources } = JSON.parse(readBundleFile(platform, ".map"));
    assert.ok(sources.includes("/src/screens/map/MapScreen.js"));
    assert.deepEqual(
      sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
      [],
    );
  });
}
