import { StyleSheet, Text, View } from "react-native";
import { useStore } from "zustand";

import { Group } from "../components/Group.js";
import {
  InfoIcon,
  LogOutIcon,
  RulerIcon,
  ServerIcon,
  UserIcon,
} from "../components/icons.js";
import { ListRow } from "../components/ListRow.js";
import { Screen } from "../components/Screen.js";
import { ScrollContent } from "../components/ScrollContent.js";
import { SegmentedControl } from "../components/SegmentedControl.js";
import { colors, typography } from "../components/theme.js";
import { useApp, useServerConfig } from "../contexts/AppContext.js";
import { useProjectsStore } from "../contexts/ProjectsContext.js";
import { formatCount } from "../lib/formatting.js";
import { useGoBack } from "./hooks/use-go-back.js";
import { ExpiredSessionBanner } from "./sign-in/ExpiredSessionBanner.js";

const PHOTO_QUALITY_OPTIONS = [
  { value: "low", label: "Low" },
  { value: "medium", label: "Medium" },
  { value: "high", label: "High" },
];

/** Settings. */
export function SettingsScreen() {
  const { services, sessionStore, settingsStore, feedbackStore } = useApp();
  const projectsStore = useProjectsStore();
  const { mode, baseUrl, username, sessionValid } = useServerConfig();
  const photoQuality = useStore(settingsStore, (state) => state.photoQuality);
  const goBack = useGoBack();

  async function confirmSignOut() {
    const unsyncedCount = await projectsStore.countAllUnsyncedItems();
    const isConfirmed = await feedbackStore.confirmAction({
      title:
        unsyncedCount > 0
          ? `You have ${formatCount(unsyncedCount, "unsynced change")}`
          : "Sign out?",
      message:
        unsyncedCount > 0
          ? `Your work stays on this device, but the office will not get it until you sign in as ${username} and sync.`
          : "You will need a connection to sign in again.",
      confirmLabel: "Sign out",
    });
    if (isConfirmed) await sessionStore.signOut();
  }

  return (
    <Screen title="Settings" onBack={goBack}>
      <ScrollContent>
        {!sessionValid && <ExpiredSessionBanner />}
        <Group title="Server">
          <ListRow
            icon={ServerIcon}
            title={mode === "cloud" ? "Hosted cloud" : "Self-hosted"}
            caption={baseUrl}
          />
        </Group>
        <Group title="Account">
          <ListRow icon={UserIcon} title={username} />
          <ListRow
            icon={LogOutIcon}
            title="Sign out"
            caption="Also to change the server"
            color={colors.danger}
            onPress={() =>
              feedbackStore.runAction("Could not sign out", confirmSignOut)
            }
          />
        </Group>
        <Group title="Photo quality">
          <View style={styles.padded}>
            <SegmentedControl
              label="Photo quality"
              options={PHOTO_QUALITY_OPTIONS}
              value={photoQuality}
              onChange={(value) =>
                feedbackStore.runAction("Could not save the setting", () =>
                  settingsStore.setPhotoQuality(value),
                )
              }
            />
            <Text style={typography.caption}>
              Lower quality syncs faster on a weak signal.
            </Text>
          </View>
        </Group>
        <Group title="App">
          <ListRow icon={RulerIcon} title="Units" caption="Metric" />
          <ListRow
            icon={InfoIcon}
            title="Version"
            caption={services.appVersion}
          />
        </Group>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ padded: { padding: 12, gap: 8 } });
