import closeWithGrace from "close-with-grace";
import { readConfiguration } from "./lib/read-configuration.js";
import { startServer } from "./lib/start-server.js";

const DRAIN_TIMEOUT_MS = 25_000;

try {
  const { log, close } = await startServer(readConfiguration(process.env));
  closeWithGrace(
    { delay: DRAIN_TIMEOUT_MS, logger: log },
    async ({ signal, err }) => {
      if (err) log.error({ err }, "uncaught error");
      log.info({ signal }, "draining requests");
      await close();
    },
  );
} catch (error) {
  console.error(`The Fieldpeg server cannot start. ${error.message}`);
  process.exit(1);
}
