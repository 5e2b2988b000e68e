import { LRUCache } from "lru-cache";
import { RE2JS } from "re2js";

const MAX_CACHED_PATTERN_COUNT = 1_000;
// A RegExp without flags reads these differently from RE2.
const ENGINE_DEPENDENT_SYNTAX = /\\[aApPQz]|\[:|\[\^?\]/;
// RE2 and RegExp give `\s` and `.` different meanings only for these characters.
const ENGINE_DEPENDENT_CHARACTERS = /[^\S \t\n\f]|[\ud800-\udfff]/;

/**
 * Creates a `testPattern(pattern, text)` that cannot stall the server. RE2 runs in
 * linear time. What it cannot decide as a device would, such as a lookahead, runs
 * in RegExp under a timeout.
 *
 * @param {Function} runGuarded From `createTimeoutGuard`.
 */
export function createPatternMatcher(runGuarded) {
  const linearPatterns = new LRUCache({
    max: MAX_CACHED_PATTERN_COUNT,
    memoMethod: compileLinearPattern,
  });
  return function testPattern(pattern, text) {
    const linearPattern = linearPatterns.memo(pattern);
    if (linearPattern && !ENGINE_DEPENDENT_CHARACTERS.test(text))
      return linearPattern.test(text);
    return runGuarded(pattern, () => new RegExp(pattern).test(text)) ?? true;
  };
}

function compileLinearPattern(pattern) {
  if (ENGINE_DEPENDENT_SYNTAX.test(pattern)) return false;
  try {
    return RE2JS.compile(RE2JS.translateRegExp(pattern));
  } catch {
    return false;
  }
}
