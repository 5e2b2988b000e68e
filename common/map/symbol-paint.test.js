import assert from "node:assert/strict";
import { test } from "node:test";
import { Path2D } from "@napi-rs/canvas";
import { getSymbolPaint } from "./symbol-paint.js";

const SYMBOL = {
  fillColor: "#ff0000",
  fillOpacity: 0.5,
  strokeColor: "#000000",
  strokeWidthDp: 1,
};

function getPaint({ symbol, geometryType = "polygon", opacity, ...options }) {
  return getSymbolPaint({
    symbol: { ...SYMBOL, ...symbol },
    layer: { geometryType, opacity },
    pixelRatio: 3,
    ...options,
  }).paint;
}

test("draws a stroke of width 0 one device pixel wide", () => {
  assert.equal(getPaint({ symbol: { strokeWidthDp: 0 } }).strokeWidth, 0.33);
});

test("thins the outlines of a dense layer", () => {
  assert.equal(getPaint({ isDense: true }).strokeWidth, 0.33);
});

test("keeps the wide outlines of a dense layer", () => {
  assert.equal(
    getPaint({ isDense: true, symbol: { strokeWidthDp: 2 } }).strokeWidth,
    2,
  );
});

test("keeps the width of a dense line layer", () => {
  assert.equal(
    getPaint({ isDense: true, geometryType: "line" }).strokeWidth,
    1,
  );
});

test("multiplies the layer's opacity into fill and stroke", () => {
  const { fillOpacity, strokeOpacity } = getPaint({ opacity: 0.5 });
  assert.deepEqual([fillOpacity, strokeOpacity], [0.25, 0.5]);
});

test("never fills a line", () => {
  assert.equal(getPaint({ geometryType: "line" }).fill, "none");
});

test("converts dashes to path units", () => {
  assert.deepEqual(
    getPaint({ symbol: { dashDp: [4, 2] }, dpPerUnit: 0.5 }).strokeDasharray,
    [8, 4],
  );
});

for (const markerShape of [
  "circle",
  "square",
  "diamond",
  "triangle",
  "pentagon",
  "hexagon",
  "star",
  "cross",
  "x",
]) {
  test(`centers a ${markerShape} marker and reaches half its size upward`, () => {
    const { markerCommands } = getSymbolPaint({
      symbol: { ...SYMBOL, markerShape, markerSizeDp: 20 },
      layer: { geometryType: "point" },
      pixelRatio: 1,
    });
    const [left, top, right] = new Path2D(
      `M50 50${markerCommands}`,
    ).computeTightBounds();
    assert.deepEqual([(left + right) / 2, top].map(Math.round), [50, 40]);
  });
}

test("points a triangle east for a bearing of 90, which is up on screen", () => {
  const { markerCommands } = getSymbolPaint({
    symbol: { ...SYMBOL, markerShape: "triangle", markerSizeDp: 20 },
    layer: { geometryType: "point" },
    pixelRatio: 1,
    bearing: 90,
  });
  assert.match(markerCommands, /^m10 0l/);
});
