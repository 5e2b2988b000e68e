import { existsSync, mkdirSync, readFileSync } from "node:fs";
import path from "node:path";
import envPaths from "env-paths";
import writeFileAtomic from "write-file-atomic";
import { CommandError } from "../command-error.js";

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;

/**
 * Returns a server URL without a trailing slash.
 *
 * @throws {CommandError} Unless it is https, or http on the loopback interface.
 */
export function parseServerUrl(text) {
  const url = URL.parse(text);
  const isSafe =
    url?.protocol === "https:" ||
    (url?.protocol === "http:" && LOOPBACK_HOST_PATTERN.test(url.hostname));
  if (!isSafe) {
    throw new CommandError(
      `The server URL must start with https:// (http is accepted for localhost only), got "${text}".`,
    );
  }
  return url.origin + url.pathname.replace(/\/+$/, "");
}

/** Stores a token in the user's configuration directory, readable by that user only. */
export async function writeCredentials({ environment, serverUrl, token }) {
  const filePath = getCredentialsPath(environment);
  mkdirSync(path.dirname(filePath), { recursive: true, mode: 0o700 });
  await writeFileAtomic(filePath, JSON.stringify({ serverUrl, token }), {
    mode: 0o600,
  });
}

/**
 * Returns the server and token to use. `FIELDPEG_SERVER` and `FIELDPEG_TOKEN`
 * override the stored ones, and a stored token goes only to the URL that issued it.
 *
 * @returns {{ serverUrl: string, token: string }}
 */
export function readCredentials(environment) {
  const stored = readStoredCredentials(getCredentialsPath(environment));
  const serverUrl = environment.FIELDPEG_SERVER
    ? parseServerUrl(environment.FIELDPEG_SERVER)
    : stored?.serverUrl;
  const token =
    environment.FIELDPEG_TOKEN ||
    (serverUrl === stored?.serverUrl && stored?.token);
  if (!serverUrl || !token) {
    throw new CommandError(
      `You are not signed in. Run "fieldpeg login --server ${serverUrl ?? "URL"} --username NAME".`,
    );
  }
  return { serverUrl, token };
}

function getCredentialsPath(environment) {
  const directory =
    environment.FIELDPEG_CONFIG_DIRECTORY ||
    envPaths("fieldpeg", { suffix: "" }).config;
  return path.join(directory, "credentials.json");
}

function readStoredCredentials(filePath) {
  if (!existsSync(filePath)) return null;
  try {
    return JSON.parse(readFileSync(filePath, "utf8"));
  } catch {
    throw new CommandError(
      `${filePath} cannot be read. Run "fieldpeg login" again.`,
    );
  }
}
