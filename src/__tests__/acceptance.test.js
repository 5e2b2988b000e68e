import { fireEvent, screen, within } from "@testing-library/react-native";

import { TEST_LOGINS } from "../../dev/test-logins.js";
import {
  renderFreshInstall,
  renderMap,
} from "../../test-support/jest/render-app.js";
import {
  createLayer,
  createTestProject,
  getTestPosition,
} from "../../test-support/jest/test-project.js";
import {
  answerDialog,
  createTextNote,
  drawFeature,
  drawNote,
  editFeature,
  enterText,
  getMapProps,
  openFeature,
  performGesture,
  pressButton,
  saveDraft,
  signIn,
  syncFromMap,
  takePhotos,
} from "../../test-support/jest/user-actions.js";

const OFFLINE = { conditions: { isOnline: false } };
const TRIANGLE = [
  getTestPosition(20, -20),
  getTestPosition(70, -20),
  getTestPosition(45, -45),
];

test("acceptance check 1: an account without maps shows the empty state", async () => {
  await renderFreshInstall();

  await signIn(TEST_LOGINS.unassigned);

  expect(
    await screen.findByText(
      "No maps assigned yet. Ask your GIS office to publish one.",
    ),
  ).toBeVisible();
});

test("acceptance check 2: offline, the map draws, and its scale follows pan and zoom", async () => {
  await renderMap(OFFLINE);
  const getScaleText = () => screen.getByTestId("scale-text").props.children;
  const getScaleBarText = () => screen.getByText(/^\d+ m$/).props.children;
  const before = {
    center: getMapProps().camera.center,
    text: getScaleText(),
    bar: getScaleBarText(),
  };

  await performGesture("map-pan", [
    { translationX: 0 },
    { translationX: 0 },
    { translationX: 40 },
    { translationX: 40 },
  ]);
  await performGesture("map-pinch", [
    { scale: 1 },
    { scale: 1 },
    { scale: 0.25 },
    { scale: 0.25 },
  ]);

  expect(getMapProps().camera.center).not.toEqual(before.center);
  expect(screen.queryAllByTestId("layer-pipes")).not.toHaveLength(0);
  expect(getScaleText()).not.toEqual(before.text);
  expect(getScaleBarText()).not.toEqual(before.bar);
});

test("acceptance check 3: hiding Pipes removes its features, and showing it restores them", async () => {
  await renderMap();
  await pressButton("Layers");

  await pressButton("Pipes", "switch");
  expect(screen.queryAllByTestId("layer-pipes")).toHaveLength(0);

  await pressButton("Pipes", "switch");
  expect(screen.queryAllByTestId("layer-pipes")).not.toHaveLength(0);
});

test("acceptance check 4: 150 in a field with a maximum of 100 shows an error and disables Save", async () => {
  await renderMap();
  await openFeature("P-1");
  await pressButton("Edit information");

  await enterText("Condition", "150");
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(screen.getByText("Must be at most 100.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("acceptance check 5: a key field offers only its labels and saves the code", async () => {
  const { server } = await renderMap();
  await openFeature("P-1");
  await pressButton("Edit information");

  await pressButton("Material: Concrete");
  const labels = within(screen.getByTestId("options"))
    .getAllByText(/./)
    .map((text) => text.props.children);
  await pressButton("Stoneware");
  await saveDraft();
  await syncFromMap();

  expect(labels).toEqual(["Concrete", "PVC", "Stoneware"]);
  expect((await server.findFeature("P-1")).attributes.material).toBe("sto");
});

test("acceptance check 6: a polygon with 2 vertices is rejected", async () => {
  await renderMap();
  await drawFeature("Parcels", TRIANGLE.slice(0, 2));

  await pressButton("Save");

  expect(await screen.findByText(/at least 3 points/)).toBeVisible();
});

test("acceptance check 7: offline, an Area note with 2 photos appears on the map and as pending", async () => {
  await renderMap(OFFLINE);

  await drawNote("Area", TRIANGLE);
  await enterText("Text", "Flooded");
  await takePhotos(2);
  await saveDraft();

  expect(screen.queryAllByTestId(/^shape-note-/)).not.toHaveLength(0);
  await pressButton("Notebook");
  expect(
    await screen.findByRole("button", { name: "Flooded" }),
  ).toHaveTextContent(/2 photos.*pending/);
});

test("acceptance check 8: a target 0.009° to the north is 1.0 km away at 0°", async () => {
  await renderMap({ conditions: { position: [8, 48] } });

  await pressButton("Search");
  await enterText("Search the map", "48.0090, 8.0000");
  await pressButton("Navigate to 48.00900, 8.00000");

  expect(await screen.findByText("1.0 km")).toBeVisible();
  expect(screen.getByText("Bearing 0°")).toBeVisible();
});

test("acceptance check 9: Sync uploads the photo first, syncs every item and ends ok", async () => {
  const { server, device } = await renderMap(OFFLINE);
  await editFeature("P-1", { Remark: "Roots" });
  await createTextNote("Gate locked", { photoCount: 1 });

  device.conditions.setState({ isOnline: true });
  const status = await syncFromMap();

  expect(
    server
      .listRequests()
      .filter((request) => /^POST \/(media|sync)/.test(request)),
  ).toEqual(["POST /media", "POST /sync"]);
  expect(
    screen.getAllByLabelText(/^(Edits|Notes|Photos) pending: 0$/),
  ).toHaveLength(3);
  expect(status).toBe("ok");
});

test("acceptance check 10: a conflict is listed, and Keep server replaces the local copy", async () => {
  const { server } = await renderMap();
  await server.editAsColleague("P-1", { attributes: { remark: "Version 2" } });
  await syncFromMap();
  await pressButton("Back");
  await editFeature("P-1", { Remark: "My remark" });
  await server.editAsColleague("P-1", { attributes: { remark: "Version 3" } });

  await syncFromMap();
  expect(screen.getByTestId("conflict")).toHaveTextContent(
    /P-1.*My remark.*Version 3/,
  );
  await pressButton("Keep server");

  await screen.findByLabelText("Edits pending: 0");
  await pressButton("Back");
  await openFeature("P-1");
  expect(screen.getByText("Version 3")).toBeVisible();
});

test("acceptance check 11: with location denied, GPS prompts for the settings and the map stays", async () => {
  const { device } = await renderMap({
    conditions: { locationAccess: "denied" },
  });

  await pressButton("GPS");
  await answerDialog("Open settings");

  expect(device.openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByTestId("map")).toBeVisible();
});

test("acceptance check 12: Update is blocked with 'sync first' while an edit is unsynced", async () => {
  const { server } = await renderMap();
  await editFeature("P-1", { Remark: "Roots" });
  await server.publishProject(
    createTestProject({
      extraLayers: [createLayer("Trees", "point", { features: [] })],
    }),
  );
  await pressButton("Back to Projects");

  await pressButton("Update");

  expect(await screen.findByText(/sync first/)).toBeVisible();
  await answerDialog("Cancel");
  expect(screen.getByText(/^Version 1/)).toBeVisible();
});
