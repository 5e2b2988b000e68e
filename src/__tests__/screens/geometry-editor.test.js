import { act, screen } from "@testing-library/react-native";

import { renderMap } from "../../../test-support/jest/render-app.js";
import {
  getTestPosition,
  MANHOLE,
  PARCEL,
  PIPE,
} from "../../../test-support/jest/test-project.js";
import {
  answerDialog,
  drawFeature,
  getMapProps,
  openFeature,
  pressButton,
  saveDraft,
  syncFromMap,
  tapMap,
} from "../../../test-support/jest/user-actions.js";
import { AppError } from "../../lib/app-error.js";

const ON_PIPE = getTestPosition(50, 0);
const RECTANGLE = [
  [20, -20],
  [70, -20],
  [70, -40],
  [20, -40],
].map((offsets) => getTestPosition(...offsets));

function listVertices() {
  return getMapProps()
    .handles.filter((handle) => handle.kind === "vertex")
    .map((handle) => handle.position);
}

test("in View mode, a tap opens the feature's detail with key-list labels", async () => {
  await renderMap();
  await tapMap(ON_PIPE);
  expect(await screen.findByText("Concrete")).toBeVisible();
});

test("a tap on overlapping features lists them first", async () => {
  await renderMap();
  await tapMap(MANHOLE.geometry.coordinates);
  expect(await screen.findByText("2 found here")).toBeVisible();
});

test("in Attribute edit mode, changing a key value takes four taps", async () => {
  await renderMap();
  await pressButton("Attribute edit", "radio");

  await tapMap(MANHOLE.geometry.coordinates);
  await pressButton("Status: To inspect");
  await pressButton("Inspected");
  await pressButton("Save");

  expect(await screen.findByLabelText("Sync, 1 pending")).toBeVisible();
});

test("in Geometry edit mode, a tap opens the geometry editor", async () => {
  await renderMap();
  await pressButton("Geometry edit", "radio");
  await tapMap(ON_PIPE);
  expect(listVertices()).toEqual(PIPE.geometry.coordinates);
});

test("a feature of a read-only layer has no edit buttons", async () => {
  await renderMap();
  await openFeature("Mühlweg");
  expect(
    screen.queryAllByRole("button", { name: /^(Edit|Delete|Add photo)/ }),
  ).toHaveLength(0);
});

test("Layers marks a layer that is not exported, and gives it no switch", async () => {
  await renderMap();
  await pressButton("Layers");
  expect(screen.getByText("not exported")).toBeVisible();
  expect(screen.queryByRole("switch", { name: "Gas mains" })).toBeNull();
});

test("a deleted feature is hidden and pending", async () => {
  await renderMap();
  await openFeature("P-1");
  await pressButton("Delete");
  await answerDialog("Delete");

  await screen.findByLabelText("Sync, 1 pending");
  expect(getMapProps().source.getFeature("pipes", PIPE.id)).toBeNull();
});

test("deleting a feature that was never sent leaves nothing pending", async () => {
  await renderMap();
  await drawFeature("Manholes", [RECTANGLE[0]]);
  await saveDraft();

  await tapMap(RECTANGLE[0]);
  await pressButton("Delete");
  await answerDialog("Delete");

  expect(await screen.findByLabelText("Sync, 0 pending")).toBeVisible();
});

test("undo and redo step through the vertices", async () => {
  await renderMap();
  await drawFeature("Parcels", RECTANGLE);
  await pressButton("Undo");
  await pressButton("Undo");
  await pressButton("Redo");
  expect(listVertices()).toEqual(RECTANGLE.slice(0, 3));
});

test("a selected vertex can be deleted", async () => {
  await renderMap();
  await drawFeature("Parcels", RECTANGLE);
  await tapMap(RECTANGLE[0]);
  await pressButton("Delete point");
  expect(listVertices()).toEqual(RECTANGLE.slice(1));
});

test("a polygon that crosses itself is rejected, and the crossing is marked", async () => {
  await renderMap();
  await drawFeature(
    "Parcels",
    [0, 2, 1, 3].map((index) => RECTANGLE[index]),
  );
  await pressButton("Save");
  expect(
    await screen.findByText("The outline must not cross itself."),
  ).toBeVisible();
  expect(screen.queryAllByTestId("shape-error")).not.toHaveLength(0);
});

test("saving from the geometry editor opens the form if a field is invalid", async () => {
  await renderMap();
  await drawFeature("Pipes", RECTANGLE.slice(0, 2));
  await pressButton("Save");
  expect(await screen.findByText("This field is required.")).toBeVisible();
});

test("case F6: moving one vertex of a two-part polygon with a hole changes no other", async () => {
  const { server } = await renderMap();
  const movedPosition = getTestPosition(110, 60);
  const expected = JSON.parse(JSON.stringify(PARCEL.geometry));
  await openFeature("Parcel 7");
  await pressButton("Edit geometry");

  await tapMap(expected.coordinates[1][0][2]);
  await tapMap(movedPosition);
  await saveDraft();

  await syncFromMap();
  expected.coordinates[1][0][2] = movedPosition;
  expect((await server.findFeature("Parcel 7")).geometry).toEqual(expected);
});

test("case F7: a pipe end snapped to a manhole takes its Z", async () => {
  await renderMap();
  await drawFeature("Pipes", [RECTANGLE[0], getTestPosition(-0.5, -0.5)]);
  expect(listVertices()[1]).toEqual([8, 48, 312.45]);
});

test("a damaged block under a new vertex leads to the error screen", async () => {
  await renderMap();
  const consoleError = jest
    .spyOn(console, "error")
    .mockImplementation(() => {});
  getMapProps().source.queryFeatures = () => {
    throw new AppError("damaged", "queryFeatures: the block is damaged");
  };

  await drawFeature("Pipes", [ON_PIPE]);

  expect(await screen.findByText(/map file is damaged/)).toBeVisible();
  consoleError.mockRestore();
});

test("a vertex does not snap while snapping is off", async () => {
  await renderMap();
  await drawFeature("Pipes", []);
  await pressButton("Snapping on");
  await tapMap(getTestPosition(-0.5, -0.5));
  expect(listVertices()).toEqual([getTestPosition(-0.5, -0.5)]);
});

test("Use GPS adds a vertex at a good fix", async () => {
  await renderMap({ conditions: { position: RECTANGLE[0] } });
  await drawFeature("Manholes", []);
  await pressButton("Use GPS");
  await screen.findByRole("button", { name: "Move here" });
  expect(listVertices()).toEqual([RECTANGLE[0]]);
});

test("Use GPS asks before it takes a poor fix", async () => {
  await renderMap({ conditions: { accuracyMeters: 25 } });
  await drawFeature("Manholes", []);
  await pressButton("Use GPS");
  await screen.findByText("GPS accuracy is ±25 m");
  await answerDialog("Wait");
  expect(listVertices()).toEqual([]);
});

test("Use GPS never takes a stale fix", async () => {
  const { device } = await renderMap();
  await pressButton("GPS");
  await screen.findByText("±4 m");
  await drawFeature("Manholes", []);
  device.conditions.setState({ position: null });
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 11_000);

  await pressButton("Use GPS");
  await answerDialog("OK");

  clock.mockRestore();
  expect(listVertices()).toEqual([]);
});

test("Back asks before it discards a changed draft", async () => {
  const { device } = await renderMap();
  await drawFeature("Parcels", RECTANGLE);
  await act(async () => void device.pressBackButton());
  await answerDialog("Keep editing");
  expect(listVertices()).toEqual(RECTANGLE);
});

test("Measure shows the length of a tapped line", async () => {
  await renderMap();
  await pressButton("Measure");
  await answerDialog("Distance");
  for (const position of RECTANGLE.slice(0, 3)) await tapMap(position);
  expect(screen.getByText("70.0 m")).toBeVisible();
});

test("Measure shows the area of a tapped polygon", async () => {
  await renderMap();
  await pressButton("Measure");
  await answerDialog("Area");
  for (const position of RECTANGLE) await tapMap(position);
  expect(screen.getByText("1000.0 m²")).toBeVisible();
});
