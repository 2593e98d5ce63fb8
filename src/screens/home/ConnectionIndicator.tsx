import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { useConnectionText, useIsOnline } from '../../hooks/useConnection';
import { colors } from '../../theme/colors';
import { commonStyles } from '../../theme/layout';
import { maxFontScale, type TextVariant } from '../../theme/typography';

export function ConnectionIndicator({ variant }: { variant: TextVariant }): ReactElement {
  const isOnline = useIsOnline();
  const connectionText = useConnectionText();
  return (
    <View style={commonStyles.row}>
      <View testID="connection-indicator" style={[styles.dot, isOnline && styles.onlineDot]} />
      <AppText
        variant={variant}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.bar}
        style={commonStyles.fill}
      >
        {connectionText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.placeholderForeground },
  onlineDot: { backgroundColor: colors.onlineIndicator },
});
