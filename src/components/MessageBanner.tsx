import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { colors, type ColorName } from '../theme/colors';
import { commonStyles, radii, spacing } from '../theme/layout';
import { maxFontScale } from '../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type BannerTone = 'warning' | 'error' | 'success' | 'neutral';

const TONE_COLORS: Record<BannerTone, Record<'icon' | 'background' | 'outline', ColorName>> = {
  warning: { icon: 'warningIndicator', background: 'warningBackground', outline: 'warningOutline' },
  error: {
    icon: 'projectionIndicator',
    background: 'projectionBackground',
    outline: 'projectionOutline',
  },
  success: { icon: 'onlineIndicator', background: 'successBackground', outline: 'successOutline' },
  neutral: { icon: 'secondaryForeground', background: 'panelBackground', outline: 'panelOutline' },
};

interface MessageBannerProps {
  tone: BannerTone;
  icon: IconName;
  title: string;
  detail?: string;
  /** Buttons. They stand beside the text where they fit, and below it otherwise. */
  children?: ReactNode;
}

export function MessageBanner({
  tone,
  icon,
  title,
  detail,
  children,
}: MessageBannerProps): ReactElement {
  const { icon: iconColor, background, outline } = TONE_COLORS[tone];
  const toneStyle = { backgroundColor: colors[background], borderColor: colors[outline] };
  return (
    <Surface elevation={0} mode="flat" style={[styles.banner, toneStyle]}>
      <View style={styles.content}>
        <View style={styles.message}>
          <Icon name={icon} color={iconColor} />
          <View style={commonStyles.fill}>
            <AppText variant="label" maxFontSizeMultiplier={maxFontScale.bar} numberOfLines={5}>
              {title}
            </AppText>
            {!!detail && (
              <AppText
                variant="secondary"
                maxFontSizeMultiplier={maxFontScale.bar}
                numberOfLines={6}
              >
                {detail}
              </AppText>
            )}
          </View>
        </View>
        {children}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radii.panel, borderWidth: 1 },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.xs,
    padding: spacing.sm,
  },
  message: {
    flexGrow: 1,
    flexBasis: 150,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
  },
});
