import type { MockSong } from '../../fixtures/types';
import type { EmitEvent } from './events';
import type { OutputMode, StagedContent } from './output';
import { describeContent, type Screen } from './screen';
import { getSongSlides, type SongSlide } from './songSlides';

/** The desktop's output. Staging content and switching to its mode are two separate changes. */
export class Projector {
  mode: OutputMode = 'NONE';
  lastChangedMode: OutputMode = 'NONE';
  hasAnnouncementOverlay = false;
  staged: StagedContent = {};
  history: (Screen | null)[] = [];
  private screen: Screen | null = null;
  private runningFade: object | null = null;
  /** While Bible hold is on, the verse that the output keeps in place of the staged one. */
  private heldContent: Pick<StagedContent, 'BIBLE'> | null = null;

  constructor(private readonly emit: EmitEvent) {}

  getScreen(): Screen | null {
    return this.screen;
  }

  stage<Mode extends keyof StagedContent>(mode: Mode, content: StagedContent[Mode]): void {
    const previousIndex = this.staged.LYRICS?.index;
    this.staged[mode] = content;
    this.publishChange(mode);
    if (this.mode === 'LYRICS' && this.staged.LYRICS?.index !== previousIndex) {
      this.emit('song_section_selected');
    }
  }

  /** Ends a fade-out without clearing. Slide content also replaces the overlay. */
  goLive(mode: keyof StagedContent): void {
    this.runningFade = null;
    if (mode === 'ANNOUNCEMENTS') {
      this.hasAnnouncementOverlay = true;
      return this.publishChange(mode);
    }
    const wasDeckLive = this.mode === 'PRESENTATION';
    this.mode = mode;
    this.hasAnnouncementOverlay = false;
    this.publishChange(mode);
    if (wasDeckLive !== (mode === 'PRESENTATION')) this.emit('presentation_live_changed');
  }

  show<Mode extends keyof StagedContent>(mode: Mode, content: StagedContent[Mode]): void {
    this.stage(mode, content);
    this.goLive(mode);
  }

  stageSong(song: MockSong, index = 0, slides = getSongSlides(song)): void {
    const slide: SongSlide = slides[index] ?? {
      label: null,
      type: 'song',
      lines: slides.flatMap(({ lines }) => lines),
    };
    this.stage('LYRICS', { song, slides, index, slide });
  }

  /** Indexes whichever song is staged, and does nothing when `index` is out of range. */
  selectSection(index: number): void {
    const content = this.staged.LYRICS;
    if (!content?.slides[index]) return;
    this.stageSong(content.song, index, content.slides);
    // While lyrics fade out they are still the mode, so the fade goes on and clears the section.
    if (this.mode !== 'LYRICS') this.goLive('LYRICS');
  }

  /** No event reports the hold, and neither a remote's verse nor a clear releases it. */
  setBibleHold(isHeld: boolean): void {
    this.heldContent = isHeld ? (this.heldContent ?? { BIBLE: this.staged.BIBLE }) : null;
    this.updateScreen();
  }

  /** Only lyrics and verses fade. A request during a fade starts no second one. */
  fadeOut(runAfterFade: (finishFade: () => void) => void): void {
    if (this.mode !== 'LYRICS' && this.mode !== 'BIBLE') return this.clear();
    if (this.runningFade) return;
    const fade = {};
    this.runningFade = fade;
    runAfterFade(() => this.runningFade === fade && this.clear());
  }

  clear(): void {
    this.runningFade = null;
    if (this.mode === 'NONE' && !this.hasAnnouncementOverlay) return;
    const wasDeckLive = this.mode === 'PRESENTATION';
    this.mode = 'NONE';
    this.hasAnnouncementOverlay = false;
    this.publishChange('NONE');
    this.emit('display_cleared');
    if (wasDeckLive) this.emit('presentation_live_changed');
  }

  reset(): void {
    this.clear();
    this.staged = {};
    this.heldContent = null;
  }

  private describeScreen(): Screen | null {
    const content = describeContent(this.mode, { ...this.staged, ...this.heldContent }) ?? null;
    const overlay = this.hasAnnouncementOverlay && describeContent('ANNOUNCEMENTS', this.staged);
    if (!overlay) return content;
    return content ? { ...content, overlayText: overlay.text } : overlay;
  }

  private updateScreen(): void {
    const screen = this.describeScreen();
    if (JSON.stringify(screen) !== JSON.stringify(this.screen)) this.history.push(screen);
    this.screen = screen;
  }

  private publishChange(changedMode: OutputMode): void {
    this.lastChangedMode = changedMode;
    this.updateScreen();
    this.emit('live_state_changed');
  }
}
