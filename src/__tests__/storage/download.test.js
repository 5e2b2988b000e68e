import { randomBytes } from "node:crypto";

import fastCheck from "fast-check";

import {
  createTestDevice,
  throwDiskFull,
} from "../../../test-support/jest/create-test-device.js";
import {
  downloadTestProject,
  openSignedInStores,
} from "../../../test-support/jest/open-test-stores.js";
import { startTestServer } from "../../../test-support/jest/start-test-server.js";
import {
  createFeature,
  createLayer,
  createPoint,
  createTestProject,
} from "../../../test-support/jest/test-project.js";
import { listProjects } from "../../lib/list-projects.js";

const BASEMAP_BYTES = 1_000_000;
const BASEMAP = {
  ...createLayer("Basemap", "none", {
    kind: "raster",
    editable: false,
    isSynchronized: false,
  }),
  tiles: [
    {
      zoom: 0,
      x: 0,
      y: 0,
      mime: "image/jpeg",
      bytes: randomBytes(BASEMAP_BYTES),
    },
  ],
};

function createProject(treeName) {
  const trees = createLayer("Trees", "point", {
    features: [createFeature(9, createPoint(5, 5), { name: treeName })],
  });
  return createTestProject({ extraLayers: [trees, BASEMAP] });
}

/** Signs in over a link whose `interceptRange(config, sendRequest)` sees each range request. */
async function setUpDownload() {
  const server = await startTestServer(createProject("Oak"));
  const device = createTestDevice({ serverUrl: server.url });
  const sendRequest = device.services.httpAdapter;
  const link = { ranges: [], interceptRange: (config) => sendRequest(config) };
  device.services.httpAdapter = (config) => {
    const range = /bytes=(\d+)-(\d+)/.exec(config.headers.get("Range"));
    if (!range) return sendRequest(config);
    link.ranges.push({ start: Number(range[1]), end: Number(range[2]) + 1 });
    return link.interceptRange(config, sendRequest);
  };
  const projectsStore = (await openSignedInStores(device)).getProjectsStore();

  async function downloadProject() {
    link.ranges = [];
    await downloadTestProject(projectsStore);
    return listProjects(projectsStore.getState())[0];
  }
  const listPackageFiles = () =>
    [...device.disk.contents.keys()].filter((path) =>
      path.includes("/packages/"),
    );
  const countRangeBytes = () =>
    link.ranges.reduce((sum, { start, end }) => sum + end - start, 0);
  return {
    server,
    device,
    link,
    projectsStore,
    downloadProject,
    listPackageFiles,
    countRangeBytes,
  };
}

test("a download cut at 100 random offsets resumes at each and ends intact", async () => {
  const { device, link, downloadProject } = await setUpDownload();
  const { files } = device.services;
  const { appendBytes } = files;
  const offsetLists = fastCheck.uniqueArray(
    fastCheck.noBias(fastCheck.integer({ min: 1, max: BASEMAP_BYTES })),
    { minLength: 100, maxLength: 100 },
  );
  const cutOffsets = fastCheck
    .sample(offsetLists, { seed: 1, numRuns: 1 })[0]
    .sort((first, second) => first - second);

  for (const [index, cutOffset] of cutOffsets.entries()) {
    files.appendBytes = (path, bytes) => {
      appendBytes(path, bytes.subarray(0, cutOffset - files.getSize(path)));
      if (files.getSize(path) === cutOffset) throw new Error("interrupted");
    };
    expect(await downloadProject()).toMatchObject({
      state: "error",
      localPath: null,
    });
    expect(link.ranges[0].start).toBe(cutOffsets[index - 1] ?? 0);
  }

  files.appendBytes = appendBytes;
  expect((await downloadProject()).state).toBe("ready");
});

test("invariant 12: a package with a changed byte is never installed", async () => {
  const { link, downloadProject, listPackageFiles } = await setUpDownload();
  link.interceptRange = async (config, sendRequest) => {
    const response = await sendRequest(config);
    response.data[100] ^= 1;
    return response;
  };
  expect(await downloadProject()).toMatchObject({
    localPath: null,
    download: { error: { code: "damaged" } },
  });
  expect(listPackageFiles()).toEqual([]);
});

test("a republish in the middle of a download stops it, and the next one gets the new version", async () => {
  const { server, link, downloadProject, listPackageFiles } =
    await setUpDownload();
  link.interceptRange = async (config, sendRequest) => {
    if (link.ranges.length === 2)
      await server.publishProject(createProject("Elm"));
    return sendRequest(config);
  };
  expect((await downloadProject()).download.error.code).toBe("packageChanged");

  link.interceptRange = (config, sendRequest) => sendRequest(config);

  expect(await downloadProject()).toMatchObject({ state: "ready", version: 2 });
  expect(listPackageFiles()).toHaveLength(1);
});

test("a server that ignores Range is downloaded from in one request", async () => {
  const { link, downloadProject } = await setUpDownload();
  link.interceptRange = (config, sendRequest) => {
    config.headers.delete("Range");
    return sendRequest(config);
  };
  expect((await downloadProject()).state).toBe("ready");
  expect(link.ranges).toHaveLength(1);
});

test("a captive portal's page counts as unreachable, and the download resumes after it", async () => {
  const { link, downloadProject } = await setUpDownload();
  const page = {
    status: 200,
    headers: { "content-type": "text/html" },
    data: Buffer.from("<html>Welcome</html>"),
  };
  link.interceptRange = async (config, sendRequest) =>
    link.ranges.length === 2 ? { ...page, config } : sendRequest(config);
  expect((await downloadProject()).download.error.code).toBe("unreachable");
  const interruptedOffset = link.ranges[1].start;

  link.interceptRange = (config, sendRequest) => sendRequest(config);

  expect((await downloadProject()).state).toBe("ready");
  expect(link.ranges[0].start).toBe(interruptedOffset);
});

test("Cancel stops a download without an error and keeps the partial file", async () => {
  const { server, link, projectsStore, downloadProject, listPackageFiles } =
    await setUpDownload();
  link.interceptRange = (config, sendRequest) => {
    if (link.ranges.length === 2)
      projectsStore.cancelDownload(server.projectId);
    return sendRequest(config);
  };
  expect((await downloadProject()).state).toBe("remote");
  expect(listPackageFiles()).toEqual([expect.stringMatching(/\.part$/)]);
});

test("a download that would fill the disk does not start", async () => {
  const { device, link, downloadProject } = await setUpDownload();
  device.services.files.getFreeBytes = () => 50_000_000;
  expect((await downloadProject()).download.error.code).toBe("storageFull");
  expect(link.ranges).toEqual([]);
});

test("case O4: an update of one attribute downloads no basemap bytes", async () => {
  const { server, downloadProject, countRangeBytes } = await setUpDownload();
  await downloadProject();
  await server.publishProject(createProject("Elm"));

  const project = await downloadProject();

  expect(project).toMatchObject({ state: "ready", version: 2 });
  expect(countRangeBytes()).toBeLessThan(project.bytes - BASEMAP_BYTES);
});

test("an update that copied a damaged segment fails once, and then downloads everything", async () => {
  const { server, device, downloadProject } = await setUpDownload();
  const { localPath } = await downloadProject();
  device.disk.contents.get(localPath)[BASEMAP_BYTES / 2] ^= 1;
  await server.publishProject(createProject("Elm"));

  expect(await downloadProject()).toMatchObject({ state: "error", version: 1 });
  expect(await downloadProject()).toMatchObject({ state: "ready", version: 2 });
});

test("after a failure at any write of an update, the map opens and the next update succeeds", async () => {
  const { server, device, projectsStore, downloadProject } =
    await setUpDownload();
  await downloadProject();

  let failingIndex = 0;
  for (; ; failingIndex++) {
    await server.publishProject(createProject(`Elm ${failingIndex}`));
    let writeCount = 0;
    device.onWrite = () => writeCount++ === failingIndex && throwDiskFull();
    const { state } = await downloadProject();
    device.onWrite = () => {};
    if (state === "ready") break;

    await projectsStore.openProject(server.projectId);
    expect((await downloadProject()).state).toBe("ready");
  }
  expect(failingIndex).toBeGreaterThan(3);
});
