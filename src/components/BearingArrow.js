import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { formatBearing } from "../lib/formatting.js";
import { colors } from "./theme.js";

// One element instance, so that turning the parent never redraws the Svg.
const arrow = (
  <Svg width="100%" height="100%" viewBox="0 0 100 100">
    <Circle cx={50} cy={50} r={50} fill={colors.primary} />
    <Path
      d="M50 12 75 78 50 64 25 78Z"
      fill={colors.selection}
      stroke={colors.casing}
      strokeWidth={3}
      strokeLinejoin="round"
    />
  </Svg>
);

/** An arrow turned `rotationDegrees` clockwise from the top of the screen. */
export function BearingArrow({ rotationDegrees, sizeDp }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Arrow, ${formatBearing(rotationDegrees)} clockwise from ahead`}
      style={{
        width: sizeDp,
        height: sizeDp,
        transform: [{ rotate: `${rotationDegrees}deg` }],
      }}
    >
      {arrow}
    </View>
  );
}
