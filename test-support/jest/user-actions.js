// What a worker does on the screens, for tests that render the whole app.
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";

import { TEST_LOGINS } from "../../dev/test-logins.js";
import { MapView } from "../../src/components/map/MapView.js";
import { getScreenPoint } from "../../src/lib/map/camera.js";

/** Presses the enabled control with this accessible name, once it appears. */
export async function pressButton(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Presses a button of the open dialog. */
export async function answerDialog(name) {
  fireEvent.press(
    within(await screen.findByTestId("dialog")).getByRole("button", { name }),
  );
  await act(async () => {});
}

/** Replaces the text of the input with this label. */
export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Fills in and submits the Sign-in screen. */
export async function signIn({ username, password } = TEST_LOGINS.worker) {
  await enterText("Username", username);
  await enterText("Password", password);
  await pressButton("Sign in");
}

/** Returns the props that the map is drawn from. */
export function getMapProps() {
  return screen.UNSAFE_getByType(MapView).props;
}

/** Sends `events` to a gesture, and waits for its callbacks on the JavaScript thread. */
export function performGesture(testId, events) {
  return act(async () => {
    // A gesture takes its new callbacks one macrotask after a render.
    await new Promise((resolve) => setTimeout(resolve));
    fireGestureHandler(getByGestureTestId(testId), events);
    await new Promise((resolve) => setTimeout(resolve));
  });
}

/** Taps the map where `position` is drawn. */
export function tapMap(position, testId = "map-tap") {
  const [x, y] = getScreenPoint({
    camera: getMapProps().camera,
    viewport: Dimensions.get("window"),
    position,
  });
  return performGesture(testId, Array(3).fill({ x, y }));
}

/** Opens a feature's detail through Search. */
export async function openFeature(name) {
  await pressButton("Search");
  await enterText("Search the map", name);
  await pressButton(name);
  await screen.findByRole("heading", { name });
}

/** Presses Save, and waits for the editor to close. */
export async function saveDraft() {
  await pressButton("Save");
  await screen.findByRole("button", { name: "Search" });
}

/** Types `textsByLabel` into a feature's form, saves it and returns to the plain map. */
export async function editFeature(name, textsByLabel) {
  await openFeature(name);
  await pressButton("Edit information");
  for (const [label, text] of Object.entries(textsByLabel))
    await enterText(label, text);
  await saveDraft();
  await pressButton("Close");
}

/** Starts a new feature in a layer, and taps `positions`. */
export async function drawFeature(layerName, positions) {
  await pressButton("Add");
  await answerDialog(layerName);
  for (const position of positions) await tapMap(position);
}

/** Starts a note, taps `positions` and goes on to its form. */
export async function drawNote(kindLabel, positions = []) {
  await pressButton("Notebook");
  await pressButton("New note");
  await answerDialog(kindLabel);
  for (const position of positions) await tapMap(position);
  await pressButton("Information");
}

/** Takes `count` photos for a draft that has none. */
export async function takePhotos(count) {
  for (let number = 1; number <= count; number++) {
    await pressButton("Camera");
    await screen.findByRole("button", { name: `Photo ${number}` });
  }
}

/** Saves a text note without an anchor. */
export async function createTextNote(text, { photoCount = 0 } = {}) {
  await drawNote("Text");
  await enterText("Text", text);
  await takePhotos(photoCount);
  await saveDraft();
}

/** Goes from the map to the Sync screen. */
export function openSyncScreen() {
  return pressButton(/^Sync, \d+ pending$/);
}

/** Presses Sync on the Sync screen. Resolves with "ok", "partial" or "failed". */
export async function runSync() {
  await pressButton("Sync");
  const title = await screen.findByText(/^Sync (ok|partial|failed)$/);
  return title.props.children.replace("Sync ", "");
}

/** Goes from the map to the Sync screen and syncs. */
export async function syncFromMap() {
  await openSyncScreen();
  return runSync();
}
