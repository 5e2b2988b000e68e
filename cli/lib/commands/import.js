import { Option } from "commander";
import { reportFailures } from "../account/report-failures.js";
import { importProject } from "../office/import/import-project.js";

/** Adds `fieldpeg import`. */
export function addImportCommand(program, context) {
  program
    .command("import")
    .description(
      "write field edits into the sources, and notes into field-notes.gpkg",
    )
    .option("--dry-run", "list what would change, and change nothing")
    .addOption(
      new Option(
        "--keep <side>",
        "decide every conflict for this side",
      ).choices(["office", "field"]),
    )
    .option("--yes", "do not ask before deleting most of a layer")
    .action(
      reportFailures(({ dryRun, keep, yes }) =>
        importProject({
          context,
          keptSide: keep,
          isDryRun: Boolean(dryRun),
          isConfirmed: Boolean(yes),
        }),
      ),
    );
}
