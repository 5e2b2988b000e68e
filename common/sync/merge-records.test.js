import assert from "node:assert/strict";
import { test } from "node:test";
import { listDifferences, mergeRecords } from "./merge-records.js";

function createRecord({ attributes, ...changes } = {}) {
  return {
    layerId: "pipes",
    deleted: false,
    geometry: { type: "Point", coordinates: [8, 48] },
    attributes: { condition: 1, diameter: 300, remark: "old", ...attributes },
    media: [],
    ...changes,
  };
}

const base = createRecord();

test("each difference names the side that changed it", () => {
  const mine = createRecord({ attributes: { condition: 2, remark: "mine" } });
  const server = createRecord({
    attributes: { diameter: 400, remark: "theirs" },
  });
  assert.deepEqual(
    listDifferences({ base, mine, server }).map(
      ({ name, changedBy }) => `${name} ${changedBy}`,
    ),
    ["condition mine", "diameter server", "remark both"],
  );
});

test("an absent attribute equals null, whatever its name", () => {
  const mine = createRecord({
    attributes: { material: null, constructor: null },
  });
  assert.deepEqual(listDifferences({ base, mine, server: base }), []);
});

test("an attribute named geometry is not the geometry", () => {
  const mine = createRecord({
    geometry: null,
    attributes: { geometry: "round" },
  });
  assert.equal(
    new Set(listDifferences({ base, mine, server: base }).map(({ key }) => key))
      .size,
    2,
  );
});

test("a deletion against an edit is one difference that needs a choice", () => {
  const differences = listDifferences({
    base,
    mine: createRecord({ deleted: true }),
    server: createRecord({ attributes: { condition: 2 } }),
  });
  assert.deepEqual(differences, [
    {
      key: "deleted",
      kind: "deleted",
      name: "deleted",
      mine: true,
      server: false,
      changedBy: "both",
    },
  ]);
});

test("a merge takes each side's own changes", () => {
  const merged = mergeRecords({
    base,
    mine: createRecord({ attributes: { condition: 2 } }),
    server: createRecord({ geometry: null }),
  });
  assert.deepEqual(
    merged,
    createRecord({ geometry: null, attributes: { condition: 2 } }),
  );
});

test("a merge refuses to guess a field that both sides changed", () => {
  const [mine, server] = [2, 3].map((condition) =>
    createRecord({ attributes: { condition } }),
  );
  assert.throws(
    () => mergeRecords({ base, mine, server }),
    /choices\["attribute:condition"\]/,
  );
});

test("a merge keeps the photos that either side added and drops those that either removed", () => {
  const withPhotos = (...ids) =>
    createRecord({ media: ids.map((id) => ({ id })) });
  const merged = mergeRecords({
    base: withPhotos("a", "b"),
    mine: withPhotos("a", "mine"),
    server: withPhotos("b", "theirs"),
  });
  assert.deepEqual(merged.media, [{ id: "mine" }, { id: "theirs" }]);
});
