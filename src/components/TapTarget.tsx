import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  type AccessibilityProps,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors } from '../theme/colors';
import { sizes } from '../theme/layout';

// A vertical list does not claim a sideways drag, which would otherwise end as a press.
const MAX_HORIZONTAL_DRIFT = 24;

export interface TapTargetProps extends AccessibilityProps {
  accessibilityLabel: string;
  /** Undefined disables the control, unless it has `onLongPress`. */
  onPress: (() => void) | undefined;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, a pressed state and a thumb-sized target. */
export function TapTarget({
  style,
  children,
  onPress,
  ...controlProps
}: TapTargetProps): ReactElement {
  const startXRef = useRef(NaN);

  function recordStart({ nativeEvent }: GestureResponderEvent): void {
    startXRef.current = nativeEvent.pageX;
  }

  // A screen reader's activation has no coordinates, so its drift is NaN.
  function handlePress(event?: GestureResponderEvent): void {
    const isSwipe =
      Math.abs((event?.nativeEvent.pageX ?? NaN) - startXRef.current) > MAX_HORIZONTAL_DRIFT;
    startXRef.current = NaN;
    if (!isSwipe) onPress?.();
  }

  return (
    <TouchableRipple
      borderless
      role="button"
      rippleColor={colors.pressedOverlay}
      underlayColor={colors.pressedOverlay}
      disabled={!onPress && !controlProps.onLongPress}
      onPressIn={recordStart}
      onPress={onPress && handlePress}
      {...controlProps}
      style={[styles.target, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
});
