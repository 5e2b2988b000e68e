import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { colors, inputBox, typography } from "./theme.js";

/** A bordered text input, with an optional leading `icon` and trailing `children`. Other props go to TextInput. */
export function TextBox({
  label,
  icon: Icon,
  hasError = false,
  children,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        inputBox,
        isFocused && styles.focused,
        hasError && styles.invalid,
      ]}
    >
      {Icon && <Icon color={colors.secondaryText} size={20} />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondaryText}
        // A multiline input that scrolls itself keeps iOS from scrolling the form to its caret.
        scrollEnabled={!inputProps.multiline}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  focused: {
    borderColor: colors.primary,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
  invalid: {
    borderColor: colors.danger,
    boxShadow: `0 0 0 1px ${colors.danger}`,
  },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingVertical: 12,
    paddingLeft: 0,
    paddingRight: 12,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  multiline: { minHeight: 112, textAlignVertical: "top" },
});
