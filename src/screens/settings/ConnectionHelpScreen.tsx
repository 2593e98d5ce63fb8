import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon, type IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TapTarget } from '../../components/TapTarget';
import type { ScreenProps } from '../../hooks/useRouteNavigation';
import { commonStyles, spacing } from '../../theme/layout';

const CAUSES = [
  { name: 'server', icon: 'power' },
  { name: 'guest', icon: 'wifi-lock' },
  { name: 'address', icon: 'swap-horizontal' },
  { name: 'firewall', icon: 'shield-outline' },
] as const;

function Cause({
  icon,
  title,
  hint,
}: {
  icon: IconName;
  title: string;
  hint: string;
}): ReactElement {
  return (
    <>
      <IconTile icon={icon} />
      <View style={commonStyles.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="secondary">{hint}</AppText>
      </View>
    </>
  );
}

export function ConnectionHelpScreen({
  navigation,
  route,
}: ScreenProps<'ConnectionHelp'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame header={<ScreenHeader title={t('help.title')} />}>
      <ScrollView contentContainerStyle={commonStyles.scrollContent}>
        {CAUSES.map(({ name, icon }) => (
          <View key={name} accessible style={[commonStyles.panel, styles.cause]}>
            <Cause icon={icon} title={t(`help.${name}Title`)} hint={t(`help.${name}Hint`)} />
          </View>
        ))}
        <TapTarget
          accessibilityLabel={t('localNetwork.title')}
          accessibilityHint={t('localNetwork.summary')}
          onPress={() => navigation.navigate('LocalNetworkPermission', route.params, { pop: true })}
          style={[commonStyles.panel, styles.cause]}
        >
          <Cause icon="lan" title={t('localNetwork.title')} hint={t('localNetwork.summary')} />
          <Icon name="chevron-right" />
        </TapTarget>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  cause: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 14 },
});
