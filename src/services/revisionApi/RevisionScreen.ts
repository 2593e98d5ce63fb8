import type { ProjectedItemRef, StepDirection } from '../../types/projection';
import type { ScheduleItem } from '../../types/schedule';
import type { ServerStatus } from '../../types/status';
import { createCancellationError, throwIfAborted } from '../desktop/cancellation';
import { CommandQueue } from '../desktop/CommandQueue';
import { DesktopError } from '../desktop/DesktopError';
import { parseStatusResponse } from '../desktop/detectProtocol';
import type { HttpClient } from '../desktop/HttpClient';
import { parseResponse } from '../desktop/parseResponse';
import type { RevisionLibrary } from './RevisionLibrary';
import { statusSchema } from './schemas';

/** The live state and the screen commands. Polls and commands both answer with a status. */
export class RevisionScreen {
  private readonly queue = new CommandQueue();
  private status: ServerStatus | null = null;
  /** A logical clock that orders the starts and ends of requests. */
  private clock = 0;
  /** When the request that delivered `status` started and ended. */
  private statusRequest = { startTime: 0, endTime: 0 };
  private suspensionTime = 0;

  constructor(
    private readonly http: HttpClient,
    private readonly library: RevisionLibrary,
    private readonly onStatus: (status: ServerStatus) => void,
  ) {}

  /** Resolves when a status that was requested after this call has been published. */
  async refreshStatus(): Promise<void> {
    const callTime = this.clock;
    while (this.statusRequest.startTime <= callTime) {
      const startTime = ++this.clock;
      const status = parseStatusResponse(await this.http.getStatus(), 'revision', statusSchema);
      this.publishIfNewest(status, startTime);
    }
  }

  /** A status that is on its way now would pass for a current one when the app resumes. */
  suspend(): void {
    this.suspensionTime = ++this.clock;
  }

  projectItem(item: ProjectedItemRef, signal: AbortSignal): Promise<void> {
    return this.queue.run(signal, () => this.sendProjectCommand(item));
  }

  async projectScheduleItem(item: ScheduleItem, signal: AbortSignal): Promise<void> {
    const { kind, refId, title } = item;
    if (kind === 'heading' || kind === 'unsupported') {
      throw new DesktopError('notPermitted', `A row of kind=${kind} cannot be projected`);
    }
    const sectionIndex = kind === 'song' ? 0 : null;
    const slideIndex = kind === 'presentation' ? 0 : null;
    await this.projectItem({ kind, refId, sectionIndex, slideIndex, title }, signal);
  }

  stepSlide(direction: StepDirection, signal: AbortSignal): Promise<void> {
    return this.queue.run(signal, async () => {
      const current = this.status?.current;
      if (current?.kind !== 'presentation') return;
      const slideIndex = (current.slideIndex ?? 0) + direction;
      if (slideIndex < 0 || slideIndex >= (await this.library.getSlideCount(current.refId))) return;
      throwIfAborted(signal);
      await this.sendProjectCommand({ ...current, slideIndex });
    });
  }

  clearScreen(): Promise<void> {
    return this.queue.runImmediately(async (turn, waitForOvertaken) => {
      await this.sendCommand('/api/clear');
      if (!(await waitForOvertaken()) || !this.status?.projecting) return;
      // No request is left on the way, so the waiting commands can be sent.
      turn.release();
      throw new DesktopError('outcomeUnknown', 'An earlier command arrived after Clear');
    });
  }

  private sendProjectCommand(item: ProjectedItemRef): Promise<void> {
    const { kind, refId, sectionIndex, slideIndex, title } = item;
    return this.sendCommand('/api/project', { kind, refId, sectionIndex, slideIndex, title });
  }

  private async sendCommand(path: string, body?: object): Promise<void> {
    const startTime = ++this.clock;
    const response = await this.http.sendCommand({ method: 'POST', path, body });
    if (this.publishIfNewest(parseResponse(response, statusSchema), startTime)) return;
    await this.refreshStatus().catch((cause: unknown) => {
      throw new DesktopError('outcomeUnknown', `No status confirms ${path}`, { cause });
    });
  }

  /** Of two requests that overlap, only the desktop knows which one it answered last. */
  private publishIfNewest(status: ServerStatus, startTime: number): boolean {
    if (startTime < this.suspensionTime) throw createCancellationError();
    if (startTime < this.statusRequest.endTime) return false;
    this.status = status;
    this.statusRequest = { startTime, endTime: ++this.clock };
    this.onStatus(status);
    return true;
  }
}
