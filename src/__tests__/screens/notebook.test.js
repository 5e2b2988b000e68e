import { act, screen, waitFor } from "@testing-library/react-native";
import { strFromU8, unzipSync } from "fflate";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { renderMap } from "../../../test-support/jest/render-app.js";
import { getTestPosition } from "../../../test-support/jest/test-project.js";
import {
  answerDialog,
  createTextNote,
  drawNote,
  enterText,
  getMapProps,
  openFeature,
  performGesture,
  pressButton,
  saveDraft,
  syncFromMap,
  takePhotos,
  tapMap,
} from "../../../test-support/jest/user-actions.js";

const POSITION = getTestPosition(30, -30);

test("a note opens when it is tapped on the map", async () => {
  await renderMap();
  await drawNote("Point", [POSITION]);
  await enterText("Text", "Loose cover");
  await saveDraft();

  await tapMap(POSITION);

  expect(await screen.findByText("Loose cover")).toBeVisible();
});

test("a text note without an anchor has null geometry", async () => {
  const { server } = await renderMap();
  await createTextNote("Gate locked");
  await syncFromMap();
  expect((await server.getChanges()).notes).toMatchObject([
    { kind: "text", geometry: null },
  ]);
});

test("an empty text note is not saved", async () => {
  await renderMap();
  await drawNote("Text");
  await pressButton("Save");
  expect(
    await screen.findByText("Write something, or add a photo."),
  ).toBeVisible();
});

test("a photo that cannot be decoded gets its own message", async () => {
  const { device } = await renderMap();
  device.services.photos.storePhoto = () =>
    Promise.reject(new Error("decoding failed"));
  await drawNote("Text");
  await pressButton("Gallery");
  expect(await screen.findByText(/photo could not be read/)).toBeVisible();
});

test("a freehand stroke becomes the note's line", async () => {
  await renderMap();
  await drawNote("Line");
  await pressButton("Geometry");
  await pressButton("Draw freehand");

  const corners = [
    [100, 100],
    [100, 100],
    [300, 100],
    [300, 300],
    [300, 300],
  ];
  await performGesture(
    "map-pan",
    corners.map(([x, y]) => ({ x, y })),
  );

  expect(
    getMapProps().handles.filter((handle) => handle.kind === "vertex"),
  ).toHaveLength(3);
});

test("a note is edited from the Notebook", async () => {
  await renderMap();
  await createTextNote("Gate locked");
  await pressButton("Notebook");
  await pressButton("Gate locked");

  await pressButton("Edit note");
  await enterText("Text", "Gate open");
  await saveDraft();

  expect(screen.getByText("Gate open")).toBeVisible();
});

test("swiping a note deletes it after a confirmation", async () => {
  await renderMap();
  await createTextNote("Gate locked");
  await pressButton("Notebook");
  await screen.findByText("Gate locked");

  await act(async () =>
    screen.UNSAFE_getByType(Swipeable).props.onSwipeableWillOpen("left"),
  );
  await answerDialog("Delete");

  expect(await screen.findByText("No notes yet")).toBeVisible();
});

test("Export shares a ZIP with the notes as GeoJSON and their photos", async () => {
  const { device } = await renderMap();
  await createTextNote("Zaun beschädigt", { photoCount: 1 });
  await pressButton("Notebook");

  await pressButton("Export notes");

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  const entries = unzipSync(device.sharedFiles[0]);
  const [{ properties }] = JSON.parse(
    strFromU8(entries["notes.geojson"]),
  ).features;
  expect(properties).toMatchObject({
    text: "Zaun beschädigt",
    author: "worker",
  });
  expect(Object.keys(entries)).toContain(properties.photos);
});

test("the gallery still works when the camera is denied", async () => {
  await renderMap({ conditions: { isCameraAllowed: false } });
  await drawNote("Text");
  await pressButton("Camera");
  await answerDialog("Choose from gallery");
  expect(await screen.findByRole("button", { name: "Photo 1" })).toBeVisible();
});

test("a gallery selection is cut at 10 photos, and then both buttons are disabled", async () => {
  const { device } = await renderMap();
  device.services.photos.pickPhotos = async () =>
    Array(12).fill("fake:gallery");
  await drawNote("Text");

  await pressButton("Gallery");

  await screen.findByText(/^10 of 10/);
  await screen.findByRole("button", { name: "Save", disabled: false });
  expect(
    screen.getAllByRole("button", {
      name: /^(Camera|Gallery)$/,
      disabled: true,
    }),
  ).toHaveLength(2);
});

test("the photo quality setting decides the compression", async () => {
  const { device } = await renderMap();
  const storePhoto = jest.spyOn(device.services.photos, "storePhoto");
  await pressButton("Back to Projects");
  await pressButton("Settings");
  await pressButton("High", "radio");
  await pressButton("Back");
  await pressButton("Open");

  await drawNote("Text");
  await takePhotos(1);

  expect(storePhoto).toHaveBeenCalledWith(
    expect.objectContaining({ compression: 0.9 }),
  );
});

test("a photo added to a feature shows in its detail", async () => {
  await renderMap();
  await openFeature("P-1");
  await pressButton("Add photo");
  await screen.findByRole("button", { name: "Photo 1" });
  await saveDraft();
  expect(screen.getByRole("button", { name: "Photo 1" })).toBeVisible();
});

test("a swipe in the viewer shows the next photo", async () => {
  await renderMap();
  await drawNote("Text");
  await takePhotos(2);
  await pressButton("Photo 1");

  await performGesture("photo-pan", [{ translationX: -120 }]);

  expect(await screen.findByText("Photo 2 of 2")).toBeVisible();
});

test("a pinch in the viewer zooms the photo", async () => {
  await renderMap();
  await drawNote("Text");
  await takePhotos(1);
  await pressButton("Photo 1");

  await performGesture("photo-pinch", [
    { scale: 1 },
    { scale: 1 },
    { scale: 2 },
    { scale: 2 },
  ]);

  expect(await screen.findByRole("button", { name: "Fit" })).toBeVisible();
});
