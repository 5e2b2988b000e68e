import { openDeviceStorage } from "../lib/storage/open-device-storage.js";
import { createFeedbackStore } from "./create-feedback-store.js";
import { createLocationStore } from "./create-location-store.js";
import { openProjectsStore } from "./open-projects-store.js";
import { openSessionStore } from "./open-session-store.js";
import { openSettingsStore } from "./open-settings-store.js";

/** Opens the app's stores from the device, with the last account and project. Uses no network. */
export async function openAppStores(services) {
  const storage = await openDeviceStorage(services);
  const device = {
    services,
    storage,
    hasCompass: await services.compass.isAvailable(),
    feedbackStore: createFeedbackStore(),
    locationStore: createLocationStore(services),
    settingsStore: await openSettingsStore({
      storage,
      createId: services.createId,
    }),
  };
  const sessionStore = await openSessionStore({
    services,
    storage,
    openProjectsStore: (account) => openProjectsStore({ device, account }),
  });
  return { ...device, sessionStore };
}
