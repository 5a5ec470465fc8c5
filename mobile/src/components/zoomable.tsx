import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.2;

/** `x` and `y` are the position of the content's top left corner. */
interface Transform {
  scale: number;
  x: number;
  y: number;
}

/** Keeps the content covering its whole frame. */
function clampTransform({ scale, x, y }: Transform, frame: { width: number; height: number }): Transform {
  'worklet';
  return { scale, x: clamp(x, frame.width * (1 - scale), 0), y: clamp(y, frame.height * (1 - scale), 0) };
}

/** Keeps the point at `focalX`, `focalY` under the user's fingers. */
function scaleAroundPoint({ scale, x, y }: Transform, newScale: number, focalX: number, focalY: number): Transform {
  'worklet';
  const ratio = newScale / scale;
  return { scale: newScale, x: focalX - (focalX - x) * ratio, y: focalY - (focalY - y) * ratio };
}

/** Fills its parent. Pinch or double tap zooms; a drag pans while zoomed, and otherwise scrolls the parent. */
export function Zoomable({ children }: { children: ReactNode }): ReactNode {
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const transform = useSharedValue<Transform>({ scale: 1, x: 0, y: 0 });

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(clampTransform(scaleAroundPoint(transform.get(), scale, focalX, focalY), frame));
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, transform.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .minDistance(4)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, frame));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const target = scaleAroundPoint(transform.get(), isZoomed ? 1 : DOUBLE_TAP_SCALE, x, y);
      transform.set(withTiming({ ...clampTransform(target, frame) }));
      scheduleOnRN(setIsZoomed, !isZoomed);
    });

  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction="pan-y">
      <View
        collapsable={false}
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
      >
        <Animated.View style={[styles.content, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, transformOrigin: 'top left', pointerEvents: 'none' } });
