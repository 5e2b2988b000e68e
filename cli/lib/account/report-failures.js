import { ApiError } from "@fieldpeg/common/api/api-error.js";
import { CommandError } from "../command-error.js";

/** Wraps a command's action, so that a server, SQLite or prompt failure prints as one line. */
export function reportFailures(action) {
  return async (...parameters) => {
    try {
      await action(...parameters);
    } catch (error) {
      if (error instanceof ApiError) throw new CommandError(error.message);
      if (error.code === "ERR_SQLITE_ERROR")
        throw new CommandError(
          `A GeoPackage cannot be written (${error.message}).`,
        );
      if (error.name === "ExitPromptError")
        throw new CommandError("Cancelled.");
      throw error;
    }
  };
}
