import { readFile } from "node:fs/promises";
import path from "node:path";
import { connectToServer } from "../account/connect-to-server.js";
import { reportFailures } from "../account/report-failures.js";
import { CommandError } from "../command-error.js";
import { parseRecoveryFile } from "../office/recovery/parse-recovery-file.js";
import { submitRecovery } from "../office/recovery/submit-recovery.js";

/** Adds `fieldpeg recover`. */
export function addRecoverCommand(
  program,
  { workingDirectory, environment, output },
) {
  async function recoverFile(file) {
    const parsed = await parseRecoveryFile(
      await readFile(path.resolve(workingDirectory, file)),
    );
    if (!parsed.ok) throw new CommandError(`${file}: ${parsed.message}`);
    const { recovery } = parsed;
    const server = connectToServer(environment);
    if ((await server.getSession()).serverId !== recovery.serverId) {
      throw new CommandError(
        `${file} holds work for another server. Sign in to the server that the device used.`,
      );
    }

    const { acceptedCount, failures } = await submitRecovery({
      server,
      recovery,
    });
    output.printResult(
      `Records now on the server: ${acceptedCount}. "fieldpeg import" brings them into your files.`,
    );
    if (recovery.discarded.length > 0) {
      output.printResult(
        `Not sent, because the user chose the server's version: ${recovery.discarded.length}. They are in recovery.json inside ${file}.`,
      );
    }
    for (const failure of failures) output.printMessage(failure);
    if (failures.length > 0)
      throw new CommandError(
        `Records not accepted: ${failures.length}. They stay in ${file}.`,
      );
  }

  program
    .command("recover <file>")
    .description("submit a device's exported unsynced work")
    .action(reportFailures(recoverFile));
}
