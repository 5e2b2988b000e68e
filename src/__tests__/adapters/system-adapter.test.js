import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { openSettings, sendIntent } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { AppState, BackHandler, Platform } from "react-native";

import { createSystemAdapter } from "../../adapters/create-system-adapter.js";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("expo-linking", () => ({
  openSettings: jest.fn(),
  sendIntent: jest.fn(),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const system = createSystemAdapter({
  files: { getUri: (path) => `file:///${path}` },
});

test("lets the screen sleep again after a failed transfer", async () => {
  await expect(
    system.keepScreenAwake(() => Promise.reject(new Error("timeout"))),
  ).rejects.toThrow("timeout");
  expect(deactivateKeepAwake.mock.calls).toEqual([
    activateKeepAwakeAsync.mock.lastCall,
  ]);
});

test("shares a file with a MIME type and an iPad anchor", async () => {
  await system.shareZipFile({ path: "notes.zip", title: "Export notes" });
  expect(shareAsync).toHaveBeenCalledWith(
    "file:///notes.zip",
    expect.objectContaining({
      mimeType: "application/zip",
      anchor: expect.any(Object),
    }),
  );
});

test("with location services off, opens the system's location page where the platform allows it", async () => {
  await system.openLocationSettings("servicesOff");
  expect(
    Platform.OS === "android" ? sendIntent : openSettings,
  ).toHaveBeenCalledTimes(1);
});

test("counts a system prompt as foreground", () => {
  const listener = jest.fn();
  system.watchForeground(listener);
  ["inactive", "background"].forEach((state) =>
    AppState.addEventListener.mock.lastCall[1](state),
  );
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test("keeps a captured Back press from closing the app", () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  system.captureBackButton(() => {});
  expect(addEventListener.mock.lastCall[1]()).toBe(true);
});
