import { Path, Svg } from "react-native-svg";
import {
  getSymbolMarginDp,
  getSymbolPaint,
} from "@fieldpeg/common/map/symbol-paint.js";

const SIZE_DP = 28;
const SAMPLE_PATHS = {
  point: "M0 0",
  line: "M-10 7L-3 -4L3 4L10 -7",
  polygon: "M-10 -9H10V9H-10z",
};

/**
 * Shows the symbols of one style class, as in a legend.
 *
 * @param {{ geometryType: "point" | "line" | "polygon", symbols: object[] }} props
 */
export function SymbolSwatch({ geometryType, symbols }) {
  const layer = { geometryType, style: { classes: [{ symbols }] } };
  // A marker that is larger than the swatch is scaled down to fit.
  const radius = Math.max(SIZE_DP / 2, getSymbolMarginDp(layer));
  const styles = symbols
    .map((symbol) => getSymbolPaint({ symbol, layer, pixelRatio: 1 }))
    .filter(Boolean);
  return (
    <Svg
      width={SIZE_DP}
      height={SIZE_DP}
      viewBox={[-radius, -radius, 2 * radius, 2 * radius].join(" ")}
    >
      {styles.map(({ paint, markerCommands }, index) => (
        <Path
          key={index}
          d={SAMPLE_PATHS[geometryType] + markerCommands}
          {...paint}
        />
      ))}
    </Svg>
  );
}
