import { test as baseTest } from "@playwright/test";

import { createFieldWorker } from "./create-field-worker.js";

/** Playwright's `test`, with a `fieldWorker`. An uncaught error in the page fails the test. */
export const test = baseTest.extend({
  async fieldWorker({ page }, provide) {
    const pageErrors = [];
    page.on("pageerror", (error) => pageErrors.push(error));
    await provide(await createFieldWorker(page));
    baseTest.expect(pageErrors).toEqual([]);
  },
});
