import { propagateNull } from "./coerce-values.js";

/** Bounds the text that an expression can generate from a short input. */
const MAX_TEXT_LENGTH = 100_000;

// A regular expression would backtrack polynomially in the number of `%`.
function matchesLikePattern(text, pattern) {
  let textIndex = 0;
  let patternIndex = 0;
  let retryTextIndex = 0;
  let retryPatternIndex = -1;
  while (textIndex < text.length) {
    const token = pattern[patternIndex];
    const isEscape = token === "\\" && "%_".includes(pattern[patternIndex + 1]);
    if (token === "%") {
      patternIndex += 1;
      retryPatternIndex = patternIndex;
      retryTextIndex = textIndex;
    } else if (
      token === "_" ||
      text[textIndex] === (isEscape ? pattern[patternIndex + 1] : token)
    ) {
      textIndex += 1;
      patternIndex += isEscape ? 2 : 1;
    } else if (retryPatternIndex === -1) {
      return false;
    } else {
      retryTextIndex += 1;
      textIndex = retryTextIndex;
      patternIndex = retryPatternIndex;
    }
  }
  return /^%*$/.test(pattern.slice(patternIndex));
}

/** `start` counts from 1; a negative `start` or `length` counts from the end. */
function getSubstring(text, start, length = text.length) {
  const startIndex =
    start < 0
      ? Math.max(text.length + Number(start), 0)
      : Math.max(start - 1, 0);
  return text.slice(
    startIndex,
    length < 0 ? length : startIndex + Number(length),
  );
}

function replaceText(text, before, after) {
  const parts = text.split(String(before));
  return parts.length * String(after).length > MAX_TEXT_LENGTH
    ? null
    : parts.join(String(after));
}

function requireText(operation) {
  return propagateNull((value, ...operands) =>
    operation(String(value), ...operands),
  );
}

/** An invalid pattern gives null, as every other evaluation error does. */
function requirePattern(operation, flags) {
  return requireText((text, pattern, ...operands) => {
    try {
      return operation(text, new RegExp(pattern, flags), ...operands);
    } catch {
      return null;
    }
  });
}

function getFirstCapture(text, pattern) {
  const match = pattern.exec(text);
  return match ? (match[1] ?? match[0]) : "";
}

/** Text functions by QGIS name, in the shape of `OPERATORS`. */
export const TEXT_FUNCTIONS = {
  char: [1, 1, propagateNull(String.fromCharCode)],
  concat: [1, Infinity, (...values) => values.join("")],
  format: [
    1,
    Infinity,
    (template, ...values) =>
      template === null
        ? null
        : String(template).replace(
            /%(\d+)/g,
            (_, number) => values[number - 1] ?? "",
          ),
  ],
  ilike: [
    2,
    2,
    requireText((text, pattern) =>
      matchesLikePattern(text.toLowerCase(), String(pattern).toLowerCase()),
    ),
  ],
  left: [2, 2, requireText((text, length) => text.slice(0, length))],
  length: [1, 1, requireText((text) => text.length)],
  like: [
    2,
    2,
    requireText((text, pattern) => matchesLikePattern(text, String(pattern))),
  ],
  lower: [1, 1, requireText((text) => text.toLowerCase())],
  lpad: [
    3,
    3,
    requireText((text, width, fill) =>
      text.padStart(Math.min(width, MAX_TEXT_LENGTH), fill).slice(0, width),
    ),
  ],
  regexp_match: [
    2,
    2,
    requirePattern((text, pattern) => text.search(pattern) + 1),
  ],
  regexp_replace: [
    3,
    3,
    requirePattern(
      (text, pattern, replacement) =>
        text.replace(pattern, String(replacement).replace(/\\(\d)/g, "$$$1")),
      "g",
    ),
  ],
  regexp_substr: [2, 2, requirePattern(getFirstCapture)],
  replace: [3, 3, requireText(replaceText)],
  right: [
    2,
    2,
    requireText((text, length) =>
      text.slice(Math.max(text.length - length, 0)),
    ),
  ],
  rpad: [
    3,
    3,
    requireText((text, width, fill) =>
      text.padEnd(Math.min(width, MAX_TEXT_LENGTH), fill).slice(0, width),
    ),
  ],
  strpos: [2, 2, requireText((text, part) => text.indexOf(part) + 1)],
  substr: [2, 3, requireText(getSubstring)],
  title: [
    1,
    1,
    requireText((text) =>
      text
        .toLowerCase()
        .replace(/(^|\s)\S/g, (initial) => initial.toUpperCase()),
    ),
  ],
  to_string: [1, 1, propagateNull(String)],
  trim: [1, 1, requireText((text) => text.trim())],
  upper: [1, 1, requireText((text) => text.toUpperCase())],
  "~": [2, 2, requirePattern((text, pattern) => pattern.test(text))],
};
