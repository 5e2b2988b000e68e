import { Option } from "commander";
import { connectToServer } from "../account/connect-to-server.js";
import { readPassword } from "../account/prompts.js";
import { reportFailures } from "../account/report-failures.js";
import { formatTable } from "../terminal/format-table.js";

const PASSWORD_OPTION = [
  "--password-stdin",
  "read the password from standard input",
];

/** Adds `fieldpeg user` and its subcommands. */
export function addUserCommands(program, { environment, stdin, output }) {
  async function addUser(username, { role }, command) {
    const server = connectToServer(environment);
    const password = await readPassword({
      command,
      stdin,
      message: `Password for ${username}:`,
    });
    await server.addUser({ username, password, role });
    output.printResult(`Added ${username} (${role}).`);
  }

  async function listUsers() {
    const users = await connectToServer(environment).listUsers();
    const rows = users.map(({ username, role, isDisabled }) => [
      username,
      role,
      isDisabled ? "disabled" : "active",
    ]);
    output.printResult(formatTable([["User", "Role", "State"], ...rows]));
  }

  async function disableUser(username) {
    await connectToServer(environment).updateUser({
      username,
      isDisabled: true,
    });
    output.printResult(`Disabled ${username} and signed them out everywhere.`);
  }

  async function enableUser(username) {
    await connectToServer(environment).updateUser({
      username,
      isDisabled: false,
    });
    output.printResult(`Enabled ${username}.`);
  }

  async function resetPassword(username, options, command) {
    const server = connectToServer(environment);
    const password = await readPassword({
      command,
      stdin,
      message: `New password for ${username}:`,
    });
    await server.updateUser({ username, password });
    output.printResult(
      `Changed the password of ${username} and signed them out everywhere.`,
    );
  }

  const user = program
    .command("user")
    .description("manage the organization's users");
  user
    .command("add <username>")
    .description("add a user")
    .addOption(
      new Option("--role <role>", "what the user may do")
        .choices(["worker", "editor", "admin"])
        .default("worker"),
    )
    .option(...PASSWORD_OPTION)
    .action(reportFailures(addUser));
  user
    .command("list")
    .description("list the users")
    .action(reportFailures(listUsers));
  user
    .command("disable <username>")
    .description("stop a user from signing in")
    .action(reportFailures(disableUser));
  user
    .command("enable <username>")
    .description("let a disabled user sign in again")
    .action(reportFailures(enableUser));
  user
    .command("reset-password <username>")
    .description("set a new password")
    .option(...PASSWORD_OPTION)
    .action(reportFailures(resetPassword));
}
