import { evaluateExpression } from "@fieldpeg/common/expressions/evaluate-expression.js";
import { hasRegularExpression } from "@fieldpeg/common/expressions/has-regular-expression.js";
import { isFieldEditable } from "@fieldpeg/common/validation/validate-attributes.js";

const rulesByManifest = new WeakMap();

/**
 * Maps each record layer id of a manifest to the map layers that accept its edits,
 * and to their writable fields. Constraints that run a regular expression move from a
 * layer's `fields` to its `guardedFields`.
 *
 * @returns {Map<string, { layers: object[], fieldNames: Set<string> }>}
 */
export function getTableRules(manifest) {
  if (!rulesByManifest.has(manifest)) {
    const rules = manifest.layers
      .map(getRecordLayerId)
      .map((layerId) => [layerId, createTableRules(manifest, layerId)]);
    rulesByManifest.set(manifest, new Map(rules));
  }
  return rulesByManifest.get(manifest);
}

function getRecordLayerId(layer) {
  return layer.recordLayerId ?? layer.id;
}

function createTableRules(manifest, layerId) {
  const allLayers = manifest.layers.filter(
    (layer) => getRecordLayerId(layer) === layerId,
  );
  const editableLayers = allLayers.filter((layer) => layer.editable);
  const layers =
    editableLayers.length > 0
      ? editableLayers
      : allLayers.filter((layer) => layer.isSynchronized);
  return {
    layers: layers.map((layer) => ({
      ...layer,
      fields: selectConstraints(layer.fields, "plain"),
      guardedFields: selectConstraints(layer.fields, "guarded").filter(
        (field) => isFieldEditable(field) && field.constraints.length > 0,
      ),
    })),
    fieldNames: new Set(
      layers.flatMap((layer) =>
        layer.fields.filter(isWrittenByDevices).map((field) => field.name),
      ),
    ),
  };
}

function isWrittenByDevices(field) {
  return isFieldEditable(field) || field.applyDefaultOnUpdate;
}

function selectConstraints(fields, kind) {
  return fields.map((field) => ({
    ...field,
    constraints: (field.constraints ?? []).filter(
      (constraint) => classifyConstraint(constraint) === kind,
    ),
  }));
}

function classifyConstraint({ expression }) {
  try {
    if (hasRegularExpression(expression)) return "guarded";
    evaluateExpression(expression, { attributes: {} });
    return "plain";
  } catch {
    // A newer fieldpeg may use a function that this server lacks. Devices still apply it.
    return "unsupported";
  }
}
