import { Pressable, StyleSheet, Text } from "react-native";

import { ChevronDownIcon } from "./icons.js";
import { colors, inputBox, typography } from "./theme.js";

/** Looks like a text input, and opens a picker. Shows `placeholder` while `text` is empty. */
export function SelectBox({
  label,
  text,
  placeholder,
  icon: Icon = ChevronDownIcon,
  hasError = false,
  onPress,
}) {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text || placeholder}`}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.box,
        hasError && styles.invalid,
        pressed && styles.pressed,
      ]}
    >
      <Text style={[styles.text, !text && styles.placeholder]}>
        {text || placeholder}
      </Text>
      <Icon color={colors.secondaryText} size={22} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  box: { ...inputBox, minHeight: 54, paddingVertical: 8, paddingRight: 12 },
  invalid: { borderColor: colors.danger },
  pressed: { backgroundColor: colors.pressed },
  text: { ...typography.body, flex: 1 },
  placeholder: { color: colors.secondaryText },
});
