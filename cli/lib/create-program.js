import { createRequire } from "node:module";

import { Command } from "commander";

import { addServerCommands } from "./commands/add-server-commands.js";
import { addBuildCommand } from "./commands/build.js";
import { addInitCommand } from "./commands/init.js";
import { addInspectCommand } from "./commands/inspect.js";

const { version } = createRequire(import.meta.url)("../package.json");

/**
 * @typedef {object} CommandContext
 * @property {string} workingDirectory
 * @property {Record<string, string | undefined>} environment
 * @property {NodeJS.ReadableStream} stdin
 * @property {ReturnType<typeof import("./terminal/create-output.js").createOutput>} output
 */

/**
 * Returns the `fieldpeg` command. It throws where commander would exit.
 *
 * @param {CommandContext} context
 */
export function createProgram(context) {
  const program = new Command("fieldpeg")
    .description(
      "Publish desktop GIS data to field crews and import their work.",
    )
    .version(version)
    .exitOverride()
    .showHelpAfterError("Add --help for usage.")
    .configureOutput({
      writeOut: (text) => context.output.printResult(text.trimEnd()),
      writeErr: (text) => context.output.printMessage(text.trimEnd()),
    });
  addInitCommand(program, context);
  addBuildCommand(program, context);
  addInspectCommand(program, context);
  addServerCommands(program, context);
  return program;
}
