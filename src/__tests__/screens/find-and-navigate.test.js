import { act, screen, waitFor } from "@testing-library/react-native";

import { renderMap } from "../../../test-support/jest/render-app.js";
import { getTestPosition } from "../../../test-support/jest/test-project.js";
import {
  createTextNote,
  editFeature,
  enterText,
  getMapProps,
  openFeature,
  pressButton,
  tapMap,
} from "../../../test-support/jest/user-actions.js";

async function searchMap(text) {
  await pressButton("Search");
  await enterText("Search the map", text);
}

/** The manhole is 100 m east of the default GPS position. */
async function navigateToFarManhole(conditions) {
  const app = await renderMap({ conditions });
  await searchMap("4712");
  await pressButton("Navigate to MH-4712");
  return app;
}

test("case N1: 'muhlweg' finds Mühlweg", async () => {
  await renderMap();
  await searchMap("muhlweg");
  expect(await screen.findByText("Mühlweg")).toBeVisible();
});

test.each([0, 90, 180, 270])(
  "case N2: facing north with the target east, the arrow points right at a screen rotation of %i°",
  async (screenRotationDegrees) => {
    await navigateToFarManhole({
      trueHeadingDegrees: 0,
      screenRotationDegrees,
    });
    await screen.findByText("100 m");
    await waitFor(() =>
      expect(screen.queryByText(/No compass/)).not.toBeOnTheScreen(),
    );
    expect(
      screen.getByLabelText(/^Arrow, (89|90|91)° clockwise/),
    ).toBeVisible();
  },
);

test("facing the target, the arrow points ahead", async () => {
  await navigateToFarManhole({ trueHeadingDegrees: 90 });
  expect(
    await screen.findByLabelText(/^Arrow, (359|0|1)° clockwise/),
  ).toBeVisible();
});

test("without a fix, Navigate-to shows 'Waiting for GPS'", async () => {
  await navigateToFarManhole({ position: null });
  expect(await screen.findByText("Waiting for GPS")).toBeVisible();
});

test("within the fix's accuracy, Navigate-to shows the arrival", async () => {
  await navigateToFarManhole({
    position: getTestPosition(97, 0),
    accuracyMeters: 4,
  });
  expect(await screen.findByText("You have arrived")).toBeVisible();
});

test("within a fix of low accuracy, Navigate-to keeps the arrow", async () => {
  await navigateToFarManhole({ accuracyMeters: 150 });
  expect(await screen.findByLabelText(/^Arrow/)).toBeVisible();
});

test("on arrival, Open shows the target's detail", async () => {
  await navigateToFarManhole({ position: getTestPosition(99, 0) });
  await pressButton("Open");
  expect(
    await screen.findByRole("button", { name: "Edit information" }),
  ).toBeVisible();
});

test("with a disturbed compass, Navigate-to says so and still gives the bearing", async () => {
  await navigateToFarManhole({ isCompassDisturbed: true });
  expect(await screen.findByText(/Compass disturbed/)).toBeVisible();
  expect(screen.getByText("Bearing 90°")).toBeVisible();
});

test("the map draws the line to the target", async () => {
  await navigateToFarManhole();
  await screen.findByText("100 m");
  await pressButton("Show on map");
  expect(await screen.findAllByTestId("shape-target-line")).not.toHaveLength(0);
});

test("a long press offers 'Navigate here'", async () => {
  await renderMap();
  await tapMap(getTestPosition(0, -30), "map-long-press");
  await pressButton("Navigate here");
  expect(await screen.findByText("Bearing 180°")).toBeVisible();
});

test("navigating to a line leads to its nearest point", async () => {
  await renderMap({ conditions: { position: getTestPosition(30, 0) } });
  await pressButton("GPS");
  await screen.findByText("±4 m");
  await openFeature("Mühlweg");
  await pressButton("Navigate");
  expect(await screen.findByText("60 m")).toBeVisible();
});

test("the compass button is hidden without a magnetometer", async () => {
  await renderMap({ conditions: { hasCompass: false } });
  expect(screen.queryByRole("button", { name: "Compass" })).toBeNull();
});

test("the compass button turns the map to the heading, and again to north", async () => {
  await renderMap({ conditions: { trueHeadingDegrees: 120 } });

  await pressButton("Compass");
  await waitFor(() =>
    expect(getMapProps().headingDegrees.get()).toBeCloseTo(120, -0.5),
  );

  await pressButton("North up");
  expect(getMapProps()).toMatchObject({
    headingDegrees: null,
    camera: { bearing: 0 },
  });
});

test("the GPS button centers the map and follows the position", async () => {
  const { device } = await renderMap();
  await pressButton("GPS");
  await screen.findByText("±4 m");

  await act(async () =>
    device.conditions.setState({ position: getTestPosition(60, 0) }),
  );

  expect(getMapProps().camera.center).toEqual(getTestPosition(60, 0));
});

test.each([
  [{ accuracyMeters: 80 }, /low accuracy/],
  [{ locationAccess: "approximate" }, /Approximate location only/],
  [{ locationAccess: "servicesOff" }, /Location is turned off/],
  [{ position: null }, /Waiting for GPS/],
])(
  "with %j, the GPS button leads to the state %s",
  async (conditions, expectedText) => {
    await renderMap({ conditions });
    await pressButton("GPS");
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test("search finds a local edit", async () => {
  await renderMap();
  await editFeature("P-1", { Name: "Überlauf 9" });
  await searchMap("uberlauf");
  expect(await screen.findByText("Überlauf 9")).toBeVisible();
});

test("search finds a word of a note", async () => {
  await renderMap();
  await createTextNote("Gate locked");
  await searchMap("LOCK");
  expect(await screen.findByText("Gate locked")).toBeVisible();
});

test("a search without results says so", async () => {
  await renderMap();
  await searchMap("zebra");
  expect(await screen.findByText("Nothing found")).toBeVisible();
});
