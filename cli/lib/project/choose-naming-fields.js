/** Column names that usually identify a feature, the most telling first. */
const NAME_PATTERNS = [
  /^(name|title|label|identifier|bezeichnung|nom|nombre|nome|naam)$/i,
  /name|title|bezeich/i,
  /ident|(^|_)(ref|nr|no|num|id)(_|$)|number|nummer|code/i,
  /addr|adress|street|stra(ss|ß)e|standort|location/i,
];
const UUID_PATTERN = /^\{?[\da-f]{8}-[\da-f]{4}-/i;
const MAX_SEARCH_FIELD_COUNT = 5;

function rateField(field, sampleFeatures) {
  const values = sampleFeatures
    .map(({ attributes }) => attributes[field.name])
    .filter((value) => value !== null);
  const nameRank = NAME_PATTERNS.findIndex((pattern) =>
    pattern.test(field.name),
  );
  const isText =
    field.type === "text" && (!field.format || field.format === "multiline");
  const isNumberedName = field.type === "int" && nameRank >= 0;
  if (
    field.hidden ||
    !(isText || isNumberedName) ||
    UUID_PATTERN.test(values[0])
  )
    return 0;
  if (sampleFeatures.length > 0 && values.length === 0) return 0.01;
  const distinctFraction =
    new Set(values).size / Math.max(sampleFeatures.length, 1);
  return (
    0.1 +
    distinctFraction +
    (nameRank < 0 ? 0 : 1 - nameRank / NAME_PATTERNS.length) *
      (isText ? 1 : 0.5)
  );
}

/**
 * Chooses the fields by which a person would look a feature up: text with a
 * telling column name and many distinct values.
 *
 * @param {object[]} fields
 * @param {{ attributes: object }[]} sampleFeatures
 * @returns {string[]} The default search fields. The first is the default title.
 */
export function chooseNamingFields(fields, sampleFeatures) {
  return fields
    .map((field) => ({
      name: field.name,
      rating: rateField(field, sampleFeatures),
    }))
    .filter(({ rating }) => rating > 0)
    .sort((left, right) => right.rating - left.rating)
    .slice(0, MAX_SEARCH_FIELD_COUNT)
    .map(({ name }) => name);
}
