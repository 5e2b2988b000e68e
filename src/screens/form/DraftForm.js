import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { ActionBar } from "../../components/ActionBar.js";
import { FieldFrame } from "../../components/FieldFrame.js";
import { Header } from "../../components/Header.js";
import { ScrollContent } from "../../components/ScrollContent.js";
import { TextBox } from "../../components/TextBox.js";
import { colors } from "../../components/theme.js";
import {
  useDraftState,
  useWorkspace,
} from "../../contexts/WorkspaceContext.js";
import { getNoteText } from "../../lib/editing/draft.js";
import { DraftButtons } from "./DraftButtons.js";
import { DraftPhotos } from "./DraftPhotos.js";
import { FeatureFields } from "./FeatureFields.js";
import { KeyFieldPicker } from "./KeyFieldPicker.js";
import { SaveProblem } from "./SaveProblem.js";
import { useDraftTitle } from "./use-draft-title.js";
import { useFormScrolling } from "./use-form-scrolling.js";

/** The form of the open draft: the Attribute editor, or a note's text; and photos. */
export function DraftForm() {
  const title = useDraftTitle();
  const layer = useDraftState((state) => state.layer);
  const isNew = useDraftState((state) => !state.draft?.base);
  const [pickerField, setPickerField] = useState(null);
  const { scrollRef, setFieldOffset, showField } = useFormScrolling();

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
        <ScrollContent ref={scrollRef}>
          {layer ? (
            <FeatureFields
              layer={layer}
              onOpenPicker={openPicker}
              onFieldLayout={setFieldOffset}
            />
          ) : (
            <NoteTextField />
          )}
          <DraftPhotos />
        </ScrollContent>
        <ActionBar>
          <SaveProblem onShowField={showField} />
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
  const error = useDraftState((state) => state.errors.get("text"));
  return (
    <FieldFrame label="Text" error={error}>
      <TextBox
        label="Text"
        multiline
        value={text}
        hasError={Boolean(error)}
        onChangeText={(value) => draftStore.setInputs({ text: value })}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.surface },
});
