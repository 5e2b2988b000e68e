import assert from "node:assert/strict";
import { test } from "node:test";

import { evaluateExpression } from "@fieldpeg/common/expressions/evaluate-expression.js";

import {
  translateExpression,
  translateFieldOrExpression,
} from "./translate-expression.js";

const ATTRIBUTES = { name: "Old oak", height: 9.5, remark: null };
const SCOPE = { fieldNames: Object.keys(ATTRIBUTES) };

/** The results are those of QGIS 3.22, which gives 1 and 0 for true and false. */
const QGIS_RESULTS = [
  ["1 + 2 * 3", 7],
  ["-2 ^ 2", 4],
  ["2 ^ 3 ^ 2", 512],
  ["7 / 2", 3.5],
  ["7 // 2", 3],
  ["7 % 4", 3],
  ["1 / 0", null],
  ["2 * 3 || 4", 68],
  ["'a' + 'b'", "ab"],
  ["'2' + 3", 5],
  ["name || remark", null],
  ["concat(name, remark, 5)", "Old oak5"],
  ["\"NAME\" = 'Old oak'", 1],
  ["'10' < '9'", 1],
  ["'10' < 9", 0],
  ["remark = NULL", null],
  ["remark IS NULL", 1],
  ["height IS NOT NULL", 1],
  ["NOT remark = 'x'", null],
  ["remark = 'x' OR height > 1", 1],
  ["remark = 'x' AND height > 100", 0],
  ["TRUE OR FALSE AND FALSE", 1],
  ["height IN (1, 9.5)", 1],
  ["height NOT IN (1, NULL)", null],
  ["name LIKE 'Old%'", 1],
  ["name LIKE 'old%'", 0],
  ["name ILIKE '_LD%K'", 1],
  ["name NOT LIKE '%x%'", 1],
  ["'5%' LIKE '5\\\\%'", 1],
  ["name LIKE '%x%' = 0", 1],
  ["name ~ '^O.d'", 1],
  ["'it''s' /* quoted */", "it's"],
  [
    "CASE WHEN height > 10 THEN 'tall' WHEN height > 5 THEN 'medium' END",
    "medium",
  ],
  ["CASE WHEN remark THEN 1 END", null],
  ["if(remark, 'yes', 'no')", "no"],
  ["coalesce(remark, name)", "Old oak"],
  ["nullif(height, 9.5)", null],
  ["round(-2.5)", -3],
  ["round(1.2345, 2)", 1.23],
  ["to_int('7')", 7],
  ["to_real('1.5')", 1.5],
  ["max(1, NULL, 3)", 3],
  ["clamp(0, 12, 10)", 10],
  ["scale_linear(5, 0, 10, 0, 100)", 50],
  ["substr(name, 0, 3)", "Old"],
  ["substr(name, -3)", "oak"],
  ["substr(name, 2, -2)", "ld o"],
  ["left(name, 3) || right(name, 3)", "Oldoak"],
  ["title('old OAK')", "Old Oak"],
  ["lpad('7', 3, '0')", "007"],
  ["replace(name, 'o', '0')", "Old 0ak"],
  ["strpos(name, 'oak')", 5],
  ["regexp_match(name, 'oak')", 5],
  ["regexp_replace(name, '(\\\\w+) (\\\\w+)', '\\\\2 \\\\1')", "oak Old"],
  ["regexp_substr(name, ' (\\\\w+)')", "oak"],
  ["length(name)", 7],
  ["format('%1 m', height)", "9.5 m"],
  ["format_number(1234.567, 2)", "1,234.57"],
  ["format_date(to_date('2026-03-04'), 'd.MM.yyyy')", "4.03.2026"],
  ["year('2026-03-04')", 2026],
  ["attribute($currentfeature, 'name')", "Old oak"],
];

function evaluateText(text, scope = SCOPE) {
  const { expression } = translateExpression(text, scope);
  return evaluateExpression(JSON.parse(JSON.stringify(expression)), {
    attributes: ATTRIBUTES,
    createUuid: () => "1-2",
  });
}

for (const [text, expected] of QGIS_RESULTS) {
  test(`${text} gives ${JSON.stringify(expected)}, as in QGIS`, () => {
    const actual = evaluateText(text);
    assert.equal(
      typeof actual === "boolean" ? Number(actual) : actual,
      expected,
    );
  });
}

test("BETWEEN includes its bounds", () => {
  assert.equal(
    evaluateText("height BETWEEN 1 AND 9.5 AND name = 'Old oak'"),
    true,
  );
});

test("uuid() has braces", () => {
  assert.equal(evaluateText("uuid()"), "{1-2}");
});

test("LIKE ignores case in an SQLite filter", () => {
  assert.equal(
    evaluateText("name LIKE 'old%'", { ...SCOPE, isSqlite: true }),
    true,
  );
});

test("a virtual field is replaced by its expression", () => {
  assert.equal(
    evaluateText("crown + 1", {
      ...SCOPE,
      virtualFields: new Map([["crown", "height * 2"]]),
    }),
    20,
  );
});

test("a virtual field that reads itself is refused", () => {
  assert.deepEqual(
    translateExpression("loop", {
      ...SCOPE,
      virtualFields: new Map([["loop", "loop + loop"]]),
    }),
    { ok: false, message: "it is too complex" },
  );
});

test("variables are folded into literals", () => {
  const { expression } = translateExpression("@blue || ',30'", {
    ...SCOPE,
    variables: new Map([["blue", "0,0,255"]]),
  });
  assert.deepEqual(expression, ["literal", "0,0,255,30"]);
});

test("a field name with a hyphen needs no quotes where a field is expected", () => {
  assert.deepEqual(
    translateFieldOrExpression("tree-id", { fieldNames: ["tree-id"] })
      .expression,
    ["field", "tree-id"],
  );
});

test("accepts a chain of 1,000 conditions", () => {
  assert.equal(
    evaluateText(
      Array.from({ length: 1000 }, (_, index) => `height = ${index}.5`).join(
        " OR ",
      ),
    ),
    true,
  );
});

for (const [text, message] of [
  ["height >", "unexpected end of text at character 9"],
  ["'open", "unexpected ' at character 1"],
  ["hight > 1", 'there is no field "hight"'],
  ["buffer($geometry, 1)", "buffer() is not supported"],
  ["(".repeat(5000), "more than 100 levels of nesting"],
  [`height${" BETWEEN 1 AND 2".repeat(60)}`, "it is too complex"],
]) {
  test(`refuses an expression with: ${message}`, () => {
    assert.deepEqual(translateExpression(text, SCOPE), { ok: false, message });
  });
}
