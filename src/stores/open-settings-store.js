import { createStore } from "zustand/vanilla";

const SETTINGS_KEY = "settings";

/** Opens the settings that belong to the device and not to an account. */
export async function openSettingsStore({ storage, createId }) {
  const writeSettings = (value) =>
    storage.writeEntries([{ key: SETTINGS_KEY, value, hasFileCopy: true }]);

  let settings = await storage.readValue(SETTINGS_KEY);
  if (!settings) {
    settings = { deviceId: createId(), photoQuality: "medium" };
    await writeSettings(settings);
  }
  const store = createStore(() => settings);

  return {
    ...store,
    async setPhotoQuality(photoQuality) {
      await writeSettings({ ...store.getState(), photoQuality });
      store.setState({ photoQuality });
    },
  };
}
