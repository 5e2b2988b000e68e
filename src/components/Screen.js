import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { ActionBar } from "./ActionBar.js";
import { Header } from "./Header.js";
import { colors } from "./theme.js";

/** A full screen: a header if there is a `title`, the content, and `actions` in a bar above the keyboard. */
export function Screen({
  title,
  subtitle,
  onBack,
  headerButtons,
  actions,
  children,
}) {
  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {Boolean(title) && (
          <Header title={title} subtitle={subtitle} onBack={onBack}>
            {headerButtons}
          </Header>
        )}
        <View style={styles.content}>{children}</View>
        {actions && <ActionBar>{actions}</ActionBar>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flex: 1, backgroundColor: colors.background },
});
