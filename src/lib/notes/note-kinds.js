/** The name and geometry type of each kind of note. A text note's point is its optional anchor. */
export const NOTE_KINDS = {
  text: { label: "Text", geometryType: "point" },
  point: { label: "Point", geometryType: "point" },
  line: { label: "Line", geometryType: "line" },
  area: { label: "Area", geometryType: "polygon" },
};

const MAX_TITLE_LENGTH = 40;

/** Returns a note's first line, shortened, or the name of its kind if it has no text. */
export function getNoteTitle({ kind, text }) {
  const characters = [...text.trim().split("\n")[0]];
  if (characters.length === 0) return `${NOTE_KINDS[kind].label} note`;
  const ellipsis = characters.length > MAX_TITLE_LENGTH ? "…" : "";
  return characters.slice(0, MAX_TITLE_LENGTH).join("") + ellipsis;
}
