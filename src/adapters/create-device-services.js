import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";

import { createCompassAdapter } from "./create-compass-adapter.js";
import { createFilesAdapter } from "./create-files-adapter.js";
import { createLocationAdapter } from "./create-location-adapter.js";
import { createPhotosAdapter } from "./create-photos-adapter.js";
import { createSystemAdapter } from "./create-system-adapter.js";
import { createTokenAdapter } from "./create-token-adapter.js";
import { DatePicker } from "./DatePicker.js";

/** Creates the `services` of App from the device's own APIs. */
export function createDeviceServices() {
  const files = createFilesAdapter();
  return {
    appVersion: Constants.expoConfig.version,
    cloudUrl: Constants.expoConfig.extra?.cloudUrl ?? null,
    // Expo's fetch rejects the { uri, name, type } parts of a photo upload.
    httpAdapter: "xhr",
    createId: randomUUID,
    keyValueStore: AsyncStorage,
    files,
    tokenStorage: createTokenAdapter(),
    location: createLocationAdapter(),
    compass: createCompassAdapter(),
    photos: createPhotosAdapter({ files }),
    system: createSystemAdapter({ files }),
    DatePicker,
  };
}
