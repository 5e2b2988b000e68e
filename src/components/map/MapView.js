import { useMemo, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { createFrame } from "../../lib/map/scene/create-frame.js";
import { selectHandles } from "../../lib/map/scene/select-handles.js";
import { colors } from "../theme.js";
import { createGestureReporters } from "./create-gesture-reporters.js";
import { createMapGesture } from "./create-map-gesture.js";
import { EditHandles } from "./EditHandles.js";
import { FreehandStroke } from "./FreehandStroke.js";
import { MapLayers } from "./MapLayers.js";
import { MapOverlay } from "./MapOverlay.js";
import { PositionMarker } from "./PositionMarker.js";
import { useLiveCamera } from "./use-live-camera.js";

/** Returns the same frame until one of its numbers changes, since a new one redraws the map. */
function useFrame({ camera, viewport, pixelRatio, isRotating }) {
  const [longitude, latitude] = camera.center;
  const { zoom, bearing } = camera;
  const { width, height } = viewport;
  return useMemo(
    () =>
      createFrame({
        camera: { center: [longitude, latitude], zoom, bearing },
        viewport: { width, height },
        pixelRatio,
        isRotating,
      }),
    [longitude, latitude, zoom, bearing, width, height, pixelRatio, isRotating],
  );
}

/**
 * The map. Gestures and the compass move it on the UI thread, and nothing renders until they end.
 *
 * @param {object} props
 * @param {object} props.source From `createMapSource`.
 * @param {string[]} props.layerIds The visible layers.
 * @param {import("../../lib/map/camera.js").Camera} props.camera
 * @param {object | null} [props.headingDegrees] A shared value that rotates the map.
 * @param {(camera: object, details?: { isRotation: boolean }) => void} props.onCameraChange Called
 *   when a gesture ends, and with `isRotation` when the heading settles.
 * @param {(viewport: { width: number, height: number }) => void} [props.onViewportChange]
 * @param {(event: { position: number[] }) => void} [props.onPress]
 * @param {(event: { position: number[] }) => void} [props.onLongPress]
 * @param {{ id: string, shapes: object[] }[]} [props.overlays] Each is redrawn only when its
 *   `shapes` array or the camera changes. See `buildOverlay`.
 * @param {object | null} [props.marker] See `PositionMarker`.
 * @param {{ id: string, position: number[], kind: "vertex" | "midpoint", isSelected: boolean,
 *   neighbors: number[][] }[] | null} [props.handles] Present, even if empty, while editing.
 * @param {string} [props.handleColor]
 * @param {(event: { id: string }) => void} [props.onHandlePress]
 * @param {(event: { id: string, position: number[] }) => void} [props.onHandleDragEnd]
 * @param {boolean} [props.isFreehand] One finger draws in place of panning.
 * @param {(event: { positions: number[][] }) => void} [props.onFreehandEnd]
 */
export function MapView({
  source,
  layerIds,
  camera,
  headingDegrees = null,
  overlays = [],
  marker = null,
  handles = null,
  handleColor,
  isFreehand = false,
  onCameraChange,
  onViewportChange,
  ...callbacks
}) {
  const { width, height, scale: pixelRatio } = useWindowDimensions();
  const [viewport, setViewport] = useState({ width, height });
  const frame = useFrame({
    camera,
    viewport,
    pixelRatio,
    isRotating: headingDegrees !== null,
  });
  const visibleHandles = useMemo(
    () => selectHandles({ handles: handles ?? [], frame }),
    [handles, frame],
  );

  const { liveCamera, activeGestureCount, applyCamera, commitCamera } =
    useLiveCamera({
      camera,
      headingDegrees,
      onCameraChange,
    });
  const touchStart = useSharedValue([0, 0]);
  const drag = useSharedValue(null);
  const stroke = useSharedValue([]);
  const gesture = createMapGesture({
    sharedValues: { liveCamera, activeGestureCount, touchStart, drag, stroke },
    reporters: createGestureReporters({
      ...callbacks,
      applyCamera,
      commitCamera,
    }),
    viewport,
    handles: visibleHandles,
    isEditing: handles !== null || isFreehand,
    isFreehand,
  });

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen under another one in the stack can be laid out with no size.
    if (layout.width === 0 || layout.height === 0) return;
    const size = { width: layout.width, height: layout.height };
    setViewport(size);
    onViewportChange?.(size);
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="map"
        accessible
        role="img"
        aria-label="Map"
        collapsable={false}
        onLayout={handleLayout}
        style={styles.map}
      >
        <View style={styles.content}>
          <MapLayers
            source={source}
            layerIds={layerIds}
            frame={frame}
            liveCamera={liveCamera}
          />
          {overlays.map(({ id, shapes }) => (
            <MapOverlay
              key={id}
              shapes={shapes}
              frame={frame}
              liveCamera={liveCamera}
            />
          ))}
          {marker && <PositionMarker marker={marker} liveCamera={liveCamera} />}
          {handles && (
            <EditHandles
              handles={visibleHandles}
              color={handleColor}
              frame={frame}
              liveCamera={liveCamera}
              drag={drag}
            />
          )}
          {isFreehand && (
            <FreehandStroke
              stroke={stroke}
              viewport={viewport}
              color={handleColor}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden", backgroundColor: colors.surface },
  // Native hit-testing of paths is slow, so taps query the package's index.
  content: { flex: 1, pointerEvents: "none" },
});
