import assert from "node:assert/strict";
import { test } from "node:test";
import { readConfiguration } from "./read-configuration.js";

const DATABASE_URL = "postgres://fieldpeg:secret@127.0.0.1/fieldpeg";

test("by default the server listens on loopback, trusts no proxy and stores files", () => {
  const { host, trustProxy, s3 } = readConfiguration({
    DATABASE_URL,
    TRUST_PROXY: "",
  });
  assert.deepEqual([host, trustProxy, s3], ["127.0.0.1", false, null]);
});

for (const [name, environment] of Object.entries({
  DATABASE_URL: {},
  PORT: { DATABASE_URL, PORT: "https" },
  TLS_KEY_FILE: { DATABASE_URL, TLS_CERT_FILE: "server.crt" },
  S3_ENDPOINT: { DATABASE_URL, S3_BUCKET: "maps" },
  TRUST_PROXY: { DATABASE_URL, TRUST_PROXY: "yes" },
})) {
  test(`a missing or invalid ${name} is named`, () => {
    assert.throws(() => readConfiguration(environment), new RegExp(name));
  });
}

test("TRUST_PROXY=true trusts only the nearest hop", () => {
  const { trustProxy } = readConfiguration({
    DATABASE_URL,
    TRUST_PROXY: "true",
  });
  assert.deepEqual(
    [trustProxy("127.0.0.1", 0), trustProxy("127.0.0.2", 1)],
    [true, false],
  );
});
