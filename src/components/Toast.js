import { StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { CircleCheckIcon } from "./icons.js";
import { colors, sizes, typography } from "./theme.js";

const BOTTOM_OFFSET_DP = 148;

/** A short confirmation that takes no touches. */
export function Toast({ message }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET_DP }]}
    >
      <CircleCheckIcon color={colors.surface} size={20} />
      <Text style={styles.message}>{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: "absolute",
    alignSelf: "center",
    maxWidth: "90%",
    pointerEvents: "none",
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    padding: 12,
    borderRadius: sizes.radius,
    backgroundColor: colors.text,
  },
  message: { ...typography.body, flexShrink: 1, color: colors.surface },
});
