import { StyleSheet, Text, View } from "react-native";

import { colors, typography } from "../../components/theme.js";
import { FormField } from "./FormField.js";
import { RepeatButton } from "./RepeatButton.js";

/** The fields of a feature's form, under their group headings. Calls `onFieldLayout(fieldName, offsetDp)`. */
export function FeatureFields({ layer, onOpenPicker, onFieldLayout }) {
  // The Photos section takes the place of attachment columns.
  const fields = layer.fields.filter(
    (field) => !field.hidden && field.format !== "attachment",
  );

  return (
    <>
      <RepeatButton layer={layer} fields={fields} />
      {fields.map((field, index) => (
        <View
          key={field.name}
          onLayout={({ nativeEvent }) =>
            onFieldLayout(field.name, nativeEvent.layout.y)
          }
          style={styles.field}
        >
          {Boolean(field.group) && field.group !== fields[index - 1]?.group && (
            <Text role="heading" aria-level={2} style={styles.groupTitle}>
              {field.group}
            </Text>
          )}
          <FormField field={field} onOpenPicker={onOpenPicker} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 16 },
  groupTitle: {
    ...typography.strong,
    color: colors.primary,
    paddingTop: 8,
    paddingBottom: 4,
    borderBottomWidth: 2,
    borderBottomColor: colors.primaryTint,
  },
});
