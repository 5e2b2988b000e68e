import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import { Path, Svg } from "react-native-svg";
import { colors } from "../theme.js";

const AnimatedPath = Animated.createAnimatedComponent(Path);

/**
 * Shows the line under the finger while it is drawn.
 *
 * @param {object} props
 * @param {object} props.stroke A shared value of screen offsets.
 * @param {import("../../lib/map/camera.js").Viewport} props.viewport
 * @param {string} [props.color]
 */
export function FreehandStroke({ stroke, viewport, color = colors.note }) {
  const { width, height } = viewport;
  const animatedProps = useAnimatedProps(() => ({
    d: stroke.get().length > 0 ? `M${stroke.get().join("L")}` : "M0,0",
  }));
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg
        width={width}
        height={height}
        viewBox={[-width / 2, -height / 2, width, height].join(" ")}
      >
        <AnimatedPath
          animatedProps={animatedProps}
          fill="none"
          stroke={color}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
