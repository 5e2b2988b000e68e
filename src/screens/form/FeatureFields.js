import { Fragment } from "react";
import { StyleSheet, Text } from "react-native";
import { useStore } from "zustand";

import { Button } from "../../components/Button.js";
import { RepeatIcon } from "../../components/icons.js";
import { colors, typography } from "../../components/theme.js";
import { useWorkspace } from "../../contexts/WorkspaceContext.js";
import { FormField } from "./FormField.js";

/** The fields of a feature's form, under their group headings. */
export function FeatureFields({ layer, onOpenPicker }) {
  const { draftStore, formHistoryStore } = useWorkspace();
  const lastInputs = useStore(
    formHistoryStore,
    (state) => state.lastInputs[layer.id],
  );
  // The Photos section takes the place of attachment columns.
  const fields = layer.fields.filter(
    (field) => !field.hidden && field.format !== "attachment",
  );

  // A package update may have removed or locked a remembered field. What the user has just typed wins.
  function repeatLastInputs() {
    const repeatedFields = fields.filter(
      (field) => !field.readOnly && Object.hasOwn(lastInputs, field.name),
    );
    const repeatedInputs = Object.fromEntries(
      repeatedFields.map(({ name }) => [name, lastInputs[name]]),
    );
    draftStore.setInputs({
      ...repeatedInputs,
      ...draftStore.getState().draft.inputs,
    });
  }

  return (
    <>
      {lastInputs && (
        <Button
          label="Repeat last values"
          icon={RepeatIcon}
          onPress={repeatLastInputs}
        />
      )}
      {fields.map((field, index) => (
        <Fragment key={field.name}>
          {Boolean(field.group) && field.group !== fields[index - 1]?.group && (
            <Text role="heading" aria-level={2} style={styles.groupTitle}>
              {field.group}
            </Text>
          )}
          <FormField field={field} onOpenPicker={onOpenPicker} />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  groupTitle: {
    ...typography.strong,
    color: colors.primary,
    paddingTop: 8,
    paddingBottom: 4,
    borderBottomWidth: 2,
    borderBottomColor: colors.primaryTint,
  },
});
