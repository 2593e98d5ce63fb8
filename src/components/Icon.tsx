import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';
import { colors, type ColorName } from '../theme/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'secondaryForeground' }: IconProps): ReactElement {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
