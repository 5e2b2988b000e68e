import assert from "node:assert/strict";
import { symlinkSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

import {
  createDataProject,
  createDirectory,
} from "../../../test-support/sources/source-files.js";
import { loadProject } from "./load-project.js";

function createPhotoProject(t, photoPath, layerSettings) {
  return createDataProject(t, {
    files: { "photos/lime.jpg": "lime" },
    sql: `UPDATE trees SET photo = '${photoPath}' WHERE genus = 'Tilia'`,
    settings: {
      layers: {
        trees: {
          fields: { photo: { format: "attachment" } },
          ...layerSettings,
        },
      },
    },
  });
}

async function loadAttachments(projectDirectory) {
  const project = await loadProject({ projectDirectory });
  project.close();
  return {
    contents: project.attachments.map(({ readBytes }) => String(readBytes())),
    report: project.report.listLines().join("\n"),
  };
}

async function assertLeftOut(projectDirectory, reason) {
  const { contents, report } = await loadAttachments(projectDirectory);
  assert.deepEqual(contents, []);
  assert.match(report, reason);
}

test("packs a photo whose path was written on Windows", async (t) => {
  assert.deepEqual(
    (await loadAttachments(await createPhotoProject(t, "photos\\lime.jpg")))
      .contents,
    ["lime"],
  );
});

test("leaves out the photo of a row that is not exported", async (t) => {
  assert.deepEqual(
    (
      await loadAttachments(
        await createPhotoProject(t, "photos/lime.jpg", {
          exportFilter: "genus = 'Quercus'",
        }),
      )
    ).contents,
    [],
  );
});

test("reports a missing photo", async (t) => {
  await assertLeftOut(
    await createPhotoProject(t, "photos/oak.jpg"),
    /photos\/oak\.jpg: .*not found/,
  );
});

test("a relative path cannot leave the project directory", async (t) => {
  const outsideDirectory = createDirectory(t, { "private.jpg": "private" });
  await assertLeftOut(
    await createPhotoProject(
      t,
      `../${path.basename(outsideDirectory)}/private.jpg`,
    ),
    /leaves the project directory/,
  );
});

test("an absolute path cannot leave the project directory", async (t) => {
  const outsideDirectory = createDirectory(t, { "private.jpg": "private" });
  await assertLeftOut(
    await createPhotoProject(t, path.join(outsideDirectory, "private.jpg")),
    /leaves the project directory/,
  );
});

test("a symbolic link cannot leave the project directory", async (t) => {
  const directory = await createPhotoProject(t, "link/private.jpg");
  symlinkSync(
    createDirectory(t, { "private.jpg": "private" }),
    path.join(directory, "link"),
    "junction",
  );
  await assertLeftOut(directory, /leaves the project directory/);
});

test("a path cannot select the project's data", async (t) => {
  await assertLeftOut(
    await createPhotoProject(t, "data.gpkg"),
    /not a picture or a PDF/,
  );
});
