import { useMemo } from "react";

import { colors } from "../../components/theme.js";
import {
  useDraftState,
  useNotes,
  useRecords,
  useShapeState,
  useViewState,
} from "../../contexts/WorkspaceContext.js";
import { getShapeGeometry } from "../../lib/editing/shape.js";
import { getNoteTitle } from "../../lib/notes/note-kinds.js";

/** Returns MapView's `overlays`: the notes, the line to the target, and the selected or edited geometry. */
export function useMapOverlays(fix) {
  const noteShapes = useNoteShapes();
  const navigationShapes = useNavigationShapes(fix);
  const selectionShapes = useSelectionShapes();
  return useMemo(
    () => [
      { id: "notes", shapes: noteShapes },
      { id: "navigation", shapes: navigationShapes },
      { id: "selection", shapes: selectionShapes },
    ],
    [noteShapes, navigationShapes, selectionShapes],
  );
}

function useNoteShapes() {
  const notes = useNotes();
  const editedId = useDraftState(({ draft }) =>
    draft?.type === "note" ? draft.id : null,
  );
  return useMemo(
    () =>
      notes
        .filter((note) => note.geometry && note.id !== editedId)
        .map((note) => ({
          id: `note-${note.id}`,
          geometry: note.geometry,
          color: colors.note,
          label: note.kind === "text" ? getNoteTitle(note) : undefined,
        })),
    [notes, editedId],
  );
}

function useNavigationShapes(fix) {
  const navTarget = useViewState((state) => state.navTarget);
  const origin = navTarget && fix?.position;
  return useMemo(() => {
    if (!navTarget) return [];
    const target = [navTarget.lon, navTarget.lat];
    const targetShape = {
      id: "target",
      geometry: createPoint(target),
      color: colors.selection,
    };
    if (!origin) return [targetShape];
    const geometry = { type: "LineString", coordinates: [origin, target] };
    return [
      { id: "target-line", geometry, color: colors.gps, isDashed: true },
      targetShape,
    ];
  }, [navTarget, origin]);
}

function useSelectionShapes() {
  const records = useRecords();
  const panel = useViewState((state) => state.panel);
  const shape = useShapeState((state) => state.shape);
  const errorPosition = useShapeState((state) => state.error?.position);
  return useMemo(() => {
    const geometry = shape
      ? getShapeGeometry(shape)
      : getPanelGeometry(panel, records);
    return [
      geometry && { id: "selection", geometry, color: colors.selection },
      errorPosition && {
        id: "error",
        geometry: createPoint(errorPosition),
        color: colors.danger,
      },
    ].filter(Boolean);
  }, [records, panel, shape, errorPosition]);
}

function getPanelGeometry(panel, { mapSource, replica }) {
  switch (panel?.type) {
    case "feature":
      return mapSource.getFeature(panel.layerId, panel.id)?.geometry;
    case "note":
      return replica.getNote(panel.id)?.geometry;
    case "position":
      return createPoint(panel.position);
    default:
      return null;
  }
}

function createPoint(coordinates) {
  return { type: "Point", coordinates };
}
