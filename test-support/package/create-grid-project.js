import { projectBbox } from "@fieldpeg/common/map/mercator.js";
import { listTiles } from "@fieldpeg/common/map/tile-grid.js";
import { createCanvas } from "@napi-rs/canvas";
import {
  createLayerInput,
  createManholeLayer,
  createSingleStyle,
  createSquareRing,
  getGridPosition,
  GRID_ORIGIN,
  STATUS_COLORS,
} from "./package-inputs.js";

/** Returns a raster layer with one gray image for each of `tiles`. */
export function createBasemapLayer(tiles) {
  const canvas = createCanvas(8, 8);
  canvas.getContext("2d").fillStyle = "#cccccc";
  canvas.getContext("2d").fillRect(0, 0, 8, 8);
  const image = { mime: "image/png", bytes: canvas.toBuffer("image/png") };
  return {
    id: "basemap",
    name: "basemap",
    kind: "raster",
    geometryType: "none",
    offline: true,
    visible: true,
    fields: [],
    readTiles: () => tiles.map((tile) => ({ ...image, ...tile })),
  };
}

/**
 * Returns `writePackage` input with every kind of table.
 *
 * @param {number} size The project has `size` × `size` manholes.
 */
export function createGridProject(size) {
  const originBounds = projectBbox([...GRID_ORIGIN, ...GRID_ORIGIN]);
  const layers = [
    createManholeLayer(size),
    createLayerInput({
      id: "streets",
      geometryType: "line",
      style: createSingleStyle({ strokeColor: "#555555", strokeWidthDp: 4 }),
      label: { text: ["field", "name"], color: "#000000", sizeDp: 12 },
      features: [
        {
          geometry: {
            type: "LineString",
            coordinates: [
              [...getGridPosition(3, -1), 312.45],
              [...getGridPosition(0, -1), 311],
            ],
          },
          attributes: { name: "Mühlweg" },
        },
      ],
    }),
    createLayerInput({
      id: "parcels",
      geometryType: "polygon",
      minScale: 500_000,
      style: createSingleStyle({
        fillColor: "#eeddcc",
        strokeColor: "#333333",
        strokeWidthDp: 1,
      }),
      features: [
        {
          geometry: {
            type: "Polygon",
            coordinates: [
              createSquareRing({ column: 0, row: 0, size: 3 }),
              createSquareRing({ column: 1, row: 1, size: 1 }),
            ],
          },
          attributes: { name: "Yard" },
        },
      ],
    }),
    createLayerInput({
      id: "visits",
      geometryType: "none",
      style: null,
      features: Array.from({ length: 40 }, (_, index) => ({
        geometry: null,
        attributes: { name: `Visit ${index}` },
      })),
    }),
    createBasemapLayer(
      [10, 18].flatMap((zoom) => listTiles({ bounds: originBounds, zoom })),
    ),
    {
      id: "online",
      name: "online",
      kind: "vector",
      geometryType: "line",
      offline: false,
      fields: [],
    },
  ];
  return {
    name: "Grid",
    crs: "EPSG:25832",
    keyLists: [
      {
        id: "statuses",
        entries: Object.keys(STATUS_COLORS).map((code) => ({
          code,
          label: code,
        })),
      },
    ],
    layers: layers.map((layer, order) => ({ ...layer, order })),
    attachments: [
      {
        path: "DCIM/Grüße.txt",
        mime: "text/plain",
        readBytes: () => Buffer.from("attachment"),
      },
    ],
  };
}
