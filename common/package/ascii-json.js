import { strFromU8 } from "fflate";

// A package holds ASCII text only, since the phone's UTF-8 decoder is slow JavaScript.

const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;

/** Returns `value` as JSON, with each non-ASCII character as a `\u` escape. */
export function stringifyAsciiJson(value) {
  return JSON.stringify(value).replace(
    NON_ASCII_PATTERN,
    (character) =>
      `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

/** Returns ASCII `bytes` as a string. */
export function decodeAscii(bytes) {
  return strFromU8(bytes, true);
}

/** Parses the bytes of a `stringifyAsciiJson` result. */
export function parseAsciiJson(bytes) {
  return JSON.parse(decodeAscii(bytes));
}
