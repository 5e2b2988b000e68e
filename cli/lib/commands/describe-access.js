/**
 * Returns what crews can do with a layer, in the words of the phone's Layers screen.
 *
 * @param {{ offline: boolean, editable: boolean }} layer
 */
export function describeAccess({ offline, editable }) {
  if (!offline) return "not exported";
  return editable ? "editable" : "read-only";
}
