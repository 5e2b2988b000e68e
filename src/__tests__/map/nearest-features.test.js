import { openGridSource } from "../../../test-support/jest/map/open-grid-source.js";
import { getGridPosition } from "../../../test-support/package/package-inputs.js";
import { getDistanceMeters } from "../../lib/navigation/great-circle.js";

const DAMAGED = { fieldName: "status", value: "damaged" };

function listNames(source, options) {
  return source
    .listNearestFeatures({
      layerId: "manholes",
      position: getGridPosition(0, 0),
      filter: null,
      limit: 50,
      ...options,
    })
    .map(({ attributes }) => attributes.name);
}

test.each([
  ["inside", getGridPosition(40.31, 61.17)],
  ["outside", getGridPosition(-70.3, 130.2)],
])("agrees with a full scan from %s the layer", (_description, position) => {
  const { reader, source } = openGridSource(100);
  const getDistance = ({ geometry }) =>
    getDistanceMeters(geometry.coordinates, position);
  const expectedDistances = Array.from(
    reader.iterateFeatures("manholes"),
    getDistance,
  ).sort((left, right) => left - right);

  const distances = source
    .listNearestFeatures({ layerId: "manholes", position, limit: 50 })
    .map(getDistance);

  expect(distances).toEqual(
    expectedDistances
      .slice(0, 50)
      .map((distance) => expect.closeTo(distance, 0)),
  );
});

test("reads under 30 kB for the nearest 50 of 10,000 features", () => {
  const { source, countBytesRead } = openGridSource(100);
  expect(
    countBytesRead(() =>
      listNames(source, { position: getGridPosition(50, 50) }),
    ),
  ).toBeLessThan(30_000);
});

test("finds the one match of a filter from the far corner", () => {
  expect(
    listNames(openGridSource(100).source, {
      position: getGridPosition(99, 99),
      filter: DAMAGED,
    }),
  ).toEqual(["MH-5"]);
});

test("reads under 30 kB for a filter that one of 10,000 features matches", () => {
  const { source, countBytesRead } = openGridSource(100);
  expect(
    countBytesRead(() => listNames(source, { filter: DAMAGED })),
  ).toBeLessThan(30_000);
});

test("lists an edited feature under its new value", () => {
  const { source, editFeature } = openGridSource();
  editFeature("manholes-1", { attributes: { status: "damaged" } });
  expect(listNames(source, { filter: DAMAGED })).toEqual(["MH-1", "MH-5"]);
});

test("keeps an edited row of a table without geometry in source order", () => {
  const { source, editFeature } = openGridSource();
  editFeature("visits-1", { attributes: { name: "Edited" } });
  expect(listNames(source, { layerId: "visits", limit: 3 })).toEqual([
    "Visit 0",
    "Edited",
    "Visit 2",
  ]);
});

test("counts new and deleted features", () => {
  const { source, editFeature } = openGridSource();
  editFeature("manholes-new", {
    geometry: { type: "Point", coordinates: [8, 48] },
  });
  editFeature("manholes-1", { deleted: true });
  editFeature("manholes-2", { deleted: true });
  expect(source.countFeatures({ layerId: "manholes", filter: null })).toBe(15);
});

test("moves an edited feature from one filter's count to another's", () => {
  const { source, editFeature } = openGridSource();
  editFeature("manholes-5", { attributes: { status: "inspected" } });
  const counts = ["damaged", "inspected"].map((value) =>
    source.countFeatures({
      layerId: "manholes",
      filter: { fieldName: "status", value },
    }),
  );
  expect(counts).toEqual([0, 7]);
});
