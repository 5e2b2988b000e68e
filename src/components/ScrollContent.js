import { ScrollView, StyleSheet } from "react-native";

import { contentColumn } from "./theme.js";

/** A padded, scrolling column whose controls respond while the keyboard is open. */
export function ScrollContent({ ref, style, children }) {
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, padding: 16, gap: 16 },
});
