import { text } from "node:stream/consumers";
import { parseArgs } from "node:util";
import { createOrganization } from "./lib/accounts/create-organization.js";
import { getLoggableError } from "./lib/handle-error.js";
import { readConfiguration } from "./lib/read-configuration.js";

const USAGE =
  "Usage: npm run backend:create-organization -- --name NAME --admin USERNAME --password-stdin";
const OPTIONS = {
  name: { type: "string" },
  admin: { type: "string" },
  "password-stdin": { type: "boolean" },
};

const { values } = parseArgs({ options: OPTIONS, strict: false });
if (
  Object.entries(OPTIONS).some(
    ([name, { type }]) => typeof values[name] !== type,
  )
) {
  console.error(USAGE);
  process.exit(2);
}

try {
  const { databaseUrl } = readConfiguration(process.env);
  const password = (await text(process.stdin)).replace(/\r?\n$/, "");
  await createOrganization({
    databaseUrl,
    name: values.name,
    username: values.admin,
    password,
  });
  console.log(
    `Created organization "${values.name}" with admin ${values.admin}.`,
  );
} catch (error) {
  const { message, code } = getLoggableError(error);
  console.error(`The organization was not created. ${message || code}`);
  process.exitCode = 1;
}
