import { useApp } from "../../contexts/AppContext.js";
import { useWorkspace } from "../../contexts/WorkspaceContext.js";
import { hasDraftChanges } from "../../lib/editing/draft.js";

/** Returns a function that discards the draft, after asking if it has changes. */
export function useCancelEditing() {
  const { confirmAction } = useApp().feedbackStore;
  const { draftStore } = useWorkspace();

  return async function cancelEditing() {
    const isConfirmed =
      !hasDraftChanges(draftStore.getState().draft) ||
      (await confirmAction({
        title: "Discard your changes?",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
      }));
    if (isConfirmed) await draftStore.discardDraft();
  };
}
