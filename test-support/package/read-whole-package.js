import { MAX_LABEL_ZOOM } from "@fieldpeg/common/map/create-label-anchors.js";

const WORLD_BOUNDS = [0, 0, 1, 1];

function readImages(layerReader, counts) {
  for (const { zoom } of layerReader.listImageLevels()) {
    const tiles = layerReader.findImageTiles({ zoom, bounds: WORLD_BOUNDS });
    counts.imageCount += tiles
      .filter(({ hasImage }) => hasImage)
      .map(layerReader.readImageTile).length;
  }
}

function readVectorTables(layerReader, counts) {
  counts.pieceCount += layerReader.readDisplayPieces({
    zoom: 22,
    bounds: WORLD_BOUNDS,
  }).length;
  for (let minZoom = 0; minZoom <= MAX_LABEL_ZOOM; minZoom++) {
    counts.anchorCount += layerReader.readLabelAnchors({
      minZoom,
      bounds: WORLD_BOUNDS,
    }).length;
  }
  const allWords = layerReader.findWordRange({ key: "", isPrefix: true });
  counts.wordPostingCount += layerReader.readWordPostings(allWords).length;
  counts.valuePostingCount += layerReader.findFeaturesByValue({
    fieldName: "status",
    value: "damaged",
  }).length;
}

/** Reads every table of a package from `createGridProject`, and returns how much each holds. */
export function readWholePackage(reader) {
  const counts = {
    featureCount: 0,
    locatedFeatureCount: 0,
    pieceCount: 0,
    anchorCount: 0,
    imageCount: 0,
    wordPostingCount: 0,
    valuePostingCount: 0,
    attachmentByteCount: reader.readAttachment("DCIM/Grüße.txt")?.bytes.length,
  };
  for (const layer of reader.manifest.layers) {
    const layerReader = reader.getLayerReader(layer.id);
    if (!layerReader) continue;
    readImages(layerReader, counts);
    if (layer.kind !== "raster") readVectorTables(layerReader, counts);
    for (const { id } of reader.iterateFeatures(layer.id)) {
      counts.featureCount += 1;
      if (reader.getFeature(layer.id, id)?.id === id)
        counts.locatedFeatureCount += 1;
    }
  }
  return counts;
}
