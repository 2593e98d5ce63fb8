import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, PassageText } from '../../components/AppText';
import { describeItem, stateSurfaces } from '../../components/itemState';
import { StateBadge } from '../../components/StateBadge';
import { TapTarget } from '../../components/TapTarget';
import { useItemState } from '../../hooks/useLiveItem';
import { useProjectItem } from '../../hooks/useProjectItem';
import { commonStyles, spacing } from '../../theme/layout';
import type { Song, SongSection } from '../../types/song';
import { createSongRef, isSamePosition } from '../../utils/projectedItem';

export function SectionCard({ song, section }: { song: Song; section: SongSection }): ReactElement {
  const { t } = useTranslation();
  const sectionRef = createSongRef(song, section.index);
  const state = useItemState((item) => isSamePosition(item, sectionRef));
  const label = section.label || t('songs.unnamedSection', { position: section.index + 1 });
  return (
    <TapTarget
      accessibilityLabel={describeItem(t, [label, section.text], state)}
      onPress={useProjectItem(sectionRef)}
      style={[commonStyles.panel, styles.card, stateSurfaces[state]]}
    >
      <View style={[commonStyles.row, styles.labelRow]}>
        <AppText variant="heading" numberOfLines={1} style={commonStyles.fill}>
          {label}
        </AppText>
        <StateBadge state={state} />
      </View>
      <PassageText variant="body">{section.text}</PassageText>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    marginBottom: 10,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: 14,
  },
  // Taller than the badge, so the cards below do not move when it appears.
  labelRow: { minHeight: 28 },
});
