/**
 * Returns `layer` with each renamed column under its attribute key, in its fields
 * and in every expression. Labels keep the column's current name.
 *
 * @param {object} layer
 * @param {{ name: string, key: string }[]} fields
 */
export function renameLayerFields(layer, fields) {
  const keysByName = new Map(
    fields
      .filter(({ name, key }) => name !== key)
      .map(({ name, key }) => [name, key]),
  );
  if (keysByName.size === 0) return layer;
  const getKey = (name) => keysByName.get(name) ?? name;

  const renameField = (node) =>
    node[0] === "field" ? ["field", getKey(node[1])] : node;
  // A key-list filter reads the list's columns as fields, and the form through current_value('name').
  const renameFormValue = (node) =>
    node[0] === "current_value" && node[1][0] === "literal"
      ? ["current_value", ["literal", getKey(node[1][1])]]
      : node;

  const { filter, style, label, title } = layer;
  return {
    ...layer,
    ...mapArrays({ filter, style, label, title }, renameField),
    searchFields: layer.searchFields.map(getKey),
    fields: layer.fields.map(({ keyListFilter, ...field }) => ({
      ...mapArrays(field, renameField),
      ...mapArrays({ keyListFilter }, renameFormValue),
      name: getKey(field.name),
    })),
  };
}

/** Copies a JSON value, passing each array in it through `mapArray`. */
function mapArrays(value, mapArray) {
  return JSON.parse(JSON.stringify(value), (key, member) =>
    Array.isArray(member) ? mapArray(member) : member,
  );
}
