import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipBar } from '../../components/ChipBar';
import { useProjectionStore } from '../../hooks/stores';
import { useIsOnline } from '../../hooks/useConnection';
import { useLiveItemOfKind } from '../../hooks/useLiveItem';
import { useScrollTarget } from '../../hooks/useScrollTarget';
import { commonStyles } from '../../theme/layout';
import type { RouteParams } from '../../types/navigation';
import type { Song, SongSection } from '../../types/song';
import { createSongRef } from '../../utils/projectedItem';
import { getSectionJumps } from '../../utils/sectionJumps';
import { SectionCard } from './SectionCard';

interface SongSectionListProps {
  song: Song;
  sections: SongSection[];
  params: RouteParams['SongDetail'];
}

export function SongSectionList({ song, sections, params }: SongSectionListProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const projectItem = useProjectionStore((store) => store.projectItem);
  const liveSong = useLiveItemOfKind('song');
  const liveIndex = liveSong?.refId === song.id ? liveSong.sectionIndex : null;
  const { listProps, scrollToIndex } = useScrollTarget<SongSection>(params.sectionIndex, params);

  function jumpToSection(sectionIndex: number): void {
    void projectItem(createSongRef(song, sectionIndex));
    scrollToIndex(sectionIndex);
  }

  const chips = getSectionJumps(sections, liveIndex).map(({ label, shortLabel, sectionIndex }) => ({
    key: label,
    label: shortLabel,
    accessibilityLabel: t('songs.jumpTo', { label }),
    isSelected: sections[liveIndex ?? -1]?.label === label,
    onPress: isOnline ? () => jumpToSection(sectionIndex) : undefined,
  }));
  return (
    <>
      {chips.length > 1 && <ChipBar chips={chips} />}
      <FlashList
        {...listProps}
        data={sections}
        keyExtractor={(section) => String(section.index)}
        renderItem={({ item }) => <SectionCard song={song} section={item} />}
        contentContainerStyle={commonStyles.listContent}
      />
    </>
  );
}
