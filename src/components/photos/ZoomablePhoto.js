import { useEffect } from "react";
import { Image, StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { colors } from "../theme.js";

const MAX_ZOOM = 8;
const SWIPE_DISTANCE_DP = 60;

/** A photo with pinch zoom. A drag pans it while zoomed, and otherwise calls `onSwipe(1 | -1)`. */
export function ZoomablePhoto({ uri, zoom, onZoomChange, onSwipe }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(zoom);
  const offset = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    scale.set(zoom);
    if (zoom === 1) offset.set({ x: 0, y: 0 });
  }, [zoom, scale, offset]);

  const pinch = Gesture.Pinch()
    .withTestId("photo-pinch")
    .onChange((event) => {
      scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_ZOOM));
    })
    .onEnd(() => {
      scheduleOnRN(onZoomChange, scale.get());
    });

  const pan = Gesture.Pan()
    .withTestId("photo-pan")
    .maxPointers(1)
    .onChange((event) => {
      const overflow = (scale.get() - 1) / 2;
      offset.set({
        x: clamp(
          offset.get().x + event.changeX,
          -width * overflow,
          width * overflow,
        ),
        y: clamp(
          offset.get().y + event.changeY,
          -height * overflow,
          height * overflow,
        ),
      });
    })
    .onEnd((event) => {
      if (
        scale.get() === 1 &&
        Math.abs(event.translationX) > SWIPE_DISTANCE_DP
      ) {
        scheduleOnRN(onSwipe, event.translationX < 0 ? 1 : -1);
      }
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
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
