import { formatLocalDateTime } from "@fieldpeg/common/expressions/date-functions.js";
import { isEmptyValue } from "@fieldpeg/common/validation/validate-value.js";

const INTEGER_PATTERN = /^[+-]?\d+$/;
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;

/**
 * Converts what the user entered into the field's value. Text that is not a
 * number is returned as it is, for the validator to reject.
 */
export function parseFieldInput(field, input) {
  if (isEmptyValue(input)) return null;
  if (field.type !== "int" && field.type !== "decimal") return input;

  const text = String(input).trim();
  if (text === "") return null;
  if (field.type === "decimal") {
    return DECIMAL_PATTERN.test(text) ? Number(text.replace(",", ".")) : text;
  }
  return INTEGER_PATTERN.test(text) && Number.isSafeInteger(Number(text))
    ? Number(text)
    : text;
}

/** Converts the result of a default expression into the field's type. */
export function convertDefaultValue(field, value) {
  if (isEmptyValue(value)) return null;
  switch (field.type) {
    case "int":
      return typeof value === "number"
        ? Math.round(value)
        : parseFieldInput(field, value);
    case "decimal":
      return parseFieldInput(field, value);
    case "bool":
      return [true, 1, "1", "true"].includes(value);
    case "date":
      return String(value).slice(0, 10);
    default:
      return String(value);
  }
}

/** Returns a Date as the value of a date or date-time field, in local time. */
export function formatDateValue(field, date) {
  const dateTime = formatLocalDateTime(date);
  return field.type === "date" ? dateTime.slice(0, 10) : dateTime;
}

/** Returns the Date at which a picker starts: the field's value, or now if that is empty or invalid. */
export function parseDateValue(value) {
  // Without a time, JavaScript parses a date as UTC, which can shift the day.
  const date = new Date(
    value?.length === 10 ? `${value}T12:00:00` : (value ?? NaN),
  );
  return Number.isNaN(date.getTime()) ? new Date() : date;
}
