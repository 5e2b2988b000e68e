import { screen } from "@testing-library/react-native";

import { TEST_LOGINS } from "../../../dev/test-logins.js";
import { createTestDevice } from "../../../test-support/jest/create-test-device.js";
import {
  downloadTestProject,
  openSignedInStores,
  openStoresWithProject,
} from "../../../test-support/jest/open-test-stores.js";
import { renderMap } from "../../../test-support/jest/render-app.js";
import { startTestServer } from "../../../test-support/jest/start-test-server.js";
import {
  editFeature,
  enterText,
  pressButton,
  runSync,
  syncFromMap,
} from "../../../test-support/jest/user-actions.js";

/** Leaves the app on the Sync screen with a pending edit, after a 401 and a new sign-in. */
async function renewExpiredSession() {
  const app = await renderMap();
  await editFeature("P-1", { Remark: "Roots" });
  app.server.setFault({ route: "POST /sync", status: 401, count: 1 });
  expect(await syncFromMap()).toBe("failed");

  await pressButton("Sign in again");
  await enterText("Password", TEST_LOGINS.worker.password);
  await pressButton("Sign in");
  await screen.findByRole("button", { name: "Sync" });
  return app;
}

test("an expired sign-in keeps the work, and Sync asks to sign in again", async () => {
  const { server } = await renewExpiredSession();
  expect(await runSync()).toBe("ok");
  expect((await server.findFeature("P-1")).attributes.remark).toBe("Roots");
});

test("after a new sign-in, Sync no longer says that it has expired", async () => {
  await renewExpiredSession();
  expect(screen.queryByText(/sign-in has expired/)).toBeNull();
});

test("a download's 401 is cleared once the server accepts the token", async () => {
  const server = await startTestServer();
  const stores = await openSignedInStores(
    createTestDevice({ serverUrl: server.url }),
  );
  const projectsStore = stores.getProjectsStore();
  server.setFault({ route: "GET /projects/:projectId/package", status: 401 });
  await downloadTestProject(projectsStore);
  expect(projectsStore.getState().downloads.size).toBe(1);

  await projectsStore.refreshProjects();

  expect(projectsStore.getState().downloads.size).toBe(0);
});

test("a sign-in that returns another userId is refused while work is unsynced", async () => {
  const { url } = await startTestServer();
  const { sessionStore, getWorkspace } = await openStoresWithProject(
    createTestDevice({ serverUrl: url }),
  );
  const { draftStore } = getWorkspace();
  draftStore.startDraft({ type: "note", kind: "text", step: "form" });
  draftStore.setInputs({ text: "Gate locked" });
  await draftStore.saveDraft();

  await expect(
    sessionStore.signIn({
      mode: "cloud",
      baseUrl: url,
      ...TEST_LOGINS.colleague,
    }),
  ).rejects.toMatchObject({ code: "accountReplaced" });
});
