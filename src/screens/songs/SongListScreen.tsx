import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { ChipBar } from '../../components/ChipBar';
import { EmptyState } from '../../components/EmptyState';
import { EmptyListState, LoadPlaceholder } from '../../components/LoadPlaceholder';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { Skeleton } from '../../components/Skeleton';
import { LyricsDownloadOffer } from '../../components/songs/LyricsDownloadOffer';
import { useVisitedList } from '../../hooks/useVisitedList';
import { useLibraryList, useRefetchOnVisit } from '../../hooks/useLibraryList';
import { useListSubtitle } from '../../hooks/useListSubtitle';
import { useSongbookNames } from '../../hooks/useSongs';
import { useSongSearch } from '../../hooks/useSongSearch';
import { commonStyles } from '../../theme/layout';
import { SongResultList } from './SongResultList';

export function SongListScreen(): ReactElement {
  const { t } = useTranslation();
  const songs = useVisitedList('songs');
  const songbooks = useLibraryList('songbooks');
  useRefetchOnVisit('songbooks');
  const getSongbookName = useSongbookNames();
  const [query, setQuery] = useState('');
  const [chosenSongbookId, setChosenSongbookId] = useState<string | null>(null);
  const songbookIds = songbooks.data?.map(({ id }) => id) ?? [];
  // A songbook that the desktop removed has no chip, so it must not filter the list.
  const songbookId = songbookIds.find((id) => id === chosenSongbookId) ?? null;
  const { titleMatches, lyricsMatches } = useSongSearch(query, songbookId);
  const subtitle = useListSubtitle('songs', t('songs.count', { count: songs.data?.length ?? 0 }));

  const chips = [null, ...songbookIds].map((id) => ({
    key: JSON.stringify(id),
    label: id === null ? t('songs.allSongbooks') : getSongbookName(id),
    isSelected: id === songbookId,
    onPress: () => setChosenSongbookId(id),
  }));

  function clearFilters(): void {
    setQuery('');
    setChosenSongbookId(null);
  }

  async function reloadLists(): Promise<void> {
    await Promise.all([songs.reload(), songbooks.reload()]);
  }

  function renderResults(): ReactElement {
    const loadState = { ...songs, reload: reloadLists };
    if (!songs.data) return <LoadPlaceholder loadState={loadState} shape="rows" />;
    if (songs.data.length === 0) {
      return (
        <EmptyListState
          loadState={loadState}
          icon="music-note-outline"
          title={t('songs.empty')}
          hint={t('songs.emptyHint')}
        />
      );
    }
    if (!titleMatches) return <Skeleton shape="rows" />;
    if (titleMatches.length + lyricsMatches.length === 0) {
      return (
        <EmptyState
          icon="music-note-off"
          title={t('songs.noMatch')}
          hint={t('songs.noMatchHint')}
          footer={<LyricsDownloadOffer query={query} />}
        >
          <ActionButton label={t('songs.clearFilters')} onPress={clearFilters} />
        </EmptyState>
      );
    }
    return (
      <SongResultList
        query={query}
        songbookId={songbookId}
        titleMatches={titleMatches}
        lyricsMatches={lyricsMatches}
        onReload={reloadLists}
      />
    );
  }

  return (
    <ScreenFrame header={<ScreenHeader title={t('songs.title')} subtitle={subtitle} />}>
      <View style={commonStyles.toolbar}>
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('songs.searchPlaceholder')}
        />
      </View>
      {songbookIds.length > 0 && <ChipBar chips={chips} />}
      {renderResults()}
    </ScreenFrame>
  );
}
