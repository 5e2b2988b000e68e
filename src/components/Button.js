import { ActivityIndicator, Pressable, StyleSheet, Text } from "react-native";

import { colors, sizes, typography } from "./theme.js";

const VARIANTS = {
  primary: { backgroundColor: colors.primary, color: colors.surface },
  secondary: { backgroundColor: colors.primaryTint, color: colors.primary },
  danger: { backgroundColor: colors.dangerTint, color: colors.danger },
  disabled: { backgroundColor: colors.disabled, color: colors.secondaryText },
};

/** A labelled button. `variant` is "primary", "secondary" or "danger"; `isBusy` also disables it. */
export function Button({
  label,
  accessibilityLabel = label,
  icon: Icon,
  variant = "secondary",
  isDisabled = false,
  isBusy = false,
  onPress,
  style,
}) {
  const { backgroundColor, color } =
    VARIANTS[isDisabled ? "disabled" : variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor },
        pressed && styles.pressed,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={color} />}
      {Icon && !isBusy && <Icon color={color} size={20} />}
      <Text maxFontSizeMultiplier={1.6} style={[styles.label, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    minWidth: sizes.touchTarget,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: sizes.radius,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  pressed: { opacity: 0.7 },
  label: { ...typography.strong, flexShrink: 1, textAlign: "center" },
});
