import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { HeaderBar, ScheduleButton } from '../../components/ScreenHeader';
import { useRouteNavigation } from '../../hooks/useRouteNavigation';
import { useIsWindowTall } from '../../hooks/useWindowSize';
import { spacing } from '../../theme/layout';
import { maxFontScale } from '../../theme/typography';
import { ConnectionIndicator } from './ConnectionIndicator';

/** The title is under the bar in a tall window, and inside it in a low one. */
export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRouteNavigation();
  const isTall = useIsWindowTall();
  const heading = (
    <>
      <AppText
        variant={isTall ? 'display' : 'title'}
        role="heading"
        maxFontSizeMultiplier={maxFontScale.bar}
      >
        {t('common.appName')}
      </AppText>
      <ConnectionIndicator variant={isTall ? 'description' : 'secondary'} />
    </>
  );
  return (
    <>
      <HeaderBar>
        <ScheduleButton icon="menu" />
        <View style={styles.compactHeading}>{!isTall && heading}</View>
        <IconButton
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </HeaderBar>
      {isTall && <View style={styles.largeHeading}>{heading}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  compactHeading: { flex: 1, marginLeft: spacing.xs },
  largeHeading: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
