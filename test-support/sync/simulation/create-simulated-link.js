import { ApiError } from "@fieldpeg/common/api/api-error.js";

/** What the network can do to one request. "delay" times out and arrives later; "pause" holds the reply. */
export const NETWORK_OUTCOMES = [
  "deliver",
  "loseRequest",
  "loseReply",
  "delay",
  "duplicate",
  "pause",
];

const copyJson = (value) => JSON.parse(JSON.stringify(value));

/** One client's connection. Its run advances one request at a time, so that other steps can interleave. */
export function createSimulatedLink({ server, user }) {
  const lateRequests = [];
  let openRequest = null;
  let isRunning = false;
  let runFailure = null;
  let onBlocked = () => {};

  const sendToServer = async ({ method, body }) =>
    copyJson(await server.handlers[method](user, copyJson(body)));

  function createMethod(method) {
    return (body) =>
      new Promise((resolve, reject) => {
        openRequest = { method, body, resolve, reject };
        onBlocked();
      });
  }

  /** Calls `resume`, and resolves when the run has sent its next request or ended. */
  async function runUntilBlocked(resume) {
    await new Promise((resolve) => {
      onBlocked = resolve;
      resume();
    });
    if (runFailure) throw runFailure;
  }

  async function advanceRun(outcome) {
    const request = openRequest;
    if (
      ["delay", "duplicate"].includes(outcome) &&
      request.method === "pushItems"
    )
      lateRequests.push(request);
    if (!["loseRequest", "delay"].includes(outcome))
      request.response ??= await sendToServer(request);
    if (outcome === "pause") return;
    openRequest = null;
    await runUntilBlocked(() => {
      if (["deliver", "duplicate"].includes(outcome))
        request.resolve(request.response);
      else
        request.reject(
          new ApiError({
            code: "unreachable",
            message: outcome,
            isTimeout: outcome === "delay",
          }),
        );
    });
  }

  function startRun(run) {
    isRunning = true;
    return runUntilBlocked(async () => {
      await run().catch((error) => {
        runFailure = error;
      });
      isRunning = false;
      onBlocked();
    });
  }

  return {
    apiClient: Object.fromEntries(
      Object.keys(server.handlers).map((method) => [
        method,
        createMethod(method),
      ]),
    ),
    /** Starts `run` unless one is paused. Requests beyond `outcomes` are delivered. */
    async continueRun(run, outcomes = []) {
      if (!isRunning) await startRun(run);
      for (let index = 0; isRunning; index += 1) {
        await advanceRun(outcomes[index] ?? "deliver");
        if (outcomes[index] === "pause") return;
      }
    },
    async abortRun() {
      while (isRunning) await advanceRun("delay");
    },
    async deliverLateRequests() {
      for (const request of lateRequests.splice(0).reverse())
        await sendToServer(request);
    },
  };
}
