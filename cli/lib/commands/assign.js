import { reportFailures } from "../account/report-failures.js";
import { connectToPublication } from "../office/state-file.js";

/** Adds `fieldpeg assign` and `fieldpeg unassign`. */
export function addAssignCommands(program, context) {
  const { output } = context;

  async function assignUsers(usernames) {
    const { server, publication } = await connectToPublication(context);
    for (const username of usernames) {
      await server.assignProject({
        projectId: publication.projectId,
        username,
      });
      output.printResult(`Assigned the project to ${username}.`);
    }
  }

  async function unassignUsers(usernames) {
    const { server, publication } = await connectToPublication(context);
    for (const username of usernames) {
      await server.unassignProject({
        projectId: publication.projectId,
        username,
      });
      output.printResult(
        `Unassigned ${username}. Unsynced work stays on their device.`,
      );
    }
  }

  program
    .command("assign <usernames...>")
    .description("let users download and sync this project")
    .action(reportFailures(assignUsers));
  program
    .command("unassign <usernames...>")
    .description("take this project away from users")
    .action(reportFailures(unassignUsers));
}
