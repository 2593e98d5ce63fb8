import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme/layout';
import { useSettingsStore } from './stores';

export function useIsDrawerPermanent(): boolean {
  const isConfigured = useSettingsStore((store) => store.settings !== null);
  return useWindowDimensions().width >= sizes.permanentDrawerWindowWidth && isConfigured;
}

/** The width of a screen, beside the permanent drawer and inside the safe area. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return width - insets.right - (useIsDrawerPermanent() ? sizes.drawerWidth : insets.left);
}

/** How many cells of at least `minCellWidth` fit in a grid row. */
export function useColumnCount(minCellWidth: number): number {
  const gridWidth = useContentWidth() - 2 * spacing.md;
  return Math.max(1, Math.floor(gridWidth / (minCellWidth + spacing.sm)));
}
