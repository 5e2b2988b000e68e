import { getGeometryBbox } from "@fieldpeg/common/map/geometry-bbox.js";
import { getGeometryParts } from "@fieldpeg/common/map/geometry-parts.js";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { fitCamera, getScreenPoint, MAX_ZOOM } from "../lib/map/camera.js";
import { colors } from "./theme.js";

const VIEWPORT = { width: 100, height: 100 };

/** Draws `geometry` over a faint `otherGeometry` (or null), at a scale that fits both. */
export function GeometryPreview({ geometry, otherGeometry }) {
  const bbox = getGeometryBbox({
    type: "GeometryCollection",
    geometries: [geometry, otherGeometry ?? geometry],
  });
  const camera = fitCamera({
    bbox,
    viewport: VIEWPORT,
    paddingDp: 10,
    maxZoom: MAX_ZOOM,
  });
  return (
    <View style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        {otherGeometry && (
          <Outline
            geometry={otherGeometry}
            camera={camera}
            color={colors.outline}
            width={1}
          />
        )}
        <Outline
          geometry={geometry}
          camera={camera}
          color={colors.selection}
          width={3}
        />
      </Svg>
    </View>
  );
}

function Outline({ geometry, camera, color, width }) {
  const formatPoint = (position) =>
    getScreenPoint({ camera, viewport: VIEWPORT, position })
      .map((value) => value.toFixed(1))
      .join(" ");
  // The short closing segment gives a point's round cap something to draw.
  const pathData = getGeometryParts(geometry)
    .flat()
    .map((path) => `M${path.map(formatPoint).join("L")}h0.01`)
    .join("");
  const strokeWidth = geometry.type.endsWith("Point") ? 8 + width : width;
  return (
    <Path
      d={pathData}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, height: VIEWPORT.height },
});
