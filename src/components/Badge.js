import { StyleSheet, Text, View } from "react-native";

import { typography } from "./theme.js";
import { TONES } from "./tones.js";

/** A state, as an icon and a word. */
export function Badge({
  label,
  tone = "neutral",
  icon: Icon = TONES[tone].icon,
}) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <Icon color={color} size={14} />
      <Text style={[styles.label, { color }]}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: 8,
  },
  label: { ...typography.caption, flexShrink: 1, fontWeight: "600" },
});
