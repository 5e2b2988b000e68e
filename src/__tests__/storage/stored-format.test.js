import fixture from "../../../test-support/fixtures/device-records-v1.json";
import {
  createDisk,
  createTestDevice,
} from "../../../test-support/jest/create-test-device.js";
import { openTestStores } from "../../../test-support/jest/open-test-stores.js";

test("a device with version 1 records opens whole", async () => {
  const contents = Object.entries(fixture.base64Files).map(([path, text]) => [
    path,
    new Uint8Array(Buffer.from(text, "base64")),
  ]);
  const disk = createDisk({ values: Object.entries(fixture.values), contents });

  const { settingsStore, getWorkspace } = await openTestStores(
    createTestDevice({ disk }),
  );

  const { replica, mediaFiles, draftStore, viewStore, formHistoryStore } =
    getWorkspace();
  expect({
    photoQuality: settingsStore.getState().photoQuality,
    counts: replica.getPendingCounts(),
    conflicts: replica.listConflicts(),
    notes: replica.listNotes(),
    photoFileCount: replica.listMediaItems().filter(mediaFiles.readBytes)
      .length,
    draft: draftStore.getState().draft,
    layerVisibility: viewStore.getState().layerVisibility,
    recentCodes: formHistoryStore.getState().recentCodes,
  }).toMatchObject({
    photoQuality: "high",
    counts: { editCount: 2, noteCount: 1, photoCount: 1, conflictCount: 1 },
    conflicts: [
      { differences: [{ name: "remark", mine: "Roots", server: "Flushed" }] },
    ],
    notes: [{ text: "Gate locked" }],
    photoFileCount: 1,
    draft: {
      inputs: { name: "P-2" },
      shape: { paths: [{ positions: [[8.001, 48.001]] }] },
    },
    layerVisibility: { streets: false },
    recentCodes: { statuses: ["inspected"] },
  });
});
