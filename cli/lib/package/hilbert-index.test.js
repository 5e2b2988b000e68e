import assert from "node:assert/strict";
import { test } from "node:test";
import { getHilbertIndex } from "./hilbert-index.js";

test("orders the cells of a grid so that each touches the one before it", () => {
  const getCellIndex = (cell) =>
    getHilbertIndex(cell.map((value) => (value + 0.5) / 16));
  const cells = Array.from({ length: 256 }, (_, index) => [
    index % 16,
    index >> 4,
  ]).sort((left, right) => getCellIndex(left) - getCellIndex(right));

  const stepLengths = cells
    .slice(1)
    .map(([x, y], index) =>
      Math.hypot(x - cells[index][0], y - cells[index][1]),
    );

  assert.deepEqual(new Set(stepLengths), new Set([1]));
});
