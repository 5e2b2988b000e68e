import { memo, useSyncExternalStore } from "react";
import { Image, StyleSheet } from "react-native";
import { G, Path } from "react-native-svg";
import { shallow } from "zustand/shallow";
import { TILE_SIZE_DP } from "@fieldpeg/common/map/mercator.js";
import { buildScene } from "../../lib/map/scene/build-scene.js";
import { FrameSvg } from "./FrameSvg.js";
import { MapAnchor } from "./MapAnchor.js";
import { MapLabels } from "./MapLabels.js";

function ImageGroup({ group, liveCamera }) {
  const { layerId, origin, zoom, opacity, tiles } = group;
  return (
    <MapAnchor
      liveCamera={liveCamera}
      point={origin}
      zoom={zoom}
      testID={`layer-${layerId}`}
    >
      {tiles.map(({ left, top, uri }) => (
        <Image
          key={`${left},${top}`}
          source={{ uri }}
          fadeDuration={0}
          resizeMode="stretch"
          style={[styles.tile, { left, top, opacity }]}
        />
      ))}
    </MapAnchor>
  );
}

function Scene({ source, layerIds, frame, liveCamera }) {
  useSyncExternalStore(source.subscribe, source.getRevision);
  const { groups, resolution } = buildScene({ source, layerIds, frame });
  return groups.map((group, groupIndex) =>
    group.type === "images" ? (
      <ImageGroup key={group.key} group={group} liveCamera={liveCamera} />
    ) : (
      <FrameSvg
        key={groupIndex}
        liveCamera={liveCamera}
        frame={frame}
        resolution={resolution}
      >
        {group.layers.map(({ layerId, matrix, paths }) => (
          <G key={layerId} transform={matrix} testID={`layer-${layerId}`}>
            {paths.map(({ pathData, paint }, pathIndex) => (
              <Path key={pathIndex} d={pathData} {...paint} />
            ))}
          </G>
        ))}
        <MapLabels labels={group.labels} />
      </FrameSvg>
    ),
  );
}

/**
 * Draws the visible layers and their labels. It renders only when the frame, the visible layers or
 * the records change.
 */
export const MapLayers = memo(
  Scene,
  (previous, next) =>
    previous.source === next.source &&
    previous.frame === next.frame &&
    shallow(previous.layerIds, next.layerIds),
);

const styles = StyleSheet.create({
  tile: { position: "absolute", width: TILE_SIZE_DP, height: TILE_SIZE_DP },
});
