import assert from "node:assert/strict";
import { test } from "node:test";

import { validateAttributes } from "./validate-attributes.js";

const keyLists = [
  { id: "materials", entries: [{ code: "pvc", label: "PVC" }] },
];
const IS_POSITIVE = [">", ["field", "value"], ["literal", 0]];

function getMessage(field, value) {
  const layer = { fields: [{ name: "value", ...field }] };
  return validateAttributes({ layer, keyLists, attributes: { value } })[0]
    ?.message;
}

const VALID_CASES = [
  ["case F2: accepts an empty optional number", { type: "int" }, null],
  [
    "case F2: accepts 0 in a required number",
    { type: "int", required: true },
    0,
  ],
  [
    "case F2: accepts false in a required boolean",
    { type: "bool", required: true },
    false,
  ],
  ["accepts the maximum itself", { type: "int", max: 100 }, 100],
  [
    "accepts an integer above 2^53 as text",
    { type: "int" },
    "9007199254740993",
  ],
  ["accepts a leap day", { type: "date" }, "2028-02-29"],
  [
    "accepts a date-time",
    { type: "text", format: "date-time" },
    "2027-01-07T08:30:00Z",
  ],
  ["counts an emoji as one character", { type: "text", maxLength: 1 }, "🌳"],
  [
    "accepts a code of the key list",
    { type: "key", keyListId: "materials" },
    "pvc",
  ],
  ["skips a read-only field", { type: "int", max: 1, readOnly: true }, 5],
  [
    "skips a hidden field",
    { type: "text", required: true, hidden: true },
    null,
  ],
  [
    "ignores a soft constraint",
    {
      type: "int",
      constraints: [
        { expression: IS_POSITIVE, message: "Positive", isHard: false },
      ],
    },
    -1,
  ],
];

for (const [title, field, value] of VALID_CASES) {
  test(title, () => assert.equal(getMessage(field, value), undefined));
}

const INVALID_CASES = [
  [
    "rejects spaces in a required text",
    { type: "text", required: true },
    "  ",
    /required/,
  ],
  [
    "rejects a number above the maximum",
    { type: "int", max: 100 },
    150,
    /at most 100/,
  ],
  [
    "rejects a number below a minimum of 0",
    { type: "decimal", min: 0 },
    -0.1,
    /at least 0/,
  ],
  [
    "rejects a fraction in an integer field",
    { type: "int" },
    1.5,
    /whole number/,
  ],
  [
    "rejects an integer above 64 bits",
    { type: "int" },
    "9223372036854775808",
    /whole number/,
  ],
  [
    "rejects text in a decimal field",
    { type: "decimal" },
    "1,2,3",
    /Enter a number/,
  ],
  [
    "rejects a day that does not exist",
    { type: "date" },
    "2027-02-29",
    /YYYY-MM-DD/,
  ],
  [
    "rejects hour 25",
    { type: "text", format: "date-time" },
    "2027-01-07T25:00",
    /a time/,
  ],
  [
    "rejects text above maxLength",
    { type: "text", maxLength: 2 },
    "abc",
    /at most 2/,
  ],
  [
    "rejects text that misses the pattern",
    { type: "text", pattern: "^MH-" },
    "P-1",
    /format/,
  ],
  [
    "rejects a label in place of a code",
    { type: "key", keyListId: "materials" },
    "PVC",
    /list/,
  ],
  [
    "rejects a violated hard constraint",
    {
      type: "int",
      constraints: [
        { expression: IS_POSITIVE, message: "Positive", isHard: true },
      ],
    },
    -1,
    /Positive/,
  ],
];

for (const [title, field, value, expected] of INVALID_CASES) {
  test(title, () => assert.match(getMessage(field, value), expected));
}

test("validates only the fields in fieldNames", () => {
  const fields = ["first", "second"].map((name) => ({
    name,
    type: "text",
    required: true,
  }));
  const errors = validateAttributes({
    layer: { fields },
    keyLists,
    attributes: {},
    fieldNames: ["second"],
  });
  assert.deepEqual(
    errors.map((error) => error.fieldName),
    ["second"],
  );
});

test("treats an absent attribute named constructor as empty", () => {
  const layer = { fields: [{ name: "constructor", type: "text" }] };
  assert.deepEqual(validateAttributes({ layer, keyLists, attributes: {} }), []);
});
