import { isRecordTooLarge } from "./validate-draft.js";

/** Returns whether the user can add a feature to `layer`. */
export function canAddFeature(layer) {
  return Boolean(layer.offline && layer.editable && !layer.locks?.add);
}

/**
 * Returns what the user can do to a feature.
 *
 * @returns {{ canEditAttributes: boolean, canEditGeometry: boolean, canDelete: boolean, notice: string | null }}
 *   `notice` explains a restriction that the layer's other features do not have.
 */
export function getEditPermissions({ layer, feature }) {
  const isTooLarge = layer.editable && isRecordTooLarge(feature);
  const isEditable = Boolean(layer.editable) && !isTooLarge;
  let notice = null;
  if (isTooLarge) notice = "This feature is too large to edit on a phone.";
  if (isEditable && feature.isGeometryReadOnly) {
    notice =
      "This shape has curves or measures, so only the office can change it.";
  }
  return {
    canEditAttributes: isEditable && !layer.locks?.attributes,
    canEditGeometry: isEditable && isGeometryEditable({ layer, feature }),
    canDelete: isEditable && !layer.locks?.delete,
    notice,
  };
}

/** Returns whether a draft may move from its present editor to the other. Locks spare new features. */
export function canSwitchEditor({ draft: { step, base }, layer }) {
  if (!layer) return true;
  if (!base) return layer.geometryType !== "none";
  return step === "form"
    ? isGeometryEditable({ layer, feature: base })
    : !layer.locks?.attributes;
}

function isGeometryEditable({ layer, feature }) {
  return (
    layer.geometryType !== "none" &&
    !layer.locks?.geometry &&
    !feature.isGeometryReadOnly
  );
}
