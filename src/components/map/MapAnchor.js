import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { getAnchorTransform } from "../../lib/map/world-camera.js";

/**
 * Pins its children's origin to a world point, and follows the camera on the UI thread. The
 * transform reuses whatever the children have drawn.
 *
 * @param {object} props
 * @param {object} props.liveCamera The shared value from `useLiveCamera`.
 * @param {number[]} props.point
 * @param {number | null} [props.zoom] The zoom at which the children were laid out. Without one
 *   they keep their size.
 */
export function MapAnchor({
  liveCamera,
  point,
  zoom = null,
  testID,
  children,
}) {
  const [x, y] = point;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: getAnchorTransform(liveCamera.get(), [x, y], zoom),
  }));
  return (
    <Animated.View testID={testID} style={[styles.anchor, animatedStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    left: "50%",
    top: "50%",
    width: 0,
    height: 0,
  },
});
