import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ReferenceResults } from '../../components/bible/ReferenceResults';
import { EmptyState } from '../../components/EmptyState';
import { GroupHeading } from '../../components/GroupHeading';
import { PresentationRow } from '../../components/PresentationRow';
import { Skeleton } from '../../components/Skeleton';
import { LyricsDownloadOffer } from '../../components/songs/LyricsDownloadOffer';
import { SongRow } from '../../components/songs/SongRow';
import { useSelectedTranslation } from '../../hooks/useBible';
import { useLibraryList } from '../../hooks/useLibraryList';
import { useReferenceSearch } from '../../hooks/useReferenceSearch';
import { useSongbookNames } from '../../hooks/useSongs';
import type { SongSearchResults } from '../../hooks/useSongSearch';
import { commonStyles } from '../../theme/layout';
import { searchPresentations } from '../../utils/presentationSearch';

const MAX_SONG_COUNT = 8;
const MAX_LYRICS_COUNT = 5;
const MAX_REFERENCE_COUNT = 3;

interface SearchResultsProps {
  query: string;
  songSearch: SongSearchResults;
}

export function SearchResults({ query, songSearch }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const getSongbookName = useSongbookNames();
  const songs = useLibraryList('songs');
  const translation = useSelectedTranslation();
  const { matches, chapterErrorMessage } = useReferenceSearch(query, translation);
  const presentations = searchPresentations(useLibraryList('presentations').data ?? [], query);
  const { titleMatches = [], lyricsMatches } = songSearch;
  const songMatches = titleMatches.slice(0, MAX_SONG_COUNT);
  // A bare number is a song number, although it also begins "1 John".
  const hasReferences =
    /\p{L}/u.test(query) && (matches.length > 0 || chapterErrorMessage !== null);
  const hasChapter = chapterErrorMessage !== null || typeof matches[0]?.chapter === 'number';

  if (!hasReferences && songMatches.length + lyricsMatches.length + presentations.length === 0) {
    if (!songSearch.titleMatches && songs.loadError === null) return <Skeleton shape="rows" />;
    return (
      <EmptyState
        icon="text-search"
        title={t('search.noMatch')}
        hint={t('search.noMatchHint')}
        footer={<LyricsDownloadOffer query={query} />}
      />
    );
  }

  const referenceGroup = hasReferences && (
    <>
      <GroupHeading title={t('bible.title')} detail={translation?.name} />
      <ReferenceResults
        matches={matches.slice(0, MAX_REFERENCE_COUNT)}
        chapterErrorMessage={chapterErrorMessage}
      />
    </>
  );
  const songCount =
    titleMatches.length > MAX_SONG_COUNT
      ? t('common.position', { position: MAX_SONG_COUNT, total: titleMatches.length })
      : undefined;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={commonStyles.listContent}
    >
      {hasChapter && referenceGroup}
      {songMatches.length > 0 && <GroupHeading title={t('songs.title')} detail={songCount} />}
      {songMatches.map((song) => (
        <SongRow
          key={song.id}
          song={song}
          songbookName={getSongbookName(song.songbookId)}
          hasProjectButton
        />
      ))}
      {presentations.length > 0 && <GroupHeading title={t('presentations.title')} />}
      {presentations.map((presentation) => (
        <PresentationRow key={presentation.id} presentation={presentation} />
      ))}
      {!hasChapter && referenceGroup}
      {lyricsMatches.length > 0 && <GroupHeading title={t('songs.inLyrics')} />}
      {lyricsMatches.slice(0, MAX_LYRICS_COUNT).map((match) => (
        <SongRow
          key={match.song.id}
          song={match.song}
          songbookName={getSongbookName(match.song.songbookId)}
          lyricsMatch={match}
          hasProjectButton
        />
      ))}
      {!(hasReferences && hasChapter) && <LyricsDownloadOffer query={query} />}
    </ScrollView>
  );
}
