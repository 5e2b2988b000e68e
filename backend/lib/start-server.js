import { readFile } from "node:fs/promises";
import { createSecureContext } from "node:tls";
import { collectGarbage } from "./blob-storage/collect-garbage.js";
import { openBlobStorage } from "./blob-storage/open-blob-storage.js";
import { createApp } from "./create-app.js";
import { openRepository } from "./database/open-repository.js";
import { getLoggableError } from "./handle-error.js";

const GARBAGE_COLLECTION_INTERVAL_MS = 6 * 60 * 60_000;

/**
 * Checks each configured resource, migrates the database and listens.
 *
 * @param {ReturnType<import("./read-configuration.js").readConfiguration>} configuration
 * @returns {Promise<{ log: object, close: () => Promise<void> }>} `close` drains requests first.
 * @throws An error that names the setting at fault.
 */
export async function startServer(configuration) {
  const { host, port, tls, s3, trustProxy, logLevel, gracePeriodMs } =
    configuration;
  const https =
    tls &&
    (await readCertificate(tls).catch(
      rethrowForSetting("TLS_CERT_FILE or TLS_KEY_FILE"),
    ));
  const storage = await openBlobStorage(configuration).catch(
    rethrowForSetting(s3 ? "DATA_DIRECTORY or S3_*" : "DATA_DIRECTORY"),
  );
  const repository = await openRepository(configuration).catch(
    rethrowForSetting("DATABASE_URL"),
  );
  const app = createApp({
    repository,
    ...storage,
    serverOptions: { https, trustProxy, logger: { level: logLevel } },
  });
  await app.listen({ host, port }).catch(rethrowForSetting("HOST or PORT"));
  if (!tls && !trustProxy) {
    app.log.warn(
      "Serving plain http. Devices need https: set TLS_CERT_FILE and TLS_KEY_FILE, or TRUST_PROXY behind a proxy.",
    );
  }

  async function runGarbageCollection() {
    try {
      app.log.info(
        await collectGarbage({ repository, ...storage, gracePeriodMs }),
        "garbage collected",
      );
    } catch (error) {
      app.log.error(
        { error: getLoggableError(error) },
        "garbage collection failed",
      );
    }
  }
  let collection = runGarbageCollection();
  const timer = setInterval(() => {
    collection = collection.then(runGarbageCollection);
  }, GARBAGE_COLLECTION_INTERVAL_MS);

  return {
    log: app.log,
    async close() {
      clearInterval(timer);
      await app.close();
      await collection;
      await repository.close();
    },
  };
}

async function readCertificate({ certFile, keyFile }) {
  const certificate = {
    cert: await readFile(certFile),
    key: await readFile(keyFile),
  };
  // Throws unless the two files are a matching pair.
  createSecureContext(certificate);
  return certificate;
}

function rethrowForSetting(settingName) {
  return (error) => {
    const { message, code } = getLoggableError(error);
    throw new Error(`${settingName} is not usable: ${message || code}`);
  };
}
