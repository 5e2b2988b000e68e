import { StyleSheet, Text, View } from "react-native";

import { sizes, typography } from "./theme.js";
import { TONES } from "./tones.js";

/** A message with an optional `title`. `children` are its actions. */
export function Banner({ tone, title, message, children }) {
  const { color, backgroundColor, icon: Icon } = TONES[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor }]}
    >
      <View style={styles.row}>
        <Icon color={color} size={22} />
        <View style={styles.texts}>
          {Boolean(title) && (
            <Text style={[typography.strong, { color }]}>{title}</Text>
          )}
          {Boolean(message) && (
            <Text style={[styles.message, { color }]}>{message}</Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 12, gap: 12, borderRadius: sizes.radius },
  row: { flexDirection: "row", gap: 8 },
  texts: { flex: 1, gap: 2, justifyContent: "center" },
  message: { ...typography.body, fontSize: 15 },
});
