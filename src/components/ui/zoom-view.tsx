import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;

export type ZoomViewHandle = { resetZoom: () => void };

type ZoomViewProps = {
  /** Drags move the content while it is zoomed, and otherwise reach `children`. */
  onZoomChange?: (isZoomed: boolean) => void;
  children: ReactNode;
  ref?: Ref<ZoomViewHandle>;
};

/** Pinch to zoom and drag to move. A ScrollView zooms only on iOS. */
export function ZoomView({ onZoomChange, children, ref }: ZoomViewProps) {
  const [isZoomed, setIsZoomed] = useState(false);
  const size = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function updateIsZoomed(nextIsZoomed: boolean) {
    setIsZoomed(nextIsZoomed);
    onZoomChange?.(nextIsZoomed);
  }

  useImperativeHandle(ref, () => ({
    resetZoom() {
      scale.set(1);
      offset.set({ x: 0, y: 0 });
      updateIsZoomed(false);
    },
  }));

  function moveContent(changeX: number, changeY: number) {
    'worklet';
    const overflowRatio = (scale.get() - 1) / 2;
    const maxX = size.get().width * overflowRatio;
    const maxY = size.get().height * overflowRatio;
    const { x, y } = offset.get();
    offset.set({ x: clamp(x + changeX, -maxX, maxX), y: clamp(y + changeY, -maxY, maxY) });
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
      // Zooming out shrinks the range of the offset.
      moveContent(0, 0);
    })
    .onEnd(() => scheduleOnRN(updateIsZoomed, scale.get() > 1));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange(({ changeX, changeY }) => moveContent(changeX, changeY));

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => size.set(nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[styles.content, contentStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
});
