import { createContext, useContext } from "react";
import { useStore } from "zustand";

/** Carries the open project, from `openWorkspace`. */
export const WorkspaceContext = createContext(null);

/** Returns the open project's data and stores. */
export function useWorkspace() {
  return useContext(WorkspaceContext);
}

/** Returns `{ replica, mapSource }`, as a new object whenever a record changes. */
export function useRecords() {
  return useStore(useWorkspace().recordsStore, (state) => state.records);
}

/** Returns the notes, newest first. */
export function useNotes() {
  return useStore(useWorkspace().recordsStore, (state) => state.notes);
}

/** Returns the counts of unsynced edits, notes, photos and conflicts. */
export function usePendingCounts() {
  return useStore(useWorkspace().recordsStore, (state) => state.pendingCounts);
}

/** Selects from the view store. */
export function useViewState(selector) {
  return useStore(useWorkspace().viewStore, selector);
}

/** Selects from the draft store. */
export function useDraftState(selector) {
  return useStore(useWorkspace().draftStore, selector);
}

/** Selects from the shape store. */
export function useShapeState(selector) {
  return useStore(useWorkspace().shapeStore, selector);
}
