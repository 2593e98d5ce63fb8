import { createCancellationError } from '../desktop/cancellation';
import type { DesktopClientOptions, DesktopEvent, LibraryListName } from '../desktop/DesktopClient';
import type { DesktopError } from '../desktop/DesktopError';
import { parseStatusResponse } from '../desktop/detectProtocol';
import { HttpClient } from '../desktop/HttpClient';
import { OperationScope } from '../desktop/OperationScope';
import { ApprovalTracker } from './ApprovalTracker';
import { CompanionContent } from './CompanionContent';
import { DesktopState } from './DesktopState';
import { LiveStatus } from './LiveStatus';
import { SlideStepper } from './presentations/SlideStepper';
import { PushChannel } from './PushChannel';
import { PushEventHandler } from './PushEventHandler';
import { CompanionSchedule } from './schedule/CompanionSchedule';
import { statusSchema, type Envelope } from './schemas';
import { ScreenCommands } from './ScreenCommands';

const LIST_NAMES = ['songbooks', 'songs', 'translations', 'pictures', 'presentations'] as const;

/** Connects the parts of the Companion client, and owns their life cycle. */
export class CompanionSession {
  protected readonly http: HttpClient;
  protected readonly screen: ScreenCommands;
  protected readonly stepper: SlideStepper;
  protected readonly content: CompanionContent;
  protected readonly schedule: CompanionSchedule;
  private readonly scope = new OperationScope();
  private readonly channel: PushChannel;
  private readonly live: LiveStatus;
  private readonly eventHandler: PushEventHandler;
  private suspensionCount = 0;
  /** The channel closed by itself, so the caller may not know that lists could have changed. */
  private hasMissedEvents = false;

  constructor(private readonly options: DesktopClientOptions) {
    const { scope } = this;
    const { timing } = options;
    const onListChanged = (listName: LibraryListName): void => {
      // The caller fetches every list after connecting.
      if (channel.isOpen) this.emit({ type: 'listChanged', listName });
    };
    const http = new HttpClient(options, scope);
    const state = new DesktopState(onListChanged);
    const channel: PushChannel = new PushChannel(options, scope, {
      onOpen: (burst) => this.handleOpen(burst),
      onEnvelope: (envelope) => this.eventHandler.applyEvent(envelope) && live.update(),
      onClose: (error) => this.handleClose(error),
    });
    const live = new LiveStatus({
      state,
      scope,
      isChannelOpen: () => channel.isOpen,
      findLiveItem: () => this.content.findLiveItem(),
      onStatus: (status) => this.emit({ type: 'statusReceived', status }),
    });
    const approvals = new ApprovalTracker(http, timing.approvalNoticeDelayMs, (pending) =>
      this.emit({ type: 'approvalsChanged', approvals: pending }),
    );
    const screen = new ScreenCommands({ http, channel, live, approvals, timing });
    const content = new CompanionContent({ http, state, screen, scope, timing, onListChanged });
    this.schedule = new CompanionSchedule({
      http,
      channel,
      state,
      live,
      approvals,
      content,
      timing,
    });
    const presentations = content.presentationCommands;
    this.stepper = new SlideStepper({ http, state, channel, screen, presentations, timing });
    this.eventHandler = new PushEventHandler({
      state,
      content,
      onListChanged,
      // After a failure, the new revision makes the caller fetch the schedule.
      onScheduleOmitted: () =>
        void this.schedule.reloadRows().catch(() => state.incrementScheduleRevision()),
    });
    this.http = http;
    this.channel = channel;
    this.live = live;
    this.screen = screen;
    this.content = content;
  }

  async refreshStatus(): Promise<void> {
    const { suspensionCount } = this;
    const response = parseStatusResponse(await this.http.getStatus(), 'companion', statusSchema);
    if (suspensionCount !== this.suspensionCount) throw createCancellationError();
    await this.channel.refresh();
    this.channel.assertOpen();
    await this.live.publishPoll(response);
  }

  suspend(): void {
    this.suspensionCount += 1;
    this.hasMissedEvents = false;
    this.schedule.suspend();
    this.channel.close();
    this.live.interrupt(createCancellationError());
  }

  close(): void {
    this.scope.close();
    this.suspend();
    this.content.pictureLibrary.close();
  }

  private handleOpen(burst: Envelope[]): void {
    this.eventHandler.applyBurst(burst);
    if (!this.hasMissedEvents) return;
    this.hasMissedEvents = false;
    for (const listName of LIST_NAMES) this.emit({ type: 'listChanged', listName });
  }

  private handleClose(error: DesktopError): void {
    if (error.kind === 'cancelled') return;
    this.live.interrupt(error);
    this.hasMissedEvents = true;
    this.emit({ type: 'channelClosed' });
  }

  private emit(event: DesktopEvent): void {
    if (!this.scope.isClosed) this.options.onEvent(event);
  }
}
