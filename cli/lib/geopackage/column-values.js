/** @typedef {"text" | "int" | "decimal" | "bool" | "date" | "dateTime" | "binary"} ValueType */

const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;

/** The first matching pattern gives the value type of an SQL column type. */
const VALUE_TYPE_PATTERNS = [
  [/^BOOL/i, "bool"],
  [/^(DATETIME|TIMESTAMP)/i, "dateTime"],
  [/^DATE/i, "date"],
  [/INT/i, "int"],
  [/^(REAL|FLOAT|DOUBLE|NUMERIC|DECIMAL)/i, "decimal"],
  [/^BLOB/i, "binary"],
];

/**
 * @param {string} sqlType A declared column type, such as `TEXT(20)`.
 * @returns {ValueType}
 */
export function getValueType(sqlType) {
  return (
    VALUE_TYPE_PATTERNS.find(([pattern]) => pattern.test(sqlType))?.[1] ??
    "text"
  );
}

function readText(text, field) {
  if (field.type === "date" && !ISO_DATE_PATTERN.test(text))
    return text.replace(
      /^(\d{4})[-/](\d\d)[-/](\d\d)([T ]00:00.*)?$/,
      "$1-$2-$3",
    );
  if (field.format === "date-time")
    return text.replace(/^(\d{4})[-/](\d\d)[-/](\d\d)[T ]/, "$1-$2-$3T");
  return text;
}

/**
 * Converts a column value to an attribute value. SQLite does not enforce column
 * types, so a value of another type is kept as it is.
 *
 * @param {null | number | bigint | string | Uint8Array} value
 * @param {{ type: string, format?: string }} field
 */
export function toAttributeValue(value, field) {
  if (value === null || value === "") return null;
  if (typeof value === "string") return readText(value, field);
  if (typeof value === "object") return `${value.byteLength} bytes`;
  if (field.type === "text" || field.type === "key") return String(value);
  const number = Number(value);
  if (field.type === "bool") return number !== 0;
  const isExact =
    typeof value === "bigint"
      ? Number.isSafeInteger(number)
      : Number.isFinite(number);
  return isExact ? number : String(value);
}

function parseInteger(value) {
  const match = /^([+-]?\d+)(\.0*)?$/.exec(
    typeof value === "boolean" ? Number(value) : value,
  );
  if (!match) return undefined;
  const integer = BigInt(match[1]);
  return BigInt.asIntN(64, integer) === integer ? integer : undefined;
}

const COLUMN_VALUE_PARSERS = {
  text: String,
  int: parseInteger,
  decimal: (value) =>
    Number.isFinite(Number(value)) ? Number(value) : undefined,
  bool: (value) =>
    [0n, 1n].includes(parseInteger(value)) ? parseInteger(value) : undefined,
  date: (value) => (ISO_DATE_PATTERN.test(value) ? value : undefined),
  dateTime: (value) =>
    /^\d{4}-\d\d-\d\dT\d\d:\d\d/.test(value) ? value : undefined,
  binary: () => undefined,
};

/**
 * Converts an attribute value to the type of its column. Integers are bigints.
 *
 * @param {unknown} value
 * @param {{ valueType: ValueType }} column
 * @returns {{ ok: true, value: null | number | bigint | string } | { ok: false }}
 *   `ok` is false if the column cannot hold `value`.
 */
export function toColumnValue(value, { valueType }) {
  if (value === null || value === undefined || value === "")
    return { ok: true, value: null };
  const columnValue =
    typeof value === "object"
      ? undefined
      : COLUMN_VALUE_PARSERS[valueType](value);
  return columnValue === undefined
    ? { ok: false }
    : { ok: true, value: columnValue };
}
