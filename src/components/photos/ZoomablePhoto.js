import { useEffect } from "react";
import { Image, StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";

import { colors } from "../theme.js";
import { createPhotoGesture } from "./create-photo-gesture.js";

/** A photo with pinch zoom. A drag pans it while zoomed, and otherwise calls `onSwipe(1 | -1)`. */
export function ZoomablePhoto({ uri, zoom, onZoomChange, onSwipe }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(zoom);
  const offset = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    scale.set(zoom);
    if (zoom === 1) offset.set({ x: 0, y: 0 });
  }, [zoom, scale, offset]);

  const gesture = createPhotoGesture({
    scale,
    offset,
    width,
    height,
    onZoomChange,
    onSwipe,
  });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.photo, animatedStyle]}>
          <Image source={{ uri }} resizeMode="contain" style={styles.photo} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden", backgroundColor: colors.text },
  photo: { flex: 1 },
});
