import { KeyboardAvoidingView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { colors, shadow } from "./theme.js";
import { useSidePanelWidth } from "./use-side-panel-width.js";

/** The largest share of the window's height that a sheet covers. */
export const SHEET_HEIGHT_FRACTION = 0.6;

/**
 * A container over the map: a side panel in a wide window; otherwise a bottom
 * sheet, or the whole window if `isFullHeight`.
 */
export function Panel({ isFullHeight = false, children }) {
  const sidePanelWidth = useSidePanelWidth();
  const isSheet = sidePanelWidth === 0 && !isFullHeight;
  const edges = {
    top: isSheet ? "off" : "additive",
    left: sidePanelWidth > 0 ? "off" : "additive",
    right: "additive",
    bottom: "additive",
  };
  return (
    <SafeAreaView
      edges={edges}
      style={[
        styles.panel,
        { width: sidePanelWidth || "100%" },
        isSheet ? styles.sheet : styles.fullHeight,
      ]}
    >
      <KeyboardAvoidingView
        enabled={!isSheet}
        behavior="padding"
        style={styles.content}
      >
        {children}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: {
    ...shadow,
    position: "absolute",
    right: 0,
    bottom: 0,
    backgroundColor: colors.surface,
  },
  sheet: {
    maxHeight: `${SHEET_HEIGHT_FRACTION * 100}%`,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
  },
  fullHeight: { top: 0 },
  content: { flexGrow: 1, flexShrink: 1 },
});
