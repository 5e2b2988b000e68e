import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Dimensions, ScrollView } from "react-native";

import { renderMap } from "../../../test-support/jest/render-app.js";
import {
  createFeature,
  createField,
  createLayer,
  createPoint,
  createTestProject,
} from "../../../test-support/jest/test-project.js";
import {
  enterText,
  openFeature,
  pressButton,
  saveDraft,
  takePhotos,
} from "../../../test-support/jest/user-actions.js";

const SHAFTS = createLayer("Shafts", "point", {
  features: [createFeature(9, createPoint(5, 5), { name: "S-1" })],
  fields: [
    createField("Remark", "text", { name: "cover_remark", group: "Cover" }),
    createField("Remark", "text", { name: "node_remark", group: "Node" }),
    createField("Depth", "decimal", { group: "Node" }),
  ],
});

async function openShaft() {
  await renderMap({ project: createTestProject({ extraLayers: [SHAFTS] }) });
  await openFeature("S-1");
}

async function openShaftForm() {
  await openShaft();
  await pressButton("Edit information");
}

test("the detail adds the group to a label that two fields share", async () => {
  await openShaft();
  expect(screen.getByText("Remark (Cover)")).toBeVisible();
  expect(screen.getByText("Depth")).toBeVisible();
});

test("the message above a disabled Save scrolls to the invalid field", async () => {
  await openShaftForm();
  fireEvent(screen.getByText("Depth"), "layout", {
    nativeEvent: { layout: { y: 900 } },
  });
  await enterText("Depth", "1,2,3");

  await pressButton(/To save, check: Depth/);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 900 });
});

test("a new photo scrolls into view", async () => {
  await openShaftForm();
  await takePhotos(1);
  await waitFor(() =>
    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled(),
  );
});

test("Repeat last values lists what it fills in", async () => {
  await openShaftForm();
  await enterText("Depth", "3.5");
  await saveDraft();

  await pressButton("Edit information");

  expect(await screen.findByText("Depth: 3.5")).toBeVisible();
});

test("the title gives way to the input when the keyboard leaves 180 dp", async () => {
  await openShaftForm();
  const height = Dimensions.get("window").height - 180;

  await act(async () =>
    DeviceEventEmitter.emit("keyboardDidShow", {
      endCoordinates: { height, screenY: 180 },
    }),
  );

  expect(screen.queryByRole("heading", { name: "S-1" })).toBeNull();
});
