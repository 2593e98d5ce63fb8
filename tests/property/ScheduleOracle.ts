import type { SentRequest } from './simulation/SimulatedNetwork';
import type { Simulation } from './simulation/startSimulation';

type ScheduleTap =
  { type: 'add'; title: string } | { type: 'remove'; rowId: string } | { type: 'reorder' };

export function isScheduleEdit({ path }: SentRequest) {
  return path.includes('schedule');
}

function getTitle({ title, bookName, chapter, verseNumber, imagePath, fileName }) {
  if (bookName) return `${bookName} ${chapter}:${verseNumber}`;
  return imagePath?.split('\\').at(-1) ?? title ?? fileName;
}

function matchesTap({ method, path, body }: SentRequest, tap: ScheduleTap) {
  const { item, id } = (body ?? {}) as { item?: never; id?: string };
  if (tap.type === 'add') return method === 'POST' && getTitle(item) === tap.title;
  if (tap.type === 'remove') return id === tap.rowId || path.endsWith(tap.rowId);
  return method === 'PUT';
}

/** Checks that an edit is sent once for its tap, and that no row is lost or doubled. */
export class ScheduleOracle {
  private unsentTaps: ScheduleTap[] = [];
  private readonly tapsByRequest = new Map<SentRequest, ScheduleTap>();
  private readonly unreportedTitles: string[] = [];
  private rows;

  constructor(
    private readonly simulation: Simulation,
    private readonly report: (violation: string) => void,
  ) {
    const { desktop, session } = simulation;
    this.rows = desktop.state.schedule.rows;
    desktop.state.addListener((event) => event === 'schedule_updated' && this.checkRows());
    session.connectionStore.subscribe(({ state }) => {
      if (state !== 'online') this.unsentTaps = [];
    });
  }

  recordTap(tap: ScheduleTap) {
    this.unsentTaps.push(tap);
  }

  checkSend(request: SentRequest) {
    const tapIndex = this.unsentTaps.findIndex((tap) => matchesTap(request, tap));
    if (tapIndex < 0) return this.report(`${request.method} ${request.path} has no unsent tap`);
    this.tapsByRequest.set(request, this.unsentTaps.splice(tapIndex, 1)[0]);
  }

  checkAddedNotice(title: string) {
    const titleIndex = this.unreportedTitles.indexOf(title);
    if (titleIndex < 0) this.report(`${title} was reported as added, but has no new row`);
    else this.unreportedTitles.splice(titleIndex, 1);
  }

  private checkRows() {
    const { cause, state } = this.simulation.desktop;
    const { rows } = state.schedule;
    const added = rows.filter((row) => !this.rows.includes(row)).map(({ title }) => title);
    const removed = this.rows.filter((row) => !rows.includes(row)).map(({ id }) => id);
    this.rows = rows;
    if (!cause) return;
    const tap = this.tapsByRequest.get(cause);
    const expected = [
      tap?.type === 'add' ? tap.title : '',
      tap?.type === 'remove' ? tap.rowId : '',
    ];
    if (added.join() !== expected[0] || removed.join() !== expected[1]) {
      this.report(`${cause.path} added [${added}] and removed [${removed}]`);
    }
    this.unreportedTitles.push(...added);
  }
}
