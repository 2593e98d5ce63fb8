import { useTranslation } from 'react-i18next';
import type { ProjectedItemRef } from '../types/projection';
import { findPicture } from '../utils/pictureFolders';
import { parseBibleRefId } from '../utils/bibleRange';
import { useBibleBook } from './useBible';
import { useLibraryList } from './useLibraryList';
import { usePresentation } from './usePresentation';
import { useSong, useSongSections } from './useSongs';

/** The position of `item` in its song, folder or presentation, such as "Verse 2 · 2 of 5". */
export function useItemPosition(item: ProjectedItemRef | null): string {
  const { t } = useTranslation();
  const song = useSong(item?.kind === 'song' ? item.refId : null);
  const sections = useSongSections(song, { isOpened: false }).data;
  const { translation } = useBibleBook(item?.kind === 'bible' ? parseBibleRefId(item.refId) : null);
  const pictures = useLibraryList('pictures').data;
  const presentation = usePresentation(item?.kind === 'presentation' ? item.refId : null);

  function formatPosition(name: string, index: number, total: number): string {
    const position = t('common.position', { position: index + 1, total });
    return name ? `${name} · ${position}` : position;
  }

  switch (item?.kind) {
    case 'song': {
      const section = sections?.[item.sectionIndex ?? -1];
      return section ? formatPosition(section.label, section.index, sections.length) : '';
    }
    case 'bible':
      return translation?.abbreviation ?? '';
    case 'picture': {
      const match = pictures && findPicture(pictures, item.refId);
      return match
        ? formatPosition(match.folder.name, match.index, match.folder.pictures.length)
        : '';
    }
    case 'presentation': {
      const total = presentation?.slideCount;
      if (!total || item.slideIndex === null) return '';
      return t('presentations.slidePosition', { position: item.slideIndex + 1, total });
    }
    case undefined:
      return '';
  }
}
