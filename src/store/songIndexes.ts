import type { Song } from '../types/song';
import { buildLyricsSearchIndex } from '../utils/lyricsSearch';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { buildSongSearchIndex } from '../utils/songSearch';
import { getSongSections, type SectionsBySongId } from './lyricsStore';

// An unchanged list keeps its identity, so it keeps its indexes too.

export const getTitleIndex = memoizeByIdentity((songs: Song[]) => buildSongSearchIndex(songs));

export const getLyricsIndex = memoizeByIdentity((songs: Song[]) =>
  memoizeByIdentity((sectionsBySongId: SectionsBySongId) =>
    buildLyricsSearchIndex(
      songs.flatMap((song) => {
        const sections = getSongSections(song, sectionsBySongId);
        return sections ? [{ song, sections }] : [];
      }),
    ),
  ),
);
