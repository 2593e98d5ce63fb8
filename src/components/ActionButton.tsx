import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useIsWindowNarrow } from '../hooks/useWindowSize';
import { colors, type ColorName } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { maxFontScale } from '../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TapTarget } from './TapTarget';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

interface ActionButtonProps {
  label: string;
  /** Undefined disables the button. */
  onPress: (() => void) | undefined;
  variant?: ButtonVariant;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows the icon alone; `label` is then read by screen readers only. */
  isLabelHidden?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const FOREGROUNDS: Record<ButtonVariant, ColorName> = {
  primary: 'inverseForeground',
  secondary: 'primaryForeground',
  destructive: 'projectionIndicator',
  plain: 'primaryForeground',
};

/** Paper's own Button cuts a label at one line; this one wraps long translations. */
export function ActionButton(props: ActionButtonProps): ReactElement {
  const { label, onPress, variant = 'secondary', icon, trailingIcon, isBusy } = props;
  const color = onPress ? FOREGROUNDS[variant] : 'disabledForeground';
  // In a narrow window, a label needs the width that its icon would take.
  const showsIcon = !useIsWindowNarrow() || props.isLabelHidden;
  const isDimmed = !onPress && variant !== 'plain';
  return (
    <TapTarget
      accessibilityLabel={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[isDimmed ? 'disabled' : variant],
        props.isLabelHidden && styles.iconOnly,
        props.style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} style={styles.spinner} />}
      {icon && showsIcon && !isBusy && (
        <Icon name={icon} size={props.isLabelHidden ? 24 : 20} color={color} />
      )}
      {!props.isLabelHidden && (
        <AppText
          variant="label"
          color={color}
          maxFontSizeMultiplier={maxFontScale.bar}
          style={styles.label}
        >
          {label}
        </AppText>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={20} color={color} />}
    </TapTarget>
  );
}

const secondarySurface = {
  backgroundColor: colors.controlBackground,
  borderColor: colors.controlOutline,
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  primary: { backgroundColor: colors.inverseBackground, borderColor: colors.inverseBackground },
  secondary: secondarySurface,
  destructive: secondarySurface,
  plain: { borderWidth: 0 },
  disabled: { backgroundColor: colors.panelBackground, borderColor: colors.panelOutline },
  iconOnly: { paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
  spinner: { width: 20, height: 20 },
});
