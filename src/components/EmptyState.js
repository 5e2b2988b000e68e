import { StyleSheet, Text, View } from "react-native";

import { colors, typography } from "./theme.js";

/** Fills a screen or list that has nothing to show. `children` are its actions. */
export function EmptyState({ icon: Icon, title, message, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon color={colors.primary} size={36} />
      </View>
      {Boolean(title) && <Text style={styles.title}>{title}</Text>}
      <Text style={styles.message}>{message}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 16,
    padding: 24,
  },
  iconCircle: {
    padding: 20,
    borderRadius: 40,
    backgroundColor: colors.primaryTint,
  },
  title: { ...typography.title, textAlign: "center" },
  message: {
    ...typography.body,
    maxWidth: 360,
    color: colors.secondaryText,
    textAlign: "center",
  },
});
