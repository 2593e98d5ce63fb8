import { createDrawerNavigator } from '@react-navigation/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIsDrawerPermanent } from '../hooks/useContentWidth';
import { ScheduleDrawer } from '../screens/schedule/ScheduleDrawer';
import { colors } from '../theme/colors';
import { sizes } from '../theme/layout';
import { ScreenStack } from './ScreenStack';

const Drawer = createDrawerNavigator<{ Screens: undefined }>();

export function RemoteNavigator(): ReactElement {
  const { t } = useTranslation();
  const isPermanent = useIsDrawerPermanent();
  const width = Math.min(sizes.drawerWidth, useWindowDimensions().width - sizes.touchTarget);
  return (
    <Drawer.Navigator
      drawerContent={() => <ScheduleDrawer />}
      screenOptions={{
        headerShown: false,
        drawerType: isPermanent ? 'permanent' : 'front',
        drawerStyle: [styles.drawer, { width }],
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('schedule.close'),
        // An edge swipe belongs to the system's back gesture.
        swipeEdgeWidth: 0,
        // A row's swipe activates at 10 px, so it wins over closing the drawer.
        // The default vertical tolerance of 5 px would fail most swipes before they reach 30 px.
        configureGestureHandler: (gesture) =>
          gesture.activeOffsetX([-30, 30]).failOffsetY([-30, 30]),
      }}
    >
      <Drawer.Screen name="Screens" component={ScreenStack} />
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  drawer: {
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
    borderRightWidth: 1,
    borderRightColor: colors.panelOutline,
  },
});
