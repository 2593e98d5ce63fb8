import { DrawerActions, useNavigation, type NavigationProp } from '@react-navigation/native';
import type { RouteParams } from '../types/navigation';
import type { ProjectedItemRef } from '../types/projection';
import { parseBibleRefId } from '../utils/bibleRange';

/** Returns a function that opens the screen of an item, scrolled to its position. */
export function useOpenItem(): (item: ProjectedItemRef) => void {
  const navigation = useNavigation<NavigationProp<RouteParams>>();
  const options = { pop: true };

  return ({ kind, refId, sectionIndex, slideIndex }) => {
    navigation.dispatch(DrawerActions.closeDrawer());
    switch (kind) {
      case 'song':
        return navigation.navigate(
          'SongDetail',
          { songId: refId, sectionIndex: sectionIndex ?? 0 },
          options,
        );
      case 'bible': {
        const range = parseBibleRefId(refId);
        if (!range) return;
        const { translationId, book, chapter, fromVerse: verse } = range;
        return navigation.navigate('BibleVerses', { translationId, book, chapter, verse }, options);
      }
      case 'picture':
        return navigation.navigate('PicturePreview', { pictureId: refId }, options);
      case 'presentation':
        return navigation.navigate(
          'Slides',
          { presentationId: refId, slideIndex: slideIndex ?? 0 },
          options,
        );
    }
  };
}
