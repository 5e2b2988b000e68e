import { addAssignCommands } from "./assign.js";
import { addImportCommand } from "./import.js";
import { addLoginCommand } from "./login.js";
import { addPublishCommand } from "./publish.js";
import { addRecoverCommand } from "./recover.js";
import { addStatusCommand } from "./status.js";
import { addUserCommands } from "./user.js";

/**
 * Adds the commands that talk to a server.
 *
 * @param {import("commander").Command} program
 * @param {import("../create-program.js").CommandContext} context
 */
export function addServerCommands(program, context) {
  addLoginCommand(program, context);
  addPublishCommand(program, context);
  addImportCommand(program, context);
  addStatusCommand(program, context);
  addRecoverCommand(program, context);
  addUserCommands(program, context);
  addAssignCommands(program, context);
}
