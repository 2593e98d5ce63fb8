import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { colors, type ColorName } from '../theme/colors';
import { commonStyles, radii, spacing } from '../theme/layout';
import { maxFontScale } from '../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TapTarget } from './TapTarget';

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

const MAX_SHORT_DETAIL_LENGTH = 36;

interface MessageBannerProps {
  tone: BannerTone;
  icon: IconName;
  title: string;
  detail?: string;
  /** Shown under the detail. The whole message is its touch target. */
  link?: { label: string; onPress: () => void };
  /** Buttons. They stand beside the text where they fit, and below it otherwise. */
  children?: ReactNode;
}

function BannerMessage({ tone, icon, title, detail, link }: MessageBannerProps): ReactElement {
  const textProps = { maxFontSizeMultiplier: maxFontScale.bar, numberOfLines: 6 };
  return (
    <>
      <Icon name={icon} color={TONE_COLORS[tone].icon} />
      <View style={commonStyles.fill}>
        <AppText variant="label" {...textProps}>
          {title}
        </AppText>
        {!!detail && (
          <AppText variant="secondary" {...textProps}>
            {detail}
          </AppText>
        )}
        {link && (
          <AppText
            variant="secondary"
            color={TONE_COLORS[tone].icon}
            {...textProps}
            style={styles.link}
          >
            {link.label}
          </AppText>
        )}
      </View>
    </>
  );
}

export function MessageBanner(props: MessageBannerProps): ReactElement {
  const { tone, title, detail, link, children } = props;
  const { background, outline } = TONE_COLORS[tone];
  // A long detail keeps the whole width, which moves the buttons under it.
  const messageStyle = [
    styles.message,
    (detail?.length ?? 0) > MAX_SHORT_DETAIL_LENGTH && styles.longMessage,
  ];
  const toneStyle = { backgroundColor: colors[background], borderColor: colors[outline] };
  return (
    <Surface elevation={0} mode="flat" style={[styles.banner, toneStyle]}>
      <View style={styles.content}>
        {link ? (
          <TapTarget
            accessibilityLabel={link.label}
            accessibilityHint={`${title}. ${detail ?? ''}`}
            onPress={link.onPress}
            style={messageStyle}
          >
            <BannerMessage {...props} />
          </TapTarget>
        ) : (
          <View accessible style={messageStyle}>
            <BannerMessage {...props} />
          </View>
        )}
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
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    borderRadius: radii.badge,
  },
  longMessage: { flexBasis: 200 },
  link: { textDecorationLine: 'underline' },
});
