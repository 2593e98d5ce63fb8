import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupHeading } from '../../components/GroupHeading';
import { LyricsDownloadOffer } from '../../components/songs/LyricsDownloadOffer';
import { SongRow } from '../../components/songs/SongRow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSongbookNames } from '../../hooks/useSongs';
import { commonStyles } from '../../theme/layout';
import type { Song } from '../../types/song';
import type { LyricsMatch } from '../../utils/lyricsSearch';

// FlashList lays out every item on each change of `data`, so a keystroke passes it one page only.
const PAGE_SIZE = 200;

type ResultRow = Song | 'lyricsHeading' | LyricsMatch;

interface SongResultListProps {
  query: string;
  songbookId: string | null;
  titleMatches: Song[];
  lyricsMatches: LyricsMatch[];
  onReload: () => Promise<void>;
}

function getRowKey(row: ResultRow): string {
  if (row === 'lyricsHeading') return row;
  return 'line' in row ? row.song.id : row.id;
}

export function SongResultList(props: SongResultListProps): ReactElement {
  const { t } = useTranslation();
  const { query, songbookId, titleMatches, lyricsMatches } = props;
  const getSongbookName = useSongbookNames();
  const listRef = useRef<FlashListRef<ResultRow>>(null);
  const filterKey = JSON.stringify([query, songbookId]);
  const [paging, setPaging] = useState({ filterKey, rowCount: PAGE_SIZE });
  const rowCount = paging.filterKey === filterKey ? paging.rowCount : PAGE_SIZE;
  const rows = useMemo<ResultRow[]>(() => {
    const titleRows = titleMatches.slice(0, rowCount);
    const showsLyrics = titleMatches.length <= rowCount && lyricsMatches.length > 0;
    return showsLyrics ? [...titleRows, 'lyricsHeading', ...lyricsMatches] : titleRows;
  }, [titleMatches, lyricsMatches, rowCount]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function renderRow(row: ResultRow): ReactElement {
    if (row === 'lyricsHeading') return <GroupHeading title={t('songs.inLyrics')} />;
    const lyricsMatch = 'line' in row ? row : undefined;
    const song = 'line' in row ? row.song : row;
    return (
      <SongRow
        song={song}
        songbookName={getSongbookName(song.songbookId)}
        lyricsMatch={lyricsMatch}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={(row) => typeof row}
      renderItem={({ item }) => renderRow(item)}
      ListFooterComponent={<LyricsDownloadOffer query={query} />}
      onEndReached={
        rowCount < titleMatches.length
          ? () => setPaging({ filterKey, rowCount: rowCount * 2 })
          : undefined
      }
      onEndReachedThreshold={3}
      // While typing, the best match belongs at the top, not the row that was there before.
      maintainVisibleContentPosition={{ disabled: query !== '' || songbookId !== null }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={commonStyles.listContent}
      {...useRefreshControl(props.onReload)}
    />
  );
}
