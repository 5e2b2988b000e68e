import { evaluateExpression } from "@fieldpeg/common/expressions/evaluate-expression.js";
import { findKeyListEntry } from "@fieldpeg/common/validation/key-lists.js";
import { isEmptyValue } from "@fieldpeg/common/validation/validate-value.js";

import { formatTimestamp } from "./formatting.js";

/** Returns the name of a feature in lists and titles; its layer's name if it has none. */
export function getFeatureTitle({ layer, feature, keyLists }) {
  if (!layer.title) return layer.name;
  const value = evaluateExpression(layer.title, {
    attributes: feature.attributes,
    geometry: feature.geometry,
  });
  const [operator, fieldName] = layer.title;
  const field =
    operator === "field" && layer.fields.find(({ name }) => name === fieldName);
  const title = field
    ? formatFieldValue({ field, value, keyLists })
    : String(value ?? "");
  return title.trim() || layer.name;
}

/** Returns a field's label for use outside its form group. A label that the layer repeats names the group. */
export function getDistinctLabel({ layer, field }) {
  const { label, group } = field;
  const isRepeated =
    group &&
    layer.fields.some(
      (other) => other.label === label && other.group !== group,
    );
  return isRepeated ? `${label} (${group})` : label;
}

/** Returns a value as the user reads it: a key's label, Yes or No, a local time. Empty is "". */
export function formatFieldValue({ field, value, keyLists }) {
  if (isEmptyValue(value)) return "";
  if (field.type === "bool") return value ? "Yes" : "No";
  if (field.format === "date-time") return formatTimestamp(value);
  if (field.type !== "key") return String(value);
  return (
    findKeyListEntry({ keyLists, keyListId: field.keyListId, code: value })
      ?.label ?? String(value)
  );
}

/** Returns the hint for a number field's range, or null if it has none. */
export function formatRangeHint({ min = null, max = null }) {
  if (min !== null && max !== null) return `${min} to ${max}`;
  if (min !== null) return `${min} or more`;
  return max === null ? null : `Up to ${max}`;
}
