import assert from "node:assert/strict";
import { test } from "node:test";

import { hasRegularExpression } from "./has-regular-expression.js";

test("finds a nested regexp function", () => {
  assert.equal(
    hasRegularExpression([
      "not",
      ["regexp_match", ["field", "name"], ["literal", "a+"]],
    ]),
    true,
  );
});

test("a field named like a regexp function does not count", () => {
  assert.equal(
    hasRegularExpression(["like", ["field", "regexp_match"], ["literal", "~"]]),
    false,
  );
});
