import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { MessageBanner } from '../../components/MessageBanner';
import { ScreenFrame } from '../../components/ScreenFrame';
import { TapTarget } from '../../components/TapTarget';
import { useConnectionStore } from '../../hooks/stores';
import { useIsForbidden } from '../../hooks/useConnection';
import { useLocalNetworkHelp } from '../../hooks/useLocalNetworkHelp';
import type { ScreenProps } from '../../hooks/useRouteNavigation';
import { colors } from '../../theme/colors';
import { commonStyles, radii } from '../../theme/layout';
import { HomeHeader } from './HomeHeader';
import { LibraryTiles } from './LibraryTiles';
import { NextScheduleItem } from './NextScheduleItem';

function RestrictionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isControlForbidden = useIsForbidden('canControlScreen');
  const isProjectForbidden = useIsForbidden('canProjectItem');
  if (!isControlForbidden && !isProjectForbidden) return null;
  return (
    <MessageBanner
      tone="warning"
      icon="lock-outline"
      title={t('permission.title')}
      detail={t(isControlForbidden ? 'permission.canControlScreen' : 'permission.canProjectItem')}
    />
  );
}

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  useLocalNetworkHelp(
    useConnectionStore((store) => store.failure),
    null,
  );

  return (
    <ScreenFrame header={<HomeHeader />}>
      <ScrollView contentContainerStyle={commonStyles.scrollContent}>
        <RestrictionBanner />
        <TapTarget
          accessibilityLabel={t('search.title')}
          onPress={() => navigation.navigate('GlobalSearch')}
          style={[commonStyles.panel, styles.searchButton]}
        >
          <Icon name="magnify" size={24} />
          <AppText
            variant="body"
            color="placeholderForeground"
            numberOfLines={1}
            style={commonStyles.fill}
          >
            {t('home.searchPlaceholder')}
          </AppText>
        </TapTarget>
        <View>
          <LibraryTiles />
          <NextScheduleItem />
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  searchButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderColor: colors.controlOutline,
  },
});
