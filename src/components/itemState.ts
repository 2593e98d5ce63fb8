import type { TFunction } from 'i18next';
import type { ViewStyle } from 'react-native';
import type { ItemState } from '../hooks/useLiveItem';
import { colors } from '../theme/colors';

/** The outline and fill of a card in each state. */
export const stateSurfaces: Record<ItemState, ViewStyle> = {
  idle: {},
  live: { borderColor: colors.projectionIndicator, backgroundColor: colors.projectionBackground },
  pending: { borderColor: colors.warningIndicator },
  waiting: { borderColor: colors.warningIndicator },
};

/** An accessibility label that ends with the state, so that colour is not the only signal. */
export function describeItem(
  t: TFunction,
  parts: (string | null | undefined)[],
  state: ItemState,
): string {
  return [...parts, state !== 'idle' && t(`itemState.${state}`)].filter(Boolean).join(', ');
}
