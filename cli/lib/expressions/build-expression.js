/**
 * Returns the filter that matches where all of `filters` do.
 *
 * @param {(Array | null)[]} filters A null filter matches everything.
 */
export function intersectFilters(filters) {
  const operands = filters.filter(Boolean);
  return operands.length > 1 ? ["and", ...operands] : (operands[0] ?? null);
}

/**
 * Returns the filter that matches where any of `filters` does.
 *
 * @param {(Array | null)[]} filters A null filter matches everything.
 */
export function uniteFilters(filters) {
  if (filters.includes(null)) return null;
  return filters.length > 1
    ? ["or", ...filters]
    : (filters[0] ?? ["literal", false]);
}

/**
 * Returns the filter that matches wherever `filter` does not. Unlike NOT, it
 * also matches where `filter` evaluates to null.
 *
 * @param {Array | null} filter
 */
export function complementFilter(filter) {
  return filter
    ? ["case", filter, ["literal", false], ["literal", true]]
    : ["literal", false];
}

/**
 * Returns the filter that matches where `expression` has one of `values`.
 *
 * @param {Array} expression
 * @param {unknown[]} values May include null.
 */
export function createValueFilter(expression, values) {
  return uniteFilters(
    values.map((value) => ["is", expression, ["literal", value]]),
  );
}
