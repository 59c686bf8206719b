import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, type SharedValue, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const SWIPE_DISTANCE = 60;

export function toggleZoom(scale: SharedValue<number>) {
  'worklet';
  scale.set(scale.get() > 1 ? 1 : MAX_SCALE / 2);
}

interface ZoomableProps {
  scale: SharedValue<number>;
  onSwipe: (step: 1 | -1) => void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom. A drag moves a zoomed picture, and swipes a whole one away. */
export function Zoomable({ scale, onSwipe, children }: ZoomableProps) {
  const { width, height } = useWindowDimensions();
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const within = (offset: number, side: number, zoom: number) => {
    'worklet';
    const overflow = (side * (zoom - 1)) / 2;
    return clamp(offset, -overflow, overflow);
  };
  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(SWIPE_DISTANCE / 3)
      .onStart(() => toggleZoom(scale)),
    Gesture.Pan()
      .onChange(({ changeX, changeY }) => {
        x.set(within(x.get() + changeX, width, scale.get()));
        y.set(within(y.get() + changeY, height, scale.get()));
      })
      .onEnd(({ translationX }) => {
        if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE)
          scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
      }),
  );
  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateX: within(x.get(), width, scale.get()) },
      { translateY: within(y.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gestures}>
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[StyleSheet.absoluteFill, moved]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });
