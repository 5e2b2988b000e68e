import { mkdirSync } from "node:fs";
import path from "node:path";

import { openRepository } from "@fieldpeg/backend/lib/database/open-repository.js";
import { expect } from "@playwright/test";
import { execaNode } from "execa";

import { openDatabase } from "../cli/lib/geopackage/open-database.js";
import { writeSampleProject } from "../dev/sample-project/write-sample-project.js";
import { startDevelopmentServer } from "../dev/server/start-development-server.js";
import { TEST_LOGINS } from "../dev/test-logins.js";
import { createTestDatabase } from "../test-support/database.js";
import { test } from "./lib/fixtures.js";

const FIELDPEG_PATH = path.join(import.meta.dirname, "../cli/index.js");
const REMARK = "Wurzeln im Zulauf; Spülung nötig";

let server;
let officeDirectory;

function runFieldpeg(commandArguments, input) {
  const env = { FIELDPEG_CONFIG_DIRECTORY: test.info().outputPath("config") };
  return execaNode(FIELDPEG_PATH, commandArguments, {
    cwd: officeDirectory,
    env,
    input,
    nodeOptions: [],
  });
}

function readPipes() {
  const database = openDatabase(path.join(officeDirectory, "village.gpkg"));
  const rows = database.prepare("SELECT * FROM pipes").all();
  database.close();
  return rows.map((row) => ({ ...row }));
}

test.beforeEach(async () => {
  const database = await createTestDatabase();
  const repository = await openRepository(database);
  server = await startDevelopmentServer({
    repository,
    dataDirectory: test.info().outputPath("server-data"),
    onClose: async () => repository.close().then(database.drop),
  });
  officeDirectory = test.info().outputPath("office");
  mkdirSync(officeDirectory);
  await writeSampleProject({ outputDirectory: officeDirectory });
});

test.afterEach(() => server.close());

test("an offline edit travels through PostgreSQL into the office's GeoPackage", async ({
  fieldWorker,
  page,
  context,
}) => {
  const { editor, worker } = TEST_LOGINS;
  await runFieldpeg(
    [
      "login",
      "--server",
      server.url,
      "--username",
      editor.username,
      "--password-stdin",
    ],
    editor.password,
  );
  await runFieldpeg(["publish", "--assign", worker.username]);
  const publishedPipes = readPipes();
  await fieldWorker.openMap(server.url);

  await context.route(`${server.url}/**`, (route) =>
    route.abort("internetdisconnected"),
  );
  await fieldWorker.editFeature("P-101", { Remark: REMARK });
  await context.unrouteAll();
  await fieldWorker.syncFromMap();
  await expect(page.getByText("Sync ok")).toBeVisible();
  await runFieldpeg(["import"]);

  expect(readPipes()).toEqual(
    publishedPipes.map((pipe) =>
      pipe.name === "P-101" ? { ...pipe, remark: REMARK } : pipe,
    ),
  );

  await fieldWorker.tapButton("Sync");
  await fieldWorker.tapButton("Back");
  await fieldWorker.openFeature("P-101");
  await expect(page.getByText("imported by the office")).toBeVisible();
});
