import { compareValues, toTruth } from "./coerce-values.js";
import { formatLocalDateTime } from "./date-functions.js";

/** `decisiveTruth` ends the evaluation: false for AND, true for OR. */
function compileConnective(operands, decisiveTruth) {
  return (context) => {
    let result = !decisiveTruth;
    for (let index = 0; index < operands.length; index += 1) {
      const truth = toTruth(operands[index](context));
      if (truth === decisiveTruth) return truth;
      if (truth === null) result = null;
    }
    return result;
  };
}

/** `operands` holds condition and result pairs, then an optional default. */
function compileCase(operands) {
  return (context) => {
    let index = 0;
    for (; index + 1 < operands.length; index += 2) {
      if (toTruth(operands[index](context)))
        return operands[index + 1](context);
    }
    return index < operands.length ? operands[index](context) : null;
  };
}

function compileCoalesce(operands) {
  return (context) => {
    for (let index = 0; index < operands.length; index += 1) {
      const value = operands[index](context);
      if (value !== null) return value;
    }
    return null;
  };
}

function compileIn([getValue, ...candidates]) {
  return (context) => {
    const value = getValue(context);
    if (value === null) return null;
    let result = false;
    for (let index = 0; index < candidates.length; index += 1) {
      const candidate = candidates[index](context);
      if (candidate === null) result = null;
      else if (compareValues(value, candidate) === 0) return true;
    }
    return result;
  };
}

/**
 * Operators that read the context or evaluate operands lazily, as
 * `[minOperandCount, maxOperandCount, compile]`. `compile` takes the compiled
 * operands and returns a function of the context.
 */
export const SPECIAL_FORMS = {
  and: [1, Infinity, (operands) => compileConnective(operands, false)],
  case: [2, Infinity, compileCase],
  coalesce: [1, Infinity, compileCoalesce],
  current_value: [
    1,
    1,
    ([getName]) =>
      (context) =>
        context.formAttributes?.[getName(context)] ?? null,
  ],
  geometry: [0, 0, () => (context) => context.geometry ?? null],
  in: [2, Infinity, compileIn],
  now: [
    0,
    0,
    () => (context) => formatLocalDateTime(context.now ?? new Date()),
  ],
  or: [1, Infinity, (operands) => compileConnective(operands, true)],
  uuid: [0, 0, () => (context) => context.createUuid?.() ?? null],
};
