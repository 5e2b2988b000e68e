/** The `layerId` under which the office acknowledges imported notes. */
export const NOTES_LAYER_ID = "fieldpeg:notes";
