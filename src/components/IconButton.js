import { Pressable, StyleSheet } from "react-native";

import { colors, sizes } from "./theme.js";

/** An icon-only button. `label` is read by screen readers. */
export function IconButton({
  icon: Icon,
  label,
  color = colors.text,
  onPress,
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Icon color={color} size={24} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: sizes.radius,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: { backgroundColor: colors.pressed },
});
