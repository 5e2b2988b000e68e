import { ERROR_CODES } from "@fieldpeg/common/api/error-codes.js";
import { useRouter } from "expo-router";
import { StyleSheet, Text, View } from "react-native";
import { useStore } from "zustand";

import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { GitMergeIcon } from "../../components/icons.js";
import { colors, sizes, typography } from "../../components/theme.js";
import { useApp, useServerConfig } from "../../contexts/AppContext.js";
import {
  usePendingCounts,
  useWorkspace,
} from "../../contexts/WorkspaceContext.js";
import { describeError } from "../../lib/describe-error.js";
import { formatCount, formatTimestamp } from "../../lib/formatting.js";

const STATUS_TONES = { ok: "success", partial: "warning", failed: "danger" };

/** The pending counts, and the result of the last run. */
export function SyncSummary({ disjointConflictCount }) {
  const router = useRouter();
  const { runAction, showToast } = useApp().feedbackStore;
  const { replica, syncStore } = useWorkspace();
  const { editCount, noteCount, photoCount } = usePendingCounts();
  const lastRun = useStore(syncStore, (state) => state.lastRun);
  const isRunning = useStore(syncStore, (state) => state.progress !== null);
  const { sessionValid } = useServerConfig();
  const isResultCurrent =
    lastRun &&
    !isRunning &&
    !isOutdated({
      run: lastRun,
      pendingCount: editCount + noteCount,
      sessionValid,
    });

  async function mergeConflicts() {
    await replica.mergeDisjointConflicts();
    showToast("Merged. Sync again to send.");
  }

  return (
    <View style={styles.summary}>
      <View style={styles.counts}>
        <PendingCount label="Edits" count={editCount} />
        <PendingCount label="Notes" count={noteCount} />
        <PendingCount label="Photos" count={photoCount} />
      </View>
      <Text style={typography.caption}>{describeRunTime(lastRun)}</Text>
      {isResultCurrent && (
        <Banner
          tone={STATUS_TONES[lastRun.status]}
          title={`Sync ${lastRun.status}`}
          message={describeRun(lastRun)}
        />
      )}
      {isResultCurrent && lastRun.isUpdateRecommended && (
        <Banner
          tone="info"
          title="The office changed a lot"
          message="Update this map in Projects to get those changes."
        >
          <Button
            label="Go to Projects"
            variant="primary"
            onPress={() => router.dismissTo("/projects")}
          />
        </Banner>
      )}
      {disjointConflictCount > 0 && (
        <Button
          label={`Merge ${formatCount(disjointConflictCount, "conflict")} with no overlap`}
          icon={GitMergeIcon}
          onPress={() => runAction("Could not merge", mergeConflicts)}
        />
      )}
    </View>
  );
}

function isOutdated({ run, pendingCount, sessionValid }) {
  // A green result above newer unsent work would read as if that work were safe.
  if (run.status === "ok") return pendingCount > 0;
  return run.error?.code === ERROR_CODES.unauthorized && sessionValid;
}

function describeRunTime(run) {
  if (!run) return "Not synced yet";
  const label = run.status === "failed" ? "Last sync attempt" : "Last sync";
  return `${label}: ${formatTimestamp(run.finishedAt)}`;
}

function describeRun({ status, error, sentCount, receivedCount }) {
  if (status === "failed")
    return `${describeError(error)} Your work is safe on this device.`;
  const counts = `${sentCount} sent, ${receivedCount} received.`;
  if (status === "ok") return counts;
  return `${counts} ${error ? describeError(error) : "Check any items below, then sync again."}`;
}

function PendingCount({ label, count }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} pending: ${count}`}
      style={styles.count}
    >
      <Text
        maxFontSizeMultiplier={1.4}
        style={[styles.number, count > 0 && styles.pendingNumber]}
      >
        {count}
      </Text>
      <Text maxFontSizeMultiplier={1.6} style={typography.caption}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: 16, paddingTop: 16, gap: 12 },
  counts: { flexDirection: "row", gap: 8 },
  count: {
    flex: 1,
    alignItems: "center",
    paddingVertical: 12,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  number: { ...typography.title, fontSize: 28, color: colors.secondaryText },
  pendingNumber: { color: colors.warning },
});
