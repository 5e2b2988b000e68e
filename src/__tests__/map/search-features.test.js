import { openGridSource } from "../../../test-support/jest/map/open-grid-source.js";

function searchNames(source, text, limit = 20) {
  return source
    .searchFeatures({ text, limit })
    .map(({ feature }) => feature.attributes.name);
}

test("case N1: muhlweg finds Mühlweg", () => {
  expect(searchNames(openGridSource().source, "muhlweg")).toEqual(["Mühlweg"]);
});

test("lists an exact match before longer names", () => {
  expect(searchNames(openGridSource(100).source, "mh47", 3)).toEqual([
    "MH-47",
    "MH-470",
    "MH-4700",
  ]);
});

test("finds every name with a prefix across dictionary chunks", () => {
  expect(searchNames(openGridSource(100).source, "MH-47", 500)).toHaveLength(
    111,
  );
});

test("requires every word of the query in one feature", () => {
  expect(searchNames(openGridSource().source, "13 14")).toEqual([]);
});

test("finds rows of a table without geometry", () => {
  expect(searchNames(openGridSource().source, "vis 39")).toEqual(["Visit 39"]);
});

test("finds nothing for a query without words", () => {
  expect(searchNames(openGridSource().source, " - ")).toEqual([]);
});

test("finds a renamed feature by its new name only", () => {
  const { source, editFeature } = openGridSource();
  editFeature("streets-0", { attributes: { name: "Bachstraße" } });
  expect(["muhl", "bachstr"].map((text) => searchNames(source, text))).toEqual([
    [],
    ["Bachstraße"],
  ]);
});

test("reads under 40 kB to search 10,000 features", () => {
  const { source, countBytesRead } = openGridSource(100);
  expect(countBytesRead(() => searchNames(source, "4711"))).toBeLessThan(
    40_000,
  );
});
