import {
  copyFileSync,
  existsSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from "node:fs";
import path from "node:path";

import Ajv from "ajv";

import { CommandError } from "../command-error.js";

export const SETTINGS_FILE_NAME = "fieldpeg.json";
export const SETTINGS_FORMAT_VERSION = 1;
const SCHEMA_FILE_NAME = "fieldpeg.schema.json";
const SCHEMA_URL = new URL(`../../${SCHEMA_FILE_NAME}`, import.meta.url);

let validateSchema;

/**
 * Returns the error for a mistake in fieldpeg.json.
 *
 * @param {string[]} settingPath The member names that lead to the setting.
 * @param {string} cause
 */
export function createSettingError(settingPath, cause) {
  return new CommandError(
    [SETTINGS_FILE_NAME, settingPath.join("."), cause]
      .filter(Boolean)
      .join(": "),
  );
}

function describeSchemaError({ keyword, params, message, parentSchema }) {
  if (keyword === "additionalProperties") {
    return `"${params.additionalProperty}" is not a setting. Use one of: ${Object.keys(parentSchema.properties).join(", ")}.`;
  }
  if (keyword === "enum")
    return `must be one of: ${params.allowedValues.join(", ")}.`;
  if (keyword === "pattern") return 'must be a colour such as "#1f78b4".';
  return `${message}.`;
}

function validateSettings(settings) {
  if (
    Number.isInteger(settings?.formatVersion) &&
    settings.formatVersion > SETTINGS_FORMAT_VERSION
  ) {
    throw createSettingError(
      ["formatVersion"],
      `version ${settings.formatVersion} is newer than this fieldpeg reads. Upgrade fieldpeg.`,
    );
  }
  validateSchema ??= new Ajv({
    allowUnionTypes: true,
    verbose: true,
    validateSchema: false,
  }).compile(JSON.parse(readFileSync(SCHEMA_URL, "utf8")));
  if (!validateSchema(settings)) {
    const [error] = validateSchema.errors;
    throw createSettingError(
      error.instancePath.split("/").slice(1),
      describeSchemaError(error),
    );
  }
  const [west, south, east, north] = settings.exportArea ?? [];
  if (west >= east || south >= north) {
    throw createSettingError(
      ["exportArea"],
      "must be in the order west, south, east, north.",
    );
  }
}

/**
 * Reads and validates a project's fieldpeg.json.
 *
 * @param {string} projectDirectory
 * @throws {CommandError}
 */
export function readSettings(projectDirectory) {
  const filePath = path.join(projectDirectory, SETTINGS_FILE_NAME);
  if (!existsSync(filePath)) {
    throw new CommandError(
      `${SETTINGS_FILE_NAME} was not found in ${projectDirectory}. Run "fieldpeg init" first.`,
    );
  }
  let settings;
  try {
    settings = JSON.parse(
      new TextDecoder("utf-8", { fatal: true }).decode(readFileSync(filePath)),
    );
  } catch (error) {
    throw createSettingError([], `not valid UTF-8 JSON (${error.message}).`);
  }
  validateSettings(settings);
  return settings;
}

/**
 * Replaces fieldpeg.json atomically, and writes its schema beside it for editors.
 *
 * @param {string} projectDirectory
 * @param {object} settings
 */
export function writeSettings(projectDirectory, settings) {
  const filePath = path.join(projectDirectory, SETTINGS_FILE_NAME);
  const text = JSON.stringify(
    { $schema: `./${SCHEMA_FILE_NAME}`, ...settings },
    null,
    2,
  );
  copyFileSync(SCHEMA_URL, path.join(projectDirectory, SCHEMA_FILE_NAME));
  writeFileSync(`${filePath}.part`, `${text}\n`);
  renameSync(`${filePath}.part`, filePath);
}

/**
 * Returns `filePath` as fieldpeg.json stores it: relative, with forward slashes.
 *
 * @param {string} projectDirectory
 * @param {string} filePath
 */
export function toSettingsPath(projectDirectory, filePath) {
  return path
    .relative(projectDirectory, path.resolve(projectDirectory, filePath))
    .replaceAll(path.sep, "/");
}
