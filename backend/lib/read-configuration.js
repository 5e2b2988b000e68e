import path from "node:path";
import { envSchema } from "env-schema";

const DAY_MS = 24 * 60 * 60_000;
const STRING = { type: "string" };
const TLS_NAMES = ["TLS_CERT_FILE", "TLS_KEY_FILE"];
const S3_NAMES = [
  "S3_ENDPOINT",
  "S3_BUCKET",
  "S3_ACCESS_KEY_ID",
  "S3_SECRET_ACCESS_KEY",
];

const ENVIRONMENT_SCHEMA = {
  type: "object",
  required: ["DATABASE_URL"],
  properties: {
    DATABASE_URL: { ...STRING, pattern: "^postgres(ql)?://" },
    HOST: { ...STRING, default: "127.0.0.1" },
    PORT: { type: "integer", minimum: 0, maximum: 65_535, default: 8080 },
    DATA_DIRECTORY: { ...STRING, default: "data" },
    TLS_CERT_FILE: STRING,
    TLS_KEY_FILE: STRING,
    TRUST_PROXY: {
      ...STRING,
      pattern: "^(true|false|[\\da-fA-F.:/, ]+)$",
      default: "false",
    },
    S3_ENDPOINT: { ...STRING, pattern: "^https?://" },
    S3_BUCKET: STRING,
    S3_REGION: { ...STRING, default: "us-east-1" },
    S3_ACCESS_KEY_ID: STRING,
    S3_SECRET_ACCESS_KEY: STRING,
    GRACE_PERIOD_DAYS: { type: "number", minimum: 1, default: 30 },
    LOG_LEVEL: {
      ...STRING,
      enum: ["error", "warn", "info", "debug"],
      default: "info",
    },
  },
  // Each group is set as a whole or not at all.
  dependencies: Object.fromEntries(
    [TLS_NAMES, S3_NAMES].flatMap((names) =>
      names.map((name) => [name, names.filter((other) => other !== name)]),
    ),
  ),
};

/**
 * Reads the server's settings. An empty variable counts as unset.
 *
 * @param {Record<string, string | undefined>} environment
 * @throws An error that names each invalid variable, and no value.
 */
export function readConfiguration(environment) {
  const data = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const values = envSchema({ schema: ENVIRONMENT_SCHEMA, data, env: false });
  return {
    databaseUrl: values.DATABASE_URL,
    host: values.HOST,
    port: values.PORT,
    dataDirectory: path.resolve(values.DATA_DIRECTORY),
    tls: values.TLS_CERT_FILE
      ? { certFile: values.TLS_CERT_FILE, keyFile: values.TLS_KEY_FILE }
      : null,
    trustProxy: parseTrustProxy(values.TRUST_PROXY),
    s3: values.S3_BUCKET
      ? {
          endpoint: values.S3_ENDPOINT,
          bucket: values.S3_BUCKET,
          region: values.S3_REGION,
          accessKeyId: values.S3_ACCESS_KEY_ID,
          secretAccessKey: values.S3_SECRET_ACCESS_KEY,
        }
      : null,
    gracePeriodMs: values.GRACE_PERIOD_DAYS * DAY_MS,
    logLevel: values.LOG_LEVEL,
  };
}

// "true" means one proxy. Trusting every hop would let a client choose the
// address that the login limit counts.
function parseTrustProxy(text) {
  if (text === "false") return false;
  const proxyCount = text === "true" ? 1 : Number(text);
  return Number.isInteger(proxyCount)
    ? (address, hopIndex) => hopIndex < proxyCount
    : text;
}
