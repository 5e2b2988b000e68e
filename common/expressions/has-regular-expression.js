/**
 * Returns whether evaluating `expression` runs a RegExp, whose time is unbounded.
 *
 * @param {import("./evaluate-expression.js").Expression} expression
 */
export function hasRegularExpression([operator, ...operands]) {
  if (operator === "~" || operator.startsWith("regexp_")) return true;
  return (
    operator !== "literal" &&
    operands.filter(Array.isArray).some(hasRegularExpression)
  );
}
