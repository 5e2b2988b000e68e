import vm from "node:vm";
import { LRUCache } from "lru-cache";
import { RE2JS } from "re2js";

const BACKTRACKING_TIMEOUT_MS = 25;
const MAX_CACHED_PATTERN_COUNT = 1_000;
// RE2 and RegExp give `\s` and `.` different meanings only for these characters.
const ENGINE_DEPENDENT_CHARACTERS = /[^\S \t\n\f]|[\ud800-\udfff]/;

/**
 * Creates a `testPattern(pattern, text)` that cannot stall the server. RE2 runs in
 * linear time. What it cannot decide as a device would, such as a lookahead, runs
 * in RegExp under a timeout, and a timeout counts as no match.
 */
export function createPatternMatcher() {
  const linearPatterns = new LRUCache({
    max: MAX_CACHED_PATTERN_COUNT,
    memoMethod: compileLinearPattern,
  });
  const context = vm.createContext();
  const script = new vm.Script("new RegExp(pattern).test(text)");

  return function testPattern(pattern, text) {
    const linearPattern = linearPatterns.memo(pattern);
    if (linearPattern && !ENGINE_DEPENDENT_CHARACTERS.test(text))
      return linearPattern.test(text);
    try {
      return script.runInContext(Object.assign(context, { pattern, text }), {
        timeout: BACKTRACKING_TIMEOUT_MS,
      });
    } catch {
      return false;
    }
  };
}

function compileLinearPattern(pattern) {
  try {
    return RE2JS.compile(RE2JS.translateRegExp(pattern));
  } catch {
    return false;
  }
}
