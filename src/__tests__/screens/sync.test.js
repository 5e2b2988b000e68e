import { screen, waitFor } from "@testing-library/react-native";
import { strFromU8, unzipSync } from "fflate";

import { renderMap } from "../../../test-support/jest/render-app.js";
import { createPoint } from "../../../test-support/jest/test-project.js";
import {
  answerDialog,
  createTextNote,
  editFeature,
  enterText,
  openFeature,
  openSyncScreen,
  pressButton,
  runSync,
  saveDraft,
  syncFromMap,
} from "../../../test-support/jest/user-actions.js";
import { GeometryPreview } from "../../components/GeometryPreview.js";

/** Leaves the app on the Sync screen, with the worker's remark in conflict with `colleagueChanges`. */
async function causeConflict(colleagueChanges) {
  const app = await renderMap();
  await editFeature("P-1", { Remark: "Roots" });
  await app.server.editAsColleague("P-1", colleagueChanges);
  expect(await syncFromMap()).toBe("partial");
  return app;
}

async function resolveAndSync(buttonName) {
  await pressButton(buttonName);
  await waitFor(() =>
    expect(screen.queryByTestId("conflict")).not.toBeOnTheScreen(),
  );
  expect(await runSync()).toBe("ok");
}

test("a colleague's edit shows after Sync, with no package update", async () => {
  const { server } = await renderMap();
  await server.editAsColleague("P-1", { attributes: { remark: "Flushed" } });

  await syncFromMap();

  await pressButton("Back");
  await openFeature("P-1");
  expect(screen.getByText("Flushed")).toBeVisible();
});

test("an edit's receipt moves from the device to the server", async () => {
  await renderMap();
  await editFeature("P-1", { Remark: "Roots" });
  await openFeature("P-1");
  expect(screen.getByText("on this device")).toBeVisible();

  await syncFromMap();

  await pressButton("Back");
  expect(await screen.findByText("on the server")).toBeVisible();
});

test("Keep mine sends the local value on the next run", async () => {
  const { server } = await causeConflict({ attributes: { remark: "Flushed" } });
  await resolveAndSync("Keep mine");
  expect((await server.findFeature("P-1")).attributes.remark).toBe("Roots");
});

test("Merge preselects the side that changed a field", async () => {
  await causeConflict({ attributes: { condition: 80 } });
  expect(
    screen.getByRole("radio", { name: "Condition, server: 80" }),
  ).toBeChecked();
  expect(
    screen.getByRole("radio", { name: "Remark, mine: Roots" }),
  ).toBeChecked();
});

test("Merge needs a choice for a field that both changed", async () => {
  const { server } = await causeConflict({
    attributes: { remark: "Flushed", condition: 80 },
  });
  expect(screen.getByRole("button", { name: "Merge" })).toBeDisabled();

  await pressButton("Remark, mine: Roots", "radio");
  await resolveAndSync("Merge");

  expect((await server.findFeature("P-1")).attributes).toMatchObject({
    remark: "Roots",
    condition: 80,
  });
});

test("one action merges the conflicts that have no overlapping field", async () => {
  const { server } = await causeConflict({ attributes: { condition: 80 } });
  await resolveAndSync("Merge 1 conflict with no overlap");
  expect((await server.findFeature("P-1")).attributes).toMatchObject({
    remark: "Roots",
    condition: 80,
  });
});

test("a conflict names the other author and draws both geometries", async () => {
  const coordinates = [
    createPoint(0, 0).coordinates,
    createPoint(90, 20).coordinates,
  ];
  await causeConflict({ geometry: { type: "LineString", coordinates } });
  expect(screen.getByText(/also changed by colleague/)).toBeVisible();
  expect(screen.UNSAFE_getAllByType(GeometryPreview)).toHaveLength(2);
});

test("a geometry conflict says how far apart the two are", async () => {
  const coordinates = [
    createPoint(0, 0).coordinates,
    createPoint(100, 20).coordinates,
  ];
  await causeConflict({ geometry: { type: "LineString", coordinates } });
  expect(screen.getByText("Geometry, about 20.0 m apart")).toBeVisible();
});

test("a conflict's feature opens on the map", async () => {
  await causeConflict({ attributes: { remark: "Flushed" } });
  await pressButton("P-1");
  expect(await screen.findByText("conflict: resolve it in Sync")).toBeVisible();
});

test("a failed run is shown as an attempt, not as the last sync", async () => {
  await renderMap({ conditions: { isOnline: false } });
  await syncFromMap();
  expect(screen.getByText(/^Last sync attempt:/)).toBeVisible();
});

test("case S3: an edit of a deleted feature is a conflict that Keep mine resolves", async () => {
  const { server } = await causeConflict({ deleted: true });
  await resolveAndSync("Keep mine");
  expect(await server.findFeature("P-1")).toMatchObject({
    deleted: false,
    attributes: { remark: "Roots" },
  });
});

test("deleting a feature that a colleague edited is a conflict that Keep server undoes", async () => {
  const { server } = await renderMap();
  await openFeature("P-1");
  await pressButton("Delete");
  await answerDialog("Delete");
  await server.editAsColleague("P-1", { attributes: { remark: "Flushed" } });
  await syncFromMap();

  await resolveAndSync("Keep server");

  await pressButton("Back");
  await openFeature("P-1");
  expect(screen.getByText("Flushed")).toBeVisible();
});

test("case S4: a form and its text remain while a slow sync finishes", async () => {
  const { server } = await renderMap();
  await editFeature("P-1", { Remark: "Roots" });
  server.setFault({ route: "POST /sync", delayMs: 1500, count: 1 });
  await openSyncScreen();
  await pressButton("Sync");
  await pressButton("P-1");
  await pressButton("Edit information");

  await enterText("Remark", "Roots and silt");
  await waitFor(() => expect(server.listRequests().at(-1)).toMatch(/changes/));

  expect(screen.getByLabelText("Remark")).toHaveDisplayValue("Roots and silt");
  await saveDraft();
  expect(await syncFromMap()).toBe("ok");
});

test("case S6: after a failed run offline, Sync succeeds with no restart", async () => {
  const { device } = await renderMap({ conditions: { isOnline: false } });
  await editFeature("P-1", { Remark: "Roots" });
  expect(await syncFromMap()).toBe("failed");

  device.conditions.setState({ isOnline: true });

  expect(await runSync()).toBe("ok");
});

test("case S8: a failed second photo ends partial, and the next run sends it and the note", async () => {
  const { server } = await renderMap();
  await createTextNote("Gate locked", { photoCount: 2 });
  server.setFault({
    route: "POST /media",
    status: 500,
    skipCount: 1,
    count: 1,
  });

  expect(await syncFromMap()).toBe("partial");
  expect(screen.getByRole("button", { name: "Gate locked" })).toHaveTextContent(
    /server has a problem/,
  );

  expect(await runSync()).toBe("ok");
  expect(
    server.listRequests().filter((request) => request === "POST /media"),
  ).toHaveLength(3);
});

test("one pending item is discarded alone", async () => {
  await renderMap();
  await editFeature("P-1", { Remark: "Roots" });
  await editFeature("MH-4711", { Depth: "3" });
  await openSyncScreen();

  await pressButton("Discard change to P-1");
  await answerDialog("Discard");

  await screen.findByLabelText("Edits pending: 1");
  expect(screen.getByText("MH-4711")).toBeVisible();
});

test("Export unsynced work shares a recovery file while offline", async () => {
  const { device } = await renderMap({ conditions: { isOnline: false } });
  await editFeature("P-1", { Remark: "Roots" });
  await openSyncScreen();

  await pressButton("Export unsynced work");

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  expect(
    strFromU8(unzipSync(device.sharedFiles[0])["recovery.json"]),
  ).toContain('"remark":"Roots"');
});
