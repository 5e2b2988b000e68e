import { Pressable, StyleSheet, Text } from "react-native";

import { colors, shadow, sizes, typography } from "./theme.js";

/** A control that floats over the map, with an optional `caption` under its icon and a `badgeCount`. */
export function MapButton({
  icon: Icon,
  label,
  caption,
  badgeCount = 0,
  isActive = false,
  onPress,
}) {
  const color = isActive ? colors.surface : colors.primary;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isActive && styles.active,
        pressed && styles.pressed,
      ]}
    >
      <Icon color={color} size={26} />
      {Boolean(caption) && (
        <Text maxFontSizeMultiplier={1.2} style={[styles.caption, { color }]}>
          {caption}
        </Text>
      )}
      {badgeCount > 0 && (
        <Text maxFontSizeMultiplier={1.2} style={styles.badge}>
          {badgeCount > 999 ? "999+" : badgeCount}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...shadow,
    minWidth: sizes.mapControl,
    minHeight: sizes.mapControl,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
    alignItems: "center",
    justifyContent: "center",
  },
  active: { backgroundColor: colors.primary },
  pressed: { opacity: 0.7 },
  caption: { ...typography.strong, fontSize: 12 },
  badge: {
    ...typography.strong,
    position: "absolute",
    top: -4,
    right: -4,
    minWidth: 24,
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: 12,
    overflow: "hidden",
    backgroundColor: colors.warning,
    color: colors.surface,
    fontSize: 14,
    textAlign: "center",
  },
});
