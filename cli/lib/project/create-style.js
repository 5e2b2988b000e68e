/** Paul Tol's "muted" and "vibrant" colours, which colour-blind readers can tell apart. */
const PALETTE = [
  "#0077bb",
  "#cc3311",
  "#117733",
  "#aa4499",
  "#ee7733",
  "#332288",
  "#009988",
  "#999933",
  "#882255",
  "#33bbee",
];
const NEUTRAL_COLOR = "#8a8f98";

/** Returns a Symbol. Members absent from `members` draw nothing. */
export function createSymbol(members) {
  return {
    fillColor: null,
    fillOpacity: 1,
    strokeColor: null,
    strokeOpacity: 1,
    strokeWidthDp: 0,
    dashDp: null,
    markerShape: null,
    markerSizeDp: 0,
    ...members,
  };
}

/** Returns a class of a Style. By default it matches every feature at every scale. */
export function createStyleClass(members) {
  return {
    label: "",
    filter: null,
    minScale: null,
    maxScale: null,
    ...members,
  };
}

/** Returns a Label. By default it is dark text with a white halo. */
export function createLabel(members) {
  return {
    color: "#1f2328",
    sizeDp: 12,
    isBold: false,
    haloColor: "#ffffff",
    haloWidthDp: 1.5,
    minScale: null,
    maxScale: null,
    ...members,
  };
}

/**
 * Returns the symbol of a layer or category that has no style of its own.
 *
 * @param {"point" | "line" | "polygon"} geometryType
 * @param {number | null} colorIndex Null selects grey.
 */
export function createDefaultSymbol(geometryType, colorIndex) {
  const color =
    colorIndex === null ? NEUTRAL_COLOR : PALETTE[colorIndex % PALETTE.length];
  const membersByType = {
    point: {
      fillColor: color,
      strokeColor: "#ffffff",
      strokeWidthDp: 1,
      markerShape: "circle",
      markerSizeDp: 9,
    },
    line: { strokeColor: color, strokeWidthDp: 2 },
    polygon: {
      fillColor: color,
      fillOpacity: 0.2,
      strokeColor: color,
      strokeWidthDp: 1,
    },
  };
  return createSymbol(membersByType[geometryType]);
}

/** Returns the single-symbol Style of `createDefaultSymbol`. */
export function createDefaultStyle(geometryType, colorIndex) {
  return {
    classes: [
      createStyleClass({
        symbols: [createDefaultSymbol(geometryType, colorIndex)],
      }),
    ],
    drawsAllMatches: false,
  };
}
