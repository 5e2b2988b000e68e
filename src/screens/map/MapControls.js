import { useRouter } from "expo-router";
import { Pressable, StyleSheet, Text, View } from "react-native";

import { IconButton } from "../../components/IconButton.js";
import {
  ArrowLeftIcon,
  CompassIcon,
  LayersIcon,
  ListIcon,
  NotebookPenIcon,
  PentagonIcon,
  RefreshCwIcon,
  RulerIcon,
  SearchIcon,
} from "../../components/icons.js";
import { MapButton } from "../../components/MapButton.js";
import { colors, shadow, sizes, typography } from "../../components/theme.js";
import { useApp } from "../../contexts/AppContext.js";
import {
  usePendingCounts,
  useViewState,
  useWorkspace,
} from "../../contexts/WorkspaceContext.js";
import { createShape } from "../../lib/editing/shape.js";
import { NavigationBanner } from "../navigate/NavigationBanner.js";
import { ControlsLayout } from "./ControlsLayout.js";
import { ModeBar } from "./ModeBar.js";

/** The map's controls while nothing is being edited. */
export function MapControls({ hasPanel, onBack }) {
  const router = useRouter();
  const { hasCompass, feedbackStore } = useApp();
  const { getLayer, viewStore, shapeStore } = useWorkspace();
  const listLayer = getLayer(useViewState((state) => state.listLayerId));
  const isFollowingCompass = useViewState((state) => state.isFollowingCompass);

  async function startMeasuring() {
    const geometryType = await feedbackStore.askUser({
      title: "Measure",
      choices: [
        { value: "line", label: "Distance", icon: RulerIcon },
        { value: "polygon", label: "Area", icon: PentagonIcon },
      ],
    });
    if (geometryType)
      shapeStore.openShape(createShape({ geometryType, geometry: null }));
  }

  return (
    <ControlsLayout
      hasPanel={hasPanel}
      topBar={<TopBar onBack={onBack} />}
      topLeft={
        <>
          <NavigationBanner />
          <View style={styles.tools}>
            <MapButton
              icon={RulerIcon}
              label="Measure"
              onPress={startMeasuring}
            />
            {listLayer && (
              <MapButton
                icon={ListIcon}
                label={`Back to the ${listLayer.name} list`}
                onPress={() => router.navigate("/features")}
              />
            )}
          </View>
        </>
      }
      topRight={
        <>
          {hasCompass && (
            <MapButton
              icon={CompassIcon}
              label={isFollowingCompass ? "North up" : "Compass"}
              caption={isFollowingCompass && "On"}
              isActive={isFollowingCompass}
              onPress={viewStore.toggleCompass}
            />
          )}
          <MapButton
            icon={LayersIcon}
            label="Layers"
            onPress={() => viewStore.openPanel({ type: "layers" })}
          />
          <MapButton
            icon={NotebookPenIcon}
            label="Notebook"
            onPress={() => router.navigate("/notebook")}
          />
        </>
      }
      bottomBar={<ModeBar />}
    />
  );
}

function TopBar({ onBack }) {
  const router = useRouter();
  const { project, viewStore } = useWorkspace();
  const { editCount, noteCount } = usePendingCounts();
  const pendingCount = editCount + noteCount;
  return (
    <>
      <View style={styles.titleBar}>
        <IconButton
          icon={ArrowLeftIcon}
          label="Back to Projects"
          onPress={onBack}
        />
        <Pressable
          role="button"
          aria-label={`${project.name}: show the whole map`}
          onPress={viewStore.showWholeProject}
          style={({ pressed }) => [styles.title, pressed && styles.pressed]}
        >
          <Text
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={typography.strong}
          >
            {project.name}
          </Text>
        </Pressable>
        <IconButton
          icon={SearchIcon}
          label="Search"
          onPress={() => router.navigate("/search")}
        />
      </View>
      <MapButton
        icon={RefreshCwIcon}
        label={`Sync, ${pendingCount} pending`}
        badgeCount={pendingCount}
        onPress={() => router.navigate("/sync")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  titleBar: {
    ...shadow,
    flex: 1,
    maxWidth: sizes.sidePanelWidth,
    flexDirection: "row",
    padding: 4,
    borderRadius: sizes.radius,
    backgroundColor: colors.surface,
  },
  tools: { flexDirection: "row", gap: 8 },
  title: { flex: 1, justifyContent: "center" },
  pressed: { opacity: 0.7 },
});
