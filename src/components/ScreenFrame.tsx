import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDrawerPermanent } from '../hooks/useContentWidth';
import { useIsOffline } from '../hooks/useConnection';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useIsWindowTall } from '../hooks/useWindowSize';
import { colors } from '../theme/colors';
import { commonStyles } from '../theme/layout';
import { ConnectionBanners } from './ConnectionBanners';
import { DoubleTapGuard } from './DoubleTapGuard';

interface ScreenFrameProps {
  header: ReactNode;
  /** Grids use the whole width; text keeps a readable one. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** Gives a screen its safe areas, header and banners. The bottom inset belongs to the shell. */
export function ScreenFrame({ header, isFullWidth, children }: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const isTall = useIsWindowTall();
  // In a low window, a banner and the keyboard together would cover the field being edited.
  const areBannersVisible = !useIsKeyboardVisible() || isTall;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: useIsDrawerPermanent() ? 0 : insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safeArea]}>
      <View style={[commonStyles.fill, !isFullWidth && commonStyles.readableColumn]}>
        {header}
        {areBannersVisible && <ConnectionBanners />}
        <DoubleTapGuard contentKey={`${isFocused}:${isOffline}`} style={commonStyles.fill}>
          {children}
        </DoubleTapGuard>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
});
