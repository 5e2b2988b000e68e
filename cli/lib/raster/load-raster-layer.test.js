import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";

import { projectPosition } from "@fieldpeg/common/map/mercator.js";
import sharp from "sharp";

import {
  createDirectory,
  writeFiles,
} from "../../../test-support/sources/source-files.js";
import { loadGdal } from "../gdal/load-gdal.js";
import {
  OPEN_RASTER,
  openGdalDataset,
  translateRaster,
} from "../gdal/run-utility.js";
import { openDatabase } from "../geopackage/open-database.js";
import { loadProject } from "../project/load-project.js";

/** 1 m pixels in EPSG:25832, centered on 48.0 N, 8.0 E. */
const WORLD_FILE = "1\n0\n0\n-1\n425355\n5316834";

function createRedImage() {
  return sharp({
    create: { width: 100, height: 100, channels: 3, background: "#ff0000" },
  });
}

async function writeRaster(t, fileName, args = []) {
  const directory = createDirectory(t, {
    "input.png": await createRedImage().png().toBuffer(),
    "input.pgw": WORLD_FILE,
  });
  const gdal = await loadGdal();
  const source = openGdalDataset(gdal, {
    gdalPath: gdal.mountFile(path.join(directory, "input.png")),
    kind: OPEN_RASTER,
    drivers: ["PNG"],
  });
  const filePath = path.join(directory, fileName);
  gdal.callFunction(
    "GDALClose",
    translateRaster(gdal, {
      source,
      outputPath: gdal.mountFile(filePath),
      args: ["-a_srs", "EPSG:25832", ...args],
    }),
  );
  gdal.callFunction("GDALClose", source);
  return filePath;
}

function writeMbTiles(t, tileSql) {
  const filePath = path.join(createDirectory(t), "base.mbtiles");
  const database = openDatabase(filePath);
  database.exec(`
    CREATE TABLE metadata AS SELECT 'attribution' AS name, '<a href="#">&copy; City</a>' AS value;
    CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data);
    INSERT INTO tiles VALUES (1, 1, 1, ${tileSql}), (1, 0, 0, ${tileSql})`);
  database.close();
  return filePath;
}

async function loadRaster(filePath, { crs, exportArea } = {}) {
  const project = await loadProject({
    projectDirectory: path.dirname(filePath),
    settings: { sources: [{ path: filePath, crs }], exportArea },
  });
  try {
    const tiles = [];
    for await (const tile of project.layers[0].readTiles()) tiles.push(tile);
    return { ...project.layers[0], tiles };
  } finally {
    project.close();
  }
}

async function isRedAt(tiles, position) {
  const zoom = Math.max(...tiles.map((tile) => tile.zoom));
  const [x, y] = projectPosition(position).map((ordinate) =>
    Math.floor(ordinate * 2 ** zoom * 256),
  );
  const tile = tiles.find(
    (candidate) =>
      candidate.zoom === zoom &&
      candidate.x === x >> 8 &&
      candidate.y === y >> 8,
  );
  if (!tile) return false;
  const [red, green, , alpha] = await sharp(tile.bytes)
    .ensureAlpha()
    .extract({ left: x % 256, top: y % 256, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return red > 240 && green < 15 && alpha === 255;
}

/** The square's north-east corner is at 48.000456 N, 8.000662 E. */
async function assertSquarePosition({ tiles }) {
  const positions = [
    [8.00062, 48.00042],
    [8.0007, 48.00042],
    [8.00062, 48.00049],
  ];
  assert.deepEqual(
    await Promise.all(positions.map((position) => isRedAt(tiles, position))),
    [true, false, false],
  );
}

for (const [format, fileName, args] of [
  ["a GeoTIFF in UTM", "ortho.tif"],
  ["GeoPackage tiles in UTM", "ortho.gpkg"],
  [
    "GeoPackage tiles on the Web Mercator grid",
    "ortho.gpkg",
    ["-co", "TILING_SCHEME=GoogleMapsCompatible"],
  ],
]) {
  test(`locates ${format} to within 4 m`, async (t) => {
    await assertSquarePosition(
      await loadRaster(await writeRaster(t, fileName, args)),
    );
  });
}

test("reads a JPEG-compressed TIFF", async (t) => {
  const directory = createDirectory(t);
  writeFiles(directory, {
    "ortho.tif": await createRedImage()
      .tiff({ compression: "jpeg" })
      .toBuffer(),
    "ortho.tfw": WORLD_FILE,
  });
  await assertSquarePosition(
    await loadRaster(path.join(directory, "ortho.tif"), { crs: "EPSG:25832" }),
  );
});

test("a raster outside its CRS is refused", async (t) => {
  const filePath = await writeRaster(t, "ortho.tif", ["-a_srs", "EPSG:4326"]);
  await assert.rejects(
    loadRaster(filePath),
    /ortho\.tif: .*outside WGS 84.*"crs"/,
  );
});

test("a picture without a georeference is refused", async (t) => {
  const directory = createDirectory(t, {
    "scan.png": await createRedImage().png().toBuffer(),
  });
  await assert.rejects(
    loadRaster(path.join(directory, "scan.png")),
    /scan\.png: is not georeferenced/,
  );
});

test("the export area selects MBTiles tiles by their XYZ position", async (t) => {
  const { tiles } = await loadRaster(writeMbTiles(t, "x'89504e47'"), {
    exportArea: [7, 47, 9, 49],
  });
  assert.deepEqual(
    tiles.map(({ zoom, x, y, mime }) => [zoom, x, y, mime]),
    [[1, 1, 0, "image/png"]],
  );
});

test("the attribution of an MBTiles file becomes plain text", async (t) => {
  assert.equal(
    (await loadRaster(writeMbTiles(t, "x'89504e47'"))).attribution,
    "© City",
  );
});

test("vector tiles are refused", async (t) => {
  await assert.rejects(
    loadRaster(writeMbTiles(t, "x'1f8b08'")),
    /Vector tiles are not supported/,
  );
});
