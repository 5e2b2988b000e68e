import { Pressable, StyleSheet, View } from "react-native";

import { CheckIcon } from "./icons.js";
import { colors, sizes } from "./theme.js";

/** A switch whose touch target suits a glove; the platform's own is 31 dp high on iOS. */
export function Toggle({ label, isOn, onChange }) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb}>
          {isOn && <CheckIcon color={colors.primary} size={16} />}
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.mapControl,
    paddingHorizontal: 4,
    justifyContent: "center",
  },
  pressed: { opacity: 0.7 },
  track: {
    width: 52,
    padding: 4,
    borderRadius: 16,
    backgroundColor: colors.outline,
  },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.surface,
  },
});
