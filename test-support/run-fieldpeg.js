import { Writable } from "node:stream";

import { runProgram } from "../cli/lib/run-program.js";

const PACKAGE_NAME = "map.zip";

function createCollector(chunks) {
  return new Writable({
    write(chunk, encoding, callback) {
      chunks.push(chunk);
      callback();
    },
  });
}

/**
 * Runs `fieldpeg` in this process.
 *
 * @param {string} workingDirectory
 * @param {string[]} args
 * @param {Record<string, string>} [environment]
 * @returns {Promise<{ status: number, stdout: string, stderr: string }>}
 */
export async function runFieldpeg(workingDirectory, args, environment = {}) {
  const [stdoutChunks, stderrChunks] = [[], []];
  const status = await runProgram({
    args,
    workingDirectory,
    environment,
    stdout: createCollector(stdoutChunks),
    stderr: createCollector(stderrChunks),
  });
  return {
    status,
    stdout: stdoutChunks.join(""),
    stderr: stderrChunks.join(""),
  };
}

/**
 * Runs `init`, if `initArgs` is given, then `build`, and reads the package with `inspect`.
 * Rejects with the error line of the first command that fails.
 *
 * @param {string} workingDirectory
 * @param {string[]} [initArgs]
 * @param {Record<string, string>} [environment]
 * @returns {Promise<{ manifest: object, report: string, packagePath: string, layers: Record<string, object> }>}
 *   `layers` holds each Layer by name, with its GeoJSON `features` and its `fieldsByName`.
 */
export async function buildAndInspect(workingDirectory, initArgs, environment) {
  async function runCommand(...args) {
    const result = await runFieldpeg(workingDirectory, args, environment);
    if (result.status !== 0) throw new Error(result.stderr.trimEnd());
    return result;
  }

  if (initArgs) await runCommand("init", ...initArgs);
  const { stderr: report } = await runCommand(
    "build",
    "--output",
    PACKAGE_NAME,
  );
  const manifest = JSON.parse(
    (await runCommand("inspect", PACKAGE_NAME, "--json")).stdout,
  );
  const layers = {};
  for (const layer of manifest.layers) {
    const { stdout } = await runCommand(
      "inspect",
      PACKAGE_NAME,
      "--layer",
      layer.id,
    );
    const fields = layer.fields.map((field) => [
      field.name,
      {
        ...field,
        entries: manifest.keyLists.find(({ id }) => id === field.keyListId)
          ?.entries,
      },
    ]);
    layers[layer.name] = {
      ...layer,
      features: stdout
        .split("\n")
        .filter(Boolean)
        .map((line) => JSON.parse(line)),
      fieldsByName: Object.fromEntries(fields),
    };
  }
  return {
    manifest,
    report,
    packagePath: `${workingDirectory}/${PACKAGE_NAME}`,
    layers,
  };
}
