import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { throwDiskFull } from "../../../test-support/jest/create-test-device.js";
import {
  renderMap,
  restartApp,
} from "../../../test-support/jest/render-app.js";
import {
  createField,
  createLayer,
  createTestProject,
  getTestPosition,
  PIPE,
} from "../../../test-support/jest/test-project.js";
import {
  answerDialog,
  drawFeature,
  editFeature,
  enterText,
  getMapProps,
  openFeature,
  pressButton,
  saveDraft,
  syncFromMap,
} from "../../../test-support/jest/user-actions.js";
import { FieldFrame } from "../../components/FieldFrame.js";

const POSITION = getTestPosition(30, -30);

async function openNewForm(layerName) {
  await drawFeature(layerName, [POSITION]);
  await pressButton("Information");
}

async function openPipeForm() {
  await openFeature("P-1");
  await pressButton("Edit information");
}

function createSurveyProject(fieldCount) {
  const fields = Array.from({ length: fieldCount }, (_, index) =>
    createField(`Answer ${index + 1}`, "text"),
  );
  return createTestProject({
    extraLayers: [createLayer("Surveys", "point", { fields, features: [] })],
  });
}

async function openSpeciesPicker() {
  const entries = Array.from({ length: 20_000 }, (_, index) => ({
    code: `s${index + 1}`,
    label: `Species ${index + 1}`,
  }));
  entries[15_000].label = "Tilia cordata";
  const layer = createLayer("Trees", "point", {
    features: [],
    fields: [createField("Species", "key", { keyListId: "species" })],
  });
  const app = await renderMap({
    project: createTestProject({
      extraLayers: [layer],
      extraKeyLists: [{ id: "species", entries }],
    }),
  });
  await openNewForm("Trees");
  await enterText("Name", "T-1");
  await pressButton("Species: Choose");
  return app;
}

test("case F3: entry 10,001 of a 20,000-entry key list is saved as its code", async () => {
  const { server } = await openSpeciesPicker();
  await enterText("Search the list", "10001");
  await pressButton("Species 10001");
  await saveDraft();

  await syncFromMap();
  expect((await server.findFeature("T-1")).attributes.species).toBe("s10001");
});

test("case F3: the picker renders only a screenful of a 20,000-entry key list", async () => {
  await openSpeciesPicker();
  expect(screen.getAllByText(/^Species \d+$/).length).toBeLessThan(50);
});

test("case F4: 'til cor' finds Tilia cordata", async () => {
  await openSpeciesPicker();
  await enterText("Search the list", "til cor");
  expect(await screen.findByText("Tilia cordata")).toBeVisible();
});

test("case F5: fields, geometry and the photo come back after a kill behind the camera", async () => {
  const { device } = await renderMap({ project: createSurveyProject(5) });
  await openNewForm("Surveys");
  const numbers = [1, 2, 3, 4, 5];
  for (const number of numbers)
    await enterText(`Answer ${number}`, `Text ${number}`);
  await new Promise((resolve) => {
    device.services.photos.takePhoto = () => new Promise(resolve);
    pressButton("Camera");
  });

  restartApp(device, { conditions: { hasPendingPhoto: true } });

  await screen.findByRole("button", { name: "Photo 1" });
  for (const number of numbers)
    expect(screen.getByLabelText(`Answer ${number}`)).toHaveDisplayValue(
      `Text ${number}`,
    );
  await pressButton("Geometry");
  expect(getMapProps().handles).toMatchObject([{ position: POSITION }]);
});

test("case F8: editing text from 2 km away leaves the geometry unchanged", async () => {
  const { server } = await renderMap({
    conditions: { position: getTestPosition(2000, 0) },
  });
  await pressButton("GPS");
  await screen.findByText("±4 m");

  await editFeature("P-1", { Remark: "Roots" });

  await syncFromMap();
  expect(await server.findFeature("P-1")).toMatchObject({
    serverVersion: 2,
    geometry: PIPE.geometry,
  });
});

test("form input survives a visit to the geometry editor", async () => {
  await renderMap();
  await openPipeForm();
  await enterText("Slope", "1,");
  await pressButton("Geometry");
  await pressButton("Information");
  expect(screen.getByLabelText("Slope")).toHaveDisplayValue("1,");
});

test("a new feature gets the literal, today, user and UUID defaults", async () => {
  const { server } = await renderMap();
  await openNewForm("Manholes");
  await enterText("Name", "MH-1");
  await saveDraft();

  await syncFromMap();
  expect((await server.findFeature("MH-1")).attributes).toMatchObject({
    status: "open",
    inspected_on: expect.stringMatching(/^\d{4}-\d\d-\d\d$/),
    inspector: "worker",
    global_id: expect.stringMatching(/[\da-f-]{36}/),
  });
});

test("a read-only field has no input, and a hidden one is absent", async () => {
  await renderMap();
  await openNewForm("Manholes");
  expect(screen.getByText("Inspector")).toBeVisible();
  expect(screen.queryByLabelText("Inspector")).toBeNull();
  expect(screen.queryByText("Global id")).toBeNull();
});

test("a picked date keeps its local day late in the evening", async () => {
  const { device } = await renderMap();
  await openFeature("MH-4711");
  await pressButton("Edit information");
  await pressButton("Inspected on: Choose");

  act(() =>
    device.services.DatePicker.mock.lastCall[0].onChange(
      new Date(2027, 2, 14, 23, 59),
    ),
  );

  expect(screen.getByLabelText("Inspected on: 2027-03-14")).toBeVisible();
});

test("Repeat last values fills the next feature, except its unique fields", async () => {
  await renderMap();
  await openNewForm("Manholes");
  await enterText("Name", "MH-1");
  await enterText("Depth", "3.5");
  await saveDraft();
  await openNewForm("Manholes");

  await pressButton("Repeat last values");

  expect(screen.getByLabelText("Depth")).toHaveDisplayValue("3.5");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("");
});

test("the picker lists the last saved value first", async () => {
  await renderMap();
  await openPipeForm();
  await pressButton("Material: Concrete");
  await pressButton("Stoneware");
  await saveDraft();

  await pressButton("Edit information");
  await pressButton("Material: Stoneware");

  expect(screen.getByTestId("options")).toHaveTextContent(
    "StonewareConcretePVC",
  );
});

test("a value that another feature has in a unique field is refused", async () => {
  await renderMap();
  await openNewForm("Manholes");
  await enterText("Name", "MH-4711");
  await pressButton("Save");
  expect(
    await screen.findByText("Another feature already has this value."),
  ).toBeVisible();
});

test("number fields get a keyboard with the keys that they need", async () => {
  await renderMap();
  await openPipeForm();
  expect(screen.getByLabelText("Condition")).toHaveProp(
    "keyboardType",
    "number-pad",
  );
  expect(screen.getByLabelText("Slope")).toHaveProp(
    "keyboardType",
    Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric",
  );
});

test("a keystroke in a 50-field form renders only its own field", async () => {
  await renderMap({ project: createSurveyProject(50) });
  await openNewForm("Surveys");
  const listFieldProps = () =>
    screen.UNSAFE_getAllByType(FieldFrame).map((frame) => frame.props);
  const propsBefore = listFieldProps();

  await enterText("Answer 25", "x");

  const renderedProps = listFieldProps().filter(
    (props, index) => props !== propsBefore[index],
  );
  expect(renderedProps.map((props) => props.label)).toEqual(["Answer 25"]);
});

test("on a full disk, the form stays open with its content and says why", async () => {
  const { device } = await renderMap();
  await openPipeForm();
  await enterText("Remark", "Roots");
  const consoleWarn = jest.spyOn(console, "warn").mockImplementation(() => {});
  device.onWrite = throwDiskFull;

  await pressButton("Save");

  expect(await screen.findByText(/storage is full/)).toBeVisible();
  expect(screen.getByLabelText("Remark")).toHaveDisplayValue("Roots");
  device.onWrite = () => {};
  consoleWarn.mockRestore();
});

test("saving an unchanged form creates no edit", async () => {
  await renderMap();
  await openPipeForm();
  await saveDraft();
  expect(screen.getByLabelText("Sync, 0 pending")).toBeVisible();
});

test("Cancel discards the changes once confirmed", async () => {
  await renderMap();
  await openPipeForm();
  await enterText("Remark", "Roots");
  await pressButton("Cancel");
  await answerDialog("Discard");
  expect(await screen.findByLabelText("Sync, 0 pending")).toBeVisible();
});
