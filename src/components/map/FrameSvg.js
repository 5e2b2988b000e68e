import { StyleSheet, View } from "react-native";
import { Svg } from "react-native-svg";
import { MapAnchor } from "./MapAnchor.js";

/**
 * An Svg over part of a frame. Its children use dp from the frame's top left corner.
 *
 * @param {object} props
 * @param {object} props.liveCamera
 * @param {import("../../lib/map/scene/create-frame.js").Frame} props.frame
 * @param {{ left?: number, top?: number, width: number, height: number }} [props.rectangle]
 *   Defaults to the whole frame.
 * @param {number} props.resolution Below 1, the Svg is drawn smaller and scaled up.
 */
export function FrameSvg({
  liveCamera,
  frame,
  rectangle = frame,
  resolution,
  children,
}) {
  const { left = 0, top = 0 } = rectangle;
  // react-native-svg truncates a size to whole dp.
  const width = Math.max(1, Math.floor(rectangle.width * resolution));
  const height = Math.max(1, Math.floor(rectangle.height * resolution));
  const point = [
    frame.bounds[0] + left / frame.worldSizeDp,
    frame.bounds[1] + top / frame.worldSizeDp,
  ];
  const zoom = frame.zoom + Math.log2(resolution);
  return (
    // An animated style follows its props a frame late. A new key mounts the drawing and its
    // transform together.
    <MapAnchor
      key={[...point, zoom].join()}
      liveCamera={liveCamera}
      point={point}
      zoom={zoom}
    >
      <View style={[styles.canvas, { width, height }]}>
        <Svg
          width={width}
          height={height}
          viewBox={[left, top, width / resolution, height / resolution].join(
            " ",
          )}
        >
          {children}
        </Svg>
      </View>
    </MapAnchor>
  );
}

const styles = StyleSheet.create({
  canvas: { position: "absolute", left: 0, top: 0 },
});
