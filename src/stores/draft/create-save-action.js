import { ERROR_CODES } from "@fieldpeg/common/api/error-codes.js";
import { listFieldNames } from "@fieldpeg/common/expressions/list-field-names.js";

import { AppError } from "../../lib/app-error.js";
import {
  getDraftAttributes,
  getDraftGeometry,
  getNoteText,
  hasDraftChanges,
} from "../../lib/editing/draft.js";
import {
  findDuplicateValues,
  isRecordTooLarge,
  validateDraftGeometry,
  validateNoteText,
} from "../../lib/editing/validate-draft.js";

/**
 * Creates the draft store's `saveDraft`. It resolves with whether the draft is
 * saved; if not, the draft stays open at the step that shows the reason.
 */
export function createSaveAction({
  workspace,
  store,
  setStep,
  refreshDefaults,
  closeDraft,
  flushWrites,
}) {
  const { project, replica, mapSource, shapeStore, formHistoryStore } =
    workspace;

  function checkGeometry() {
    const { shape } = shapeStore.getState();
    const error =
      shape &&
      validateDraftGeometry({
        draft: store.getState().draft,
        geometryType: shape.geometryType,
      });
    if (!error) return true;
    setStep("geometry");
    shapeStore.showError(error);
    return false;
  }

  function checkFields() {
    refreshDefaults(
      (field) =>
        field.applyDefaultOnUpdate ||
        listFieldNames(field.defaultValue).length > 0,
    );
    const { draft, layer, errors } = store.getState();
    // With locked attributes, the user could not mend an error in the form.
    if (draft.base && layer?.locks?.attributes) return true;
    const allErrors = layer
      ? new Map([
          ...findDuplicateValues({ draft, layer, mapSource }),
          ...errors,
        ])
      : validateNoteText(draft);
    if (allErrors.size === 0) return true;
    setStep("form");
    store.setState({ errors: allErrors });
    return false;
  }

  async function writeRecord() {
    const { draft, layer } = store.getState();
    const { id, base, media, editId } = draft;
    const content = {
      geometry: getDraftGeometry(draft),
      media,
      ...(layer
        ? {
            layerId: layer.recordLayerId,
            packageVersion: project.version,
            attributes: getDraftAttributes({ draft, layer }),
          }
        : { kind: draft.kind, text: getNoteText(draft) }),
    };
    if (isRecordTooLarge(content)) {
      throw new AppError(
        ERROR_CODES.tooLarge,
        `saveDraft: record ${id} exceeds MAX_RECORD_BYTES`,
      );
    }
    await (layer ? replica.saveFeature : replica.saveNote)({
      ...content,
      id,
      base,
      editId,
    });
    if (layer) formHistoryStore.rememberInputs({ layer, inputs: draft.inputs });
  }

  return async function saveDraft() {
    const { draft, isBusy } = store.getState();
    if (!draft || isBusy) return false;
    if (draft.base && !hasDraftChanges(draft)) {
      await closeDraft();
      return true;
    }
    if (!checkGeometry() || !checkFields()) return false;

    store.setState({ isBusy: true, failure: null });
    try {
      // A kill during the record's write must find the last keystrokes in the draft.
      await flushWrites();
      await writeRecord();
    } catch (failure) {
      store.setState({ isBusy: false, failure });
      return false;
    }
    await closeDraft();
    return true;
  };
}
