import assert from "node:assert/strict";
import { test } from "node:test";
import { Path2D, createCanvas } from "@napi-rs/canvas";
import fc from "fast-check";
import {
  createSingleStyle,
  createSquareRing,
  getGridPosition,
} from "../../test-support/package/package-inputs.js";
import { padBounds } from "./bounds.js";
import { createPathSpace } from "./create-path-space.js";
import {
  createDisplayPieces,
  MAX_LEVEL_ZOOM,
  PIECE_KINDS,
} from "./display-pieces.js";
import { getWorldSizeDp, projectPosition } from "./mercator.js";
import { decodePathCommands, encodePathCommands } from "./path-commands.js";
import { projectGeometry } from "./project-geometry.js";

const VIEW_SIZE_DP = 100;

function createCircle(vertexCount) {
  const ring = Array.from({ length: vertexCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / vertexCount;
    return [8 + Math.cos(angle), 48 + Math.sin(angle)];
  });
  return { type: "Polygon", coordinates: [[...ring, ring[0]]] };
}

function createPieces(geometry, levelZoom = MAX_LEVEL_ZOOM) {
  const parts = projectGeometry(geometry);
  return createDisplayPieces({
    parts,
    geometryType: "polygon",
    levelZoom,
    classIndexes: [0],
    featureIndex: 0,
  });
}

function createSpace({ position, zoom, dashDp }) {
  const point = projectPosition(position);
  const bounds = padBounds(
    [...point, ...point],
    VIEW_SIZE_DP / 2 / getWorldSizeDp(zoom),
  );
  return createPathSpace({
    bounds,
    zoom,
    levelZoom: MAX_LEVEL_ZOOM,
    style: createSingleStyle({ dashDp }),
  });
}

/** Fills a polygon with Skia in a view around `position`, and returns the share covered. */
function getCoverage({ geometry, position, zoom }) {
  const space = createSpace({ position, zoom });
  const filledPieces = createPieces(geometry).filter(
    ({ kind }) => kind !== PIECE_KINDS.outline,
  );
  const context = createCanvas(VIEW_SIZE_DP, VIEW_SIZE_DP).getContext("2d");
  context.transform(...space.matrix);
  context.fill(new Path2D(filledPieces.map(space.getPathData).join("")));
  const alphas = context
    .getImageData(0, 0, VIEW_SIZE_DP, VIEW_SIZE_DP)
    .data.filter((_, index) => index % 4 === 3);
  return alphas.reduce((sum, alpha) => sum + alpha, 0) / 255 / alphas.length;
}

test("leaves a hole open even if it winds like its outer ring", () => {
  const coordinates = [
    createSquareRing({ column: 0, row: 0, size: 3 }),
    createSquareRing({ column: 1, row: 1, size: 1 }),
  ];
  assert.equal(
    getCoverage({
      geometry: { type: "Polygon", coordinates },
      position: getGridPosition(1.5, 1.5),
      zoom: 20,
    }),
    0,
  );
});

test("fills the overlap of two parts that wind in opposite directions", () => {
  const coordinates = [
    [createSquareRing({ column: 0, row: 0, size: 2 })],
    [createSquareRing({ column: 1, row: 1, size: 2 }).reverse()],
  ];
  assert.equal(
    getCoverage({
      geometry: { type: "MultiPolygon", coordinates },
      position: getGridPosition(1.5, 1.5),
      zoom: 20,
    }),
    1,
  );
});

test("fills a view inside a polygon of many pieces without a seam", () => {
  assert.equal(
    getCoverage({
      geometry: createCircle(5000),
      position: [8.003, 48.003],
      zoom: 7.3,
    }),
    1,
  );
});

test("puts the edge of a polygon 200 km wide within 1 dp at the highest zoom", () => {
  const coverage = getCoverage({
    geometry: createCircle(5000),
    position: [9, 48],
    zoom: 23,
  });
  assert.ok(Math.abs(coverage - 0.5) < 0.01, `coverage is ${coverage}`);
});

test("keeps the coordinates of a polygon far larger than the view exact in float32", () => {
  const { getPathData } = createSpace({ position: [9, 48], zoom: 23 });
  const numbers = createPieces(createCircle(4))
    .map(getPathData)
    .join("")
    .match(/\d+/g)
    .map(Number);
  assert.ok(Math.max(...numbers) < 2 ** 16);
});

test("clips a dashed outline that is 100 views long", () => {
  const { getPathData } = createSpace({
    position: [8, 48],
    zoom: 23,
    dashDp: [4, 4],
  });
  const geometry = {
    type: "Polygon",
    coordinates: [createSquareRing({ column: 0, row: 0, size: 6 })],
  };
  const numbers = createPieces(geometry)
    .map(getPathData)
    .join("")
    .match(/\d+/g)
    .map(Number);
  assert.ok(Math.max(...numbers) < 1000);
});

test("draws the finest level at a zoom far below it", () => {
  // At zoom 5 the ellipse has radii of 22.8 and 34.0 dp.
  const coverage = getCoverage({
    geometry: createCircle(200),
    position: [8, 48],
    zoom: 5,
  });
  assert.ok(Math.abs(coverage - 0.243) < 0.005, `coverage is ${coverage}`);
});

test("simplifies 5,000 vertices to one small piece for a low zoom", () => {
  const pieces = createPieces(createCircle(5000), 6);
  assert.deepEqual(
    pieces.map((piece) => decodePathCommands(piece).paths[0].length < 100),
    [true],
  );
});

test("stops cutting a ring that circles its center 200 times", () => {
  const ring = Array(200).fill(createCircle(20).coordinates[0]).flat();
  assert.ok(
    createPieces({ type: "Polygon", coordinates: [ring] }).length < 100,
  );
});

test("keeps a mark for a polygon smaller than a grid unit", () => {
  const geometry = {
    type: "Polygon",
    coordinates: [createSquareRing({ column: 0, row: 0, size: 0.01 })],
  };
  assert.deepEqual(
    createPieces(geometry, 2).map(({ commands }) => commands),
    ["l1 0z"],
  );
});

test("decodes any encoded paths", () => {
  const pathsArbitrary = fc.array(
    fc.array(fc.tuple(fc.integer(), fc.integer()), { minLength: 2 }),
    { minLength: 1 },
  );
  fc.assert(
    fc.property(pathsArbitrary, fc.boolean(), (paths, isClosed) => {
      const [x, y] = paths[0][0];
      const commands = encodePathCommands({ paths, isClosed });
      assert.deepEqual(decodePathCommands({ x, y, commands }), {
        paths,
        isClosed,
      });
    }),
    { seed: 1 },
  );
});
