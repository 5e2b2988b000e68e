import { StyleSheet, Text, View } from "react-native";

import { colors, typography } from "./theme.js";

/** A bar filled to `fraction` (0 to 1), above its `label`. */
export function ProgressBar({ fraction, label }) {
  const percent = Math.round(fraction * 100);
  return (
    <View style={styles.container}>
      <View
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      <Text style={typography.caption}>{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
  track: {
    borderRadius: 4,
    backgroundColor: colors.divider,
    overflow: "hidden",
  },
  fill: { height: 8, backgroundColor: colors.primary },
});
