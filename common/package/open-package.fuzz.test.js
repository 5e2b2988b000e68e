import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import fc from "fast-check";
import { openPackageBytes } from "../../test-support/package/open-package-bytes.js";
import { readWholePackage } from "../../test-support/package/read-whole-package.js";
import { PackageError } from "./package-error.js";

const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 1000);
const fixtureBytes = readFileSync(
  new URL("../../test-support/fixtures/package-v1.zip", import.meta.url),
);

const mutationArbitrary = fc.record({
  offset: fc.noBias(fc.nat(fixtureBytes.length - 4)),
  patch: fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 4 }),
    // Digits keep JSON valid, and so reach the code behind its parser.
    fc.integer({ min: 0x30, max: 0x39 }).map((code) => Uint8Array.of(code)),
    fc.constantFrom(new Uint8Array(4), new Uint8Array(4).fill(0xff)),
  ),
});

test("reads a mutated package to the end or throws a PackageError", () => {
  let refusalCount = 0;
  fc.assert(
    fc.property(
      fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }),
      (mutations) => {
        const bytes = new Uint8Array(fixtureBytes);
        for (const { offset, patch } of mutations) bytes.set(patch, offset);
        try {
          readWholePackage(openPackageBytes(bytes).reader);
        } catch (error) {
          if (!(error instanceof PackageError)) throw error;
          refusalCount += 1;
        }
      },
    ),
    { seed: 1, numRuns: RUN_COUNT },
  );
  assert.ok(refusalCount > 0);
});
