import { useApp } from "../../contexts/AppContext.js";
import { useWorkspace } from "../../contexts/WorkspaceContext.js";
import { getNoteTitle } from "../../lib/notes/note-kinds.js";

/** Returns a function that deletes a note after asking. */
export function useDeleteNote() {
  const { confirmAction, runAction, showToast } = useApp().feedbackStore;
  const { replica, viewStore } = useWorkspace();

  return (note) =>
    runAction("Could not delete", async () => {
      if (
        !(await confirmAction({
          title: "Delete this note?",
          message: getNoteTitle(note),
          confirmLabel: "Delete",
        }))
      )
        return;
      await replica.deleteNote({ base: note });
      viewStore.closePanel();
      showToast("Note deleted");
    });
}
