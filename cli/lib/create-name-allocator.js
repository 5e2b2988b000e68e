/**
 * Returns a function that makes names unique, ignoring case, by numbering repeats.
 *
 * @param {(name: string, number: number) => string} formatRepeat `number` starts at 2.
 * @returns {(name: string) => string}
 */
export function createNameAllocator(formatRepeat) {
  const usedNames = new Set();
  return (name) => {
    let candidate = name;
    for (let number = 2; usedNames.has(candidate.toLowerCase()); number += 1)
      candidate = formatRepeat(name, number);
    usedNames.add(candidate.toLowerCase());
    return candidate;
  };
}
