import { StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MinusIcon, PlusIcon } from "../../components/icons.js";
import { ScaleBar } from "../../components/map/ScaleBar.js";
import { MapButton } from "../../components/MapButton.js";
import { colors, shadow, sizes, typography } from "../../components/theme.js";
import { useSidePanelWidth } from "../../components/use-side-panel-width.js";
import { useApp } from "../../contexts/AppContext.js";
import { useViewState, useWorkspace } from "../../contexts/WorkspaceContext.js";
import { GpsButton } from "./GpsButton.js";
import { SensorHints } from "./SensorHints.js";

/** Below this height, two columns of three buttons no longer fit between the bars. */
const MIN_COLUMN_HEIGHT_DP = 540;

/**
 * Arranges controls over the map. The zoom and GPS buttons, the scale and the
 * attribution are the same while browsing and while editing.
 */
export function ControlsLayout({
  topBar,
  topLeft,
  topRight,
  bottomBar,
  hasPanel = false,
}) {
  const { viewStore } = useWorkspace();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sidePanelWidth = useSidePanelWidth();
  const right = hasPanel && sidePanelWidth > 0 ? sidePanelWidth : insets.right;
  const isShort = height - insets.top - insets.bottom < MIN_COLUMN_HEIGHT_DP;
  // Beside a panel on a phone, the controls would hide the feature that it describes.
  const isCovered =
    hasPanel && (width < sizes.sidePanelMinWindowWidth || isShort);
  const groupStyle = [styles.group, isShort && styles.row];

  return (
    <View
      style={[styles.overlay, { top: insets.top, left: insets.left, right }]}
    >
      <View style={styles.topBar}>{topBar}</View>
      {!isCovered && (
        <>
          <View style={styles.middle}>
            <View style={styles.leftColumn}>
              <View style={[styles.leftGroup, isShort && styles.row]}>
                {topLeft}
              </View>
              <View style={styles.indicators}>
                <SensorHints />
                <MapScale screenWidthDp={width} />
              </View>
            </View>
            <View style={styles.rightColumn}>
              <View style={groupStyle}>{topRight}</View>
              <View style={groupStyle}>
                <MapButton
                  icon={PlusIcon}
                  label="Zoom in"
                  onPress={() => viewStore.changeZoom(1)}
                />
                <MapButton
                  icon={MinusIcon}
                  label="Zoom out"
                  onPress={() => viewStore.changeZoom(-1)}
                />
                <GpsButton />
              </View>
            </View>
          </View>
          <View
            style={[styles.bottomBar, { paddingBottom: insets.bottom + 4 }]}
          >
            {bottomBar}
          </View>
        </>
      )}
    </View>
  );
}

function MapScale({ screenWidthDp }) {
  const { dpPerInch } = useApp().services.system;
  const { getLayer } = useWorkspace();
  const camera = useViewState((state) => state.camera);
  const layerIds = useViewState((state) => state.visibleLayerIds);
  const attributions = new Set(
    layerIds.map((layerId) => getLayer(layerId).attribution).filter(Boolean),
  );
  return (
    <View style={styles.scale}>
      <ScaleBar
        camera={camera}
        screenWidthDp={screenWidthDp}
        dpPerInch={dpPerInch}
      />
      {attributions.size > 0 && (
        <Text
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
          style={styles.attribution}
        >
          {[...attributions].join(" · ")}
        </Text>
      )}
    </View>
  );
}

const PASSES_TOUCHES = { pointerEvents: "box-none" };

const styles = StyleSheet.create({
  overlay: { ...PASSES_TOUCHES, position: "absolute", bottom: 0 },
  topBar: {
    ...PASSES_TOUCHES,
    flexDirection: "row",
    justifyContent: "space-between",
    gap: 8,
    paddingHorizontal: 8,
    paddingTop: 8,
  },
  middle: {
    ...PASSES_TOUCHES,
    flex: 1,
    flexDirection: "row",
    gap: 8,
    padding: 8,
  },
  leftColumn: { ...PASSES_TOUCHES, flex: 1, justifyContent: "space-between" },
  rightColumn: {
    ...PASSES_TOUCHES,
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: 8,
  },
  leftGroup: { ...PASSES_TOUCHES, alignItems: "flex-start", gap: 8 },
  group: { ...PASSES_TOUCHES, gap: 8 },
  row: { flexDirection: "row" },
  indicators: { pointerEvents: "none", alignItems: "flex-start", gap: 8 },
  scale: { alignItems: "flex-start", maxWidth: "100%", gap: 4 },
  attribution: {
    ...typography.caption,
    fontSize: 12,
    paddingHorizontal: 4,
    backgroundColor: colors.surface,
  },
  bottomBar: {
    ...shadow,
    width: "100%",
    maxWidth: sizes.contentMaxWidth,
    alignSelf: "center",
    padding: 4,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: colors.surface,
  },
});
