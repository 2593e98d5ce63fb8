import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsDrawerPermanent } from '../hooks/useWindowLayout';
import { colors } from '../theme/colors';
import { commonStyles } from '../theme/layout';
import { ConnectionBanners } from './ConnectionBanners';

interface ScreenFrameProps {
  header: ReactNode;
  /** Grids use the whole width; text keeps a readable one. */
  isFullWidth?: boolean;
  children: ReactNode;
}

/** Gives a screen its safe areas, header and banners. The bottom inset belongs to the shell. */
export function ScreenFrame({ header, isFullWidth, children }: ScreenFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: useIsDrawerPermanent() ? 0 : insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safeArea]}>
      <View style={[commonStyles.fill, !isFullWidth && commonStyles.readableColumn]}>
        {header}
        <ConnectionBanners />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
});
