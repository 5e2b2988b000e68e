import { reportFailures } from "../account/report-failures.js";
import { publishProject } from "../office/publish/publish-project.js";

/** Adds `fieldpeg publish`. */
export function addPublishCommand(program, context) {
  program
    .command("publish")
    .description("send the office's edits, then build and upload a package")
    .option(
      "--assign <usernames...>",
      "let these users download the project",
      [],
    )
    .option("--dry-run", "list what would change, and change nothing")
    .option("--yes", "do not ask before deleting or revising most of a layer")
    .action(
      reportFailures(({ assign, dryRun, yes }) =>
        publishProject({
          context,
          usernames: assign,
          isDryRun: Boolean(dryRun),
          isConfirmed: Boolean(yes),
        }),
      ),
    );
}
