import { MAX_RECORD_BYTES } from "@fieldpeg/common/validation/limits.js";
import {
  getAttribute,
  getViolatedConstraintMessage,
  isFieldEditable,
  validateAttributes,
} from "@fieldpeg/common/validation/validate-attributes.js";
import { validateGeometry } from "@fieldpeg/common/validation/validate-geometry.js";

import {
  getDraftAttributes,
  getDraftGeometry,
  getNoteText,
  isGeometryChanged,
} from "./draft.js";

const MAX_DUPLICATE_CANDIDATE_COUNT = 50;

/**
 * Validates the form of a feature draft.
 *
 * @returns {{ errors: Map<string, string>, hints: Map<string, string> }} Messages by
 *   field name. Errors block Save; hints do not.
 */
export function validateDraftFields({ draft, layer, keyLists }) {
  const attributes = getDraftAttributes({ draft, layer });
  const geometry = getDraftGeometry(draft);
  const errors = new Map();
  const hints = new Map();
  for (const field of layer.fields) {
    const hint = getViolatedConstraintMessage({
      field,
      attributes,
      geometry,
      isHard: false,
    });
    if (hint) hints.set(field.name, hint);
  }
  for (const { fieldName, message } of validateAttributes({
    layer,
    keyLists,
    attributes,
    geometry,
  })) {
    const isInherited = isInheritedError({
      base: draft.base,
      layer,
      keyLists,
      attributes,
      fieldName,
    });
    (isInherited ? hints : errors).set(fieldName, message);
  }
  return { errors, hints };
}

/** Returns an error for each unique field whose new value another feature on this device has. */
export function findDuplicateValues({ draft, layer, mapSource }) {
  const attributes = getDraftAttributes({ draft, layer });
  const errors = new Map();
  for (const { name } of layer.fields.filter(
    (field) => field.unique && isFieldEditable(field),
  )) {
    const value = getAttribute(attributes, name);
    if (value === null || value === draft.base?.attributes[name]) continue;
    const isDuplicate = mapSource
      .searchFeatures({
        text: String(value),
        limit: MAX_DUPLICATE_CANDIDATE_COUNT,
      })
      .some(
        ({ feature }) =>
          feature.layerId === layer.recordLayerId &&
          feature.id !== draft.id &&
          feature.attributes[name] === value,
      );
    if (isDuplicate)
      errors.set(name, "Another feature already has this value.");
  }
  return errors;
}

/** Returns the errors of a note's form by field name. A text note has no content but its text and photos. */
export function validateNoteText(draft) {
  const isEmpty =
    draft.kind === "text" &&
    getNoteText(draft).trim() === "" &&
    draft.media.length === 0;
  return new Map(isEmpty ? [["text", "Write something, or add a photo."]] : []);
}

/** Applies the geometry rules to a new or changed geometry. A text note's anchor is optional. */
export function validateDraftGeometry({ draft, geometryType }) {
  if (draft.kind === "text" || (draft.base && !isGeometryChanged(draft)))
    return null;
  return validateGeometry({ geometryType, geometry: getDraftGeometry(draft) });
}

/** Returns whether a feature or note is above the size that the server accepts. */
export function isRecordTooLarge(record) {
  return (
    new TextEncoder().encode(JSON.stringify(record)).length > MAX_RECORD_BYTES
  );
}

// Office data may predate a validator. Blocking Save would make the worker overwrite it with a guess.
function isInheritedError({ base, layer, keyLists, attributes, fieldName }) {
  const value = getAttribute(attributes, fieldName);
  if (!base || value === null || value !== base.attributes[fieldName])
    return false;
  const { attributes: baseAttributes, geometry } = base;
  return (
    validateAttributes({
      layer,
      keyLists,
      attributes: baseAttributes,
      geometry,
      fieldNames: [fieldName],
    }).length > 0
  );
}
