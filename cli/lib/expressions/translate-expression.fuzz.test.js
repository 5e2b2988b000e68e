import assert from "node:assert/strict";
import { test } from "node:test";

import { DATE_FUNCTIONS } from "@fieldpeg/common/expressions/date-functions.js";
import { evaluateExpression } from "@fieldpeg/common/expressions/evaluate-expression.js";
import { GEOMETRY_FUNCTIONS } from "@fieldpeg/common/expressions/geometry-functions.js";
import { NUMBER_FUNCTIONS } from "@fieldpeg/common/expressions/number-functions.js";
import { SPECIAL_FORMS } from "@fieldpeg/common/expressions/special-forms.js";
import { TEXT_FUNCTIONS } from "@fieldpeg/common/expressions/text-functions.js";
import fc from "fast-check";

import { translateExpression } from "./translate-expression.js";

const FUNCTION_NAMES = [
  ...[
    DATE_FUNCTIONS,
    GEOMETRY_FUNCTIONS,
    NUMBER_FUNCTIONS,
    SPECIAL_FORMS,
    TEXT_FUNCTIONS,
  ].flatMap(Object.keys),
  ..."if attribute represent_value literal field constructor".split(" "),
];
const OPERATORS =
  "+,-,*,/,//,%,^,||,=,<>,<,~,AND,OR,IS,IS NOT,LIKE,NOT ILIKE".split(",");
const OPERANDS =
  `name "height" remark NULL TRUE 0 -1 2.5 1e308 '' 'a%' '(' '2026-03-04' $geometry $area $id @feature @user_full_name`.split(
    " ",
  );
const CONTEXT = {
  attributes: { name: "Old oak", height: 9.5, remark: null },
  geometry: {
    type: "LineString",
    coordinates: [
      [8, 48, 1],
      [8.1, 48],
    ],
  },
  now: new Date(0),
};

const { expression: wellFormedText } = fc.letrec((tie) => ({
  expression: fc.oneof(
    { maxDepth: 4 },
    fc.constantFrom(...OPERANDS),
    fc
      .tuple(
        tie("expression"),
        fc.constantFrom(...OPERATORS),
        tie("expression"),
      )
      .map((parts) => parts.join(" ")),
    fc
      .tuple(
        fc.constantFrom(...FUNCTION_NAMES),
        fc.array(tie("expression"), { maxLength: 3 }),
      )
      .map(([name, operands]) => `${name}(${operands})`),
  ),
}));
const tokenText = fc
  .array(
    fc.constantFrom(
      ...OPERANDS,
      ...OPERATORS,
      ..."( ) , ' \" /* -- CASE WHEN THEN ELSE END NOT IN BETWEEN".split(" "),
    ),
  )
  .map((tokens) => tokens.join(" "));

test("any text gives a message, or an expression that survives JSON and evaluates", () => {
  fc.assert(
    fc.property(
      fc.oneof(
        { arbitrary: wellFormedText, weight: 3 },
        tokenText,
        fc.string({ unit: "binary" }),
      ),
      (text) => {
        const { ok, message, expression } = translateExpression(text, {
          fieldNames: Object.keys(CONTEXT.attributes),
        });
        if (!ok) return assert.match(message, /\w/);
        const [direct, stored] = [
          expression,
          JSON.parse(JSON.stringify(expression)),
        ].map((tree) => JSON.stringify(evaluateExpression(tree, CONTEXT)));
        assert.equal(typeof direct, "string");
        assert.equal(stored, direct);
      },
    ),
    { seed: 1, numRuns: Number(process.env.FUZZ_RUNS ?? 2000) },
  );
});
