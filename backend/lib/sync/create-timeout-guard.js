import vm from "node:vm";
import { LRUCache } from "lru-cache";

const DEFAULT_TIMEOUT_MS = 100;
const SUSPENSION_MS = 60_000;
const MAX_SUSPENDED_RULE_COUNT = 1_000;

const context = vm.createContext();
const script = new vm.Script("evaluate()");

/**
 * Creates `runGuarded(rule, evaluate)`, which returns `evaluate()`, or undefined if a
 * backtracking regular expression in it times out. That rule is then left to the
 * devices for a minute: a busy server must neither stall nor reject a valid edit.
 *
 * @param {{ timeoutMs?: number }} [options]
 */
export function createTimeoutGuard({ timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  const suspendedRules = new LRUCache({
    max: MAX_SUSPENDED_RULE_COUNT,
    ttl: SUSPENSION_MS,
  });
  return function runGuarded(rule, evaluate) {
    if (suspendedRules.has(rule)) return undefined;
    try {
      return script.runInContext(Object.assign(context, { evaluate }), {
        timeout: timeoutMs,
      });
    } catch {
      suspendedRules.set(rule, true);
      return undefined;
    }
  };
}
