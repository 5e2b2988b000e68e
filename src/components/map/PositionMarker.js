import { StyleSheet, View } from "react-native";
import {
  getMetersPerWorldUnit,
  projectPosition,
  TILE_SIZE_DP,
} from "@fieldpeg/common/map/mercator.js";
import { colors } from "../theme.js";
import { getDiscStyle } from "./disc-style.js";
import { MapAnchor } from "./MapAnchor.js";

// The accuracy circle is laid out at one size and scaled, so it never needs a large view.
const CIRCLE_RADIUS_DP = 128;

function getCircleZoom({ position, accuracyMeters }) {
  const worldRadius = accuracyMeters / getMetersPerWorldUnit(position[1]);
  return Math.log2(CIRCLE_RADIUS_DP / TILE_SIZE_DP / worldRadius);
}

/**
 * Draws the GPS position and its accuracy circle.
 *
 * @param {object} props
 * @param {{ position: number[], accuracyMeters: number | null, color: string, isStale: boolean }} props.marker
 * @param {object} props.liveCamera
 */
export function PositionMarker({ marker, liveCamera }) {
  const point = projectPosition(marker.position);
  const backgroundColor = marker.isStale ? colors.outline : marker.color;
  return (
    <>
      {marker.accuracyMeters > 0 && (
        <MapAnchor
          liveCamera={liveCamera}
          point={point}
          zoom={getCircleZoom(marker)}
        >
          <View
            testID="map-accuracy-circle"
            style={[styles.circle, { backgroundColor }]}
          />
        </MapAnchor>
      )}
      <MapAnchor liveCamera={liveCamera} point={point}>
        <View testID="map-marker" style={[styles.dot, { backgroundColor }]} />
      </MapAnchor>
    </>
  );
}

const styles = StyleSheet.create({
  circle: { ...getDiscStyle(CIRCLE_RADIUS_DP), opacity: 0.18 },
  dot: { ...getDiscStyle(11), borderWidth: 3, borderColor: colors.casing },
});
