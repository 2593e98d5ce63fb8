import { rejectOnAbort, throwIfAborted } from './cancellation';
import { DesktopError, getFailureKind } from './DesktopError';

export interface CommandTurn {
  signal: AbortSignal | undefined;
  /** Lets the next command start before this one has settled. */
  release: () => void;
}

export type Command<T> = (turn: CommandTurn) => Promise<T>;

type EndTurn = (errorForWaiters: DesktopError | null) => void;

/** After a lost request, the waiting commands would arrive late and in an unknown order. */
function findErrorForWaiters(error: unknown): DesktopError | null {
  const failureKind = getFailureKind(error);
  if (failureKind !== 'unreachable' && failureKind !== 'outcomeUnknown') return null;
  return new DesktopError(
    failureKind === 'unreachable' ? 'unreachable' : 'timeout',
    `Not sent, because the previous command failed with kind=${failureKind}`,
  );
}

async function runTurn<T>(
  signal: AbortSignal | undefined,
  endTurn: EndTurn,
  command: Command<T>,
): Promise<T> {
  try {
    return await command({ signal, release: () => endTurn(null) });
  } catch (error) {
    endTurn(findErrorForWaiters(error));
    throw error;
  } finally {
    endTurn(null);
  }
}

/** Makes commands arrive in call order: each starts when the previous one has ended its turn. */
export class CommandQueue {
  /** Resolves with the error that drops the waiting commands, if any. Null when idle. */
  private lastTurn: Promise<DesktopError | null> | null = null;

  run<T>(signal: AbortSignal | undefined, command: Command<T>): Promise<T> {
    const previousTurn = this.lastTurn;
    const endTurn = this.appendTurn();
    const execute = async (): Promise<T> => {
      const previousError = previousTurn && (await previousTurn);
      if (previousError) endTurn(previousError);
      return runTurn(signal, endTurn, (turn) => {
        throwIfAborted(signal);
        if (previousError) throw previousError;
        return command(turn);
      });
    };
    return rejectOnAbort(execute(), signal);
  }

  /**
   * Waits for nothing, so it may overtake earlier commands. `waitForOvertaken` resolves with true
   * when there were any and they have ended. Later commands wait for all of them.
   */
  runImmediately<T>(
    command: (turn: CommandTurn, waitForOvertaken: () => Promise<boolean>) => Promise<T>,
  ): Promise<T> {
    const previousTurn = this.lastTurn;
    const endTurn = this.appendTurn();
    const endAfterPrevious: EndTurn = (error) => {
      if (previousTurn) void previousTurn.then((previousError) => endTurn(error ?? previousError));
      else endTurn(error);
    };
    const waitForOvertaken = async (): Promise<boolean> => {
      const cause = await previousTurn;
      if (!cause) return previousTurn !== null;
      throw new DesktopError('outcomeUnknown', 'An overtaken command may still arrive', { cause });
    };
    return runTurn(undefined, endAfterPrevious, (turn) => command(turn, waitForOvertaken));
  }

  /** Resolves when the commands that are running or waiting now have ended their turns. */
  async waitForTurns(): Promise<void> {
    await this.lastTurn;
  }

  /** Returns the function that ends the turn. Only its first call counts. */
  private appendTurn(): EndTurn {
    let resolveTurn: EndTurn;
    const turn = new Promise<DesktopError | null>((resolve) => (resolveTurn = resolve));
    this.lastTurn = turn;
    return (error) => {
      if (this.lastTurn === turn) this.lastTurn = null;
      resolveTurn(error);
    };
  }
}
