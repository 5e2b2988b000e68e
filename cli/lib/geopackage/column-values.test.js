import assert from "node:assert/strict";
import { test } from "node:test";

import { toAttributeValue, toColumnValue } from "./column-values.js";

for (const [title, value, field, expected] of [
  ["empty text as null", "", { type: "text" }, null],
  ["an integer key code as text", 3016n, { type: "key" }, "3016"],
  [
    "an integer above 2^53 as text",
    9007199254740993n,
    { type: "int" },
    "9007199254740993",
  ],
  ["0 in a boolean field as false", 0n, { type: "bool" }, false],
  [
    "a date at midnight without its time",
    "2026-03-04T00:00:00Z",
    { type: "date" },
    "2026-03-04",
  ],
  [
    "a date-time with a space as ISO text",
    "2026-03-04 10:30:00",
    { type: "text", format: "date-time" },
    "2026-03-04T10:30:00",
  ],
]) {
  test(`reads ${title}`, () => {
    assert.equal(toAttributeValue(value, field), expected);
  });
}

test("writes a key code in its column's type", () => {
  assert.deepEqual(toColumnValue("3016", { valueType: "int" }), {
    ok: true,
    value: 3016n,
  });
});

for (const value of ["abc", 1.5, "9223372036854775808"]) {
  test(`an integer column cannot hold ${value}`, () => {
    assert.deepEqual(toColumnValue(value, { valueType: "int" }), { ok: false });
  });
}
