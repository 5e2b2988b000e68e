import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import writeFileAtomic from "write-file-atomic";
import { connectToServer } from "../account/connect-to-server.js";
import { CommandError } from "../command-error.js";
import { readSettings } from "../settings/settings-file.js";

export const STATE_FILE_NAME = "fieldpeg-state.json";
const STATE_FORMAT_VERSION = 1;

/**
 * What ties a project directory to its project on one server.
 *
 * @typedef {object} Publication
 * @property {string} serverId
 * @property {string} projectId
 * @property {number} packageVersion The last one published from this directory; 0 before the first.
 * @property {import("./describe-tables.js").TableDescription[]} tables Every table ever synchronized.
 */

/** @returns {Publication | undefined} */
export function readPublication({ projectDirectory, serverId }) {
  return readPublications(projectDirectory).find(
    (publication) => publication.serverId === serverId,
  );
}

/** Replaces the publication for its server, atomically. */
export async function writePublication({ projectDirectory, publication }) {
  const others = readPublications(projectDirectory).filter(
    ({ serverId }) => serverId !== publication.serverId,
  );
  const state = {
    formatVersion: STATE_FORMAT_VERSION,
    publications: [...others, publication],
  };
  await writeFileAtomic(
    path.join(projectDirectory, STATE_FILE_NAME),
    `${JSON.stringify(state, null, 2)}\n`,
  );
}

/**
 * Connects to the server, and finds the working directory's project on it.
 *
 * @param {import("../create-program.js").CommandContext} context
 * @throws {CommandError} If the project has not been published to that server.
 */
export async function connectToPublication({
  workingDirectory: projectDirectory,
  environment,
}) {
  const settings = readSettings(projectDirectory);
  const server = connectToServer(environment);
  const { serverId } = await server.getSession();
  const publication = readPublication({ projectDirectory, serverId });
  if (!publication)
    throw new CommandError(
      'This project has not been published to this server. Run "fieldpeg publish" first.',
    );
  return { server, publication, settings };
}

function readPublications(projectDirectory) {
  const filePath = path.join(projectDirectory, STATE_FILE_NAME);
  if (!existsSync(filePath)) return [];
  const createDamageError = (cause) =>
    new CommandError(
      `${STATE_FILE_NAME} is damaged (${cause}). Restore it from a backup.`,
    );
  let state;
  try {
    state = JSON.parse(readFileSync(filePath, "utf8"));
  } catch (error) {
    throw createDamageError(error.message);
  }
  if (state?.formatVersion > STATE_FORMAT_VERSION) {
    throw new CommandError(
      `${STATE_FILE_NAME}: format version ${state.formatVersion} is newer than this fieldpeg reads. Upgrade fieldpeg.`,
    );
  }
  if (!Array.isArray(state?.publications))
    throw createDamageError('"publications" is not a list');
  return state.publications;
}
