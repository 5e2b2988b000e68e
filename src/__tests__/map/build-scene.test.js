import { openGridSource } from "../../../test-support/jest/map/open-grid-source.js";
import {
  getGridPosition,
  STATUS_COLORS,
} from "../../../test-support/package/package-inputs.js";
import { buildScene } from "../../lib/map/scene/build-scene.js";
import {
  createFrame,
  getBitmapBytes,
} from "../../lib/map/scene/create-frame.js";

const ALL_LAYER_IDS = [
  "manholes",
  "streets",
  "parcels",
  "visits",
  "basemap",
  "online",
];
const PHONE = { viewport: { width: 390, height: 844 }, pixelRatio: 3 };

function listGroups(source, { layerIds = ALL_LAYER_IDS, ...camera } = {}) {
  const frame = createFrame({
    camera: {
      center: getGridPosition(1.5, 1),
      zoom: 19,
      bearing: 0,
      ...camera,
    },
    ...PHONE,
  });
  return buildScene({ source, layerIds, frame }).groups;
}

function getLayer(source, layerId, camera) {
  return listGroups(source, { layerIds: [layerId], ...camera })[0].layers[0];
}

function listLabels(source, options) {
  return listGroups(source, options).flatMap(({ labels = [] }) => labels);
}

function countMarkers({ paths }, status) {
  const statusPaths = paths.filter(
    ({ paint }) => paint.fill === STATUS_COLORS[status],
  );
  return statusPaths.flatMap(({ pathData }) => pathData.match(/M/g)).length;
}

function describeGroups(groups) {
  return groups.map(
    ({ type, layerId, layers }) =>
      `${type}: ${layerId ?? layers.map((layer) => layer.layerId)}`,
  );
}

test("draws consecutive vector layers in one Svg over the basemap", () => {
  expect([
    ...new Set(describeGroups(listGroups(openGridSource().source))),
  ]).toEqual(["images: basemap", "vector: parcels,streets,manholes"]);
});

test("keeps the layer order when a dense layer becomes images", () => {
  expect(
    describeGroups(listGroups(openGridSource(100).source, { zoom: 13 })),
  ).toEqual(["images: basemap", "vector: parcels,streets", "images: manholes"]);
});

test("draws a record over its layer's overview images", () => {
  const { source, editFeature } = openGridSource(100);
  editFeature("manholes-5", { attributes: { status: "inspected" } });
  expect(
    describeGroups(listGroups(source, { zoom: 13, layerIds: ["manholes"] })),
  ).toEqual(["images: manholes", "vector: manholes"]);
});

test("restyles an edited feature at once", () => {
  const { source, editFeature } = openGridSource();
  editFeature("manholes-5", { attributes: { status: "inspected" } });
  const layer = getLayer(source, "manholes");
  expect([
    countMarkers(layer, "damaged"),
    countMarkers(layer, "inspected"),
  ]).toEqual([0, 7]);
});

test("relabels an edited feature at once", () => {
  const { source, editFeature } = openGridSource();
  editFeature("streets-0", { attributes: { name: "Bachweg" } });
  expect(
    listLabels(source, { layerIds: ["streets"] }).map(({ text }) => text),
  ).toEqual(["Bachweg"]);
});

test.each([3, 15.4, 19, 23])("keeps a stroke 4 dp wide at zoom %d", (zoom) => {
  const { matrix, paths } = getLayer(openGridSource().source, "streets", {
    center: getGridPosition(1, -1),
    zoom,
  });
  expect(paths[0].paint.strokeWidth * matrix[0]).toBeCloseTo(4);
});

test("leaves out a layer beyond its scale range", () => {
  expect(
    listGroups(openGridSource().source, { zoom: 9, layerIds: ["parcels"] }),
  ).toEqual([]);
});

test("enlarges the finest basemap level beyond its zoom", () => {
  const groups = listGroups(openGridSource().source, {
    center: [8, 48],
    zoom: 23,
    layerIds: ["basemap"],
  });
  expect(groups.map(({ zoom }) => zoom)).toEqual([18]);
});

test("draws a coarser basemap level under the gaps of a finer one", () => {
  const groups = listGroups(openGridSource().source, {
    zoom: 18,
    layerIds: ["basemap"],
  });
  expect(groups.map(({ zoom }) => zoom)).toEqual([10, 18]);
});

test("places no two labels over each other", () => {
  const labels = listLabels(openGridSource(100).source, {
    center: getGridPosition(50, 50),
    zoom: 16,
  });
  // "MH-5050" is 48 dp wide in a 12 dp font.
  const overlaps = labels.filter((label) =>
    labels.some(
      (other) =>
        other !== label &&
        Math.abs(other.x - label.x) < 48 &&
        Math.abs(other.y - label.y) < 12,
    ),
  );
  expect([labels.length, overlaps.length]).toEqual([36, 0]);
});

test("places the label of a thin line above the line", () => {
  const [label] = listLabels(openGridSource().source, {
    center: getGridPosition(1.5, -1),
    layerIds: ["streets"],
  });
  // The street is 4 dp wide, and crosses the middle of a frame that is 972 dp high.
  expect(label.y + label.style.sizeDp / 2).toBeLessThan(972 / 2 - 2);
});

test("labels every feature when all labels fit", () => {
  expect(listLabels(openGridSource().source)).toHaveLength(17);
});

test.each([0, 60, 135, 250])(
  "keeps labels upright at a bearing of %d",
  (bearing) => {
    const cosines = listLabels(openGridSource().source, { bearing }).map(
      ({ angle }) => Math.cos(((angle - bearing) * Math.PI) / 180),
    );
    expect(cosines.filter((cosine) => cosine > 0)).toHaveLength(17);
  },
);

test("reads under 60 kB for a street view of 10,000 features", () => {
  const { source, countBytesRead } = openGridSource(100);
  expect(
    countBytesRead(() =>
      listGroups(source, { center: getGridPosition(50, 50) }),
    ),
  ).toBeLessThan(60_000);
});

test("draws thousands of markers in under 300 paths", () => {
  const layer = getLayer(openGridSource(100).source, "manholes", {
    center: getGridPosition(50, 50),
    zoom: 14.5,
  });
  expect(countMarkers(layer, "open")).toBeGreaterThan(6000);
  expect(layer.paths.length).toBeLessThan(300);
});

test("keeps the bitmap of a rotated map on a large tablet within 40 MB", () => {
  const frame = createFrame({
    camera: { center: [8, 48], zoom: 19, bearing: 30 },
    viewport: { width: 1366, height: 1024 },
    pixelRatio: 2,
  });
  const { resolution } = buildScene({
    source: openGridSource().source,
    layerIds: ALL_LAYER_IDS,
    frame,
  });
  expect(getBitmapBytes(frame) * resolution ** 2).toBeCloseTo(40_000_000);
});
