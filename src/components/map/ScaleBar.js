import { StyleSheet, Text, View } from "react-native";
import { Path, Svg } from "react-native-svg";
import { getMetersPerDp } from "../../lib/map/camera.js";
import {
  formatScale,
  formatScaleBarLength,
  getScaleBarMeters,
  getScaleDenominator,
} from "../../lib/map/scale.js";
import { colors, typography } from "../theme.js";

const BAR_HEIGHT_DP = 8;

/**
 * The numeric scale, and a bar of at most a quarter of the screen's width.
 *
 * @param {{ camera: object, screenWidthDp: number, dpPerInch: number }} props
 */
export function ScaleBar({ camera, screenWidthDp, dpPerInch }) {
  const metersPerDp = getMetersPerDp(camera);
  const meters = getScaleBarMeters({
    metersPerDp,
    maxWidthDp: screenWidthDp / 4,
  });
  const widthDp = meters / metersPerDp;
  return (
    <View style={styles.panel}>
      <Text testID="scale-text" style={styles.scale}>
        {formatScale(getScaleDenominator({ camera, dpPerInch }))}
      </Text>
      <View testID="scale-bar" style={styles.bar}>
        <Svg width={Math.ceil(widthDp)} height={BAR_HEIGHT_DP}>
          <Path
            d={`M1 0V${BAR_HEIGHT_DP - 1}H${(widthDp - 1).toFixed(1)}V0`}
            fill="none"
            stroke={colors.text}
            strokeWidth={2}
          />
        </Svg>
        <Text style={styles.length}>{formatScaleBarLength(meters)}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: "flex-start",
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: 8,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
  scale: { ...typography.caption, color: colors.text, fontWeight: "600" },
  bar: { flexDirection: "row", alignItems: "center", gap: 8 },
  length: { ...typography.caption, color: colors.text },
});
