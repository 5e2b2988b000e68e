import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { getFramePoint } from "../../lib/map/scene/create-frame.js";
import { colors } from "../theme.js";
import { getDiscStyle } from "./disc-style.js";
import { MapAnchor } from "./MapAnchor.js";

const LINE_LENGTH_DP = 256;
const LINE_WIDTH_DP = 3;

/** A line from the dragged handle to one neighbor: a view that a transform stretches. */
function DragLine({ drag, neighborIndex, color }) {
  const animatedStyle = useAnimatedStyle(() => {
    const start = drag.get()?.offset;
    const end = drag.get()?.neighborOffsets[neighborIndex];
    if (!end) return { opacity: 0 };
    const deltaX = end[0] - start[0];
    const deltaY = end[1] - start[1];
    return {
      opacity: 1,
      transform: [
        { translateX: start[0] + deltaX / 2 },
        { translateY: start[1] + deltaY / 2 },
        { rotate: `${Math.atan2(deltaY, deltaX)}rad` },
        { scaleX: Math.hypot(deltaX, deltaY) / LINE_LENGTH_DP },
      ],
    };
  });
  return (
    <Animated.View
      style={[
        styles.line,
        styles.centered,
        { backgroundColor: color },
        animatedStyle,
      ]}
    />
  );
}

function DraggedHandle({ drag, color }) {
  const animatedStyle = useAnimatedStyle(() => {
    const offset = drag.get()?.offset;
    if (!offset) return { opacity: 0 };
    return {
      opacity: 1,
      transform: [{ translateX: offset[0] }, { translateY: offset[1] }],
    };
  });
  return (
    <Animated.View
      style={[
        styles.selected,
        styles.centered,
        { backgroundColor: color },
        animatedStyle,
      ]}
    />
  );
}

function getHandleStyle({ kind, isSelected }, color) {
  if (kind === "midpoint") return [styles.midpoint, { borderColor: color }];
  return [
    isSelected ? styles.selected : styles.vertex,
    { backgroundColor: color },
  ];
}

function Handles({
  handles,
  color = colors.selection,
  frame,
  liveCamera,
  drag,
}) {
  return (
    <>
      <MapAnchor
        key={frame.key}
        liveCamera={liveCamera}
        point={frame.bounds}
        zoom={frame.zoom}
      >
        {handles.map((handle) => {
          const [left, top] = getFramePoint(frame, handle.point);
          return (
            <View
              key={handle.id}
              testID={`handle-${handle.id}`}
              style={[getHandleStyle(handle, color), { left, top }]}
            />
          );
        })}
      </MapAnchor>
      <DragLine drag={drag} neighborIndex={0} color={color} />
      <DragLine drag={drag} neighborIndex={1} color={color} />
      <DraggedHandle drag={drag} color={color} />
    </>
  );
}

/** Draws the handles from `selectHandles`, and follows the shared value `drag` on the UI thread. */
export const EditHandles = memo(Handles);

const styles = StyleSheet.create({
  vertex: { ...getDiscStyle(10), borderWidth: 3, borderColor: colors.casing },
  selected: {
    ...getDiscStyle(14),
    borderWidth: 4,
    borderColor: colors.casing,
    boxShadow: `0 0 0 2px ${colors.text}`,
  },
  midpoint: {
    ...getDiscStyle(7),
    borderWidth: 2,
    backgroundColor: colors.casing,
  },
  centered: { left: "50%", top: "50%" },
  line: {
    position: "absolute",
    width: LINE_LENGTH_DP,
    height: LINE_WIDTH_DP,
    marginLeft: -LINE_LENGTH_DP / 2,
    marginTop: -LINE_WIDTH_DP / 2,
  },
});
