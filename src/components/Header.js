import { StyleSheet, Text, View } from "react-native";

import { IconButton } from "./IconButton.js";
import { ArrowLeftIcon } from "./icons.js";
import { colors, typography } from "./theme.js";
import { useHeightAboveKeyboard } from "./use-height-above-keyboard.js";

/** A phone in landscape has less than this above its keyboard, and needs it for the input and the action bar. */
const MIN_FREE_HEIGHT_DP = 240;

/** The title bar of a screen or panel. `children` are its trailing buttons. */
export function Header({ title, subtitle, onBack, children }) {
  if (useHeightAboveKeyboard() < MIN_FREE_HEIGHT_DP) return null;

  return (
    <View style={styles.header}>
      {onBack && (
        <IconButton icon={ArrowLeftIcon} label="Back" onPress={onBack} />
      )}
      <View style={[styles.texts, !onBack && styles.indented]}>
        <Text
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={typography.title}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            style={typography.caption}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    padding: 4,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.divider,
  },
  texts: { flex: 1, paddingVertical: 4 },
  indented: { paddingLeft: 12 },
});
