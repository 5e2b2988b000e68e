import { act, screen } from "@testing-library/react-native";

import { TEST_LOGINS } from "../../../dev/test-logins.js";
import {
  createDisk,
  createTestDevice,
  throwDiskFull,
} from "../../../test-support/jest/create-test-device.js";
import {
  renderApp,
  renderFreshInstall,
  renderMap,
  restartApp,
} from "../../../test-support/jest/render-app.js";
import {
  createLayer,
  createTestProject,
} from "../../../test-support/jest/test-project.js";
import {
  answerDialog,
  createTextNote,
  editFeature,
  enterText,
  getMapProps,
  openFeature,
  pressButton,
  runSync,
  signIn,
  syncFromMap,
} from "../../../test-support/jest/user-actions.js";

const NEXT_VERSION = createTestProject({
  extraLayers: [createLayer("Trees", "point", { features: [] })],
});

async function askToSignOut() {
  await pressButton("Back to Projects");
  await pressButton("Settings");
  await pressButton("Sign out");
}

async function switchAccount(login) {
  await askToSignOut();
  await answerDialog("Sign out");
  await signIn(login);
}

async function askToRemoveProject() {
  await pressButton("Back to Projects");
  await pressButton("More for Test Village");
  await answerDialog("Remove local copy");
}

function restartWithChangedPackage(device, changeBytes) {
  const disk = createDisk(device.disk);
  const path = [...disk.contents.keys()].find((name) => name.endsWith(".zip"));
  disk.contents.set(path, changeBytes(disk.contents.get(path).slice()));
  return restartApp(device, { disk });
}

test("a new user signs in, downloads a map and opens it", async () => {
  await renderFreshInstall();
  await signIn();
  await pressButton("Download");
  await pressButton("Open");
  expect(await screen.findByTestId("map")).toBeVisible();
});

test("an http address is refused", async () => {
  await renderFreshInstall();
  await pressButton("Self-hosted", "radio");
  await enterText("Server address", "http://127.0.0.1");
  await signIn();
  expect(
    screen.getByText("The address must start with https://"),
  ).toBeVisible();
});

test("a wrong password shows 'Sign-in failed'", async () => {
  await renderFreshInstall();
  await signIn({ ...TEST_LOGINS.worker, password: "wrong" });
  expect(await screen.findByText("Sign-in failed")).toBeVisible();
});

test("a dead server shows 'Server unreachable'", async () => {
  const { server } = await renderFreshInstall();
  await server.close();
  await signIn();
  expect(await screen.findByText("Server unreachable")).toBeVisible();
});

test("a build without a cloud URL disables that choice and says why", async () => {
  renderApp(createTestDevice());
  expect(
    await screen.findByRole("radio", { name: "Hosted cloud" }),
  ).toBeDisabled();
  expect(screen.getByText(/has no hosted cloud/)).toBeVisible();
});

test("a returning user lands on the map at the last position", async () => {
  const { device } = await renderMap();
  await pressButton("Zoom in");
  const { camera } = getMapProps();
  await act(async () => device.conditions.setState({ isForeground: false }));

  restartApp(device, { conditions: { isOnline: false } });

  await screen.findByTestId("map");
  expect(getMapProps().camera).toEqual(camera);
});

test("Projects lists local maps while the server has not answered", async () => {
  const { server } = await renderMap();
  server.setFault({ route: "GET /projects", delayMs: 60_000 });
  await pressButton("Back to Projects");
  expect(await screen.findByText("Ready offline")).toBeVisible();
  expect(screen.getByLabelText("Checking for maps")).toBeVisible();
});

test("Update installs the newer version", async () => {
  const { server } = await renderMap();
  await server.publishProject(NEXT_VERSION);
  await pressButton("Back to Projects");

  await pressButton("Update");
  await screen.findByText(/^Version 2/);

  await pressButton("Open");
  await pressButton("Layers");
  expect(screen.getByText("Trees")).toBeVisible();
});

test("case S2: a synced value survives an update that the office made before importing", async () => {
  const { server } = await renderMap();
  await editFeature("MH-4711", { Depth: "2.4" });
  await syncFromMap();
  await server.publishProject(NEXT_VERSION);
  await pressButton("Back");
  await pressButton("Back to Projects");

  await pressButton("Update");
  await screen.findByText(/^Version 2/);

  await pressButton("Open");
  await openFeature("MH-4711");
  expect(screen.getByText("2.4")).toBeVisible();
});

test("a map with unsynced work is kept unless the user confirms discarding it", async () => {
  await renderMap();
  await editFeature("P-1", { Remark: "Roots" });
  await askToRemoveProject();
  await screen.findByText("This map has 1 unsynced change");

  await answerDialog("Cancel");

  expect(screen.getByText("1 unsynced")).toBeVisible();
});

test("removing a map leaves none of its records or files", async () => {
  const { server, device } = await renderMap();
  await createTextNote("Gate locked", { photoCount: 1 });
  await askToRemoveProject();

  await answerDialog("Discard and remove");

  await screen.findByText("Not downloaded");
  const names = [...device.disk.values.keys(), ...device.disk.contents.keys()];
  expect(names.filter((name) => name.includes(server.projectId))).toEqual([]);
});

test("an interrupted first download can be removed", async () => {
  const { device } = await renderFreshInstall();
  device.onWrite = (methodName, path) =>
    methodName === "moveFile" && path.endsWith(".part") && throwDiskFull();
  await signIn();
  await pressButton("Download");

  await pressButton("More for Test Village");
  await answerDialog("Remove local copy");
  await answerDialog("Remove");

  await screen.findByText("Not downloaded");
  expect([...device.disk.contents.keys()].join()).not.toContain(".part");
});

test("a truncated package is not opened, and downloading it again keeps unsynced work", async () => {
  const { device } = await renderMap();
  await editFeature("P-1", { Remark: "Roots" });

  restartWithChangedPackage(device, (bytes) => bytes.slice(0, -1));

  await screen.findByText(/map file is damaged/);
  await pressButton("Download again");
  await pressButton("Open");
  await openFeature("P-1");
  expect(screen.getByText("Roots")).toBeVisible();
});

test("a rendering error shows a screen from which unsynced work is exported", async () => {
  const { device } = await renderMap();
  await openFeature("MH-4711");
  await pressButton("Edit information");
  const consoleError = jest
    .spyOn(console, "error")
    .mockImplementation(() => {});
  device.services.DatePicker.mockImplementation(() => {
    throw new Error("render failure");
  });
  await pressButton("Inspected on: Choose");

  await pressButton("Export unsynced work");
  await act(async () => {});

  consoleError.mockRestore();
  expect(device.sharedFiles).toHaveLength(1);
});

test("sign-out warns about unsynced work", async () => {
  await renderMap();
  await editFeature("P-1", { Remark: "Roots" });
  await askToSignOut();
  expect(await screen.findByText("You have 1 unsynced change")).toBeVisible();
});

test("case S7: another user neither sees nor sends a pending note, and its author still can", async () => {
  const { server } = await renderMap();
  await createTextNote("Gate locked", { photoCount: 1 });

  await switchAccount(TEST_LOGINS.colleague);
  await pressButton("Download");
  await pressButton("Open");
  await pressButton("Sync, 0 pending");
  await runSync();
  expect((await server.getChanges()).notes).toEqual([]);

  await pressButton("Back");
  await switchAccount(TEST_LOGINS.worker);
  await syncFromMap();
  expect((await server.getChanges()).notes).toMatchObject([
    { text: "Gate locked", author: "worker" },
  ]);
});

test("records of a newer app version are refused with a message that says to upgrade", async () => {
  renderApp(
    createTestDevice({
      disk: createDisk({ values: [["formatVersion", "2"]] }),
    }),
  );
  expect(await screen.findByText(/Upgrade the app/)).toBeVisible();
});
