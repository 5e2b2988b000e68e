import path from "node:path";

import { CommandError } from "../command-error.js";
import { openPackageFile } from "../package/open-package-file.js";
import { formatTable } from "../terminal/format-table.js";
import { formatTerminalJson } from "../terminal/strip-control-codes.js";
import { describeAccess } from "./describe-access.js";

function formatSummary({ name, crs, bbox, layers }) {
  const rows = layers.map((layer) => [
    layer.name,
    layer.kind === "raster" ? "raster" : layer.geometryType,
    layer.featureCount,
    describeAccess(layer),
  ]);
  return [
    `Name: ${name}`,
    `CRS: ${crs}`,
    `Extent: ${bbox?.join(", ") ?? "none"}`,
    "",
    formatTable([["Layer", "Geometry", "Features", "On the phone"], ...rows]),
  ].join("\n");
}

function* formatFeatures(reader, layerName) {
  const { layers } = reader.manifest;
  const layer =
    layers.find(({ name }) => name === layerName) ??
    layers.find(({ id }) => id === layerName);
  if (!layer)
    throw new CommandError(
      `The package has no layer "${layerName}". Use one of: ${layers.map(({ name }) => name).join(", ")}.`,
    );
  if (!layer.offline || layer.kind === "raster") return;
  for (const { id, geometry, attributes } of reader.iterateFeatures(layer.id)) {
    yield formatTerminalJson({
      type: "Feature",
      id,
      geometry,
      properties: attributes,
    });
  }
}

async function printPackage({ filePath, options, output }) {
  const reader = openPackageFile(filePath);
  try {
    if (options.layer !== undefined)
      await output.printResultLines(formatFeatures(reader, options.layer));
    else
      output.printResult(
        options.json
          ? formatTerminalJson(reader.manifest, 2)
          : formatSummary(reader.manifest),
      );
  } finally {
    reader.close();
  }
}

/**
 * Adds `fieldpeg inspect`.
 *
 * @param {import("commander").Command} program
 * @param {import("../create-program.js").CommandContext} context
 */
export function addInspectCommand(program, { workingDirectory, output }) {
  program
    .command("inspect")
    .description("describe a package")
    .argument("<file>", "a package from fieldpeg build")
    .option("--json", "print the manifest")
    .option("--layer <name>", "print a layer as one GeoJSON Feature a line")
    .action(async (file, options) => {
      try {
        await printPackage({
          filePath: path.resolve(workingDirectory, file),
          options,
          output,
        });
      } catch (error) {
        throw error.name === "PackageError"
          ? new CommandError(`${file}: ${error.message}`)
          : error;
      }
    });
}
