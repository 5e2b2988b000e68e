import { useShallow } from "zustand/react/shallow";

import { Button } from "../../components/Button.js";
import { ButtonRow } from "../../components/ButtonRow.js";
import { useApp } from "../../contexts/AppContext.js";
import {
  useDraftState,
  useWorkspace,
} from "../../contexts/WorkspaceContext.js";
import { canSwitchEditor } from "../../lib/editing/edit-permissions.js";
import { useBackButton } from "../hooks/use-back-button.js";
import { useCancelEditing } from "./use-cancel-editing.js";

/** The bar of both editors: Cancel, the other editor, and Save. */
export function DraftButtons() {
  const { showToast } = useApp().feedbackStore;
  const { draftStore } = useWorkspace();
  const cancelEditing = useCancelEditing();
  const { isForm, isNew, canSwitch, hasErrors, isBusy } = useDraftState(
    useShallow(({ draft, layer, errors, isBusy }) => ({
      isForm: draft?.step === "form",
      isNew: !draft?.base,
      canSwitch: draft !== null && canSwitchEditor({ draft, layer }),
      hasErrors: errors.size > 0,
      isBusy,
    })),
  );

  async function saveDraft() {
    if (await draftStore.saveDraft()) showToast("Saved on this device");
  }

  useBackButton(cancelEditing);

  // A new record goes from its draw step to its form, so there Information is the main action.
  const isDrawStep = isNew && !isForm;
  return (
    <ButtonRow>
      <Button label="Cancel" onPress={cancelEditing} />
      {canSwitch && (
        <Button
          label={isForm ? "Geometry" : "Information"}
          variant={isDrawStep ? "primary" : "secondary"}
          onPress={() => draftStore.setStep(isForm ? "geometry" : "form")}
        />
      )}
      <Button
        label="Save"
        variant={isDrawStep ? "secondary" : "primary"}
        isDisabled={isForm && hasErrors}
        isBusy={isBusy}
        onPress={saveDraft}
      />
    </ButtonRow>
  );
}
