import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { StepDirection } from '../../types/projection';

const ACTIVATION_DISTANCE = 12;
const SWIPE_DISTANCE = 56;
const RETURN_DURATION_MS = 150;

interface SwipeAreaProps {
  onSwipe: (direction: StepDirection) => void;
  children: ReactNode;
}

/** Follows a horizontal drag. A swipe to the left reports the next direction. */
export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactElement {
  const offsetX = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const gesture = Gesture.Pan()
    .withTestId('picture-swipe')
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE)
        onSwipe(translationX < 0 ? 1 : -1);
    })
    .onFinalize(() => offsetX.set(withTiming(0, { duration: RETURN_DURATION_MS })));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[styles.area, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flexGrow: 1, justifyContent: 'center' } });
