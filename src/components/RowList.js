import { FlatList, StyleSheet } from "react-native";

import { contentColumn } from "./theme.js";

/** A virtualized list whose rows respond while the keyboard is open. Takes FlatList's props. */
export function RowList({ contentContainerStyle, ...listProps }) {
  return (
    <FlatList
      initialNumToRender={15}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1 },
});
