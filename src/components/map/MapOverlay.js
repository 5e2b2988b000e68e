import { memo } from "react";
import { Path } from "react-native-svg";
import { buildOverlay } from "../../lib/map/scene/build-overlay.js";
import { colors, typography } from "../theme.js";
import { FrameSvg } from "./FrameSvg.js";
import { MapLabels } from "./MapLabels.js";

const CASING_WIDTH_DP = 1.5;
const FILL_OPACITY = 0.2;
const DASH_DP = [6, 9];
const ROUND_STROKE = { strokeLinecap: "round", strokeLinejoin: "round" };
const LABEL_STYLE = {
  color: colors.text,
  sizeDp: typography.caption.fontSize,
  isBold: true,
  haloColor: colors.casing,
  haloWidthDp: 2,
};

function Overlay({ shapes, frame, liveCamera }) {
  const overlay = buildOverlay({ shapes, frame, labelStyle: LABEL_STYLE });
  if (!overlay) return null;
  const { items, labels, rectangle, resolution } = overlay;
  return (
    <FrameSvg
      liveCamera={liveCamera}
      frame={frame}
      rectangle={rectangle}
      resolution={resolution}
    >
      {items.map(({ id, pathData, widthDp }) => (
        <Path
          key={id}
          d={pathData}
          fill="none"
          stroke={colors.casing}
          strokeWidth={widthDp + 2 * CASING_WIDTH_DP}
          {...ROUND_STROKE}
        />
      ))}
      {items.map(({ id, pathData, color, widthDp, isDashed, isFilled }) => (
        <Path
          key={id}
          testID={`shape-${id}`}
          d={pathData}
          fill={isFilled ? color : "none"}
          fillOpacity={FILL_OPACITY}
          stroke={color}
          strokeWidth={widthDp}
          strokeDasharray={isDashed ? DASH_DP : undefined}
          {...ROUND_STROKE}
        />
      ))}
      <MapLabels labels={labels} />
    </FrameSvg>
  );
}

/** Draws notes, a selection or a route with a white casing, in an Svg no larger than they are. */
export const MapOverlay = memo(Overlay);
