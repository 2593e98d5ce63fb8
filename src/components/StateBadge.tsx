import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ItemState } from '../hooks/useLiveItem';
import { colors } from '../theme/colors';
import { commonStyles, radii, spacing } from '../theme/layout';
import { maxFontScale } from '../theme/typography';
import { AppText } from './AppText';

export function StateBadge({ state }: { state: ItemState }): ReactElement | null {
  const { t } = useTranslation();
  if (state === 'idle') return null;
  const isLive = state === 'live';
  return (
    <View style={[styles.badge, isLive ? styles.live : styles.pending]}>
      {isLive && <View style={commonStyles.liveDot} />}
      <AppText
        variant="heading"
        color={isLive ? 'projectionIndicator' : 'warningIndicator'}
        maxFontSizeMultiplier={maxFontScale.bar}
        numberOfLines={1}
        style={styles.label}
      >
        {t(`itemState.${state}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
  live: { backgroundColor: colors.projectionBadgeBackground },
  pending: { backgroundColor: colors.warningBadgeBackground },
  label: { letterSpacing: 0.5 },
});
