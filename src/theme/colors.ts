import type { ItemKind } from '../types/projection';

export const colors = {
  screenBackground: '#0A0A0B',
  drawerBackground: '#0F0F11',
  panelBackground: '#141416',
  controlBackground: '#1D1D20',
  inverseBackground: '#F5F5F6',
  projectionBackground: '#1F1315',
  projectionBadgeBackground: '#361B1D',
  warningBackground: '#221B0E',
  warningBadgeBackground: '#2E2410',
  successBackground: '#0F1A13',
  selectionBackground: '#141922',
  songBackground: '#2E2617',
  bibleBackground: '#1D2634',
  pictureBackground: '#182B28',
  presentationBackground: '#262234',

  primaryForeground: '#F5F5F6',
  bodyForeground: '#E2E2E6',
  secondaryForeground: '#A6A6AE',
  placeholderForeground: '#8E8E96',
  inverseForeground: '#0A0A0B',
  disabledForeground: '#5C5C63',

  panelOutline: '#26262A',
  controlOutline: '#333338',
  inputOutline: '#6B6B74',
  projectionOutline: '#6B2F31',
  warningOutline: '#5C471E',
  successOutline: '#1F5A35',

  projectionIndicator: '#FF6B6B',
  warningIndicator: '#F5B94E',
  onlineIndicator: '#4ADE80',
  songTint: '#F5B94E',
  bibleTint: '#7DB4FF',
  pictureTint: '#5AD3B4',
  presentationTint: '#B9A0FF',

  // Mid grey, so that a press shows on the white button and on dark ones.
  pressedOverlay: 'rgba(142, 142, 150, 0.28)',
  imageOutline: 'rgba(142, 142, 150, 0.28)',
  scrim: 'rgba(0, 0, 0, 0.7)',
} as const;

export type ColorName = keyof typeof colors;

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const kindColors: Record<ItemKind | 'unsupported', ColorPair> = {
  song: { foreground: 'songTint', background: 'songBackground' },
  bible: { foreground: 'bibleTint', background: 'bibleBackground' },
  picture: { foreground: 'pictureTint', background: 'pictureBackground' },
  presentation: { foreground: 'presentationTint', background: 'presentationBackground' },
  unsupported: { foreground: 'secondaryForeground', background: 'controlBackground' },
};
