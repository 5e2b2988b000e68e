import { createApiClient } from "@fieldpeg/common/api/create-api-client.js";
import {
  parseServerUrl,
  writeCredentials,
} from "../account/credentials-file.js";
import { readPassword } from "../account/prompts.js";
import { reportFailures } from "../account/report-failures.js";

/** Adds `fieldpeg login`. */
export function addLoginCommand(program, { environment, stdin, output }) {
  async function signIn({ server, username }, command) {
    const serverUrl = parseServerUrl(server);
    const password = await readPassword({
      command,
      stdin,
      message: "Password:",
    });
    const session = await createApiClient({ baseUrl: serverUrl }).login({
      username,
      password,
    });
    await writeCredentials({ environment, serverUrl, token: session.token });
    output.printResult(
      `Signed in to ${serverUrl} as ${session.username} (${session.role}).`,
    );
  }

  program
    .command("login")
    .description("sign in to a server")
    .requiredOption("--server <url>", "the server's https address")
    .requiredOption("--username <name>", "your username")
    .option("--password-stdin", "read the password from standard input")
    .action(reportFailures(signIn));
}
