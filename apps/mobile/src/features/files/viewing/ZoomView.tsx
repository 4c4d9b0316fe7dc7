import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent. A pinch or a double tap enlarges `children`, and a drag moves them. */
export function ZoomView({ children }: { children: ReactNode }): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  /** Keeps the content's edges outside the view. */
  function setTransform(scale: number, x: number, y: number): void {
    'worklet';
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    transform.set({ scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  }

  /** The content at the view's point (`focalX`, `focalY`) stays at that point. */
  function setScale(requestedScale: number, focalX: number, focalY: number): void {
    'worklet';
    const { scale, x, y } = transform.get();
    const newScale = clamp(requestedScale, 1, MAX_SCALE);
    const growth = newScale / scale - 1;
    setTransform(
      newScale,
      x + (x + width / 2 - focalX) * growth,
      y + (y + height / 2 - focalY) * growth,
    );
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      setScale(transform.get().scale * scaleChange, focalX, focalY);
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const { scale, x, y } = transform.get();
        setTransform(scale, x + changeX, y + changeY);
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .withTestId('zoom-double-tap')
      .onStart(({ x, y }) => {
        setScale(transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y);
      }),
  );

  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.viewport} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        <Animated.View testID="zoom-content" style={[styles.content, transformStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
