import { Fragment } from "react";
import { Text } from "react-native-svg";
import { getLabelMatrix } from "../../lib/map/scene/create-label-placer.js";

/**
 * Draws placed labels inside an Svg, each over its halo.
 *
 * @param {{ labels: object[] }} props From `createLabelPlacer`.
 */
export function MapLabels({ labels }) {
  return labels.map((label, index) => {
    const { color, sizeDp, isBold, haloColor, haloWidthDp } = label.style;
    const textProps = {
      transform: getLabelMatrix(label),
      textAnchor: "middle",
      fontFamily: "System",
      fontSize: sizeDp,
      fontWeight: isBold ? "bold" : "normal",
    };
    return (
      <Fragment key={index}>
        {Boolean(haloColor) && haloWidthDp > 0 && (
          <Text
            {...textProps}
            fill="none"
            stroke={haloColor}
            strokeWidth={2 * haloWidthDp}
            strokeLinejoin="round"
          >
            {label.text}
          </Text>
        )}
        <Text {...textProps} fill={color} testID="map-label">
          {label.text}
        </Text>
      </Fragment>
    );
  });
}
