import { openGridSource } from "../../../test-support/jest/map/open-grid-source.js";
import { getGridPosition } from "../../../test-support/package/package-inputs.js";

const LAYER_IDS = [
  "manholes",
  "streets",
  "parcels",
  "visits",
  "basemap",
  "online",
];

function identifyNames(source, { position, zoom = 20, layerIds = LAYER_IDS }) {
  return source
    .identifyFeatures({
      position,
      camera: { center: position, zoom, bearing: 0 },
      layerIds,
    })
    .map(({ feature }) => feature.attributes.name);
}

test("returns a record in place of the package's feature", () => {
  const { source, editFeature } = openGridSource();
  editFeature("manholes-1", { attributes: { status: "inspected" } });
  expect(source.getFeature("manholes", "manholes-1").attributes.status).toBe(
    "inspected",
  );
});

test("returns the package's feature again once its record is removed", () => {
  const { source, editFeature } = openGridSource();
  editFeature("manholes-1", { deleted: true });
  source.setRecords([["manholes-1", undefined]]);
  expect(identifyNames(source, { position: getGridPosition(1, 0) })).toContain(
    "MH-1",
  );
});

test.each(["deleted", "excluded"])(
  "hides a feature whose record is %s",
  (flag) => {
    const { source, editFeature } = openGridSource();
    editFeature("manholes-1", { [flag]: true });
    expect(source.getFeature("manholes", "manholes-1")).toBeNull();
  },
);

test("ignores a clean record that is older than the package", () => {
  const { source, editFeature } = openGridSource();
  editFeature("manholes-1", {
    localState: "clean",
    serverVersion: 1,
    attributes: { name: "Old" },
  });
  expect(source.getFeature("manholes", "manholes-1").attributes.name).toBe(
    "MH-1",
  );
});

test("keeps an unsynced record that is older than the package", () => {
  const { source, editFeature } = openGridSource();
  editFeature("manholes-1", { serverVersion: 1, attributes: { name: "Mine" } });
  expect(source.getFeature("manholes", "manholes-1").attributes.name).toBe(
    "Mine",
  );
});

test("leaves a record out of a layer whose subset filter it fails", () => {
  const { reader, source, editFeature } = openGridSource();
  reader.manifest.layers[0].filter = [
    "=",
    ["field", "status"],
    ["literal", "open"],
  ];
  editFeature("manholes-1", { attributes: { status: "inspected" } });
  expect(source.countFeatures({ layerId: "manholes" })).toBe(15);
});

test("leaves a record out of a layer of another geometry type", () => {
  const { source, editFeature } = openGridSource();
  editFeature("streets-new", {
    geometry: { type: "Point", coordinates: [8, 48] },
  });
  expect(source.countFeatures({ layerId: "streets" })).toBe(1);
});

test("identifies overlapping features, top layer first", () => {
  expect(
    identifyNames(openGridSource().source, { position: getGridPosition(1, 1) }),
  ).toEqual(["MH-5", "Yard"]);
});

test("identifies a line between its vertices", () => {
  expect(
    identifyNames(openGridSource().source, {
      position: getGridPosition(1.5, -1.02),
    }),
  ).toEqual(["Mühlweg"]);
});

test("identifies nothing in a polygon's hole", () => {
  expect(
    identifyNames(openGridSource().source, {
      position: getGridPosition(1.5, 1.5),
    }),
  ).toEqual([]);
});

test("does not identify a hidden layer", () => {
  const names = identifyNames(openGridSource().source, {
    position: getGridPosition(1, 1),
    layerIds: ["parcels"],
  });
  expect(names).toEqual(["Yard"]);
});

test("does not identify a layer outside its scale range", () => {
  expect(
    identifyNames(openGridSource().source, {
      position: getGridPosition(1, 1),
      zoom: 8,
    }),
  ).not.toContain("Yard");
});

test("identifies a moved feature only at its new position", () => {
  const { source, editFeature } = openGridSource();
  editFeature("manholes-5", {
    geometry: { type: "Point", coordinates: getGridPosition(9, 9) },
  });
  const names = [1, 9].map((index) =>
    identifyNames(source, { position: getGridPosition(index, index) }),
  );
  expect(names).toEqual([["Yard"], ["MH-5"]]);
});

test("reads under 30 kB for a tap that covers thousands of features", () => {
  const { source, countBytesRead } = openGridSource(100);
  expect(
    countBytesRead(() =>
      identifyNames(source, { position: getGridPosition(50, 50), zoom: 10 }),
    ),
  ).toBeLessThan(30_000);
});

test("limits a bbox query to the features nearest to its center", () => {
  const bbox = [...getGridPosition(0.2, 0), ...getGridPosition(2.2, 2)];
  const results = openGridSource().source.queryFeatures({
    bbox,
    layerIds: ["manholes"],
    limit: 2,
  });
  expect(results.map(({ feature }) => feature.id)).toEqual([
    "manholes-5",
    "manholes-6",
  ]);
});

test("returns an attachment as a data URI", () => {
  expect(openGridSource().source.getAttachmentUri("DCIM/Grüße.txt")).toBe(
    "data:text/plain;base64,YXR0YWNobWVudA==",
  );
});
