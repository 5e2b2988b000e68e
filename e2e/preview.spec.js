import { expect } from "@playwright/test";

import { test } from "./lib/fixtures.js";

async function readScaleDenominator(page) {
  return Number(
    (await page.getByTestId("scale-text").textContent())
      .slice(2)
      .replaceAll(",", ""),
  );
}

function expectZoomFactor({ page, previousDenominator, minFactor }) {
  return expect
    .poll(async () => previousDenominator / (await readScaleDenominator(page)))
    .toBeGreaterThan(minFactor);
}

test.beforeEach(({ fieldWorker }) => fieldWorker.openMap());

test("a new user edits a pipe and syncs with the stand-in server", async ({
  fieldWorker,
  page,
}) => {
  await fieldWorker.editFeature("P-101", { Condition: "35" });
  await fieldWorker.syncFromMap();
  await expect(page.getByText("1 sent")).toBeVisible();
});

test("the map and an unsynced edit survive a reload", async ({
  fieldWorker,
  page,
}) => {
  await fieldWorker.editFeature("P-102", { Condition: "35" });
  await page.reload();
  await expect(
    page.getByRole("button", { name: "Sync, 1 pending" }),
  ).toBeVisible();
});

test("a drag pans the map", async ({ fieldWorker, page }) => {
  const readLabelX = async () =>
    (await page.getByText("Eichwald").first().boundingBox()).x;
  const startX = await readLabelX();
  await fieldWorker.dragFingers([
    [100, 400],
    [220, 400],
  ]);
  await expect.poll(readLabelX).toBeGreaterThan(startX + 80);
});

test("a pinch zooms the map", async ({ fieldWorker, page }) => {
  const previousDenominator = await readScaleDenominator(page);
  await fieldWorker.dragFingers(
    [
      [170, 380],
      [170, 200],
    ],
    [
      [170, 460],
      [170, 640],
    ],
  );
  await expectZoomFactor({ page, previousDenominator, minFactor: 2 });
});

test("a double tap zooms the map", async ({ fieldWorker, page }) => {
  const previousDenominator = await readScaleDenominator(page);
  await Promise.all([
    fieldWorker.tapPoint([170, 420]),
    fieldWorker.tapPoint([170, 420]),
  ]);
  await expectZoomFactor({ page, previousDenominator, minFactor: 1.8 });
});

test("a polygon is drawn by taps and edited by dragging a vertex", async ({
  fieldWorker,
  page,
}) => {
  const readSquareMeters = async () =>
    parseFloat(await page.getByText(/ m²$/).textContent());
  for (let count = 0; count < 4; count++)
    await fieldWorker.tapButton("Zoom in");
  await fieldWorker.tapButton("Add");
  await fieldWorker.tapButton("Parcels");
  await fieldWorker.tapButton("Snapping on");

  for (const point of [
    [80, 300],
    [280, 300],
    [180, 400],
  ])
    await fieldWorker.tapPoint(point);
  await expect.poll(readSquareMeters).toBeGreaterThan(0);
  const drawnSquareMeters = await readSquareMeters();
  await fieldWorker.dragFingers([
    [180, 400],
    [180, 500],
  ]);

  await expect
    .poll(async () => (await readSquareMeters()) / drawnSquareMeters)
    .toBeCloseTo(2, 1);
  await fieldWorker.tapButton("Save");
  await expect(
    page.getByRole("button", { name: "Sync, 1 pending" }),
  ).toBeVisible();
});

test("swiping a note to the left asks to delete it", async ({
  fieldWorker,
  page,
}) => {
  for (const name of [
    "Notebook",
    "New note",
    "Point",
    "Add here",
    "Save",
    "Notebook",
  ])
    await fieldWorker.tapButton(name);
  await page.getByText("Point note").waitFor();
  await fieldWorker.dragFingers([
    [340, 100],
    [120, 100],
  ]);
  await expect(page.getByText("Delete this note?")).toBeVisible();
});
