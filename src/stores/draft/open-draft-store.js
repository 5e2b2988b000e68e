import { createStore } from "zustand/vanilla";

import { evaluateDefaults, getUnparsedEdit } from "../../lib/editing/draft.js";
import { createShape } from "../../lib/editing/shape.js";
import { validateDraftFields } from "../../lib/editing/validate-draft.js";
import { NOTE_KINDS } from "../../lib/notes/note-kinds.js";
import { createThrottledWriter } from "../../lib/storage/create-throttled-writer.js";
import { createPhotoActions } from "./create-photo-actions.js";
import { createSaveAction } from "./create-save-action.js";

const NO_MESSAGES = { errors: new Map(), hints: new Map() };
const CLOSED_STATE = {
  draft: null,
  layer: null,
  ...NO_MESSAGES,
  failure: null,
  isBusy: false,
};

/**
 * Opens the store of a project's one draft, restoring the draft that a restart
 * interrupted. Beside the `draft`, its state has the feature's `layer`, `errors`
 * and `hints` by field name, the last write `failure`, and `isBusy`.
 */
export async function openDraftStore({ device, workspace }) {
  const { services, storage } = device;
  const { account, manifest, paths, replica, shapeStore } = workspace;
  const { createId } = services;
  const store = createStore(() => CLOSED_STATE);
  const writer = createThrottledWriter({
    storage,
    key: paths.draftKey,
    getValue: () => store.getState().draft,
    hasFileCopy: true,
    onError: (failure) => store.setState({ failure }),
  });

  function showDraft(draft) {
    const layer =
      draft.type === "feature" ? workspace.getLayer(draft.layerId) : null;
    const messages = layer
      ? validateDraftFields({ draft, layer, keyLists: manifest.keyLists })
      : NO_MESSAGES;
    store.setState({ draft, layer, ...messages });
  }

  function updateDraft(changes) {
    showDraft({ ...store.getState().draft, ...changes });
    writer.scheduleWrite();
  }

  function refreshDefaults(isRefreshed) {
    const { draft, layer } = store.getState();
    if (!layer) return;
    updateDraft({
      defaults: evaluateDefaults({
        draft,
        layer,
        userName: account.username,
        createId,
        isRefreshed,
      }),
    });
  }

  function openDraft(draft) {
    const { geometryType } =
      draft.type === "note"
        ? NOTE_KINDS[draft.kind]
        : workspace.getLayer(draft.layerId);
    if (geometryType === "none") shapeStore.closeShape();
    else
      shapeStore.openShape(
        draft.shape ??
          createShape({ geometryType, geometry: draft.base?.geometry }),
      );
    showDraft(draft);
  }

  /** Takes `{ type, layerId or kind, step, base }`. An open draft is never replaced. */
  function startDraft({ base = null, ...subject }) {
    if (store.getState().draft) return;
    const id = base?.id ?? createId();
    openDraft({
      ...subject,
      editId: createId(),
      id,
      base,
      shape: null,
      inputs: {},
      defaults: {},
      media: base?.media ?? [],
    });
    refreshDefaults(() => true);
    writer.scheduleWrite();
  }

  function setStep(step) {
    updateDraft({ step });
    // Defaults such as a pipe's length depend on the geometry just drawn.
    if (step === "form") refreshDefaults(() => true);
  }

  function closeDraft() {
    store.setState(CLOSED_STATE);
    shapeStore.closeShape();
    writer.scheduleWrite();
    return writer.flushWrites();
  }

  async function restoreDraft(draft) {
    if (replica.hasEdit(draft)) return closeDraft();
    if (draft.type === "note" || workspace.getLayer(draft.layerId))
      return openDraft(draft);
    // The replacement of a damaged package lacks the layer. As a pending item, the work can be exported or discarded.
    await replica.saveFeature({
      ...getUnparsedEdit(draft),
      packageVersion: workspace.project.version,
    });
    return closeDraft();
  }

  const storedDraft = await storage.readValue(paths.draftKey);
  if (storedDraft) await restoreDraft(storedDraft);

  shapeStore.subscribe(({ shape }, previousState) => {
    if (store.getState().draft && shape !== previousState.shape)
      updateDraft({ shape });
  });

  return {
    ...store,
    ...createPhotoActions({
      device,
      workspace,
      store,
      updateDraft,
      writeDraft: writer.writeValue,
    }),
    saveDraft: createSaveAction({
      workspace,
      store,
      setStep,
      refreshDefaults,
      closeDraft,
      flushWrites: writer.flushWrites,
    }),
    startDraft,
    setStep,
    setInputs: (inputs) =>
      updateDraft({ inputs: { ...store.getState().draft.inputs, ...inputs } }),
    discardDraft: closeDraft,
    flushWrites: writer.flushWrites,
  };
}
