import { requireNumbers, toNumber } from "./coerce-values.js";

// QGIS rounds halves away from zero; Math.round rounds them up.
function roundNumber(value, decimalCount = 0) {
  const factor = 10 ** decimalCount;
  return (Math.sign(value) * Math.round(Math.abs(value) * factor)) / factor;
}

function formatNumber(value, decimalCount = 0) {
  const number = toNumber(value);
  if (number === null) return null;
  const digitCount = clampNumber(0, toNumber(decimalCount), 20);
  const [integerPart, fraction] = roundNumber(number, digitCount)
    .toFixed(digitCount)
    .split(".");
  const grouped = integerPart.replace(/\B(?=(\d{3})+$)/g, ",");
  return fraction ? `${grouped}.${fraction}` : grouped;
}

function clampNumber(min, value, max) {
  return Math.min(Math.max(value, min), max);
}

function scaleLinearly(value, domainMin, domainMax, rangeMin, rangeMax) {
  const fraction = clampNumber(
    0,
    (value - domainMin) / (domainMax - domainMin),
    1,
  );
  return rangeMin + fraction * (rangeMax - rangeMin);
}

function ignoreNulls(operation) {
  return (...values) =>
    toNumber(
      operation(...values.map(toNumber).filter((value) => value !== null)),
    );
}

/** Numeric functions by QGIS name, in the shape of `OPERATORS`. */
export const NUMBER_FUNCTIONS = {
  abs: [1, 1, requireNumbers(Math.abs)],
  ceil: [1, 1, requireNumbers(Math.ceil)],
  clamp: [3, 3, requireNumbers(clampNumber)],
  exp: [1, 1, requireNumbers(Math.exp)],
  floor: [1, 1, requireNumbers(Math.floor)],
  format_number: [1, 2, formatNumber],
  ln: [1, 1, requireNumbers(Math.log)],
  log10: [1, 1, requireNumbers(Math.log10)],
  max: [1, Infinity, ignoreNulls(Math.max)],
  min: [1, Infinity, ignoreNulls(Math.min)],
  pi: [0, 0, () => Math.PI],
  round: [1, 2, requireNumbers(roundNumber)],
  scale_linear: [5, 5, requireNumbers(scaleLinearly)],
  sqrt: [1, 1, requireNumbers(Math.sqrt)],
  to_int: [1, 1, requireNumbers(roundNumber)],
  to_real: [1, 1, toNumber],
};
