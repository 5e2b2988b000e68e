import { compareValues, requireNumbers, toTruth } from "./coerce-values.js";

const addNumbers = requireNumbers((left, right) => left + right);

function createComparison(isAccepted) {
  return (left, right) =>
    left === null || right === null
      ? null
      : isAccepted(compareValues(left, right));
}

/** Operators by name, as `[minOperandCount, maxOperandCount, implementation]`. */
export const OPERATORS = {
  "=": [2, 2, createComparison((order) => order === 0)],
  "<>": [2, 2, createComparison((order) => order !== 0)],
  "<": [2, 2, createComparison((order) => order < 0)],
  "<=": [2, 2, createComparison((order) => order <= 0)],
  ">": [2, 2, createComparison((order) => order > 0)],
  ">=": [2, 2, createComparison((order) => order >= 0)],
  is: [
    2,
    2,
    (left, right) =>
      left === null || right === null
        ? left === right
        : compareValues(left, right) === 0,
  ],
  not: [1, 1, (value) => (value === null ? null : !toTruth(value))],
  "+": [
    2,
    2,
    (left, right) =>
      typeof left === "string" && typeof right === "string"
        ? left + right
        : addNumbers(left, right),
  ],
  "-": [2, 2, requireNumbers((left, right) => left - right)],
  "*": [2, 2, requireNumbers((left, right) => left * right)],
  "/": [2, 2, requireNumbers((left, right) => left / right)],
  "//": [2, 2, requireNumbers((left, right) => Math.floor(left / right))],
  "%": [2, 2, requireNumbers((left, right) => left % right)],
  "^": [2, 2, requireNumbers(Math.pow)],
  "||": [
    2,
    2,
    (left, right) =>
      left === null || right === null ? null : `${left}${right}`,
  ],
  nullif: [
    2,
    2,
    (left, right) =>
      left !== null && right !== null && compareValues(left, right) === 0
        ? null
        : left,
  ],
};
