import { Pressable, StyleSheet, Text, View } from "react-native";

import { CheckIcon } from "./icons.js";
import { colors, sizes, typography } from "./theme.js";

/** One choice among a few `options`, each `{ value, label, isDisabled }`. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.segment,
              pressed && styles.pressed,
              option.isDisabled && styles.disabled,
              isSelected && styles.selected,
            ]}
          >
            {isSelected && <CheckIcon color={colors.surface} size={18} />}
            <Text style={[styles.label, isSelected && styles.selectedLabel]}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: 1,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: sizes.radius,
    backgroundColor: colors.outline,
    overflow: "hidden",
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: 52,
    padding: 8,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    backgroundColor: colors.surface,
  },
  pressed: { backgroundColor: colors.pressed },
  disabled: { backgroundColor: colors.disabled },
  selected: { backgroundColor: colors.primary },
  label: { ...typography.strong, flexShrink: 1, color: colors.secondaryText },
  selectedLabel: { color: colors.surface },
});
