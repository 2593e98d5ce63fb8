import type { DesktopState } from '../state/DesktopState';
import type { DesktopEvent } from '../state/events';
import { serializeBibleCatalog } from './bibleSerializers';
import { serializeLiveState } from './liveState';
import { serializeListing } from './pictureRoutes';
import { serializeDeckCatalog, serializeSlideState } from './presentationRoutes';
import { serializeSchedule } from './scheduleRoutes';
import { serializeSongCatalog } from './songRoutes';

const MAX_BROADCAST_LENGTH = 524_288;
export const MEDIA_STATE_INTERVAL_MS = 500;

/** An envelope's payload is always a string: encoded JSON, or empty. */
export function createFrame(type: string, payload?: unknown): string {
  return JSON.stringify({ type, payload: payload === undefined ? '' : JSON.stringify(payload) });
}

/** Turns state changes into WebSocket frames. */
export class EventFeed {
  private liveStateFrame: string | null = null;

  constructor(private readonly state: DesktopState) {}

  /** Returns null when the desktop sends nothing for the event. */
  createBroadcast(event: DesktopEvent): string | null {
    const frame = this.createEventFrame(event);
    return frame && frame.length > MAX_BROADCAST_LENGTH ? createFrame(event) : frame;
  }

  createConnectBurst(): string[] {
    return [
      createFrame('songs_updated'),
      this.createEventFrame('bible_updated'),
      this.createEventFrame('schedule_updated'),
      this.state.decks.lastLoadedDeck && this.createEventFrame('presentation_updated'),
      this.createEventFrame('pictures_updated'),
      createFrame('backgrounds_updated'),
      createFrame('secondary_bible_updated'),
      createFrame('presentation_slide_changed', serializeSlideState(this.state)),
      this.liveStateFrame,
    ].filter((frame) => frame !== null);
  }

  resetSession(): void {
    this.liveStateFrame = null;
  }

  private createEventFrame(event: DesktopEvent): string | null {
    const { state } = this;
    const { library, projector, pictures } = state;
    switch (event) {
      case 'songs_updated':
        return createFrame(event, serializeSongCatalog(library.songs));
      case 'bible_updated': {
        const translation = library.translations[0];
        return translation ? createFrame(event, serializeBibleCatalog(translation)) : null;
      }
      case 'schedule_updated':
        return createFrame(event, serializeSchedule(state));
      case 'presentation_updated':
        return createFrame(event, serializeDeckCatalog(state));
      case 'pictures_updated':
        return pictures.openListing && createFrame(event, serializeListing(pictures.openListing));
      case 'presentation_slide_changed':
        return createFrame(event, { ...serializeSlideState(state), notes: '' });
      case 'presentation_live_changed':
        return createFrame(event, { isLive: projector.mode === 'PRESENTATION' });
      case 'presentation_looping_changed':
        return createFrame(event, { looping: state.decks.isLooping });
      case 'song_section_selected':
        return createFrame(event, projector.staged.LYRICS?.index);
      case 'media_state_changed':
        return createFrame(event, this.advanceMediaState());
      case 'live_state_changed': {
        const previousFrame = this.liveStateFrame;
        this.liveStateFrame = createFrame(event, serializeLiveState(state));
        return this.liveStateFrame === previousFrame ? null : this.liveStateFrame;
      }
      default:
        return createFrame(event);
    }
  }

  private advanceMediaState(): object {
    const { projector, media } = this.state;
    media.advancePosition(MEDIA_STATE_INTERVAL_MS);
    return {
      isLive: projector.mode === 'MEDIA',
      isLoaded: media.clip !== null,
      isPlaying: media.isPlaying,
      title: media.clip?.title ?? '',
      positionMs: media.positionMs,
      durationMs: media.durationMs,
      volume: 1,
      muted: false,
      mediaType: 'local',
      source: media.clip?.url ?? '',
    };
  }
}
