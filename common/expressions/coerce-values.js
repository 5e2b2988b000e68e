/**
 * Returns `value` as a finite number, or null if it is empty or not numeric.
 *
 * @param {unknown} value
 */
export function toNumber(value) {
  if (value === null || (typeof value === "string" && value.trim() === ""))
    return null;
  const number = Number(value);
  return Number.isFinite(number) ? number : null;
}

/**
 * Returns the three-valued truth of `value`: true, false, or null for unknown.
 *
 * @param {unknown} value
 */
export function toTruth(value) {
  if (value === null || typeof value === "boolean") return value;
  const number = toNumber(value);
  return number === null ? value !== "" : number !== 0;
}

/**
 * Orders two non-null values as QGIS does: numerically if both are numeric and
 * at least one is not text, so that the key code "3" equals the literal 3.
 *
 * @param {unknown} left
 * @param {unknown} right
 * @returns {number} Negative, zero or positive.
 */
export function compareValues(left, right) {
  if (left === right) return 0;
  if (typeof left !== "string" || typeof right !== "string") {
    const leftNumber = toNumber(left);
    const rightNumber = toNumber(right);
    if (leftNumber !== null && rightNumber !== null)
      return leftNumber - rightNumber;
  }
  const leftText = String(left);
  const rightText = String(right);
  if (leftText === rightText) return 0;
  return leftText < rightText ? -1 : 1;
}

/**
 * Wraps `operation` so that a null operand gives null.
 *
 * @param {Function} operation
 */
export function propagateNull(operation) {
  return (...values) => (values.includes(null) ? null : operation(...values));
}

/**
 * Wraps `operation` so that it receives numbers. A non-numeric operand or a
 * non-finite result gives null.
 *
 * @param {Function} operation
 */
export function requireNumbers(operation) {
  return (...values) => {
    const numbers = values.map(toNumber);
    return numbers.includes(null) ? null : toNumber(operation(...numbers));
  };
}
