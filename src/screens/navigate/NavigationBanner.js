import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";

import { IconButton } from "../../components/IconButton.js";
import { NavigationIcon, XIcon } from "../../components/icons.js";
import { ListRow } from "../../components/ListRow.js";
import { shadow, sizes } from "../../components/theme.js";
import { useWorkspace } from "../../contexts/WorkspaceContext.js";
import {
  formatBearing,
  formatDistance,
  joinCaption,
} from "../../lib/formatting.js";
import { useGuidance } from "./use-guidance.js";

/** The map's reminder of the navigation target. */
export function NavigationBanner() {
  const router = useRouter();
  const { viewStore } = useWorkspace();
  const { navTarget, guidance } = useGuidance();
  if (!navTarget) return null;

  const caption = guidance
    ? joinCaption(
        formatDistance(guidance.distanceMeters),
        guidance.hasArrived
          ? "Arrived"
          : formatBearing(guidance.bearingDegrees),
      )
    : "Waiting for GPS";
  return (
    <View style={styles.banner}>
      <ListRow
        icon={NavigationIcon}
        title={navTarget.label}
        titleLineCount={1}
        caption={caption}
        trailing={
          <IconButton
            icon={XIcon}
            label="Stop navigating"
            onPress={() => viewStore.setNavTarget(null)}
          />
        }
        onPress={() => router.navigate("/navigate")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...shadow,
    width: "100%",
    flexShrink: 1,
    maxWidth: sizes.sidePanelWidth,
    borderRadius: sizes.radius,
    overflow: "hidden",
  },
});
