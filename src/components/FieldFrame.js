import { StyleSheet, Text, View } from "react-native";

import { CircleAlertIcon } from "./icons.js";
import { colors, typography } from "./theme.js";

/** Puts a label above an input, and its `error` or else its `hint` below. */
export function FieldFrame({
  label,
  isRequired = false,
  hint,
  error,
  children,
}) {
  return (
    <View style={styles.frame}>
      <Text style={styles.label}>
        {label}
        {isRequired && <Text style={styles.requiredMark}> *</Text>}
      </Text>
      {children}
      {error ? (
        <View role="alert" aria-live="polite" style={styles.errorRow}>
          <CircleAlertIcon color={colors.danger} size={16} />
          <Text style={styles.error}>{error}</Text>
        </View>
      ) : (
        Boolean(hint) && <Text style={typography.caption}>{hint}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 4 },
  label: { ...typography.strong, fontSize: 15 },
  requiredMark: { color: colors.danger },
  errorRow: { flexDirection: "row", alignItems: "center", gap: 4 },
  error: {
    ...typography.caption,
    flex: 1,
    color: colors.danger,
    fontWeight: "600",
  },
});
