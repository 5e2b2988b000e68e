import { Pressable, StyleSheet, Text } from "react-native";
import { useShallow } from "zustand/react/shallow";

import { Banner } from "../../components/Banner.js";
import { colors, sizes, typography } from "../../components/theme.js";
import { useDraftState } from "../../contexts/WorkspaceContext.js";
import { describeError } from "../../lib/describe-error.js";
import { getDistinctLabel } from "../../lib/feature-text.js";

/**
 * Says why Save failed or is disabled. An invalid field may be scrolled out of
 * view, so a press calls `onShowField(fieldName)` for the first one.
 */
export function SaveProblem({ onShowField }) {
  const failure = useDraftState((state) => state.failure);
  const layer = useDraftState((state) => state.layer);
  const invalidFields = useDraftState(
    useShallow(
      ({ errors }) =>
        layer?.fields.filter((field) => errors.has(field.name)) ?? [],
    ),
  );

  if (failure)
    return (
      <Banner
        tone="danger"
        title="Not saved"
        message={describeError(failure)}
      />
    );
  if (invalidFields.length === 0) return null;

  const labels = invalidFields.map((field) =>
    getDistinctLabel({ layer, field }),
  );
  return (
    <Pressable
      role="button"
      onPress={() => onShowField(invalidFields[0].name)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Text numberOfLines={2} style={styles.labels}>
        To save, check: {labels.join(", ")}
      </Text>
      <Text maxFontSizeMultiplier={1.4} style={styles.action}>
        Show
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    marginVertical: -8,
    paddingHorizontal: 4,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
  },
  pressed: { opacity: 0.7 },
  labels: { ...typography.caption, flex: 1, color: colors.danger },
  action: { ...typography.strong, color: colors.primary },
});
