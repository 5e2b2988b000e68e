import path from "node:path";

import which from "which";

const CANDIDATES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
  "/Applications/Chromium.app/Contents/MacOS/Chromium",
  "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
  ...[process.env.PROGRAMFILES, process.env.LOCALAPPDATA]
    .filter(Boolean)
    .flatMap((root) =>
      ["Chromium", "Google/Chrome"].map((name) =>
        path.join(root, name, "Application/chrome.exe"),
      ),
    ),
];

/** Returns the path of Chromium: `CHROMIUM_PATH`, or one on PATH or in a usual location. Null if there is none. */
export function findChromium() {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : CANDIDATES;
  return (
    candidates
      .map((candidate) => which.sync(candidate, { nothrow: true }))
      .find(Boolean) ?? null
  );
}
