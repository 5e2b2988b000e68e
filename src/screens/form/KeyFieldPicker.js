import { useState } from "react";

import { useWorkspace } from "../../contexts/WorkspaceContext.js";
import { getDraftAttributes } from "../../lib/editing/draft.js";
import { listKeyListOptions } from "../../lib/editing/key-list-options.js";
import { OptionPicker } from "./OptionPicker.js";

/** The picker of one key field of the draft. */
export function KeyFieldPicker({ field, onClose }) {
  const { manifest, draftStore, formHistoryStore } = useWorkspace();
  // The form cannot change while the picker covers it, so both are read once.
  const [formAttributes] = useState(() =>
    getDraftAttributes(draftStore.getState()),
  );
  const [options] = useState(() => {
    const recentCodes =
      formHistoryStore.getState().recentCodes[field.keyListId] ?? [];
    return listKeyListOptions({
      field,
      keyLists: manifest.keyLists,
      formAttributes,
      recentCodes,
    });
  });

  function selectCode(code) {
    draftStore.setInputs({ [field.name]: code });
    onClose();
  }

  return (
    <OptionPicker
      title={field.label}
      options={options}
      selectedCode={formAttributes[field.name]}
      emptyLabel={field.required ? null : "Leave empty"}
      onSelect={selectCode}
      onClose={onClose}
    />
  );
}
