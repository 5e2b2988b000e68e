import {
  findAttributes,
  findElement,
  findElements,
  findText,
  isTrue,
  readProperties,
} from "../xml-elements.js";

/**
 * @typedef {object} Lookup The layer from which a widget takes its choices.
 * @property {import("../read-qgis-project.js").QgisLayer | undefined} layer
 * @property {string} keyField
 * @property {string} labelText A field name or an expression.
 * @property {string} filterText
 * @property {boolean} isSortedByLabel
 */

function findLayer({ layers }, id, name) {
  return (
    layers.find((layer) => layer.id === id) ??
    layers.find((layer) => layer.name === name)
  );
}

/**
 * Returns the lookup of a Value Relation or Relation Reference widget, or null for any other.
 *
 * @param {import("../xml-elements.js").Element} widget An `<editWidget>`.
 * @param {object} project
 * @returns {Lookup | null}
 */
export function findLookup(widget, project) {
  const config = readProperties(findElement(widget, "config"));
  const shared = {
    filterText: config.FilterExpression?.trim() ?? "",
    isSortedByLabel: isTrue(config.OrderByValue),
  };
  if (widget.attributes.type === "ValueRelation") {
    return {
      ...shared,
      layer: findLayer(project, config.Layer, config.LayerName),
      keyField: config.Key ?? "",
      labelText: config.Value ?? "",
    };
  }
  if (widget.attributes.type !== "RelationReference") return null;
  const relation = project.relations.find(
    ({ attributes }) => attributes.id === config.Relation,
  );
  const layer = findLayer(
    project,
    relation?.attributes.referencedLayer,
    config.ReferencedLayerName,
  );
  const keyField = findAttributes(relation, "fieldRef").referencedField ?? "";
  return {
    ...shared,
    layer,
    keyField,
    labelText: findText(layer?.element, "previewExpression") || keyField,
  };
}

/**
 * Lists the lookups in a layer's form.
 *
 * @param {import("../read-qgis-project.js").QgisLayer} qgisLayer
 */
export function listLookups({ element, project }) {
  return findElements(element, "fieldConfiguration/field/editWidget").flatMap(
    (widget) => findLookup(widget, project) ?? [],
  );
}
