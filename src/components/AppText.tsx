import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, type ColorName } from '../theme/colors';
import { maxFontScale, typography, type TextVariant } from '../theme/typography';
import { getTextDirection } from '../utils/textDirection';

interface AppTextProps extends TextProps {
  variant: TextVariant;
  color?: ColorName;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  body: 'bodyForeground',
  scripture: 'bodyForeground',
  description: 'secondaryForeground',
  secondary: 'secondaryForeground',
  heading: 'secondaryForeground',
};

const TITLE_VARIANTS: TextVariant[] = ['title', 'subtitle', 'bodyStrong', 'label', 'heading'];

export function AppText({ variant, color, style, ...textProps }: AppTextProps): ReactElement {
  const colorName = color ?? DEFAULT_COLORS[variant] ?? 'primaryForeground';
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale[TITLE_VARIANTS.includes(variant) ? 'title' : 'content']}
      {...textProps}
      style={[typography[variant], { color: colors[colorName] }, style]}
    />
  );
}

/** Lyrics or Scripture, aligned by their own writing direction. */
export function PassageText(props: AppTextProps & { children: string }): ReactElement {
  return <AppText {...props} style={[styles[getTextDirection(props.children)], props.style]} />;
}

const styles = StyleSheet.create({
  ltr: { writingDirection: 'ltr', textAlign: 'left' },
  rtl: { writingDirection: 'rtl', textAlign: 'right' },
});
