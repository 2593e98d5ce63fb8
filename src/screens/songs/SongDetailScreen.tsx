import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ItemActions } from '../../components/ItemActions';
import { LoadPlaceholder } from '../../components/LoadPlaceholder';
import { MissingItemScreen } from '../../components/MissingItemScreen';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLibraryList, useRefetchOnVisit } from '../../hooks/useLibraryList';
import type { ScreenProps } from '../../hooks/useRouteNavigation';
import { useSong, useSongSections, useSongSource } from '../../hooks/useSongs';
import { commonStyles } from '../../theme/layout';
import type { RouteParams } from '../../types/navigation';
import type { Song } from '../../types/song';
import { createSongRef } from '../../utils/projectedItem';
import { SongSectionList } from './SongSectionList';

function SongLyrics({
  song,
  params,
}: {
  song: Song;
  params: RouteParams['SongDetail'];
}): ReactElement {
  const { t } = useTranslation();
  const sections = useSongSections(song, { isOpened: true });
  // Lyrics that come with the list can be refetched only with the list.
  useRefetchOnVisit(song.sections ? 'songs' : null);

  if (!sections.data) return <LoadPlaceholder loadState={sections} shape="text" />;
  if (sections.data.length === 0) {
    return (
      <EmptyState
        icon="text-box-outline"
        title={t('songs.noLyrics')}
        hint={t('songs.noLyricsHint')}
      />
    );
  }
  return <SongSectionList song={song} sections={sections.data} params={params} />;
}

export function SongDetailScreen({ route: { params } }: ScreenProps<'SongDetail'>): ReactElement {
  const { t } = useTranslation();
  const songs = useLibraryList('songs');
  const song = useSong(params.songId);
  const source = useSongSource(song);

  if (!song) return <MissingItemScreen title={t('songs.title')} loadState={songs} />;
  const subtitle = [source, song.author].filter(Boolean).join(' · ');
  return (
    <ScreenFrame header={<ScreenHeader title={song.title} subtitle={subtitle} />}>
      <View style={commonStyles.toolbar}>
        <ItemActions item={createSongRef(song, 0)} />
      </View>
      <SongLyrics key={song.id} song={song} params={params} />
    </ScreenFrame>
  );
}
