import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { AwsClient } from "aws4fetch";
import { findFreePorts } from "./find-free-ports.js";
import { retryUntilSuccess } from "./retry-until-success.js";

const PORT_FLAGS = ["master", "volume", "filer", "s3"].flatMap((service) => [
  `-${service}.port`,
  `-${service}.port.grpc`,
]);

/** Starts SeaweedFS on loopback with one bucket that needs signed requests. `weed` must be on PATH. */
export async function startSeaweedfs() {
  const directory = await mkdtemp(path.join(tmpdir(), "fieldpeg-seaweedfs-"));
  const ports = await findFreePorts(PORT_FLAGS.length);
  const s3 = {
    endpoint: `http://127.0.0.1:${ports[PORT_FLAGS.indexOf("-s3.port")]}`,
    bucket: "fieldpeg",
    region: "us-east-1",
    accessKeyId: "test-key",
    secretAccessKey: "test-secret",
  };
  const identity = {
    name: "test",
    credentials: [{ accessKey: s3.accessKeyId, secretKey: s3.secretAccessKey }],
    actions: ["Admin"],
  };
  await writeFile(
    path.join(directory, "s3.json"),
    JSON.stringify({ identities: [identity] }),
  );

  const flags = [
    "-ip=127.0.0.1",
    "-ip.bind=127.0.0.1",
    "-dir=.",
    "-master.volumeSizeLimitMB=64",
    "-volume.max=32",
    "-s3",
    "-s3.config=s3.json",
    "-s3.port.iceberg=0",
    "-master.telemetry=false",
  ];
  const portFlags = PORT_FLAGS.map((flag, index) => `${flag}=${ports[index]}`);
  const child = spawn("weed", ["server", ...flags, ...portFlags], {
    cwd: directory,
    stdio: "ignore",
  });
  await once(child, "spawn").catch(() => {
    throw new Error(
      "weed is not on PATH. Install the conda-forge package seaweedfs.",
    );
  });
  const exit = once(child, "close");

  async function stopServer() {
    child.kill("SIGKILL");
    await exit;
    await rm(directory, { recursive: true, force: true });
  }

  // The server answers requests before it can store anything.
  const client = new AwsClient({ ...s3, service: "s3", retries: 0 });
  await retryUntilSuccess(async () => {
    await client.fetch(`${s3.endpoint}/${s3.bucket}`, { method: "PUT" });
    assert.equal(
      (
        await client.fetch(`${s3.endpoint}/${s3.bucket}/ready`, {
          method: "PUT",
          body: "ready",
        })
      ).status,
      200,
    );
  }).catch(async (error) => {
    await stopServer();
    throw error;
  });
  return { s3, close: stopServer };
}
