import vm from "node:vm";
import { LRUCache } from "lru-cache";
import { RE2JS } from "re2js";

const BACKTRACKING_TIMEOUT_MS = 100;
const SUSPENSION_MS = 60_000;
const MAX_CACHED_PATTERN_COUNT = 1_000;
// A RegExp without flags reads these differently from RE2.
const ENGINE_DEPENDENT_SYNTAX = /\\[aApPQz]|\[:|\[\^?\]/;
// RE2 and RegExp give `\s` and `.` different meanings only for these characters.
const ENGINE_DEPENDENT_CHARACTERS = /[^\S \t\n\f]|[\ud800-\udfff]/;

/**
 * Creates a `testPattern(pattern, text)` that cannot stall the server. RE2 runs in
 * linear time. What it cannot decide as a device would, such as a lookahead, runs
 * in RegExp under a timeout. After a timeout, that pattern is left to the devices
 * for a minute: a busy server must not reject a valid edit.
 *
 * @param {{ timeoutMs?: number }} [options]
 */
export function createPatternMatcher({
  timeoutMs = BACKTRACKING_TIMEOUT_MS,
} = {}) {
  const linearPatterns = new LRUCache({
    max: MAX_CACHED_PATTERN_COUNT,
    memoMethod: compileLinearPattern,
  });
  const suspendedPatterns = new LRUCache({
    max: MAX_CACHED_PATTERN_COUNT,
    ttl: SUSPENSION_MS,
  });
  const context = vm.createContext();
  const script = new vm.Script("new RegExp(pattern).test(text)");

  return function testPattern(pattern, text) {
    const linearPattern = linearPatterns.memo(pattern);
    if (linearPattern && !ENGINE_DEPENDENT_CHARACTERS.test(text))
      return linearPattern.test(text);
    if (suspendedPatterns.has(pattern)) return true;
    try {
      return script.runInContext(Object.assign(context, { pattern, text }), {
        timeout: timeoutMs,
      });
    } catch {
      suspendedPatterns.set(pattern, true);
      return true;
    }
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
