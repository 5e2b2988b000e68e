import { useRouter } from "expo-router";
import { useMemo } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useStore } from "zustand";

import { Button } from "../../components/Button.js";
import { RefreshCwIcon, ShareIcon } from "../../components/icons.js";
import { ProgressBar } from "../../components/ProgressBar.js";
import { RowList } from "../../components/RowList.js";
import { Screen } from "../../components/Screen.js";
import { typography } from "../../components/theme.js";
import { useApp, useServerConfig } from "../../contexts/AppContext.js";
import { useRecords, useWorkspace } from "../../contexts/WorkspaceContext.js";
import { listSyncRows } from "../../lib/list-sync-rows.js";
import { useGoBack } from "../hooks/use-go-back.js";
import { ConflictCard } from "./ConflictCard.js";
import { PendingRow } from "./PendingRow.js";
import { SyncSummary } from "./SyncSummary.js";

const PHASE_LABELS = {
  media: "Sending photos",
  push: "Sending your changes",
  pull: "Receiving changes",
  download: "Receiving photos",
};

/** Sync. */
export function SyncScreen() {
  const { runAction } = useApp().feedbackStore;
  const { project, manifest, exportUnsyncedWork } = useWorkspace();
  const records = useRecords();
  const goBack = useGoBack();
  const { rows, disjointConflictCount } = useMemo(
    () => listSyncRows({ replica: records.replica, manifest }),
    [records, manifest],
  );
  const canExport =
    rows.length > 0 || records.replica.listDiscardedRecords().length > 0;

  const exportFooter = (
    <View style={styles.footer}>
      <Button
        label="Export unsynced work"
        icon={ShareIcon}
        onPress={() => runAction("Could not export", exportUnsyncedWork)}
      />
      <Text style={typography.caption}>
        {rows.length > 0
          ? "If you cannot sync, send this file to your GIS office."
          : "Nothing is waiting to be sent. This file holds only values that you discarded or replaced."}
      </Text>
    </View>
  );

  return (
    <Screen
      title="Sync"
      subtitle={project.name}
      onBack={goBack}
      actions={<SyncButton />}
    >
      <RowList
        data={rows}
        initialNumToRender={6}
        ListHeaderComponent={
          <SyncSummary disjointConflictCount={disjointConflictCount} />
        }
        ListFooterComponent={canExport ? exportFooter : null}
        renderItem={renderRow}
      />
    </Screen>
  );
}

function renderRow({ item: { heading, item, conflict } }) {
  if (heading) {
    return (
      <Text role="heading" aria-level={2} style={styles.heading}>
        {heading}
      </Text>
    );
  }
  return conflict ? (
    <ConflictCard item={item} conflict={conflict} />
  ) : (
    <PendingRow item={item} />
  );
}

function SyncButton() {
  const router = useRouter();
  const { syncStore } = useWorkspace();
  const { sessionValid } = useServerConfig();
  const progress = useStore(syncStore, (state) => state.progress);

  if (progress) {
    const { phase, completedCount, totalCount } = progress;
    const countText =
      totalCount > 0 ? `: ${completedCount} of ${totalCount}` : "";
    return (
      <>
        <ProgressBar
          fraction={completedCount / Math.max(totalCount, 1)}
          label={PHASE_LABELS[phase] + countText}
        />
        <Button label="Stop" onPress={syncStore.cancelSync} />
      </>
    );
  }
  if (!sessionValid)
    return (
      <Button
        label="Sign in again"
        variant="primary"
        onPress={() => router.navigate("/sign-in-again")}
      />
    );
  return (
    <Button
      label="Sync"
      icon={RefreshCwIcon}
      variant="primary"
      onPress={syncStore.startSync}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    ...typography.strong,
    paddingHorizontal: 16,
    paddingTop: 16,
    paddingBottom: 8,
  },
  footer: { padding: 16, gap: 8 },
});
