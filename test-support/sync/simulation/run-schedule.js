import assert from "node:assert/strict";
import fc from "fast-check";
import { createSimulatedDevice } from "./create-simulated-device.js";
import { NETWORK_OUTCOMES } from "./create-simulated-link.js";
import { createSimulatedOffice } from "./create-simulated-office.js";
import { createSimulatedServer } from "./create-simulated-server.js";

const DEVICE_NAMES = ["ann", "ben", "cem"];
const ACTION_WEIGHTS = {
  sync: 8,
  edit: 6,
  toggleForm: 3,
  resolve: 3,
  kill: 2,
  deliverLate: 2,
  create: 1,
  delete: 1,
  discard: 1,
};

/** Generates schedules for three devices and an office. */
export const SCHEDULES = fc.array(
  fc.record({
    clientIndex: fc.nat(DEVICE_NAMES.length),
    action: fc.oneof(
      ...Object.entries(ACTION_WEIGHTS).map(([action, weight]) => ({
        arbitrary: fc.constant(action),
        weight,
      })),
    ),
    index: fc.nat(5),
    fieldName: fc.constantFrom("remark", "name"),
    isInvalid: fc.nat(9).map((number) => number === 9),
    resolution: fc.constantFrom("mine", "server", "merge"),
    outcomes: fc.array(
      fc.oneof(fc.constant("deliver"), fc.constantFrom(...NETWORK_OUTCOMES)),
      { maxLength: 5 },
    ),
    clockMs: fc.integer({ min: 0, max: 8e15 }),
  }),
  { minLength: 1, maxLength: 60, size: "max" },
);

/**
 * Runs one schedule, lets every client finish its work, and asserts the invariants.
 *
 * @returns {Promise<object[]>} The server's history, without ids and times.
 */
export async function runSchedule(steps) {
  const server = createSimulatedServer();
  let valueCount = 0;
  let clockMs = 0;
  const createValue = () => `MH-${(valueCount += 1)}`;
  const office = await createSimulatedOffice({ server, createValue });
  try {
    const devices = [];
    for (const username of DEVICE_NAMES) {
      devices.push(
        await createSimulatedDevice({
          server,
          username,
          createValue,
          getNow: () => clockMs,
        }),
      );
      await devices.at(-1).runStep({ action: "sync" });
    }
    const clients = [...devices, office];

    for (const step of steps) {
      clockMs = step.clockMs;
      await clients[step.clientIndex].runStep(step);
      clients[step.clientIndex].checkInvariants();
    }

    for (const client of clients) await client.stopFaults();
    for (const client of clients) await client.settleWork();
    for (const device of devices) await device.runStep({ action: "sync" });
    for (const client of clients) {
      client.checkInvariants();
      assert.deepEqual(
        client.getState(),
        server.getState(),
        "invariant 6: every replica must equal the server",
      );
    }
    return server.history.map(({ result, deleted, attributes }) => [
      result.author,
      result.serverVersion,
      deleted,
      attributes,
    ]);
  } finally {
    office.close();
  }
}
