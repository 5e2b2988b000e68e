import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { HttpError } from "@fieldpeg/backend/lib/http-error.js";
import { ERROR_CODES } from "@fieldpeg/common/api/error-codes.js";

const CODES_BY_STATUS = {
  401: ERROR_CODES.unauthorized,
  403: ERROR_CODES.forbidden,
  409: ERROR_CODES.conflict,
  429: ERROR_CODES.rateLimited,
};

const FAULT_SCHEMA = {
  type: "object",
  required: ["route"],
  properties: {
    route: { type: "string" },
    status: { type: "integer", minimum: 400, maximum: 599 },
    delayMs: { type: "integer", minimum: 0 },
    dropsReply: { type: "boolean" },
    skipCount: { type: "integer", minimum: 0 },
    count: { type: "integer", minimum: 1 },
  },
};

/**
 * @typedef {object} Fault
 * @property {string} route Such as "POST /sync" or "GET /projects/{id}/package".
 * @property {number} [status] Refuses the request. On POST /sync, 409 instead lets a
 *   colleague revise each pushed record first, so that its item conflicts.
 * @property {number} [delayMs]
 * @property {boolean} [dropsReply] Handles the request, then closes the connection.
 * @property {number} [skipCount] Requests to let through first.
 * @property {number} [count] Requests to affect. Absent: all.
 */

/**
 * Adds a request log and per-route faults, also settable by POST and DELETE /dev/faults.
 *
 * @param {import("fastify").FastifyInstance} app
 * @param {{ repository: object, colleague: object }} options
 */
export function addFaultInjection(app, { repository, colleague }) {
  const faultsByRoute = new Map();
  const requests = [];

  /** @param {Fault} fault */
  function setFault(fault) {
    faultsByRoute.set(normalizeRoute(fault.route), {
      ...fault,
      requestCount: 0,
    });
  }

  function takeFault(request) {
    const fault = faultsByRoute.get(
      normalizeRoute(`${request.method} ${request.routeOptions.url}`),
    );
    if (!fault) return null;
    const { skipCount = 0, count = Infinity, requestCount } = fault;
    fault.requestCount += 1;
    return requestCount >= skipCount && requestCount < skipCount + count
      ? fault
      : null;
  }

  app.decorateRequest("fault", null);
  app.addHook("onRequest", async (request) => {
    if (request.method !== "OPTIONS")
      requests.push(`${request.method} ${request.url.split("?")[0]}`);
  });
  app.addHook("preHandler", async (request) => {
    request.fault = takeFault(request);
    const { delayMs, status } = request.fault ?? {};
    if (delayMs) await setTimeout(delayMs, undefined, { ref: false });
    if (status === 409 && request.routeOptions.url === "/sync") {
      await reviseRecords({
        repository,
        author: colleague,
        body: request.body,
      });
    } else if (status) {
      throw new HttpError(
        status,
        CODES_BY_STATUS[status] ?? ERROR_CODES.serverError,
        `The server responded with HTTP ${status}`,
      );
    }
  });
  app.addHook("onSend", async (request) => {
    if (request.fault?.dropsReply) request.raw.socket.destroy();
  });

  app.post(
    "/dev/faults",
    { schema: { hide: true, body: FAULT_SCHEMA } },
    async (request) => {
      setFault(request.body);
      return { ok: true };
    },
  );
  app.delete("/dev/faults", { schema: { hide: true } }, async () => {
    faultsByRoute.clear();
    return { ok: true };
  });

  return {
    setFault,
    clearFaults: () => faultsByRoute.clear(),
    listRequests: () => [...requests],
  };
}

function normalizeRoute(route) {
  return route.replace(/:\w+|\{\w+\}/g, "*");
}

function reviseRecords({
  repository,
  author,
  body: { projectId, features, notes },
}) {
  return repository.runSyncTransaction(projectId, async (log) => {
    const records = await log.listRecords(
      [...features, ...notes].map(({ id }) => id),
    );
    const revisions = records.map((record, index) => ({
      ...record,
      version: record.version + 1,
      sequence: log.head.sequence + index + 1,
      revisionId: randomUUID(),
      mutationId: randomUUID(),
      author: author.username,
      contentBytes: JSON.stringify(record.content).length,
    }));
    if (revisions.length > 0)
      await log.appendRevisions({
        revisions,
        authorId: author.id,
        deviceId: "fault",
      });
  });
}
