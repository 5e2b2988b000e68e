import { getEditPermissions } from "./editing/edit-permissions.js";
import { identifyNotes } from "./notes/identify-notes.js";

const EDITORS_BY_MODE = {
  geometry: { editorStep: "geometry", permission: "canEditGeometry" },
  attribute: { editorStep: "form", permission: "canEditAttributes" },
};

/** Returns a feature as an item of a list: `{ type, id, layerId, record }`. */
export function createFeatureItem({ layer, feature }) {
  return {
    type: "feature",
    id: feature.id,
    layerId: layer.id,
    record: feature,
  };
}

/** Returns a note as an item of a list: `{ type, id, record }`. */
export function createNoteItem(note) {
  return { type: "note", id: note.id, record: note };
}

/**
 * Returns the items that a tap can open. In an edit mode these are the features
 * that the mode can edit, each with its `editorStep`; where there is none, and
 * in View mode, they are all notes and features under the tap.
 */
export function identifyItems({
  mapSource,
  notes,
  layerIds,
  camera,
  position,
  mode,
}) {
  const matches = mapSource.identifyFeatures({ position, camera, layerIds });
  const editor = EDITORS_BY_MODE[mode];
  const editableMatches = editor
    ? matches.filter((match) => getEditPermissions(match)[editor.permission])
    : [];

  // A manhole always lies on its pipes and in a parcel, while those can be tapped elsewhere.
  for (const geometryType of ["point", "line", "polygon"]) {
    const preferredMatches = editableMatches.filter(
      ({ layer }) => layer.geometryType === geometryType,
    );
    if (preferredMatches.length > 0) {
      return preferredMatches.map((match) => ({
        ...createFeatureItem(match),
        editorStep: editor.editorStep,
      }));
    }
  }
  return [
    ...identifyNotes({ notes, position, camera }).map(createNoteItem),
    ...matches.map(createFeatureItem),
  ];
}
