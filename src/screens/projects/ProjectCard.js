import { StyleSheet, Text, View } from "react-native";

import { Badge } from "../../components/Badge.js";
import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { ButtonRow } from "../../components/ButtonRow.js";
import { IconButton } from "../../components/IconButton.js";
import {
  CloudIcon,
  CloudUploadIcon,
  DownloadIcon,
  EllipsisVerticalIcon,
  MapIcon,
} from "../../components/icons.js";
import { ProgressBar } from "../../components/ProgressBar.js";
import { colors, sizes, typography } from "../../components/theme.js";
import { describeError } from "../../lib/describe-error.js";
import { formatBytes, joinCaption } from "../../lib/formatting.js";
import { useProjectActions } from "./use-project-actions.js";

const STATE_BADGES = {
  remote: { label: "Not downloaded", tone: "neutral", icon: CloudIcon },
  downloading: { label: "Downloading", tone: "info", icon: DownloadIcon },
  ready: { label: "Ready offline", tone: "success" },
  updateAvailable: {
    label: "Update available",
    tone: "info",
    icon: DownloadIcon,
  },
  error: { label: "Needs attention", tone: "danger" },
};

/** One element of `listProjects`, with its actions. */
export function ProjectCard({ project, unsyncedCount }) {
  const {
    name,
    version,
    bytes,
    state,
    download,
    localPath,
    isDamaged,
    remote,
  } = project;
  const { hasMenu, openProject, downloadProject, cancelDownload, showMenu } =
    useProjectActions(project);
  const canOpen = localPath !== null && !isDamaged;
  const canDownload = remote !== null && state !== "ready";
  const firstDownloadLabel = state === "error" ? "Download again" : "Download";

  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        <View style={styles.texts}>
          <Text role="heading" aria-level={2} style={typography.title}>
            {name}
          </Text>
          <Text style={typography.caption}>
            {joinCaption(`Version ${version}`, formatBytes(bytes))}
          </Text>
        </View>
        {hasMenu && (
          <IconButton
            icon={EllipsisVerticalIcon}
            label={`More for ${name}`}
            onPress={showMenu}
          />
        )}
      </View>
      <View style={styles.badges}>
        <Badge {...STATE_BADGES[state]} />
        {unsyncedCount > 0 && (
          <Badge
            tone="warning"
            icon={CloudUploadIcon}
            label={`${unsyncedCount} unsynced`}
          />
        )}
      </View>
      {state === "error" && (
        <Banner
          tone="danger"
          message={describeError(download?.error ?? { code: "damaged" })}
        />
      )}
      {state === "downloading" ? (
        <>
          <ProgressBar
            fraction={download.completedBytes / download.project.bytes}
            label={`${formatBytes(download.completedBytes)} of ${formatBytes(download.project.bytes)}`}
          />
          <Button label="Cancel" onPress={cancelDownload} />
        </>
      ) : (
        <ButtonRow>
          {canDownload && (
            <Button
              label={canOpen ? "Update" : firstDownloadLabel}
              icon={DownloadIcon}
              variant={canOpen ? "secondary" : "primary"}
              onPress={downloadProject}
            />
          )}
          {canOpen && (
            <Button
              label="Open"
              icon={MapIcon}
              variant="primary"
              onPress={openProject}
            />
          )}
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: 16,
    gap: 12,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  heading: { flexDirection: "row", marginRight: -8 },
  texts: { flex: 1, gap: 4 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
