/** Changes that the Companion API broadcasts, by the names of their WebSocket events. */
export type DesktopEvent =
  | 'songs_updated'
  | 'bible_updated'
  | 'secondary_bible_updated'
  | 'schedule_updated'
  | 'presentation_updated'
  | 'pictures_updated'
  | 'presentation_slide_changed'
  | 'presentation_live_changed'
  | 'presentation_looping_changed'
  | 'live_state_changed'
  | 'song_section_selected'
  | 'display_cleared'
  | 'media_state_changed';

export type EmitEvent = (event: DesktopEvent) => void;
