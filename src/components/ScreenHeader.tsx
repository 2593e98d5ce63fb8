import { DrawerActions } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSettingsStore } from '../hooks/stores';
import { useRouteNavigation } from '../hooks/useRouteNavigation';
import { useIsDrawerPermanent } from '../hooks/useContentWidth';
import { commonStyles, spacing } from '../theme/layout';
import { maxFontScale } from '../theme/typography';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';

export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.bar}>{children}</View>;
}

export function HeaderTitle({
  title,
  subtitle,
}: {
  title: string;
  subtitle?: string;
}): ReactElement {
  const textProps = {
    numberOfLines: 1,
    maxFontSizeMultiplier: maxFontScale.bar,
    style: styles.text,
  };
  return (
    <View style={commonStyles.fill}>
      <AppText variant="title" role="heading" {...textProps} numberOfLines={2}>
        {title}
      </AppText>
      {!!subtitle && (
        <AppText variant="secondary" {...textProps}>
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRouteNavigation();
  return (
    <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
  );
}

export function ScheduleButton({
  icon = 'playlist-play',
}: {
  icon?: IconName;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRouteNavigation();
  const isConfigured = useSettingsStore((store) => store.settings !== null);
  if (useIsDrawerPermanent() || !isConfigured) return null;

  function openSchedule(): void {
    Keyboard.dismiss();
    navigation.dispatch(DrawerActions.openDrawer());
  }

  return <IconButton icon={icon} label={t('schedule.open')} onPress={openSchedule} />;
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Controls between the title and the schedule button. */
  children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps): ReactElement {
  return (
    <HeaderBar>
      <BackButton />
      <HeaderTitle title={title} subtitle={subtitle} />
      {children}
      <ScheduleButton />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  text: { textAlign: 'left', marginLeft: spacing.xs },
});
