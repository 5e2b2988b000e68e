import { StyleSheet, View } from "react-native";

/** A row of ToolButtons. Other props go to its View. */
export function Toolbar({ style, ...viewProps }) {
  return <View style={[styles.toolbar, style]} {...viewProps} />;
}

const styles = StyleSheet.create({ toolbar: { flexDirection: "row" } });
