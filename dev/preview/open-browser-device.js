import * as database from "idb-keyval";

import { createFakeDevice } from "../fakes/create-fake-device.js";
import { createFakeFiles } from "../fakes/create-fake-files.js";
import { BrowserDatePicker } from "./BrowserDatePicker.js";
import { drawPhoto } from "./draw-photo.js";

const TOKEN_KEY = "preview-token";

/** Opens the fake device of the browser preview. Its files are mirrored in IndexedDB, so they survive a reload. */
export async function openBrowserDevice() {
  const contents = new Map(await database.entries());
  const files = createFakeFiles({
    contents,
    onChange: (path) =>
      contents.has(path)
        ? database.set(path, contents.get(path))
        : database.del(path),
  });

  function saveAsDownload(path) {
    const link = document.createElement("a");
    link.href = URL.createObjectURL(new Blob([files.readBytes(path)]));
    link.download = path.split("/").at(-1);
    link.click();
  }

  const device = createFakeDevice({
    files,
    httpAdapter: "xhr",
    createJpegBytes: drawPhoto,
    onShare: saveAsDownload,
    onOpenSettings: () => device.conditions.setState({ isPanelOpen: true }),
  });
  document.addEventListener("visibilitychange", () =>
    device.conditions.setState({ isForeground: !document.hidden }),
  );

  const tokenStorage = {
    readSecret: async () => localStorage.getItem(TOKEN_KEY),
    writeSecret: async (text) => localStorage.setItem(TOKEN_KEY, text),
    removeSecret: async () => localStorage.removeItem(TOKEN_KEY),
  };
  return {
    ...device,
    services: {
      ...device.services,
      tokenStorage,
      DatePicker: BrowserDatePicker,
    },
  };
}
