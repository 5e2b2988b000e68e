import assert from "node:assert/strict";
import { test } from "node:test";
import { createPatternMatcher } from "./create-pattern-matcher.js";
import { createTimeoutGuard } from "./create-timeout-guard.js";

const PATTERNS = [
  "^MH-\\d+$",
  "^\\w+\\s\\w+$",
  "^.{3}$",
  "^[A-ZÄÖÜ][a-zäöüß]*$",
  "^(?=.*\\d)\\S+$",
  "^(a)\\1$",
  "\\bb",
  "^[^]{3}$",
  "^\\u00c4",
  "^\\p{L}+$",
  "^[[:alpha:]]+$",
  "\\Aa",
];
const TEXTS = [
  "MH-12",
  "MH-12\n",
  "a b",
  "a\u00a0b",
  "a\rb",
  "a\nb",
  "Äpfel",
  "a😀",
  "aa",
  "abc1",
  "p{L}",
  "Aa",
];

const testPattern = createPatternMatcher(
  createTimeoutGuard({ timeoutMs: 60_000 }),
);

test("the server and a device's RegExp agree", () => {
  for (const pattern of PATTERNS) {
    for (const text of TEXTS) {
      assert.equal(
        testPattern(pattern, text),
        new RegExp(pattern).test(text),
        `${pattern} on ${JSON.stringify(text)}`,
      );
    }
  }
});

test("a pattern with exponential backtracking is decided", () => {
  assert.equal(testPattern("^(a+)+$", `${"a".repeat(10_000)}!`), false);
});

test("exponential backtracking behind a lookahead is left to the device", () => {
  assert.equal(
    createPatternMatcher(createTimeoutGuard())(
      "^(?=a)(a+)+$",
      `${"a".repeat(10_000)}!`,
    ),
    true,
  );
});
