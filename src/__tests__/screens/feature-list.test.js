import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { renderMap } from "../../../test-support/jest/render-app.js";
import { getTestPosition } from "../../../test-support/jest/test-project.js";
import {
  answerDialog,
  enterText,
  pressButton,
  syncFromMap,
} from "../../../test-support/jest/user-actions.js";

async function openList(layerName) {
  await pressButton("Layers");
  await pressButton(layerName);
  await pressButton(/^List /);
}

async function filterManholes(statusLabel) {
  await pressButton("Filter: No filter");
  await answerDialog("Status");
  await pressButton(statusLabel);
}

test("one button on the map returns to the last list and its filter", async () => {
  await renderMap();
  await openList("Manholes");
  await filterManholes("To inspect");
  await pressButton("Back");
  await pressButton("Back to the Manholes list");
  expect(await screen.findByText(/^1 of 2/)).toBeVisible();
});

test("one button in a feature's detail returns to its list", async () => {
  await renderMap();
  await openList("Manholes");
  await pressButton("Show MH-4711 on the map");
  await pressButton("Back to the Manholes list");
  expect(await screen.findByTestId("features")).toBeVisible();
});

test("the feature list starts with the feature nearest to the user", async () => {
  await renderMap({ conditions: { position: getTestPosition(90, 0) } });
  await pressButton("GPS");
  await screen.findByText("±4 m");
  await openList("Manholes");
  expect(await screen.findByTestId("features")).toHaveTextContent(
    "MH-471210 mMH-471190 m",
  );
});

test("a row of the feature list starts Navigate-to", async () => {
  await renderMap();
  await openList("Manholes");
  await pressButton("MH-4712");
  expect(await screen.findByText("Bearing 90°")).toBeVisible();
});

test("a filter narrows the feature list and its count", async () => {
  await renderMap();
  await openList("Manholes");
  await filterManholes("To inspect");
  expect(await screen.findByText(/^1 of 2/)).toBeVisible();
  expect(screen.queryByText("MH-4712")).toBeNull();
});

test("the count includes a colleague's synced work", async () => {
  const { server } = await renderMap();
  await server.editAsColleague("MH-4711", {
    attributes: { status: "inspected" },
  });
  await syncFromMap();
  await pressButton("Back");

  await openList("Manholes");
  await filterManholes("Inspected");

  expect(await screen.findByText(/^2 of 2/)).toBeVisible();
});

test("a table row is edited from its list", async () => {
  await renderMap();
  await openList("Work orders");
  await pressButton("Flush the drain");

  await pressButton("Edit information");
  await enterText("Name", "Drain flushed");
  await pressButton("Save");
  await pressButton("Back");

  expect(await screen.findByTestId("features")).toHaveTextContent(
    "Drain flushed",
  );
});

test("a table row is added from its list", async () => {
  await renderMap();
  await openList("Work orders");

  await pressButton("Add row");
  await enterText("Name", "Cut the hedge");
  await pressButton("Save");
  await pressButton("Back");

  expect(await screen.findByText("2 of 2")).toBeVisible();
});

test("a back swipe from a changed table row asks before it discards the draft", async () => {
  await renderMap();
  await openList("Work orders");
  await pressButton("Add row");
  await enterText("Name", "Cut the hedge");

  await act(async () => router.back());
  await answerDialog("Discard");

  expect(await screen.findByText("1 of 1")).toBeVisible();
});
