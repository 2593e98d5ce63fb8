import { DEFAULT_DELAYS, type Delays, type MockDesktopOptions } from '../options';
import { DeckPlayer } from './DeckPlayer';
import { createDefaultSchedule } from './defaultSchedule';
import type { DesktopEvent, EmitEvent } from './events';
import { hashPath } from './identifiers';
import { Library } from './Library';
import { MediaPlayer } from './MediaPlayer';
import { PictureViewer } from './PictureViewer';
import { Projector } from './Projector';
import { Schedule } from './Schedule';
import { createRow } from './scheduleRows';
import { TaskScheduler } from './TaskScheduler';

/** The one state that both route sets and the operator act on. */
export class DesktopState {
  readonly name: string;
  readonly revisionVersion: string;
  readonly companionVersion: string;
  readonly longVerseWordCount: number;
  readonly delays: Delays;
  readonly tasks = new TaskScheduler();
  readonly library: Library;
  readonly projector: Projector;
  readonly pictures: PictureViewer;
  readonly decks: DeckPlayer;
  readonly media = new MediaPlayer();
  readonly schedule: Schedule;
  private readonly listeners: EmitEvent[] = [];

  constructor(options: MockDesktopOptions) {
    const emit: EmitEvent = (event) => this.emit(event);
    const library = new Library(options);
    this.name = options.name ?? 'Sanctuary PC';
    this.revisionVersion = options.revisionVersion ?? '3.2.0';
    this.companionVersion = options.companionVersion ?? '26.18.77';
    this.longVerseWordCount = options.longVerseWordCount ?? Infinity;
    this.delays = { ...DEFAULT_DELAYS, ...options.delays };
    this.library = library;
    this.projector = new Projector(emit);
    this.pictures = new PictureViewer(library, this.projector, emit);
    this.pictures.isTabInFront = options.isPicturesTabInFront ?? false;
    this.decks = new DeckPlayer(this.projector, emit);

    const rows = options.schedule?.map((input) => createRow(library, input));
    this.schedule = new Schedule(rows ?? createDefaultSchedule(library), () => {
      emit('schedule_updated');
      this.tasks.schedule(this.delays.rowScanMs, () => this.scanScheduleRows());
    });
    this.scanScheduleRows();

    const { openFolder = library.folders[0]?.path, openDeck = library.decks[0]?.filePath } =
      options;
    if (openFolder) this.pictures.open(library.getFolder(openFolder));
    if (openDeck) this.decks.open(library.getDeck(openDeck));
  }

  addListener(listener: EmitEvent): void {
    this.listeners.push(listener);
  }

  emit(event: DesktopEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }

  /** Applies a Companion command that needs no approval. */
  runCommand(apply: () => void): void {
    this.tasks.schedule(this.delays.commandMs, apply);
  }

  /** Keeps what a desktop has on disk: the library and the schedule. */
  resetSession(): void {
    this.projector.reset();
    this.pictures.reset();
    this.decks.reset();
    this.media.load(null);
    this.schedule.revision = 0;
    this.scanScheduleRows();
  }

  private scanScheduleRows(): void {
    for (const { id, fields } of this.schedule.rows) {
      if (fields.folderPath) this.pictures.scanRowFolder(id, fields.folderPath);
      const deck = fields.filePath && this.library.findDeck(hashPath(fields.filePath));
      if (deck) this.decks.render(deck);
    }
  }
}
