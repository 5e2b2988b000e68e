import { defineConfig } from "@playwright/test";
import getPort from "get-port";

import { findChromium } from "../test-support/find-chromium.js";

// Workers load this file again, and inherit the port from the environment.
process.env.PREVIEW_PORT ??= String(await getPort());
const baseURL = `http://localhost:${process.env.PREVIEW_PORT}`;

export default defineConfig({
  outputDir: "../test-results",
  reporter: "list",
  fullyParallel: true,
  workers: 2,
  // Gesture recognition depends on event timing, which a busy machine can disturb. A retry is reported as flaky.
  retries: 1,
  // The first test also waits for Metro's cold bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    actionTimeout: 30_000,
    hasTouch: true,
    viewport: { width: 390, height: 844 },
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --localhost --port ${process.env.PREVIEW_PORT}`,
    cwd: "..",
    url: `${baseURL}/status`,
    timeout: 120_000,
    gracefulShutdown: { signal: "SIGTERM", timeout: 5000 },
  },
});
