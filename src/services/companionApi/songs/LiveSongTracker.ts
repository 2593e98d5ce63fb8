import type { ProjectedItemRef } from '../../../types/projection';
import type { SongSection } from '../../../types/song';
import { formatSlideText } from '../../../utils/songSlides';
import type { LiveFrame } from '../schemas';
import type { CatalogEntry, SongCatalog } from './SongCatalog';
import type { SongLibrary } from './SongLibrary';

const TITLE_SLIDE_TYPE = 'title_slide';
const WHOLE_SONG_TYPE = 'song';

interface Candidate {
  entry: CatalogEntry;
  slides: SongSection[];
}

export interface LiveSong extends Candidate {
  /** An index into `slides`. Null for the title slide and for the whole song on one slide. */
  sectionIndex: number | null;
  /** The desktop's slide index minus the phone's: 1 while its list starts with a title slide. */
  indexOffset: number;
}

function isLyricSlide({ sectionType }: LiveFrame): boolean {
  return sectionType !== TITLE_SLIDE_TYPE && sectionType !== WHOLE_SONG_TYPE;
}

function findEqualSlides(slides: SongSection[], frame: LiveFrame): SongSection[] {
  const text = formatSlideText(frame.lines);
  return isLyricSlide(frame) ? slides.filter((slide) => slide.text === text) : [];
}

function getSlideKey({ songTitle, songNumber, sectionType, lines }: LiveFrame): string {
  return JSON.stringify([songTitle, songNumber, sectionType, lines]);
}

function locateSlide(candidate: Candidate, frame: LiveFrame, previous: LiveSong | null): LiveSong {
  if (frame.sectionType === TITLE_SLIDE_TYPE)
    return { ...candidate, sectionIndex: null, indexOffset: 1 };
  const previousOffset = previous?.indexOffset ?? 0;
  // The index is absent while something else is staged behind the song.
  const desktopIndex = frame.songSectionIndex ?? (previous?.sectionIndex ?? 0) + previousOffset;
  const getDistance = ({ index }: SongSection): number =>
    Math.abs(desktopIndex - previousOffset - index);
  const [slide] = findEqualSlides(candidate.slides, frame).sort(
    (first, second) => getDistance(first) - getDistance(second),
  );
  if (!slide) return { ...candidate, sectionIndex: null, indexOffset: 0 };
  const indexOffset = frame.songSectionIndex === null ? previousOffset : desktopIndex - slide.index;
  return { ...candidate, sectionIndex: slide.index, indexOffset };
}

/** Finds the song and slide of a live frame, which has no song id and no songbook. */
export class LiveSongTracker {
  /** The song that this phone is projecting. It wins over namesakes with the same live slide. */
  requestedSongId: string | null = null;
  private lastLive: { slideKey: string | null; song: LiveSong } | null = null;
  private lookupCount = 0;

  constructor(private readonly library: SongLibrary) {}

  async findLiveItem(frame: LiveFrame): Promise<ProjectedItemRef | null> {
    const lookupId = ++this.lookupCount;
    const song = await this.findSong(frame);
    if (!song) return null;
    if (lookupId === this.lookupCount) this.lastLive = { slideKey: getSlideKey(frame), song };
    const { entry, sectionIndex } = song;
    return {
      kind: 'song',
      refId: entry.song.id,
      sectionIndex,
      slideIndex: null,
      title: entry.title,
    };
  }

  /** The song that a section select addresses: the live one, or the one that was live last. */
  async findSelectableSong(frame: LiveFrame | null): Promise<LiveSong | null> {
    if (frame?.liveSlide === 'LYRICS') return this.findSong(frame);
    return frame && getSlideKey(frame) === this.lastLive?.slideKey ? this.findSong(frame) : null;
  }

  /** Until a song is live again, none is selectable. */
  forgetStagedSong(): void {
    if (this.lastLive) this.lastLive.slideKey = null;
  }

  private async findSong(frame: LiveFrame): Promise<LiveSong | null> {
    if (frame.songTitle === '') return null;
    // The last catalog is enough while the lyrics agree, which saves a download on reconnecting.
    const { lastCatalog } = this.library;
    let candidates = lastCatalog ? await this.loadCandidates(lastCatalog, frame) : [];
    const hasLiveSlide = ({ slides }: Candidate): boolean =>
      findEqualSlides(slides, frame).length > 0;
    if (!candidates.some(hasLiveSlide)) {
      candidates = await this.loadCandidates(await this.library.getCatalog(), frame);
    }
    const candidate = this.chooseCandidate(
      candidates.some(hasLiveSlide) ? candidates.filter(hasLiveSlide) : candidates,
    );
    if (!candidate) return null;
    const previous = this.lastLive?.song;
    const isSameSong = previous?.entry.song.id === candidate.entry.song.id;
    return locateSlide(candidate, frame, isSameSong ? previous : null);
  }

  /** Empty when `catalog` proves to be outdated. */
  private async loadCandidates(catalog: SongCatalog, frame: LiveFrame): Promise<Candidate[]> {
    const candidates: Candidate[] = [];
    for (const entry of catalog.findByLiveFrame(frame.songTitle, frame.songNumber)) {
      const slides = await this.library.getSlides(entry);
      if (!slides) return [];
      candidates.push({ entry, slides });
    }
    return candidates;
  }

  /** Undefined when songs with different lyrics match equally well. */
  private chooseCandidate(candidates: Candidate[]): Candidate | undefined {
    const findById = (songId: string | null | undefined): Candidate | undefined =>
      candidates.find(({ entry }) => entry.song.id === songId);
    const lyricVariants = new Set(candidates.map(({ slides }) => JSON.stringify(slides)));
    return (
      findById(this.requestedSongId) ??
      findById(this.lastLive?.song.entry.song.id) ??
      (lyricVariants.size === 1 ? candidates[0] : undefined)
    );
  }
}
