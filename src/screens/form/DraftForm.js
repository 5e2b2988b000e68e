import { useState } from "react";
import { Keyboard, StyleSheet, Text, View } from "react-native";

import { ActionBar } from "../../components/ActionBar.js";
import { Banner } from "../../components/Banner.js";
import { FieldFrame } from "../../components/FieldFrame.js";
import { Header } from "../../components/Header.js";
import { ScrollContent } from "../../components/ScrollContent.js";
import { TextBox } from "../../components/TextBox.js";
import { colors, typography } from "../../components/theme.js";
import {
  useDraftState,
  useWorkspace,
} from "../../contexts/WorkspaceContext.js";
import { describeError } from "../../lib/describe-error.js";
import { getNoteText } from "../../lib/editing/draft.js";
import { DraftButtons } from "./DraftButtons.js";
import { DraftPhotos } from "./DraftPhotos.js";
import { FeatureFields } from "./FeatureFields.js";
import { KeyFieldPicker } from "./KeyFieldPicker.js";
import { useDraftTitle } from "./use-draft-title.js";

/** The form of the open draft: the Attribute editor, or a note's text; and photos. */
export function DraftForm() {
  const title = useDraftTitle();
  const layer = useDraftState((state) => state.layer);
  const isNew = useDraftState((state) => !state.draft?.base);
  const [pickerField, setPickerField] = useState(null);

  function openPicker(field) {
    Keyboard.dismiss();
    setPickerField(field);
  }

  // The form stays mounted under the picker, to keep its scroll position.
  return (
    <View style={styles.fill}>
      <View
        importantForAccessibility={pickerField ? "no-hide-descendants" : "auto"}
        style={styles.fill}
      >
        <Header title={title} subtitle={!isNew && layer?.name} />
        <ScrollContent>
          {layer ? (
            <FeatureFields layer={layer} onOpenPicker={openPicker} />
          ) : (
            <NoteTextField />
          )}
          <DraftPhotos />
        </ScrollContent>
        <ActionBar>
          <SaveProblem />
          <DraftButtons />
        </ActionBar>
      </View>
      {pickerField && (
        <KeyFieldPicker
          field={pickerField}
          onClose={() => setPickerField(null)}
        />
      )}
    </View>
  );
}

function NoteTextField() {
  const { draftStore } = useWorkspace();
  const text = useDraftState(({ draft }) => (draft ? getNoteText(draft) : ""));
  return (
    <FieldFrame label="Text">
      <TextBox
        label="Text"
        multiline
        value={text}
        onChangeText={(value) => draftStore.setInputs({ text: value })}
      />
    </FieldFrame>
  );
}

/** Says why Save failed or is disabled, since the field at fault may be scrolled out of view. */
function SaveProblem() {
  const failure = useDraftState((state) => state.failure);
  const invalidLabels = useDraftState(({ layer, errors }) =>
    layer?.fields
      .filter((field) => errors.has(field.name))
      .map((field) => field.label)
      .join(", "),
  );
  if (failure)
    return (
      <Banner
        tone="danger"
        title="Not saved"
        message={describeError(failure)}
      />
    );
  if (!invalidLabels) return null;
  return (
    <Text numberOfLines={2} style={styles.invalidLabels}>
      To save, check: {invalidLabels}
    </Text>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.surface },
  invalidLabels: { ...typography.caption, color: colors.danger },
});
