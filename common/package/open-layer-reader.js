import { getBoundsCenter } from "../map/bounds.js";
import { parseAsciiJson } from "./ascii-json.js";
import { decodeMediaBlock } from "./media-block.js";
import { openBlockTable } from "./open-block-table.js";
import { openDictionary } from "./open-dictionary.js";
import { openDisplayLevels } from "./open-display-levels.js";
import { openFeatureTable } from "./open-feature-table.js";
import { guardMethods } from "./package-error.js";
import { getValueKey, INDEX_GRID_SIZE } from "./package-format.js";

function openTablesByZoom(descriptors, entry) {
  return new Map(
    descriptors.map(({ zoom, table }) => [
      zoom,
      openBlockTable({ descriptor: table, entry }),
    ]),
  );
}

function openImageLevels(descriptors, entry) {
  const tables = openTablesByZoom(descriptors, entry);
  return {
    /** Returns the descriptors of the basemap or overview levels, ascending. */
    listImageLevels: () => descriptors,

    /** Returns the tiles of one level that intersect the world `bounds`. */
    findImageTiles({ zoom, bounds }) {
      const table = tables.get(zoom);
      return table.findBlocks(bounds).map((block) => {
        const [x, y] = getBoundsCenter(block.bounds).map((value) =>
          Math.floor(value * 2 ** zoom),
        );
        const hasImage = table.getBlockLength(block.blockIndex) > 0;
        return { zoom, x, y, hasImage, blockIndex: block.blockIndex };
      });
    },

    /** Returns the `{ mime, bytes }` of a tile from `findImageTiles`. */
    readImageTile: ({ zoom, blockIndex }) =>
      decodeMediaBlock(tables.get(zoom).readBlock(blockIndex)),
  };
}

function openLabelLevels(descriptors, entry) {
  const tables = openTablesByZoom(descriptors, entry);
  return {
    /** Returns the label anchors around the world `bounds` that first appear at `minZoom`. */
    readLabelAnchors({ minZoom, bounds }) {
      const table = tables.get(minZoom);
      return (table?.findBlocks(bounds) ?? [])
        .flatMap(({ blockIndex }) =>
          parseAsciiJson(table.readBlock(blockIndex)),
        )
        .map(([x, y, angle, featureIndex, classIndexes, text]) => ({
          point: [x / INDEX_GRID_SIZE, y / INDEX_GRID_SIZE],
          angle,
          minZoom,
          text,
          featureIndex,
          classIndexes,
        }));
    },
  };
}

/**
 * Opens the tables of one layer. A raster layer has only the image methods.
 *
 * @param {Parameters<typeof openFeatureTable>[0]} options
 */
export function openLayerReader(options) {
  const { descriptor, openEntry } = options;
  const entry = openEntry(descriptor.entry);
  const images = openImageLevels(descriptor.images, entry);
  if (options.layer.kind === "raster") return guardMethods(images);

  const display = openDisplayLevels({ descriptors: descriptor.display, entry });
  const words = openDictionary({ descriptor: descriptor.words, entry });
  const values = openDictionary({ descriptor: descriptor.values, entry });
  return guardMethods({
    ...images,
    ...openFeatureTable(options),

    ...openLabelLevels(descriptor.labels, entry),

    getLevelZoom: display.getLevelZoom,

    /** Returns the display pieces around the world `bounds`, at the level for `zoom`. */
    readDisplayPieces: (options) =>
      [].concat(...display.iterateDisplayBlocks(options)),

    /** Returns every style class index, in drawing order. */
    getClassOrder: () => descriptor.classOrder,

    findWordRange: words.findRange,
    readWordPostings: words.readPostings,

    /** Returns the ascending indexes of the features with one key-list or boolean value. */
    findFeaturesByValue: (filter) =>
      values.readPostings(values.findRange({ key: getValueKey(filter) })),
  });
}
