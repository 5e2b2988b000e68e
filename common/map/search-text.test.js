import assert from "node:assert/strict";
import { test } from "node:test";
import { matchesSearchText } from "./search-text.js";

const MATCHING_CASES = [
  ["Mühlweg", "muhlweg"],
  ["Mu\u0308hlweg", "MÜHL"],
  ["Tilia cordata", "cor til"],
  ["Hauptstraße", "hauptstrasse"],
  ["Łódź", "lodz"],
  ["MH-4711", "mh4711"],
  ["LIE232", "232"],
  ["Невский проспект", "просп"],
  ["Anything", " - "],
];

for (const [text, query] of MATCHING_CASES) {
  test(`"${query}" matches "${text}"`, () => {
    assert.equal(matchesSearchText(text, query), true);
  });
}

test("a query does not match the middle of a word", () => {
  assert.equal(matchesSearchText("Mühlweg", "weg"), false);
});

test("a query does not match when one of its words is missing", () => {
  assert.equal(matchesSearchText("Tilia cordata", "til pla"), false);
});
