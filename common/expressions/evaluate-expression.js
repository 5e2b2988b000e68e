import { toTruth } from "./coerce-values.js";
import { DATE_FUNCTIONS } from "./date-functions.js";
import { GEOMETRY_FUNCTIONS } from "./geometry-functions.js";
import { NUMBER_FUNCTIONS } from "./number-functions.js";
import { OPERATORS } from "./operators.js";
import { SPECIAL_FORMS } from "./special-forms.js";
import { TEXT_FUNCTIONS } from "./text-functions.js";

/** @typedef {[string, ...unknown[]]} Expression `[operator, ...operands]` */

/**
 * @typedef {object} ExpressionContext
 * @property {Record<string, unknown>} [attributes]
 * @property {object | null} [geometry] GeoJSON in WGS 84.
 * @property {Record<string, unknown>} [formAttributes] Read by `current_value`.
 * @property {string} [userName]
 * @property {Date} [now] Defaults to the system clock.
 * @property {() => string} [createUuid]
 */

const FUNCTIONS = new Map(
  Object.entries({
    ...OPERATORS,
    ...NUMBER_FUNCTIONS,
    ...TEXT_FUNCTIONS,
    ...DATE_FUNCTIONS,
    ...GEOMETRY_FUNCTIONS,
  }),
);
const FORMS = new Map(Object.entries(SPECIAL_FORMS));

// Each tree is turned into closures once, since it runs for every feature.
const compiledExpressions = new WeakMap();

/**
 * Evaluates `expression` with QGIS's semantics. An operation that QGIS would
 * fail, such as arithmetic on text, gives null.
 *
 * @param {Expression} expression
 * @param {ExpressionContext} context
 */
export function evaluateExpression(expression, context) {
  let evaluate = compiledExpressions.get(expression);
  if (!evaluate) {
    evaluate = compileExpression(expression);
    compiledExpressions.set(expression, evaluate);
  }
  return evaluate(context);
}

/**
 * Returns whether a filter matches. An absent filter matches everything, and a
 * null result matches nothing.
 *
 * @param {Expression | null | undefined} expression
 * @param {ExpressionContext} context
 */
export function isExpressionTrue(expression, context) {
  return (
    !expression || toTruth(evaluateExpression(expression, context)) === true
  );
}

/**
 * Returns whether the evaluator implements `operator` for `operandCount` operands.
 *
 * @param {string} operator
 * @param {number} operandCount
 */
export function isOperatorSupported(operator, operandCount) {
  const definition = FORMS.get(operator) ?? FUNCTIONS.get(operator);
  if (!definition) return false;
  const [minOperandCount, maxOperandCount] = definition;
  return operandCount >= minOperandCount && operandCount <= maxOperandCount;
}

function compileExpression([operator, ...operands]) {
  const [operand] = operands;
  if (operator === "literal") return () => operand;
  if (operator === "field")
    return (context) => context.attributes?.[operand] ?? null;
  if (operator === "variable")
    return (context) =>
      operand === "user_name" ? (context.userName ?? null) : null;
  if (!isOperatorSupported(operator, operands.length)) {
    throw new TypeError(
      `evaluateExpression: expression has the unknown operator "${operator}" with ${operands.length} operands`,
    );
  }

  const compiledOperands = operands.map(compileExpression);
  if (FORMS.has(operator)) {
    const [, , compileForm] = FORMS.get(operator);
    return compileForm(compiledOperands);
  }
  const [, , apply] = FUNCTIONS.get(operator);
  if (compiledOperands.length === 2) {
    const [getLeft, getRight] = compiledOperands;
    return (context) => apply(getLeft(context), getRight(context));
  }
  return (context) =>
    apply(...compiledOperands.map((getValue) => getValue(context)));
}
