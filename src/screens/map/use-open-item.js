import { useWorkspace } from "../../contexts/WorkspaceContext.js";

/** Returns a function that opens an item of `identifyItems`: in its editor, or else in its panel. */
export function useOpenItem() {
  const { mapSource, draftStore, viewStore } = useWorkspace();

  return function openItem({ type, layerId, id, editorStep }) {
    const base = editorStep && mapSource.getFeature(layerId, id);
    if (!base) {
      viewStore.openPanel({ type, layerId, id });
      return;
    }
    viewStore.closePanel();
    draftStore.startDraft({ type, layerId, base, step: editorStep });
  };
}
