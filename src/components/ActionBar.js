import { StyleSheet, View } from "react-native";

import { colors, contentColumn } from "./theme.js";

/** The bar at the bottom of a screen or panel that holds its main action. */
export function ActionBar({ children }) {
  return (
    <View style={styles.bar}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  content: {
    ...contentColumn,
    paddingHorizontal: 12,
    paddingVertical: 8,
    gap: 8,
  },
});
