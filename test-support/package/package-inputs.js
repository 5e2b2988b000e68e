/** The south-west corner of the test grid. */
export const GRID_ORIGIN = [8, 48];

/** About 22 m east and 33 m north. */
export const GRID_STEP_DEGREES = 0.0003;

export const STATUS_COLORS = {
  open: "#f2c230",
  inspected: "#00aa00",
  damaged: "#ff0000",
};

/** Returns the position of a grid node. */
export function getGridPosition(column, row) {
  return [column, row].map((index, axis) =>
    Number((GRID_ORIGIN[axis] + index * GRID_STEP_DEGREES).toFixed(9)),
  );
}

/** Returns the closed ring of a square on the grid. */
export function createSquareRing({ column, row, size }) {
  const corners = [
    [0, 0],
    [size, 0],
    [size, size],
    [0, size],
    [0, 0],
  ];
  return corners.map(([east, north]) =>
    getGridPosition(column + east, row + north),
  );
}

/** Returns a style that draws every feature with `symbol`. */
export function createSingleStyle(symbol) {
  return { classes: [{ label: "All", filter: null, symbols: [symbol] }] };
}

/** Returns a vector layer for `writePackage`. Features default to an id from their index. */
export function createLayerInput({ id, features, ...overrides }) {
  return {
    id,
    recordLayerId: id,
    name: id,
    kind: "vector",
    geometryType: "point",
    offline: true,
    visible: true,
    fields: [{ name: "name", label: "Name", type: "text" }],
    searchFields: ["name"],
    style: createSingleStyle({ fillColor: "#0000ff" }),
    ...overrides,
    readFeatures: () =>
      features.map((feature, index) => ({
        id: `${id}-${index}`,
        attributes: {},
        serverVersion: 2,
        ...feature,
      })),
  };
}

function getStatus(index) {
  if (index === 5) return "damaged";
  return index % 3 === 0 ? "inspected" : "open";
}

/** Returns `size` × `size` labelled manholes. MH-5 is the only damaged one. */
export function createManholeLayer(size) {
  return createLayerInput({
    id: "manholes",
    fields: [
      { name: "name", label: "Name", type: "text" },
      { name: "status", label: "Status", type: "key", keyListId: "statuses" },
    ],
    style: {
      classes: Object.entries(STATUS_COLORS).map(([status, fillColor]) => ({
        label: status,
        filter: ["=", ["field", "status"], ["literal", status]],
        symbols: [{ fillColor, markerShape: "circle", markerSizeDp: 8 }],
      })),
    },
    label: {
      text: ["field", "name"],
      color: "#000000",
      sizeDp: 12,
      haloColor: "#ffffff",
      haloWidthDp: 1,
      minScale: 20_000,
    },
    features: Array.from({ length: size * size }, (_, index) => ({
      geometry: {
        type: "Point",
        coordinates: getGridPosition(index % size, Math.floor(index / size)),
      },
      attributes: { name: `MH-${index}`, status: getStatus(index) },
    })),
  });
}
