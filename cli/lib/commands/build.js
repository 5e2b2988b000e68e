import { existsSync, mkdirSync } from "node:fs";
import path from "node:path";

import { CommandError } from "../command-error.js";
import { buildPackage } from "../project/build-package.js";
import { loadProject } from "../project/load-project.js";
import { SETTINGS_FILE_NAME } from "../settings/settings-file.js";

/** Sidecar files and layers that are not exported are sources too, so any of these extensions is protected. */
const SOURCE_FILE_PATTERN =
  /\.(gpkg|shp|shx|dbf|prj|qg[sz]|geojson|csv|sqlite|km[lz]|gml|dxf|mbtiles|tiff?)$/i;

function checkOutputPath({ outputPath, projectDirectory, settings }) {
  const inputPaths = [
    SETTINGS_FILE_NAME,
    ...settings.sources.map((source) => source.path),
  ];
  const isSource =
    SOURCE_FILE_PATTERN.test(outputPath) ||
    inputPaths.some(
      (inputPath) => path.resolve(projectDirectory, inputPath) === outputPath,
    );
  if (isSource && existsSync(outputPath)) {
    throw new CommandError(
      `--output would replace the data file ${path.basename(outputPath)}. Choose another name, such as map.zip.`,
    );
  }
}

/**
 * Adds `fieldpeg build`.
 *
 * @param {import("commander").Command} program
 * @param {import("../create-program.js").CommandContext} context
 */
export function addBuildCommand(
  program,
  { workingDirectory: projectDirectory, environment, output },
) {
  program
    .command("build")
    .description("build a package without a server; changes no source")
    .requiredOption("--output <file>", "the package file to write")
    .action(async (options) => {
      const outputPath = path.resolve(projectDirectory, options.output);
      const project = await loadProject({
        projectDirectory,
        environment,
        output,
      });
      try {
        checkOutputPath({
          outputPath,
          projectDirectory,
          settings: project.settings,
        });
        mkdirSync(path.dirname(outputPath), { recursive: true });
        const { manifest, bytes } = await buildPackage({
          project,
          outputPath,
          output,
        });
        const layers = manifest.layers.filter((layer) => layer.offline);
        const featureCount = layers.reduce(
          (sum, layer) => sum + layer.featureCount,
          0,
        );
        output.printResult(
          `Built ${options.output} (layers: ${layers.length}, features: ${featureCount.toLocaleString("en")}, size: ${Math.ceil(bytes / 1000).toLocaleString("en")} kB).`,
        );
      } finally {
        project.close();
      }
    });
}
