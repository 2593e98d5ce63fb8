import type { LibraryListName } from '../desktop/DesktopClient';
import { parseJson } from '../desktop/parseResponse';
import type { CompanionContent } from './CompanionContent';
import type { DesktopState } from './DesktopState';
import { pictureFolderIdentitySchema, scheduleSchema, type Envelope } from './schemas';

interface PushEventHandlerOptions {
  state: DesktopState;
  content: CompanionContent;
  onListChanged: (listName: LibraryListName) => void;
  /** The schedule was too large for a broadcast. */
  onScheduleOmitted: () => void;
}

/** Applies the desktop's events to the state and to the libraries' caches. */
export class PushEventHandler {
  constructor(private readonly options: PushEventHandlerOptions) {}

  /** Replaces the whole state, because the desktop may have restarted. */
  applyBurst(burst: Envelope[]): void {
    const { state, content } = this.options;
    const payloads = new Map(burst.map(({ type, payload }) => [type, payload]));
    state.applyLiveFrame(payloads.get('live_state_changed'));
    state.applyDeckBurst(
      payloads.get('presentation_updated'),
      payloads.get('presentation_slide_changed'),
    );
    const schedulePayload = payloads.get('schedule_updated');
    if (schedulePayload) state.applyScheduleRows(parseJson(schedulePayload, scheduleSchema));
    else this.options.onScheduleOmitted();
    state.incrementScheduleRevision();
    content.songLibrary.invalidate();
    content.bibleLibrary.invalidate();
    this.applyPictureFolder(payloads.get('pictures_updated'));
  }

  /** Returns false for an event that cannot change the status. */
  applyEvent({ type, payload }: Envelope): boolean {
    const { state, content, onListChanged } = this.options;
    switch (type) {
      case 'live_state_changed':
        state.applyLiveFrame(payload);
        return true;
      case 'presentation_slide_changed':
        state.applySlidePosition(payload);
        return true;
      case 'presentation_updated':
        this.applyOpenDeck(payload);
        return true;
      case 'schedule_updated':
        if (payload === '') this.options.onScheduleOmitted();
        else state.applyScheduleRows(parseJson(payload, scheduleSchema));
        return true;
      case 'songs_updated':
        content.songLibrary.invalidate();
        // The ids of the schedule's items come from this list.
        state.incrementScheduleRevision();
        onListChanged('songs');
        onListChanged('songbooks');
        return true;
      case 'bible_updated':
      case 'secondary_bible_updated':
        content.bibleLibrary.invalidate();
        state.incrementScheduleRevision();
        onListChanged('translations');
        return true;
      case 'pictures_updated':
        this.applyPictureFolder(payload);
        onListChanged('pictures');
        return true;
      case 'media_state_changed':
        return content.mediaCommands.applyMediaState(payload);
      default:
        return false;
    }
  }

  private applyOpenDeck(payload: string): void {
    const { state, content, onListChanged } = this.options;
    state.applyOpenDeck(payload);
    if (state.openDeck && !content.presentationCommands.isLoading) {
      content.presentationLibrary.recordReload(state.openDeck.id);
    }
    onListChanged('presentations');
  }

  private applyPictureFolder(payload: string | undefined): void {
    const openFolder = payload ? parseJson(payload, pictureFolderIdentitySchema) : null;
    this.options.content.pictureLibrary.invalidate(openFolder);
  }
}
