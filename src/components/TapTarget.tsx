import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors } from '../theme/colors';
import { sizes } from '../theme/layout';

export interface TapTargetProps extends AccessibilityProps {
  accessibilityLabel: string;
  /** Undefined disables the control, unless it has `onLongPress`. */
  onPress: (() => void) | undefined;
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a label, a pressed state and a thumb-sized target. */
export function TapTarget({ style, children, ...controlProps }: TapTargetProps): ReactElement {
  return (
    <TouchableRipple
      borderless
      role="button"
      rippleColor={colors.pressedOverlay}
      underlayColor={colors.pressedOverlay}
      disabled={!controlProps.onPress && !controlProps.onLongPress}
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
