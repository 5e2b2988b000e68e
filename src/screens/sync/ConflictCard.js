import { useState } from "react";
import { StyleSheet, Text, View } from "react-native";

import { Button } from "../../components/Button.js";
import { ButtonRow } from "../../components/ButtonRow.js";
import { colors, sizes, typography } from "../../components/theme.js";
import { useApp } from "../../contexts/AppContext.js";
import { useWorkspace } from "../../contexts/WorkspaceContext.js";
import { ItemRow } from "../records/ItemRow.js";
import { DifferenceRow } from "./DifferenceRow.js";
import { useShowPendingItem } from "./use-show-pending-item.js";

const RESOLUTION_TOASTS = {
  mine: "Kept yours. Sync again to send.",
  server: "Kept the server's version",
  merge: "Merged. Sync again to send.",
};

/** One conflict: the fields that differ, side by side, and the three ways to resolve it. */
export function ConflictCard({ item, conflict }) {
  const { runAction, showToast } = useApp().feedbackStore;
  const { replica, getLayer } = useWorkspace();
  const showItem = useShowPendingItem(item);
  const [userChoices, setUserChoices] = useState({});
  const { differences, serverVersion } = conflict;
  const canMerge = differences.every(({ kind }) => kind !== "deleted");
  const choices = Object.fromEntries(
    differences.map(({ key, changedBy }) => [
      key,
      userChoices[key] ?? changedBy,
    ]),
  );
  const hasOpenChoice = Object.values(choices).includes("both");

  function resolveConflict(resolution) {
    return runAction("Could not resolve the conflict", async () => {
      await replica.resolveConflict({ id: conflict.id, resolution, choices });
      showToast(RESOLUTION_TOASTS[resolution]);
    });
  }

  return (
    <View testID="conflict" style={styles.card}>
      <ItemRow
        item={item}
        detail={`also ${serverVersion.deleted ? "deleted" : "changed"} by ${serverVersion.author}`}
        onPress={showItem}
      />
      <View style={styles.body}>
        <View style={styles.columns}>
          <Text style={styles.columnTitle}>Mine</Text>
          <Text style={styles.columnTitle}>Server</Text>
        </View>
        {differences.length === 0 && (
          <Text style={typography.caption}>
            Both have the same values. Merge keeps the photos of both.
          </Text>
        )}
        {differences.map((difference) => (
          <DifferenceRow
            key={difference.key}
            difference={difference}
            layer={getLayer(item.layerId)}
            choice={choices[difference.key]}
            onChoose={
              canMerge
                ? (side) =>
                    setUserChoices({ ...userChoices, [difference.key]: side })
                : undefined
            }
          />
        ))}
        {canMerge && hasOpenChoice && (
          <Text style={typography.caption}>
            To merge, tap the value to keep in each row.
          </Text>
        )}
        <ButtonRow>
          <Button label="Keep mine" onPress={() => resolveConflict("mine")} />
          <Button
            label="Keep server"
            onPress={() => resolveConflict("server")}
          />
          {canMerge && (
            <Button
              label="Merge"
              variant="primary"
              isDisabled={hasOpenChoice}
              onPress={() => resolveConflict("merge")}
            />
          )}
        </ButtonRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: 16,
    marginBottom: 8,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: sizes.radius,
    overflow: "hidden",
    backgroundColor: colors.surface,
  },
  body: { padding: 12, gap: 8 },
  columns: { flexDirection: "row", gap: 8 },
  columnTitle: { ...typography.strong, flex: 1, textAlign: "center" },
});
