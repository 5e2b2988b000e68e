// Runs the simulation under the source mutation that the first argument names.

import { register } from "node:module";
import fc from "fast-check";

register("./source-mutations.js", import.meta.url, { data: process.argv[2] });
const { runSchedule, SCHEDULES } = await import("./run-schedule.js");

await fc.assert(
  fc.asyncProperty(SCHEDULES, async (steps) => {
    await runSchedule(steps);
  }),
  { seed: 1, numRuns: 5_000, endOnFailure: true },
);
