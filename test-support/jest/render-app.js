import { render, screen } from "@testing-library/react-native";
import { getMockContext } from "expo-router/build/testing-library/mock-config.js";

import { App } from "../../src/App.js";
import { createDisk, createTestDevice } from "./create-test-device.js";
import { openStoresWithProject } from "./open-test-stores.js";
import { startTestServer } from "./start-test-server.js";

const routeContext = getMockContext("src/app");

beforeEach(() => {
  // Real sockets and timers update the screens, outside any act() scope.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Renders the whole app on `device`. */
export function renderApp(device) {
  render(<App services={device.services} routeContext={routeContext} />);
}

/** Starts a server and renders a fresh install. Takes the `project`, and the device's `conditions`. */
export async function renderFreshInstall({ project, conditions } = {}) {
  const server = await startTestServer(project);
  const device = createTestDevice({ serverUrl: server.url, conditions });
  renderApp(device);
  return { server, device };
}

/** Like `renderFreshInstall`, for a returning worker who lands on the map. `prepareWorkspace` adds earlier work. */
export async function renderMap({
  project,
  conditions,
  prepareWorkspace,
} = {}) {
  const server = await startTestServer(project);
  const device = createTestDevice({ serverUrl: server.url });
  const stores = await openStoresWithProject(device);
  await prepareWorkspace?.(stores.getWorkspace(), server);
  await stores.getProjectsStore().closeAll();

  device.conditions.setState({ ...conditions });
  renderApp(device);
  await screen.findByTestId("map");
  return { server, device };
}

/** Kills the app, so that it writes nothing more, and starts it again from `disk`. Returns the new device. */
export function restartApp(
  device,
  { disk = createDisk(device.disk), conditions } = {},
) {
  screen.unmount();
  const restartedDevice = createTestDevice({
    serverUrl: device.services.cloudUrl,
    disk,
    conditions,
  });
  renderApp(restartedDevice);
  return restartedDevice;
}
