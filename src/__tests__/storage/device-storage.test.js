import {
  createDisk,
  createTestDevice,
} from "../../../test-support/jest/create-test-device.js";
import { openDeviceStorage } from "../../lib/storage/open-device-storage.js";

test("reads 1,001 records with at most 250 keys in each multiGet call", async () => {
  const values = Array.from({ length: 1001 }, (_, index) => [
    `records/${index}`,
    "{}",
  ]);
  const { services } = createTestDevice({ disk: createDisk({ values }) });
  const multiGet = jest.spyOn(services.keyValueStore, "multiGet");

  const entries = await (
    await openDeviceStorage(services)
  ).readEntries("records/");

  expect(entries).toHaveLength(1001);
  expect(multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([
    250, 250, 250, 250, 1,
  ]);
});
