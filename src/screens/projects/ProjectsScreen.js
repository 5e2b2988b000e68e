import { useFocusEffect, useRouter } from "expo-router";
import { useCallback } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useStore } from "zustand";

import { Banner } from "../../components/Banner.js";
import { Button } from "../../components/Button.js";
import { EmptyState } from "../../components/EmptyState.js";
import { IconButton } from "../../components/IconButton.js";
import {
  CloudOffIcon,
  MapIcon,
  RefreshCwIcon,
  SettingsIcon,
} from "../../components/icons.js";
import { RowList } from "../../components/RowList.js";
import { Screen } from "../../components/Screen.js";
import { colors, sizes } from "../../components/theme.js";
import { useApp, useServerConfig } from "../../contexts/AppContext.js";
import { useProjectsStore } from "../../contexts/ProjectsContext.js";
import { describeError } from "../../lib/describe-error.js";
import { listProjects } from "../../lib/list-projects.js";
import { ExpiredSessionBanner } from "../sign-in/ExpiredSessionBanner.js";
import { ProjectCard } from "./ProjectCard.js";

/** Projects. Local copies show at once; the server's list joins them when it arrives. */
export function ProjectsScreen() {
  const router = useRouter();
  const { feedbackStore } = useApp();
  const { sessionValid } = useServerConfig();
  const projectsStore = useProjectsStore();
  const state = useStore(projectsStore);
  const { isRefreshing, refreshError, remoteProjects, unsyncedCounts } = state;
  const projects = listProjects(state);

  useFocusEffect(
    useCallback(() => {
      projectsStore.refreshProjects();
      feedbackStore.runAction(
        "Could not read your work",
        projectsStore.countAllUnsyncedItems,
      );
    }, [projectsStore, feedbackStore]),
  );

  const headerButtons = (
    <>
      {isRefreshing ? (
        <ActivityIndicator
          aria-label="Checking for maps"
          color={colors.primary}
          style={styles.spinner}
        />
      ) : (
        <IconButton
          icon={RefreshCwIcon}
          label="Refresh"
          onPress={projectsStore.refreshProjects}
        />
      )}
      <IconButton
        icon={SettingsIcon}
        label="Settings"
        onPress={() => router.navigate("/settings")}
      />
    </>
  );

  const offlineBanner = refreshError && projects.length > 0 && (
    <Banner
      tone="neutral"
      title="Showing the maps on this device"
      message={describeError(refreshError)}
    />
  );

  const emptyState = (remoteProjects || refreshError) && (
    <EmptyState
      icon={refreshError ? CloudOffIcon : MapIcon}
      title={refreshError && "No maps on this device"}
      message={
        refreshError
          ? describeError(refreshError)
          : "No maps assigned yet. Ask your GIS office to publish one."
      }
    >
      <Button
        label="Check again"
        isBusy={isRefreshing}
        onPress={projectsStore.refreshProjects}
      />
    </EmptyState>
  );

  return (
    <Screen title="Projects" headerButtons={headerButtons}>
      <RowList
        data={projects}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          sessionValid ? offlineBanner || null : <ExpiredSessionBanner />
        }
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => (
          <ProjectCard
            project={item}
            unsyncedCount={unsyncedCounts.get(item.id) ?? 0}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: 16, gap: 12 },
  spinner: { width: sizes.touchTarget },
});
