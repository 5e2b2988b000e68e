// Builds every dataset and project in a directory of samples, and compares each
// package with GDAL's and QGIS's readings in that directory's expected.json.

import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { isDeepStrictEqual } from "node:util";

import { checkDataset } from "./samples/check-dataset.js";
import { checkProject } from "./samples/check-project.js";

async function runCheck(check, options) {
  const mismatches = [];
  let comparisonCount = 0;
  function compareValues(
    subject,
    actual,
    expected,
    isMatch = isDeepStrictEqual(actual, expected),
  ) {
    comparisonCount += 1;
    if (!isMatch)
      mismatches.push(
        `${subject}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`,
      );
  }

  const workingDirectory = mkdtempSync(
    path.join(tmpdir(), "fieldpeg-samples-"),
  );
  try {
    await check({ ...options, workingDirectory, compareValues });
  } catch (error) {
    mismatches.push(error.stack);
  } finally {
    rmSync(workingDirectory, { recursive: true });
  }
  return { mismatches, comparisonCount };
}

if (process.argv.length !== 3) {
  console.error("Usage: npm run test:samples -- DIRECTORY");
  process.exit(2);
}
const sampleDirectory = path.resolve(
  process.env.INIT_CWD ?? "",
  process.argv[2],
);
const { datasets = {}, projects = {} } = JSON.parse(
  readFileSync(path.join(sampleDirectory, "expected.json"), "utf8"),
);

const results = [];
for (const [samples, check] of [
  [datasets, checkDataset],
  [projects, checkProject],
]) {
  for (const [name, expected] of Object.entries(samples)) {
    const result = await runCheck(check, {
      sourcePath: path.join(sampleDirectory, name),
      expected,
    });
    console.log(
      `${result.mismatches.length === 0 ? "ok    " : "FAILED"} ${name} (${result.comparisonCount} comparisons)`,
    );
    for (const mismatch of result.mismatches)
      console.log(`         ${mismatch}`);
    results.push(result);
  }
}
const passCount = results.filter(
  ({ mismatches }) => mismatches.length === 0,
).length;
const comparisonCount = results.reduce(
  (sum, result) => sum + result.comparisonCount,
  0,
);
console.log(
  `${passCount} of ${results.length} samples match, in ${comparisonCount} comparisons.`,
);
process.exitCode = passCount > 0 && passCount === results.length ? 0 : 1;
