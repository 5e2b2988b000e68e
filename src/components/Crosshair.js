import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { colors } from "./theme.js";

const CROSSHAIR_PATH = "M24 3V18M24 30V45M3 24H18M30 24H45M24 24h0.01";

/** Marks the center of its parent. */
export function Crosshair() {
  return (
    <View style={styles.container}>
      <Svg width={48} height={48}>
        <Path
          d={CROSSHAIR_PATH}
          stroke={colors.casing}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Path
          d={CROSSHAIR_PATH}
          stroke={colors.text}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
});
