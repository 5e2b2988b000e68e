import { existsSync, readdirSync } from "node:fs";
import path from "node:path";

const PROJ_DIRECTORY = "/usr/share/proj";
const GRID_FILE_PATTERN = /\.(tif|gsb)$/i;

/**
 * Makes the datum grids in `directories` visible to PROJ, which ships with none.
 * The first directory that holds a grid supplies it.
 *
 * @param {object} gdal
 * @param {string[]} directories
 */
export function addDatumGrids(gdal, directories) {
  const { FS } = gdal.module;
  for (const directory of directories.filter(existsSync)) {
    const presentNames = new Set(FS.readdir(PROJ_DIRECTORY));
    for (const name of readdirSync(directory)) {
      if (GRID_FILE_PATTERN.test(name) && !presentNames.has(name)) {
        FS.symlink(
          gdal.mountFile(path.join(directory, name)),
          `${PROJ_DIRECTORY}/${name}`,
        );
      }
    }
  }
}
