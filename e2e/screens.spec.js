import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { writeSampleProject } from "../dev/sample-project/write-sample-project.js";
import { startStandInServer } from "../dev/server/start-stand-in-server.js";
import { buildAndInspect } from "../test-support/run-fieldpeg.js";
import { checkScreen } from "./lib/check-screen.js";
import { test } from "./lib/fixtures.js";

const DEVICES = [
  {
    name: "small phone with long German labels",
    viewport: { width: 320, height: 568 },
    hasLongLabels: true,
  },
  { name: "phone", viewport: { width: 390, height: 844 } },
  { name: "tablet", viewport: { width: 1180, height: 820 } },
];

let server;

function lengthenLabels(settings) {
  const { manholes } = settings.layers;
  settings.name = "Abwasserzweckverband Oberes Mühlbachtal";
  manholes.name = "Schmutzwasserkontrollschächte";
  manholes.fields.name.label = "Schachtbezeichnung laut Bestandsplan";
  manholes.fields.status.label = "Status der Eigenkontrollverordnungsprüfung";
  manholes.fields.status.keyList[0].label =
    "Wiederholungsinspektion steht noch aus";
}

async function startServer({ hasLongLabels }) {
  const outputDirectory = test.info().outputPath("project");
  mkdirSync(outputDirectory);
  await writeSampleProject({ outputDirectory });
  const settingsPath = path.join(outputDirectory, "fieldpeg.json");
  const settings = JSON.parse(readFileSync(settingsPath));
  if (hasLongLabels) lengthenLabels(settings);
  writeFileSync(settingsPath, JSON.stringify(settings));
  const { packagePath } = await buildAndInspect(outputDirectory);
  return startStandInServer({ packagePaths: [packagePath] });
}

test.afterEach(() => server.close());

for (const device of DEVICES) {
  test(`${device.name}: every screen is accessible and has 48 dp targets`, async ({
    fieldWorker,
    page,
  }) => {
    let screenCount = 0;
    async function visitScreen(name, ...buttonNames) {
      for (const buttonName of buttonNames)
        await fieldWorker.tapButton(buttonName);
      await checkScreen(
        page,
        `${String(++screenCount).padStart(2, "0")}-${name}`,
      );
    }

    server = await startServer(device);
    await page.setViewportSize(device.viewport);
    await fieldWorker.openApp(server.url);
    await visitScreen("sign-in", "Sign in");
    await fieldWorker.signIn();
    await visitScreen("projects", "Download");
    await visitScreen("map", "Open", "Zoom in", "Zoom in", "GPS");
    await visitScreen("layers", "Layers", /^(Manholes|Schmutzwasser)/);
    await visitScreen("feature-list", "List nearest");
    await visitScreen("navigate", /^MH-4712 /);
    await visitScreen("map-with-target", "Show on map");
    await fieldWorker.tapButton("Stop navigating");
    await fieldWorker.tapButton("Search");
    await fieldWorker.enterText("Search the map", "MH-471");
    await visitScreen("search");
    await visitScreen("feature-detail", /^MH-4711 /);
    await visitScreen("photo-viewer", "Photo 1");
    await visitScreen("picker", "Back", "Edit information", /^Status/);
    await fieldWorker.tapButton("Inspected");
    await fieldWorker.enterText("Depth", "24");
    await visitScreen("attribute-editor");
    await fieldWorker.enterText("Depth", "2,4");
    await visitScreen("empty-notebook", "Save", "Close", "Notebook");
    await visitScreen("menu", "New note");
    await fieldWorker.tapButton("Area");
    await page.getByText("Area note").waitFor();
    const { width, height } = device.viewport;
    for (const [x, y] of [
      [-90, -80],
      [60, -100],
      [70, 50],
      [-60, 70],
    ])
      await fieldWorker.tapPoint([width / 2 + x, height / 2 + y]);
    await visitScreen("geometry-editor");
    await fieldWorker.tapButton("Information");
    await fieldWorker.enterText("Text", "Road surface has sunk here");
    await visitScreen("note-form", "Camera", "Gallery");
    await visitScreen("notebook", "Save", "Notebook");
    await visitScreen("note", /^Road surface/);
    await visitScreen("sync", /^Sync, 2 pending/);
    server.setFault({ route: "POST /sync", status: 409, count: 1 });
    await fieldWorker.tapButton("Sync");
    await page
      .getByRole("button", { name: "Keep mine" })
      .scrollIntoViewIfNeeded();
    await visitScreen("conflict");
    await visitScreen("settings", "Back", "Back to Projects", "Settings");
  });
}
