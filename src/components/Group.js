import { StyleSheet, Text, View } from "react-native";

import { colors, sizes, typography } from "./theme.js";

/** A card of rows under a heading. */
export function Group({ title, children }) {
  return (
    <View style={styles.group}>
      <Text role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  title: { ...typography.caption, paddingHorizontal: 4, fontWeight: "600" },
  card: {
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
});
