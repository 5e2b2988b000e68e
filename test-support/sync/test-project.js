import { randomUUID } from "node:crypto";

export const TEST_PASSWORD = "correct horse";
export const POINT = { type: "Point", coordinates: [8, 48] };
export const MANHOLE_ATTRIBUTES = { name: "MH-1", condition: 50, depth: 2 };

const MANHOLE_FIELDS = [
  { name: "name", label: "Name", type: "text", pattern: "^MH-" },
  {
    name: "condition",
    label: "Condition",
    type: "int",
    required: true,
    min: 0,
    max: 100,
  },
  { name: "depth", label: "Depth", type: "decimal" },
  { name: "remark", label: "Remark", type: "text" },
];

/** Returns a manifest with an editable "manholes" layer and a read-only "streets" layer. */
export function createManifest({
  extraFields = [],
  checkpoint = null,
  layerChanges,
} = {}) {
  return {
    formatVersion: 1,
    name: "Sewers",
    crs: "EPSG:25832",
    bbox: [7.9, 47.9, 8.1, 48.1],
    checkpoint,
    keyLists: [],
    layers: [
      {
        id: "manholes",
        recordLayerId: "manholes",
        name: "Manholes",
        geometryType: "point",
        editable: true,
        isSynchronized: true,
        fields: [...MANHOLE_FIELDS, ...extraFields],
        ...layerChanges,
      },
      {
        id: "streets",
        recordLayerId: "streets",
        name: "Streets",
        geometryType: "line",
        editable: false,
        fields: [],
      },
    ],
  };
}

/** Returns a POST /sync item that creates a valid manhole. `attributes` are merged in. */
export function createFeatureItem({ attributes, ...changes } = {}) {
  return {
    mutationId: randomUUID(),
    id: randomUUID(),
    layerId: "manholes",
    serverVersion: 0,
    packageVersion: 1,
    deleted: false,
    geometry: POINT,
    attributes: { ...MANHOLE_ATTRIBUTES, ...attributes },
    media: [],
    modifiedAt: "2026-05-04T10:00:00.000Z",
    ...changes,
  };
}

/** Returns a POST /sync item that creates a text note. */
export function createNoteItem(changes) {
  return {
    mutationId: randomUUID(),
    id: randomUUID(),
    serverVersion: 0,
    deleted: false,
    kind: "text",
    geometry: null,
    text: "Cover is cracked",
    media: [],
    createdAt: "2026-05-04T10:00:00.000Z",
    ...changes,
  };
}

/** Returns the mutation that follows an accepted `item`. */
export function createNextItem(item, { attributes, ...changes } = {}) {
  return {
    ...item,
    mutationId: randomUUID(),
    serverVersion: item.serverVersion + 1,
    ...(attributes && { attributes: { ...item.attributes, ...attributes } }),
    ...changes,
  };
}
