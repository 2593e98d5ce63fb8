import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useStatusStore } from '../../hooks/stores';
import { useIsOffline, useIsOnline } from '../../hooks/useConnection';
import { colors } from '../../theme/colors';
import { commonStyles } from '../../theme/layout';
import { maxFontScale, type TextVariant } from '../../theme/typography';

export function ConnectionIndicator({ variant }: { variant: TextVariant }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isOffline = useIsOffline();
  const name = useStatusStore((store) => store.status?.name ?? '');
  const idleText = t(isOffline ? 'connection.notConnected' : 'connection.connecting');
  return (
    <View style={commonStyles.row}>
      <View testID="connection-indicator" style={[styles.dot, isOnline && styles.onlineDot]} />
      <AppText
        variant={variant}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.bar}
        style={commonStyles.fill}
      >
        {isOnline ? t('connection.connectedTo', { name }) : idleText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.placeholderForeground },
  onlineDot: { backgroundColor: colors.onlineIndicator },
});
