import { reportFailures } from "../account/report-failures.js";
import { connectToPublication } from "../office/state-file.js";
import { OFFICE_DEVICE_ID } from "../office/store/create-office-session.js";
import { formatTable } from "../terminal/format-table.js";

/** Adds `fieldpeg status`. */
export function addStatusCommand(program, context) {
  async function printStatus() {
    const { server, publication } = await connectToPublication(context);
    const { name, version, assignedUsers, layers, devices } =
      await server.getStatus(publication.projectId);
    const sections = [
      `${name}: ${version ? `package version ${version}` : "no package yet"}\nAssigned to: ${assignedUsers.join(", ") || "nobody"}`,
      formatLayers(layers),
      formatDevices(
        devices.filter(({ deviceId }) => deviceId !== OFFICE_DEVICE_ID),
      ),
    ];
    context.output.printResult(sections.join("\n\n"));
  }

  program
    .command("status")
    .description("show edits not yet imported, conflicts and devices")
    .action(reportFailures(printStatus));
}

function formatLayers(layers) {
  if (layers.length === 0) return "Nothing to import, and no conflicts.";
  return formatTable([
    ["Layer", "Not imported", "Conflicts"],
    ...layers.map(({ name, unimportedCount, conflictCount }) => [
      name,
      unimportedCount,
      conflictCount,
    ]),
  ]);
}

function formatDevices(devices) {
  if (devices.length === 0) return "No device has synced yet.";
  return formatTable([
    ["User", "Device", "Package version", "Last sync (UTC)"],
    ...devices.map(({ username, deviceId, packageVersion, syncedAt }) => [
      username,
      deviceId,
      packageVersion ?? "unknown",
      syncedAt.slice(0, 16).replace("T", " "),
    ]),
  ]);
}
