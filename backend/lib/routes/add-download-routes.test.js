import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { createContractTest } from "../../../test-support/sync/create-contract-test.js";
import { createManifest } from "../../../test-support/sync/test-project.js";

const testContract = await createContractTest();

function downloadPackage({ worker, projectId }, headers) {
  return worker.request(`GET /projects/${projectId}/package`, { headers });
}

testContract(
  "the project list describes the current package",
  async ({ worker, projectId, firstPackage: { content } }) => {
    const { name, crs, bbox } = createManifest();
    assert.deepEqual(await worker.apiClient.listProjects(), [
      {
        id: projectId,
        name,
        version: 1,
        bytes: content.length,
        crs,
        bbox,
        sha256: hash("sha256", content),
        md5: hash("md5", content),
      },
    ]);
  },
);

testContract(
  "a worker without assignments has no projects",
  async ({ unassigned }) => {
    assert.deepEqual(await unassigned.apiClient.listProjects(), []);
  },
);

testContract(
  "an editor lists only the own organization's projects",
  async ({ editor, projectId }) => {
    assert.deepEqual(
      (await editor.apiClient.listProjects()).map(({ id }) => id),
      [projectId],
    );
  },
);

testContract(
  "a package is sent uncompressed with its SHA-256 as a strong ETag",
  async (organization) => {
    const { headers, body } = await downloadPackage(organization, {
      "Accept-Encoding": "gzip",
    });
    assert.deepEqual(body, organization.firstPackage.content);
    assert.equal(headers.get("etag"), `"${organization.firstPackage.sha256}"`);
    assert.equal(headers.get("content-encoding"), null);
  },
);

testContract(
  "a range request returns those bytes",
  async ({ worker, projectId, firstPackage: { sha256, content } }) => {
    const bytes = await worker.apiClient.getPackageRange({
      projectId,
      sha256,
      offset: 100,
      length: 50,
    });
    assert.deepEqual(Buffer.from(bytes), content.subarray(100, 150));
  },
);

testContract("a range beyond the end gets 416", async (organization) => {
  const { status, headers } = await downloadPackage(organization, {
    Range: "bytes=5000-",
  });
  assert.deepEqual(
    [status, headers.get("content-range")],
    [416, "bytes */4096"],
  );
});

testContract(
  "a republish in the middle of a download fails If-Match",
  async ({ worker, projectId, firstPackage, publishPackage }) => {
    await publishPackage(createManifest());
    await assert.rejects(
      worker.apiClient.getPackageRange({
        projectId,
        sha256: firstPackage.sha256,
        offset: 0,
        length: 1000,
      }),
      {
        code: "packageChanged",
      },
    );
  },
);

testContract(
  "an outdated If-Range returns the whole package",
  async (organization) => {
    const { status } = await downloadPackage(organization, {
      Range: "bytes=0-9",
      "If-Range": '"other"',
    });
    assert.equal(status, 200);
  },
);

testContract(
  "the segments cover the package",
  async ({ worker, projectId, firstPackage: { sha256 } }) => {
    assert.deepEqual(await worker.apiClient.getPackageSegments({ projectId }), {
      sha256,
      segments: [{ offset: 0, length: 4096, sha256 }],
    });
  },
);
