import type { ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ItemState } from '../hooks/useLiveItem';
import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/layout';
import { RemoteImage } from './RemoteImage';
import { describeItem, stateSurfaces } from './itemState';
import { StateBadge } from './StateBadge';
import { TapTarget } from './TapTarget';

interface ImageTileProps {
  thumbUrl: string | undefined;
  imageId?: string;
  label: string;
  state: ItemState;
  isSelected?: boolean;
  aspectRatio: number;
  contentFit: ImageContentFit;
  hasPriority?: boolean;
  onPress: (() => void) | undefined;
}

/** A picture or a slide that can be tapped, outlined and badged with its state. */
export function ImageTile(props: ImageTileProps): ReactElement {
  const { t } = useTranslation();
  const { label, state, isSelected, aspectRatio, onPress, ...imageProps } = props;
  const outline = state !== 'idle' && {
    borderWidth: 2,
    borderColor: stateSurfaces[state].borderColor,
  };
  return (
    <RemoteImage {...imageProps} style={{ aspectRatio }}>
      <TapTarget
        accessibilityLabel={describeItem(t, [label], state)}
        aria-selected={isSelected}
        onPress={onPress}
        style={[StyleSheet.absoluteFill, styles.target, outline]}
      >
        <StateBadge state={state} />
      </TapTarget>
    </RemoteImage>
  );
}

const styles = StyleSheet.create({
  target: {
    alignItems: 'flex-start',
    padding: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.imageOutline,
  },
});
