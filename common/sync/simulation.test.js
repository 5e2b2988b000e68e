import assert from "node:assert/strict";
import { test } from "node:test";
import { execaNode } from "execa";
import fc from "fast-check";
import {
  runSchedule,
  SCHEDULES,
} from "../../test-support/sync/simulation/run-schedule.js";
import { SOURCE_MUTATIONS } from "../../test-support/sync/simulation/source-mutations.js";

const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const SCHEDULE_COUNT = Number(process.env.SIMULATION_RUNS ?? 200);
const MUTATED_SIMULATION_URL = new URL(
  "../../test-support/sync/simulation/run-mutated-simulation.js",
  import.meta.url,
);

test("invariants 1 to 8 hold for three devices and an office under network faults and kills", async () => {
  const property = fc.asyncProperty(SCHEDULES, async (steps) => {
    await runSchedule(steps);
  });
  await fc.assert(property, { seed: SEED, numRuns: SCHEDULE_COUNT });
});

test("invariant 16: stopped clocks give the same history as random ones", async () => {
  const property = fc.asyncProperty(SCHEDULES, async (steps) => {
    assert.deepEqual(
      await runSchedule(steps.map((step) => ({ ...step, clockMs: 0 }))),
      await runSchedule(steps),
    );
  });
  await fc.assert(property, {
    seed: SEED,
    numRuns: Math.ceil(SCHEDULE_COUNT / 20),
  });
});

for (const [name, { expectedFailure }] of Object.entries(SOURCE_MUTATIONS)) {
  test(`the simulation fails when ${name}`, async () => {
    await assert.rejects(execaNode(MUTATED_SIMULATION_URL, [name]), {
      stderr: expectedFailure,
    });
  });
}
