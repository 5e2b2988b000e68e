import { existsSync } from "node:fs";
import path from "node:path";

import { CommandError } from "../command-error.js";
import { loadProject } from "../project/load-project.js";
import {
  readSettings,
  SETTINGS_FILE_NAME,
  SETTINGS_FORMAT_VERSION,
  toSettingsPath,
  writeSettings,
} from "../settings/settings-file.js";
import { hashSource, writeWorkingCopy } from "../sources/working-copies.js";
import { formatTable } from "../terminal/format-table.js";
import { describeAccess } from "./describe-access.js";

function addSources({
  settings,
  sourcePaths,
  projectDirectory,
  options: { crs, encoding },
}) {
  const namedSources = sourcePaths.map((sourcePath) => {
    const givenPath = toSettingsPath(projectDirectory, sourcePath);
    const currentPath =
      settings.workingCopies?.find(({ original }) => original === givenPath)
        ?.path ?? givenPath;
    if (!settings.sources.some((source) => source.path === currentPath))
      settings.sources.push({ path: currentPath });
    return settings.sources.find((source) => source.path === currentPath);
  });
  for (const source of namedSources.length > 0
    ? namedSources
    : settings.sources) {
    Object.assign(
      source,
      crs && { crs: crs.replace(/^(epsg:)?(?=\d+$)/i, "EPSG:") },
      encoding && { encoding },
    );
  }
}

function findEditableSource(project, name) {
  const { layerSources, tables } = project;
  const isNamed = (candidate) =>
    candidate?.toLowerCase() === name.toLowerCase();
  const layerSource =
    layerSources.find(({ key }) => isNamed(key)) ??
    layerSources.find(
      ({ tableName, dataset }) =>
        isNamed(tableName) ||
        (dataset?.entries.length === 1 &&
          isNamed(path.parse(dataset.filePath).name)),
    );
  if (!layerSource)
    throw new CommandError(
      `--editable: there is no layer "${name}". Use one of: ${layerSources.map(({ key }) => key).join(", ")}.`,
    );
  const table = tables.find(
    ({ filePath, tableName }) =>
      filePath === layerSource.dataset?.filePath &&
      tableName === layerSource.tableName,
  );
  if (!table?.primaryKey)
    throw new CommandError(
      `--editable: "${name}" is a raster, a view or not exported, so it cannot be edited.`,
    );
  return layerSource;
}

async function createWorkingCopy({ dataset, project, projectDirectory }) {
  const { settings } = project;
  const stem = path.parse(dataset.filePath).name;
  let copyPath = `${stem}.gpkg`;
  for (
    let number = 2;
    existsSync(path.join(projectDirectory, copyPath));
    number += 1
  )
    copyPath = `${stem}-${number}.gpkg`;
  const tables = project.tables.filter(
    ({ filePath }) => filePath === dataset.filePath,
  );
  await writeWorkingCopy({
    dataset,
    tables,
    outputPath: path.join(projectDirectory, copyPath),
  });

  const original = toSettingsPath(projectDirectory, dataset.filePath);
  settings.workingCopies = [
    ...(settings.workingCopies ?? []),
    { original, sha256: await hashSource(dataset.filePath), path: copyPath },
  ];
  settings.sources = settings.sources.map((source) =>
    source.path === original ? { path: copyPath } : source,
  );
  return `Copied ${original} to ${copyPath}. Work in ${copyPath} from now on, in QGIS too: field edits are imported there.`;
}

async function initializeProject({ sourcePaths, options, settings, context }) {
  const { workingDirectory: projectDirectory, environment, output } = context;
  if (options.name) settings.name = options.name;
  addSources({ settings, sourcePaths, projectDirectory, options });

  const project = await loadProject({
    projectDirectory,
    environment,
    settings,
    output,
  });
  try {
    // The name identifies the project to the office, so a later title in QGIS must not change it.
    settings.name = project.name;
    const requestedSources = (options.editable ?? []).map((name) =>
      findEditableSource(project, name),
    );
    for (const layerSource of requestedSources) {
      settings.layers = {
        ...settings.layers,
        [layerSource.key]: { ...layerSource.settings, editable: true },
      };
    }
    const isEditable = (layerSource) =>
      layerSource.editable || requestedSources.includes(layerSource);
    const messages = [];
    for (const dataset of new Set(
      project.layerSources
        .filter(isEditable)
        .map((layerSource) => layerSource.dataset),
    )) {
      if (dataset.format === "converted")
        messages.push(
          await createWorkingCopy({ dataset, project, projectDirectory }),
        );
    }
    const { formatVersion, name, ...otherSettings } = settings;
    writeSettings(projectDirectory, { formatVersion, name, ...otherSettings });

    const rows = project.layerSources.map((layerSource) => [
      layerSource.key,
      describeAccess({
        offline: Boolean(layerSource.dataset),
        editable: isEditable(layerSource),
      }),
    ]);
    output.printResult(
      [
        `Wrote ${SETTINGS_FILE_NAME} for "${name}".`,
        formatTable([["Layer", "On the phone"], ...rows]),
        ...messages,
      ].join("\n\n"),
    );
  } finally {
    project.close();
  }
}

/**
 * Adds `fieldpeg init`. In an initialized directory it adds to the settings.
 *
 * @param {import("commander").Command} program
 * @param {import("../create-program.js").CommandContext} context
 */
export function addInitCommand(program, context) {
  program
    .command("init")
    .description(
      `write the export settings to ${SETTINGS_FILE_NAME}, or add to them`,
    )
    .argument("[source...]", "data files or QGIS projects")
    .option("--name <name>", "the map's name on the phone")
    .option(
      "--editable <layer>",
      "let crews edit this layer; repeatable",
      (name, names = []) => [...names, name],
    )
    .option(
      "--crs <crs>",
      "the CRS of sources that declare none or an impossible one, such as EPSG:25832",
    )
    .option(
      "--encoding <name>",
      "the sources' text encoding, such as windows-1252",
    )
    .action(async (sourcePaths, options, command) => {
      const isInitialized = existsSync(
        path.join(context.workingDirectory, SETTINGS_FILE_NAME),
      );
      if (!isInitialized && sourcePaths.length === 0)
        command.error("error: missing required argument 'source'");
      const settings = isInitialized
        ? readSettings(context.workingDirectory)
        : { formatVersion: SETTINGS_FORMAT_VERSION, sources: [] };
      await initializeProject({ sourcePaths, options, settings, context });
    });
}
