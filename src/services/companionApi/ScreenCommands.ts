import type { TimingSettings } from '../../types/connection';
import { throwIfAborted } from '../desktop/cancellation';
import { CommandQueue, type Command, type CommandTurn } from '../desktop/CommandQueue';
import { DesktopError } from '../desktop/DesktopError';
import type { HttpClient } from '../desktop/HttpClient';
import type { ApprovalTracker } from './ApprovalTracker';
import type { LivePredicate, LiveStatus } from './LiveStatus';
import { postCommand, postItem } from './postCommand';
import type { PushChannel } from './PushChannel';

// The desktop answers before it acts. The next command waits up to this long for the effect,
// because it would otherwise address the previous song or slide.
const EFFECT_TIMEOUT_MS = 1_000;
// A section that is selected during the fade-out, which takes up to 2 s, is cleared with it.
const CLEAR_EFFECT_TIMEOUT_MS = 2_500;

interface ScreenCommandsOptions {
  http: HttpClient;
  channel: PushChannel;
  live: LiveStatus;
  approvals: ApprovalTracker;
  timing: TimingSettings;
}

export interface ProjectRequest {
  refId: string;
  title: string;
  item: object;
  onHeld?: () => void;
}

/** The steps that the screen commands of all content kinds are made of. */
export class ScreenCommands {
  private readonly queue = new CommandQueue();

  constructor(private readonly options: ScreenCommandsOptions) {}

  /** A command needs the push channel, because it depends on the live state. */
  run<T>(signal: AbortSignal, command: Command<T>): Promise<T> {
    return this.queue.run(signal, async (turn) => {
      await this.options.channel.requireOpen();
      return command(turn);
    });
  }

  clearScreen(): Promise<void> {
    return this.queue.runImmediately(async (turn, waitForOvertaken) => {
      await postCommand(this.options.http, '/api/clear');
      await waitForOvertaken();
      // The screen may only seem clear, with the event for a newer item still on the way.
      await this.options.channel.waitForEvents();
      await this.waitUntil(turn, (current) => current === null, {
        effectTimeoutMs: CLEAR_EFFECT_TIMEOUT_MS,
      });
    });
  }

  waitForCommands(): Promise<void> {
    return this.queue.waitForTurns();
  }

  /** Sends a request that needs no approval. */
  async select(turn: CommandTurn, path: string, body?: object): Promise<void> {
    this.assertSendable(turn);
    await postCommand(this.options.http, path, body);
  }

  async sendSocketCommand(turn: CommandTurn, type: string, payload?: object): Promise<void> {
    this.assertSendable(turn);
    await this.options.channel.sendCommand(type, payload);
  }

  /** Resolves when the desktop has accepted the item, which may take its operator's approval. */
  async project(turn: CommandTurn, { refId, title, item, onHeld }: ProjectRequest): Promise<void> {
    const { http, approvals, timing } = this.options;
    this.assertSendable(turn);
    const send = (): Promise<void> =>
      postItem(http, '/api/project', item, timing.approvalTimeoutMs);
    await approvals.requestApproval(
      { action: 'project', title, joinKey: refId, send, onHeld },
      turn,
    );
  }

  /** Ends the turn. Rejects with `outcomeUnknown` when the live state does not match in time. */
  async waitUntil(
    turn: CommandTurn,
    isSatisfied: LivePredicate,
    limits: { timeoutMs?: number; effectTimeoutMs?: number } = {},
  ): Promise<void> {
    const { channel, live, timing } = this.options;
    const { timeoutMs = timing.confirmationTimeoutMs, effectTimeoutMs = EFFECT_TIMEOUT_MS } =
      limits;
    // On a slow link the effect may have happened, with its event still on the way.
    const releaseWhenCurrent = (): void => void channel.waitForEvents().then(turn.release);
    const releaseTimer = setTimeout(releaseWhenCurrent, effectTimeoutMs);
    try {
      await channel.requireOpen().catch((cause: unknown) => {
        throw new DesktopError('outcomeUnknown', 'No live state confirms the command', { cause });
      });
      await live.waitUntil(isSatisfied, timeoutMs);
    } finally {
      clearTimeout(releaseTimer);
      turn.release();
    }
  }

  private assertSendable(turn: CommandTurn): void {
    throwIfAborted(turn.signal);
    this.options.channel.assertOpen();
  }
}
