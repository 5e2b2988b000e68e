import { Pressable, StyleSheet, Text } from "react-native";

import { colors, sizes, typography } from "./theme.js";

/** A toolbar button with its label under its icon. With `isSelected` set, it is one of a radio group. */
export function ToolButton({
  icon: Icon,
  label,
  accessibilityLabel = label,
  color = colors.primary,
  isSelected,
  isDisabled = false,
  onPress,
}) {
  const enabledColor = isSelected ? colors.surface : color;
  const contentColor = isDisabled ? colors.outline : enabledColor;
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        isSelected && styles.selected,
      ]}
    >
      <Icon color={contentColor} size={24} />
      <Text
        maxFontSizeMultiplier={1.2}
        style={[styles.label, { color: contentColor }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.mapControl,
    padding: 4,
    borderRadius: sizes.radius,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
  pressed: { backgroundColor: colors.pressed },
  selected: { backgroundColor: colors.primary },
  label: { ...typography.strong, fontSize: 13, textAlign: "center" },
});
