import { ExpressionError, tokenizeExpression } from "./tokenize-expression.js";

const MAX_EXPRESSION_LENGTH = 100_000;
export const MAX_NESTING_DEPTH = 100;

// From QGIS's grammar, in which || binds more tightly than arithmetic.
const NOT_PRECEDENCE = 3;
const COMPARISON_PRECEDENCE = 4;
const SIGN_PRECEDENCE = 9;
const PRECEDENCES = new Map([
  ["or", 1],
  ["and", 2],
  ..."= == <> != < <= > >= ~ is in like ilike between not"
    .split(" ")
    .map((operator) => [operator, COMPARISON_PRECEDENCE]),
  ["+", 5],
  ["-", 5],
  ["*", 6],
  ["/", 6],
  ["//", 6],
  ["%", 6],
  ["^", 7],
  ["||", 8],
]);
const OPERATOR_ALIASES = { "!=": "<>", "==": "=" };
const NEGATABLE_OPERATORS = ["in", "like", "ilike", "between"];
const KEYWORD_VALUES = new Map([
  ["null", null],
  ["true", true],
  ["false", false],
]);
const CASE_KEYWORDS = ["when", "then", "else", "end"];
const STRING_ESCAPES = { n: "\n", t: "\t" };

function peekText(parser) {
  return parser.tokens[parser.index].text.toLowerCase();
}

function acceptToken(parser, text) {
  if (peekText(parser) !== text) return false;
  parser.index += 1;
  return true;
}

function createTokenError({ text, offset }) {
  return new ExpressionError(`unexpected ${text} at character ${offset + 1}`);
}

function expectToken(parser, text) {
  if (!acceptToken(parser, text))
    throw createTokenError(parser.tokens[parser.index]);
}

function unquoteString(text) {
  return text
    .slice(1, -1)
    .replace(
      /''|\\([^])/g,
      (_, escaped = "'") => STRING_ESCAPES[escaped] ?? escaped,
    );
}

function parseList(parser) {
  expectToken(parser, "(");
  const items = [];
  if (acceptToken(parser, ")")) return items;
  do items.push(parseOperation(parser));
  while (acceptToken(parser, ","));
  expectToken(parser, ")");
  return items;
}

function parseCase(parser) {
  const operands = [];
  expectToken(parser, "when");
  do {
    operands.push(parseOperation(parser));
    expectToken(parser, "then");
    operands.push(parseOperation(parser));
  } while (acceptToken(parser, "when"));
  if (acceptToken(parser, "else")) operands.push(parseOperation(parser));
  expectToken(parser, "end");
  return ["case", ...operands];
}

function parseWord(parser, token) {
  const word = token.text.toLowerCase();
  if (KEYWORD_VALUES.has(word)) return ["literal", KEYWORD_VALUES.get(word)];
  if (word === "not") return ["not", parseOperation(parser, NOT_PRECEDENCE)];
  if (word === "case") return parseCase(parser);
  if (PRECEDENCES.has(word) || CASE_KEYWORDS.includes(word))
    throw createTokenError(token);
  if (peekText(parser) === "(") return ["call", word, ...parseList(parser)];
  return word.startsWith("$") ? ["call", word] : ["field", token.text];
}

function parseOperand(parser) {
  if (acceptToken(parser, "+")) return parseOperation(parser, SIGN_PRECEDENCE);
  if (acceptToken(parser, "-"))
    return ["-", ["literal", 0], parseOperation(parser, SIGN_PRECEDENCE)];
  if (acceptToken(parser, "(")) {
    const operand = parseOperation(parser);
    expectToken(parser, ")");
    return operand;
  }
  const token = parser.tokens[parser.index];
  parser.index += 1;
  if (token.type === "number" && Number.isFinite(Number(token.text)))
    return ["literal", Number(token.text)];
  if (token.type === "string") return ["literal", unquoteString(token.text)];
  if (token.type === "column")
    return ["field", token.text.slice(1, -1).replaceAll('""', '"')];
  if (token.type === "variable") return ["variable", token.text.slice(1)];
  if (token.type === "word") return parseWord(parser, token);
  throw createTokenError(token);
}

function parseInfix(parser, left) {
  const operator = peekText(parser);
  const precedence = PRECEDENCES.get(operator);
  const parseRight = () => parseOperation(parser, precedence + 1);
  parser.index += 1;
  switch (operator) {
    case "not":
      if (!NEGATABLE_OPERATORS.includes(peekText(parser)))
        throw createTokenError(parser.tokens[parser.index]);
      return ["not", parseInfix(parser, left)];
    case "is":
      return acceptToken(parser, "not")
        ? ["not", ["is", left, parseRight()]]
        : ["is", left, parseRight()];
    case "in":
      return ["in", left, ...parseList(parser)];
    case "between": {
      const lowerBound = parseRight();
      expectToken(parser, "and");
      return ["and", [">=", left, lowerBound], ["<=", left, parseRight()]];
    }
    case "and":
    case "or":
      // A flat list keeps a generated chain of conditions within the depth limit.
      return left[0] === operator
        ? [...left, parseRight()]
        : [operator, left, parseRight()];
    case "^":
      return ["^", left, parseOperation(parser, precedence)];
    default:
      return [OPERATOR_ALIASES[operator] ?? operator, left, parseRight()];
  }
}

function parseOperation(parser, minPrecedence = 0) {
  parser.depth += 1;
  if (parser.depth > MAX_NESTING_DEPTH)
    throw new ExpressionError(
      `more than ${MAX_NESTING_DEPTH} levels of nesting`,
    );
  let left = parseOperand(parser);
  while (PRECEDENCES.get(peekText(parser)) >= minPrecedence)
    left = parseInfix(parser, left);
  parser.depth -= 1;
  return left;
}

/**
 * Parses a QGIS expression into a syntax tree. It has the shape of an
 * Expression, except that a function is `["call", name, ...operands]` and that
 * no name has been resolved.
 *
 * @param {string} text
 * @throws {ExpressionError}
 */
export function parseExpression(text) {
  if (text.length > MAX_EXPRESSION_LENGTH)
    throw new ExpressionError(`more than ${MAX_EXPRESSION_LENGTH} characters`);
  const parser = { tokens: tokenizeExpression(text), index: 0, depth: 0 };
  const tree = parseOperation(parser);
  expectToken(parser, "end of text");
  return tree;
}
