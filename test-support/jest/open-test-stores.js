import { TEST_LOGINS } from "../../dev/test-logins.js";
import { openAppStores } from "../../src/stores/open-app-stores.js";
import { registerCleanup } from "./start-test-server.js";

/** Starts the app's stores on `device`, with no screens. */
export async function openTestStores(device) {
  const app = await openAppStores(device.services);
  const getProjectsStore = () => app.sessionStore.getState().projectsStore;
  registerCleanup(() => getProjectsStore()?.closeAll());
  return {
    ...app,
    getProjectsStore,
    getWorkspace: () => getProjectsStore().getState().workspace,
  };
}

/** Starts the stores and signs in as the worker. */
export async function openSignedInStores(device) {
  const stores = await openTestStores(device);
  await stores.sessionStore.signIn({
    mode: "cloud",
    baseUrl: device.services.cloudUrl,
    ...TEST_LOGINS.worker,
  });
  return stores;
}

/** Downloads the newest version of the server's project. Resolves with its id. */
export async function downloadTestProject(projectsStore) {
  await projectsStore.refreshProjects();
  const [remote] = projectsStore.getState().remoteProjects;
  await projectsStore.downloadProject(remote);
  return remote.id;
}

/** Starts the stores, signs in, and downloads and opens the server's project. */
export async function openStoresWithProject(device) {
  const stores = await openSignedInStores(device);
  const projectsStore = stores.getProjectsStore();
  await projectsStore.openProject(await downloadTestProject(projectsStore));
  return stores;
}
