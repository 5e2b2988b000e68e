/**
 * Returns the names of the attributes that `expression` reads, with repeats.
 *
 * @param {import("./evaluate-expression.js").Expression | null | undefined} expression
 * @returns {string[]}
 */
export function listFieldNames(expression) {
  if (!expression) return [];
  const [operator, ...operands] = expression;
  if (operator === "field") return operands;
  if (operator === "literal" || operator === "variable") return [];
  return operands.flatMap(listFieldNames);
}
