import {
  createDisk,
  createTestDevice,
  throwDiskFull,
} from "../../../test-support/jest/create-test-device.js";
import {
  downloadTestProject,
  openStoresWithProject,
  openTestStores,
} from "../../../test-support/jest/open-test-stores.js";
import { startTestServer } from "../../../test-support/jest/start-test-server.js";
import {
  createTestProject,
  PIPE,
} from "../../../test-support/jest/test-project.js";

let server;
let diskWithDraft;

async function openWorkspace(disk) {
  const device = createTestDevice({
    serverUrl: server.url,
    disk: createDisk(disk),
  });
  return { device, ...(await openTestStores(device)).getWorkspace() };
}

/** Returns the remark and the photo files of the pending edit, or else of the draft. */
function readWork({ replica, draftStore, mediaFiles }) {
  const { draft } = draftStore.getState();
  const feature = replica.getFeature(PIPE.id);
  return {
    remark: feature ? feature.attributes.remark : draft.inputs.remark,
    photoCount: (feature ?? draft).media.filter(mediaFiles.readBytes).length,
    copyCount: [feature, draft].filter(Boolean).length,
  };
}

const WHOLE_WORK = { remark: "Roots", photoCount: 1, copyCount: 1 };

/** Runs `action` once for each of its storage writes, with that write failing. Resolves with the write count. */
async function failEachWrite({ disk, action, check }) {
  for (let failingIndex = 0; ; failingIndex++) {
    const workspace = await openWorkspace(disk);
    let writeCount = 0;
    workspace.device.onWrite = () =>
      writeCount++ === failingIndex && throwDiskFull();
    await action(workspace);
    workspace.device.onWrite = () => {};
    if (writeCount <= failingIndex) return writeCount;
    await check(workspace);
  }
}

async function getDiskWithPendingEdit() {
  const { device, draftStore } = await openWorkspace(diskWithDraft);
  await draftStore.saveDraft();
  return createDisk(device.disk);
}

beforeEach(async () => {
  server = await startTestServer();
  const device = createTestDevice({ serverUrl: server.url });
  const { mapSource, draftStore } = (
    await openStoresWithProject(device)
  ).getWorkspace();
  draftStore.startDraft({
    type: "feature",
    layerId: "pipes",
    base: mapSource.getFeature("pipes", PIPE.id),
    step: "form",
  });
  draftStore.setInputs({ remark: "Roots" });
  await draftStore.takePhoto();
  diskWithDraft = createDisk(device.disk);
});

test("case F10: after a kill at any write of Save, the edit is whole and pending, or still a draft", async () => {
  const { device, draftStore } = await openWorkspace(diskWithDraft);
  const snapshots = [];
  device.onWrite = () => snapshots.push(createDisk(device.disk));

  await draftStore.saveDraft();

  expect(snapshots.length).toBeGreaterThan(5);
  for (const disk of [...snapshots, device.disk])
    expect(readWork(await openWorkspace(disk))).toEqual(WHOLE_WORK);
});

test("after a failure at any write of Save, saving again gives one whole pending edit", async () => {
  const writeCount = await failEachWrite({
    disk: diskWithDraft,
    action: ({ draftStore }) => draftStore.saveDraft(),
    async check({ device, draftStore }) {
      await draftStore.saveDraft();
      const restarted = await openWorkspace(device.disk);
      expect(readWork(restarted)).toEqual(WHOLE_WORK);
      expect(restarted.replica.getPendingCounts()).toMatchObject({
        editCount: 1,
        photoCount: 1,
      });
    },
  });
  expect(writeCount).toBeGreaterThan(5);
});

test("after a failure at any write of Sync, the next run ends ok with one revision", async () => {
  const writeCount = await failEachWrite({
    disk: await getDiskWithPendingEdit(),
    action: ({ syncStore }) => syncStore.startSync(),
    async check({ syncStore }) {
      await syncStore.startSync();
      expect(syncStore.getState().lastRun.status).toBe("ok");
      expect(await server.findFeature("P-1")).toMatchObject({
        serverVersion: 2,
        attributes: { remark: "Roots" },
      });
    },
  });
  expect(writeCount).toBeGreaterThan(5);
});

test("a draft survives the loss of the AsyncStorage database", async () => {
  expect(
    readWork(await openWorkspace({ ...diskWithDraft, values: [] })),
  ).toEqual(WHOLE_WORK);
});

test("an unsynced edit and its photo survive the loss of the database, and then sync", async () => {
  const { syncStore } = await openWorkspace({
    ...(await getDiskWithPendingEdit()),
    values: [],
  });

  await syncStore.startSync();

  expect(await server.findFeature("P-1")).toMatchObject({
    attributes: { remark: "Roots" },
    media: [{ mime: "image/jpeg" }],
  });
});

test("a truncated temporary copy does not keep the others from being restored", async () => {
  const disk = createDisk({ ...diskWithDraft, values: [] });
  const [path, bytes] = [...disk.contents].find(([name]) =>
    name.endsWith("_draft.json"),
  );
  disk.contents.set(`${path}.tmp`, bytes.slice(0, 40));
  expect(readWork(await openWorkspace(disk))).toEqual(WHOLE_WORK);
});

test("a draft whose layer a replacement package lacks becomes a pending edit", async () => {
  const project = createTestProject();
  await server.publishProject({
    ...project,
    layers: project.layers.filter((layer) => layer.id !== "pipes"),
  });
  const stores = await openTestStores(
    createTestDevice({ serverUrl: server.url, disk: diskWithDraft }),
  );
  const projectsStore = stores.getProjectsStore();

  await projectsStore.openProject(await downloadTestProject(projectsStore));

  expect(readWork(stores.getWorkspace())).toEqual(WHOLE_WORK);
});

test("an export that fills the disk is removed", async () => {
  const { device, paths, exportUnsyncedWork } = await openWorkspace(
    await getDiskWithPendingEdit(),
  );
  const listExports = () =>
    device.services.files.listNames(paths.exportDirectory);
  device.onWrite = (methodName) =>
    methodName === "appendBytes" && listExports().length > 0 && throwDiskFull();

  await expect(exportUnsyncedWork()).rejects.toThrow("disk is full");

  expect(listExports()).toEqual([]);
});

test("start-up removes a photo file that no record names", async () => {
  const { device, draftStore } = await openWorkspace(diskWithDraft);
  await draftStore.discardDraft();

  const restarted = await openWorkspace(device.disk);

  expect(
    restarted.device.services.files.listNames(restarted.paths.mediaDirectory),
  ).toEqual([]);
});
