import { useMemo } from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { GeometryPreview } from "../../components/GeometryPreview.js";
import { CircleCheckIcon, CircleIcon } from "../../components/icons.js";
import { colors, sizes, typography } from "../../components/theme.js";
import { useWorkspace } from "../../contexts/WorkspaceContext.js";
import { estimateOffsetMeters } from "../../lib/editing/estimate-offset-meters.js";
import { formatFieldValue, getDistinctLabel } from "../../lib/feature-text.js";
import { formatLength } from "../../lib/formatting.js";

const KIND_LABELS = { geometry: "Geometry", text: "Text", deleted: "Change" };

/** One differing field of a conflict. With `onChoose(side)`, the user picks the side that a merge keeps. */
export function DifferenceRow({ difference, layer, choice, onChoose }) {
  const { keyLists } = useWorkspace().manifest;
  const { kind, name, mine, server } = difference;
  const field = (kind === "attribute" &&
    layer?.fields.find((candidate) => candidate.name === name)) || {
    type: "text",
    label: KIND_LABELS[kind] ?? name,
  };
  const label = getDistinctLabel({ layer, field });
  // The previews have no scale, so a shift of 10 cm looks like one of 100 m.
  const offsetText = useMemo(
    () =>
      kind === "geometry" && mine && server
        ? `, about ${formatLength(estimateOffsetMeters(mine, server))} apart`
        : "",
    [kind, mine, server],
  );

  function formatValue(value) {
    if (kind === "deleted") return value ? "Deleted" : "Edited";
    if (kind === "geometry" && value) return "Shape";
    return formatFieldValue({ field, value, keyLists }) || "Not set";
  }

  function renderSide(side, otherSide) {
    const value = difference[side];
    const isChosen = choice === side;
    const Icon = isChosen ? CircleCheckIcon : CircleIcon;
    return (
      <Pressable
        role="radio"
        aria-label={`${label}, ${side}: ${formatValue(value)}`}
        aria-checked={isChosen}
        disabled={!onChoose}
        onPress={() => onChoose(side)}
        style={({ pressed }) => [
          styles.side,
          isChosen && styles.chosen,
          pressed && styles.pressed,
        ]}
      >
        {onChoose && (
          <Icon color={isChosen ? colors.primary : colors.outline} size={18} />
        )}
        {kind === "geometry" && value ? (
          <GeometryPreview
            geometry={value}
            otherGeometry={difference[otherSide]}
          />
        ) : (
          <Text style={styles.value}>{formatValue(value)}</Text>
        )}
      </Pressable>
    );
  }

  return (
    <View style={styles.difference}>
      <Text style={typography.caption}>{label + offsetText}</Text>
      <View role="radiogroup" aria-label={label} style={styles.sides}>
        {renderSide("mine", "server")}
        {renderSide("server", "mine")}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  difference: { gap: 4 },
  sides: { flexDirection: "row", gap: 8 },
  side: {
    flex: 1,
    minHeight: sizes.touchTarget,
    padding: 8,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: sizes.radius,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  pressed: { backgroundColor: colors.pressed },
  value: { ...typography.body, flex: 1 },
});
