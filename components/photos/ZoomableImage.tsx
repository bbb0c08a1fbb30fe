import { Image } from "expo-image";
import { type Ref, useImperativeHandle, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { type Framing, moved, type Point, WHOLE, zoomed } from "@/components/photos/framing";

const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

/** Zooming and panning as functions, for buttons and the keyboard. */
export interface ZoomControls {
  zoom(factor: number): void;
  /** False if the whole picture shows, so that there is nothing to move. */
  move(by: Point): boolean;
}

export interface ZoomableImageProps {
  uri: string;
  label: string;
  /** A sideways swipe while the whole picture shows: 1 for the next, -1 for the one before. */
  onSwipe: (step: number) => void;
  ref: Ref<ZoomControls>;
}

/** A picture that zooms by a pinch or a double tap, and then moves by a drag. */
export function ZoomableImage({ uri, label, onSwipe, ref }: ZoomableImageProps) {
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const [picture, setPicture] = useState({ width: 1, height: 1 });
  const framing = useSharedValue<Framing>(WHOLE);
  const style = useAnimatedStyle(() => {
    const { x, y, scale } = framing.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const isWhole = () => framing.get().scale === 1;
  const zoom = (factor: number, around?: Point) =>
    framing.set(zoomed(framing.get(), factor, { stage, picture }, around));
  function move(by: Point) {
    framing.set(moved(framing.get(), by, { stage, picture }));
    return !isWhole();
  }
  useImperativeHandle(ref, () => ({ zoom, move }));

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => zoom(scaleChange, { x: focalX, y: focalY }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => move({ x: changeX, y: changeY }))
    .onEnd(({ translationX }, isComplete) => {
      const isSwipe = isComplete && isWhole() && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) onSwipe(-Math.sign(translationX));
    });
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart((tap) => (isWhole() ? zoom(DOUBLE_TAP_SCALE, tap) : framing.set(WHOLE)));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
        style={styles.stage}
      >
        <Animated.View style={[styles.fill, style]}>
          <Image
            source={uri}
            cachePolicy="memory"
            contentFit="contain"
            allowDownscaling={false}
            draggable={false}
            accessibilityLabel={label}
            onLoad={({ source }) => setPicture(source)}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: "hidden" },
  fill: { flex: 1 },
});
