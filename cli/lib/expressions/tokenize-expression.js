/** An expression is malformed, or uses something that the evaluator lacks. */
export class ExpressionError extends Error {
  name = "ExpressionError";
}

const TOKEN_PATTERNS = Object.entries({
  space: /\s+|--.*|\/\*[^]*?(?:\*\/|$)/y,
  number: /(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?/iy,
  string: /'(?:[^'\\]|''|\\[^])*'/y,
  column: /"(?:[^"]|"")*"/y,
  variable: /@[\p{L}\d_]+/uy,
  word: /[$\p{L}_][\p{L}\d_]*/uy,
  symbol: /<=|>=|<>|!=|==|\|\||\/\/|[-+*/%^=<>~(),]/y,
});

function readToken(text, offset) {
  for (const [type, pattern] of TOKEN_PATTERNS) {
    pattern.lastIndex = offset;
    const match = pattern.exec(text);
    if (match) return { type, text: match[0], offset };
  }
  throw new ExpressionError(
    `unexpected ${text[offset]} at character ${offset + 1}`,
  );
}

/**
 * Splits a QGIS expression into tokens, without white space and comments.
 *
 * @param {string} text
 * @returns {{ type: string, text: string, offset: number }[]} The last token has the type "end".
 * @throws {ExpressionError}
 */
export function tokenizeExpression(text) {
  const tokens = [];
  let offset = 0;
  while (offset < text.length) {
    const token = readToken(text, offset);
    if (token.type !== "space") tokens.push(token);
    offset += token.text.length;
  }
  return [...tokens, { type: "end", text: "end of text", offset }];
}
