import { findElement, findText, isTrue } from "../xml-elements.js";

function listPlacements(container, group, addNote) {
  return container.children.flatMap((element) => {
    const { name, visibilityExpressionEnabled } = element.attributes;
    if (element.name === "attributeEditorField") return { name, group };
    if (element.name === "attributeEditorContainer") {
      if (isTrue(visibilityExpressionEnabled))
        addNote("Conditional form groups are always shown.");
      // A nested group's own name, such as "1", means little without its tab's.
      const path = [group, name].filter(Boolean).join(" · ");
      return listPlacements(element, path || group, addNote);
    }
    if (element.name === "attributeEditorRelation")
      addNote(
        "Related records are listed under their own layer instead of in this form.",
      );
    else if (
      element.name.startsWith("attributeEditor") &&
      !element.name.includes("Spacer")
    )
      addNote("Text, HTML, QML and action elements of the form are left out.");
    return [];
  });
}

/**
 * Orders and groups `fields` as a drag-and-drop form does, and hides those that it omits.
 *
 * @param {object[]} fields
 * @param {import("../create-layer-reader.js").LayerReader} reader
 */
export function arrangeFields(fields, { qgisLayer: { element }, addNote }) {
  const layout = findText(element, "editorlayout");
  const form = findElement(element, "attributeEditorForm");
  if (layout === "uifilelayout")
    addNote("The custom .ui form is replaced by a list of all fields.");
  if (layout !== "tablayout" || !form) return fields;

  const remainingFields = new Map(fields.map((field) => [field.name, field]));
  const arrangedFields = listPlacements(form, undefined, addNote).flatMap(
    ({ name, group }) => {
      const field = remainingFields.get(name);
      remainingFields.delete(name);
      return field ? { ...field, ...(group && { group }) } : [];
    },
  );
  return [
    ...arrangedFields,
    ...[...remainingFields.values()].map((field) => ({
      ...field,
      hidden: true,
    })),
  ];
}
