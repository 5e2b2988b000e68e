import { StyleSheet, Text, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "../../components/Button.js";
import { RepeatIcon } from "../../components/icons.js";
import { typography } from "../../components/theme.js";
import { useApp } from "../../contexts/AppContext.js";
import { useWorkspace } from "../../contexts/WorkspaceContext.js";
import { formatFieldValue, getDistinctLabel } from "../../lib/feature-text.js";
import { joinCaption } from "../../lib/formatting.js";

/** Fills the form with the layer's last saved inputs. It lists them, as their fields may be out of view. */
export function RepeatButton({ layer, fields }) {
  const { showToast } = useApp().feedbackStore;
  const { manifest, draftStore, formHistoryStore } = useWorkspace();
  const { keyLists } = manifest;
  const lastInputs =
    useStore(formHistoryStore, (state) => state.lastInputs[layer.id]) ?? {};
  // A package update may have removed or locked a remembered field.
  const repeatedFields = fields.filter(
    (field) => !field.readOnly && Object.hasOwn(lastInputs, field.name),
  );
  if (repeatedFields.length === 0) return null;

  function repeatLastInputs() {
    const repeatedInputs = Object.fromEntries(
      repeatedFields.map(({ name }) => [name, lastInputs[name]]),
    );
    // What the user has just typed wins.
    draftStore.setInputs({
      ...repeatedInputs,
      ...draftStore.getState().draft.inputs,
    });
    showToast("Values filled in");
  }

  function describeInput(field) {
    const text = formatFieldValue({
      field,
      value: lastInputs[field.name],
      keyLists,
    });
    return `${getDistinctLabel({ layer, field })}: ${text || "Not set"}`;
  }

  return (
    <View style={styles.container}>
      <Button
        label="Repeat last values"
        icon={RepeatIcon}
        onPress={repeatLastInputs}
      />
      <Text numberOfLines={3} style={typography.caption}>
        {joinCaption(...repeatedFields.map(describeInput))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 4 } });
