import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Button } from "./Button.js";
import { colors, typography } from "./theme.js";

/**
 * A question or a menu. Each of `choices` is `{ value, label, icon, variant }`.
 * `onClose` receives the chosen value, or null.
 */
export function Dialog({
  title,
  message,
  choices = [],
  cancelLabel = "Cancel",
  onClose,
}) {
  return (
    <SafeAreaView accessibilityViewIsModal style={styles.scrim}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onClose(null)}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="dialog"
        aria-label={title}
        testID="dialog"
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text role="heading" style={typography.title}>
            {title}
          </Text>
          {Boolean(message) && <Text style={styles.message}>{message}</Text>}
          <View style={styles.choices}>
            {choices.map(({ value, ...buttonProps }, index) => (
              <Button
                key={index}
                {...buttonProps}
                onPress={() => onClose(value)}
              />
            ))}
            <Button
              label={cancelLabel}
              style={styles.cancel}
              onPress={() => onClose(null)}
            />
          </View>
        </ScrollView>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: "absolute",
    inset: 0,
    padding: 16,
    alignItems: "center",
    justifyContent: "flex-end",
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 440,
    borderRadius: 16,
    backgroundColor: colors.surface,
  },
  content: { padding: 20, gap: 8 },
  message: { ...typography.body, color: colors.secondaryText },
  choices: { marginTop: 8, gap: 8 },
  cancel: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
  },
});
