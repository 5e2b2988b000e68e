import {
  createEmptyBounds,
  extendBounds,
} from "@fieldpeg/common/map/bounds.js";
import { TILE_SIZE_DP, unprojectPoint } from "@fieldpeg/common/map/mercator.js";
import {
  getAncestorTile,
  getTileBounds,
  getTileKey,
} from "@fieldpeg/common/map/tile-grid.js";
import {
  decodeMediaBlock,
  encodeMediaBlock,
} from "@fieldpeg/common/package/media-block.js";
import { createCanvas, loadImage } from "@napi-rs/canvas";
import { CommandError } from "../command-error.js";
import { createTableWriter } from "./create-table-writer.js";

// Levels are added below the source's lowest until a view can show one of them whole.
const MAX_LOWEST_LEVEL_TILE_COUNT = 16;

async function decodeTile({ layer, entry, tile }) {
  const { bytes } = decodeMediaBlock(entry.readBytes(...tile.range));
  try {
    return await loadImage(bytes);
  } catch {
    throw new CommandError(
      `Tile ${tile.zoom}/${tile.x}/${tile.y} of layer "${layer.name}" is not a readable image.`,
    );
  }
}

async function* drawParentTiles({ layer, entry, tiles }) {
  const families = new Map();
  for (const tile of tiles) {
    const parent = getAncestorTile(tile, tile.zoom - 1);
    const key = getTileKey(parent);
    if (!families.has(key)) families.set(key, { parent, children: [] });
    families.get(key).children.push(tile);
  }
  const half = TILE_SIZE_DP / 2;
  for (const { parent, children } of families.values()) {
    const canvas = createCanvas(TILE_SIZE_DP, TILE_SIZE_DP);
    for (const tile of children) {
      const image = await decodeTile({ layer, entry, tile });
      canvas
        .getContext("2d")
        .drawImage(image, (tile.x % 2) * half, (tile.y % 2) * half, half, half);
    }
    yield { ...parent, mime: "image/png", bytes: await canvas.encode("png") };
  }
}

/** Returns the tiles of `level` under which `finerLevel` has none. */
function listLeafTiles(level, finerLevel) {
  const parentKeys = new Set(
    finerLevel?.tiles.map((tile) =>
      getTileKey(getAncestorTile(tile, level.zoom)),
    ),
  );
  return level.tiles.filter((tile) => !parentKeys.has(getTileKey(tile)));
}

function getTileBbox(tile) {
  const [minX, minY, maxX, maxY] = getTileBounds(tile);
  return [...unprojectPoint([minX, maxY]), ...unprojectPoint([maxX, minY])];
}

/**
 * Copies the tiles of a raster layer into one block table for each zoom.
 *
 * @param {{ layer: object, entry: object }} options
 * @returns {Promise<{ descriptor: object, bbox: number[] }>}
 */
export async function writeRasterLayer({ layer, entry }) {
  const levelsByZoom = [];
  async function addTiles(tiles) {
    for await (const { zoom, x, y, mime, bytes } of tiles) {
      levelsByZoom[zoom] ??= {
        zoom,
        tiles: [],
        table: createTableWriter({ entry }),
      };
      const level = levelsByZoom[zoom];
      const range = level.table.addBlock(
        encodeMediaBlock({ mime, bytes }),
        getTileBounds({ zoom, x, y }),
      );
      level.tiles.push({ zoom, x, y, range });
    }
  }

  await addTiles(layer.readTiles());
  const getLowestTiles = () => levelsByZoom.find(Boolean)?.tiles ?? [];
  while (getLowestTiles().length > MAX_LOWEST_LEVEL_TILE_COUNT) {
    await addTiles(drawParentTiles({ layer, entry, tiles: getLowestTiles() }));
  }

  const levels = levelsByZoom.filter(Boolean);
  const leafTiles = levels.map((level, index) =>
    listLeafTiles(level, levels[index + 1]),
  );
  const images = levels.map(({ zoom, table }, index) => ({
    zoom,
    hasOwnCoverage: leafTiles[index].length > 0 || !levelsByZoom[zoom + 1],
    table: table.finish(),
  }));
  const bbox = leafTiles
    .flat()
    .map(getTileBbox)
    .reduce(extendBounds, createEmptyBounds());
  return { descriptor: { entry: entry.name, images }, bbox };
}
