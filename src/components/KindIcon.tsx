import type { ReactElement } from 'react';
import { kindColors } from '../theme/colors';
import type { ItemKind, UnsupportedType } from '../types/projection';
import type { ScheduleItem } from '../types/schedule';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

const ICON_NAMES: Record<ItemKind | UnsupportedType, IconName> = {
  song: 'music-note',
  bible: 'book-open-page-variant',
  picture: 'image-multiple',
  presentation: 'presentation',
  media: 'movie-open',
  announcement: 'bullhorn',
  website: 'web',
  dictionary: 'book-alphabet',
  lowerThird: 'dock-bottom',
  scene: 'layers',
  cue: 'clock-outline',
  ministry: 'hands-pray',
  other: 'shape',
};

interface KindIconProps {
  kind: ScheduleItem['kind'];
  unsupportedType?: UnsupportedType;
  size?: number;
}

export function KindIcon({ kind, unsupportedType = 'other', size }: KindIconProps): ReactElement {
  if (kind === 'unsupported' || kind === 'heading')
    return <IconTile icon={ICON_NAMES[unsupportedType]} size={size} />;
  return <IconTile icon={ICON_NAMES[kind]} tileColors={kindColors[kind]} size={size} />;
}
