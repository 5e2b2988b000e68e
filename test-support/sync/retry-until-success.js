import { setTimeout } from "node:timers/promises";

const TIMEOUT_MS = 120_000;

/** Repeats `operation` until it does not throw, and resolves with its result. */
export async function retryUntilSuccess(operation, { intervalMs = 100 } = {}) {
  const deadline = Date.now() + TIMEOUT_MS;
  for (;;) {
    try {
      return await operation();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await setTimeout(intervalMs);
    }
  }
}
