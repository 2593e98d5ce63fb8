import type { DesktopState } from './DesktopState';
import type { RowContent } from './scheduleRows';

/** Shows a row at once, as a click on the desktop does. Other row types do nothing. */
export function showRow(state: DesktopState, { type, title, refId, fields }: RowContent): void {
  const { library, projector } = state;
  switch (type) {
    case 'song':
      projector.stageSong(library.getSong({ id: refId ?? '' }));
      return projector.goLive('LYRICS');
    case 'bible': {
      const { bookName = '', chapter = 0, verseNumber = 0, verseRange = '', text = '' } = fields;
      return projector.show('BIBLE', { bookName, chapter, verseNumber, verseRange, text, refId });
    }
    case 'picture':
      return state.pictures.show(library.getPictureById(refId ?? ''));
    case 'presentation':
      return state.decks.show(library.getDeckById(refId ?? ''), 0);
    case 'media': {
      const clip = { title, url: fields.mediaUrl ?? '' };
      state.media.load(clip);
      state.media.togglePlayback();
      return projector.show('MEDIA', clip);
    }
    case 'website':
      return projector.show('WEBSITE', { title, url: fields.url ?? '' });
    case 'dictionary':
      return projector.show('DICTIONARY', { title });
    case 'announcement':
      return projector.show('ANNOUNCEMENTS', { title });
    default:
      return;
  }
}
