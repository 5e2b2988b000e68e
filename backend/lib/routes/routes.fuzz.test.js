import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import fc from "fast-check";
import {
  createTestOrganization,
  sendRequest,
} from "../../../test-support/sync/create-test-organization.js";
import { generateDamagedJson } from "../../../test-support/sync/generate-damaged-json.js";
import {
  createUploadBody,
  listRouteCalls,
} from "../../../test-support/sync/list-route-calls.js";
import { startTestBackend } from "../../../test-support/sync/start-test-backend.js";

const FUZZ_OPTIONS = {
  seed: 1,
  numRuns: Number(process.env.FUZZ_RUNS ?? 100),
  endOnFailure: true,
};

const backend = await startTestBackend();
after(backend.close);
const organization = await createTestOrganization(backend);
const calls = await listRouteCalls(organization);

async function checkResponse(options) {
  const { status, body } = await sendRequest({
    url: backend.url,
    token: organization.admin.token,
    ...options,
  });
  assert.ok(status < 500, `HTTP ${status}`);
  if (status >= 400) assert.ok(body.error.code && body.error.message);
}

/** Gives the items new ids, so that each input is validated and written, not replayed. */
function renewItemIds(body) {
  const { features, notes } = calls["POST /sync"].json;
  const ids = [...features, ...notes].flatMap(({ id, mutationId }) => [
    id,
    mutationId,
  ]);
  return JSON.parse(JSON.stringify(body), (key, value) =>
    ids.includes(value) ? randomUUID() : value,
  );
}

for (const [pattern, { route, json, fields }] of Object.entries(calls)) {
  if (!json && !fields) continue;
  test(`a damaged body of ${pattern} gets a result or a clear error`, async () => {
    const sendBody = (body) =>
      checkResponse(
        json
          ? { route, json: renewItemIds(body) }
          : { route, body: createUploadBody({ ...body }) },
      );
    await fc.assert(
      fc.asyncProperty(generateDamagedJson(json ?? fields), sendBody),
      FUZZ_OPTIONS,
    );
  });
}

test("damaged multipart bytes get a result or a clear error", async () => {
  const encoded = new Response(calls["POST /media"].body);
  const headers = { "Content-Type": encoded.headers.get("content-type") };
  const bytes = Buffer.from(await encoded.arrayBuffer());
  const property = fc.asyncProperty(
    fc.nat(bytes.length),
    fc.nat(bytes.length),
    fc.uint8Array({ maxLength: 4 }),
    (start, length, inserted) =>
      checkResponse({
        route: "POST /media",
        headers,
        body: Buffer.concat([
          bytes.subarray(0, start),
          inserted,
          bytes.subarray(start + length),
        ]),
      }),
  );
  await fc.assert(property, FUZZ_OPTIONS);
});

test("any path parameter, query value or Range gets a result or a clear error", async () => {
  const projectPath = `/projects/${organization.projectId}`;
  const text = fc
    .oneof(
      fc.string({ unit: "binary" }),
      fc.double().map(String),
      fc.stringMatching(/^\d*-\d*(,\d+-)?$/),
    )
    .map(encodeURIComponent);
  const createCall = fc.constantFrom(
    (value) => ({ route: `GET /projects/${value}/status` }),
    (value) => ({ route: `GET ${projectPath}/media/${value}` }),
    (value) => ({ route: `PUT ${projectPath}/assignments/${value}` }),
    (value) => ({ route: `GET ${projectPath}/changes?cursor=${value}` }),
    (value) => ({ route: `GET ${projectPath}/changes?limit=${value}` }),
    (value) => ({
      route: `GET ${projectPath}/package`,
      headers: { Range: `bytes=${value}` },
    }),
  );
  await fc.assert(
    fc.asyncProperty(createCall, text, (create, value) =>
      checkResponse(create(value)),
    ),
    FUZZ_OPTIONS,
  );
});
