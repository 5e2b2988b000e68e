import path from "node:path";

import { execa } from "execa";

/** The repository's root directory. */
export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

/** Runs the Expo CLI offline. `environment` adds variables. */
export function runExpo(
  commandArguments,
  { workingDirectory = ROOT_DIRECTORY, environment } = {},
) {
  return execa("expo", commandArguments, {
    cwd: workingDirectory,
    localDir: ROOT_DIRECTORY,
    preferLocal: true,
    env: { CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...environment },
  });
}
