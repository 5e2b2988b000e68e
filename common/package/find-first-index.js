/**
 * Returns, by binary search, the first index below `count` that satisfies `predicate`, or `count`.
 *
 * @param {number} count
 * @param {(index: number) => boolean} predicate False up to some index and true from it on.
 */
export function findFirstIndex(count, predicate) {
  let low = 0;
  let high = count;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
