import { rejectOnAbort, throwIfAborted } from './cancellation';
import { DesktopError, getFailureKind } from './DesktopError';

export interface CommandTurn {
  signal: AbortSignal | undefined;
  /** Lets the next command start before this one has settled. */
  release: () => void;
}

export type Command<T> = (turn: CommandTurn) => Promise<T>;

/** After a lost request, the waiting commands would arrive late and in an unknown order. */
function findErrorForWaiters(error: unknown): DesktopError | null {
  const failureKind = getFailureKind(error);
  if (failureKind !== 'unreachable' && failureKind !== 'outcomeUnknown') return null;
  return new DesktopError(
    failureKind === 'unreachable' ? 'unreachable' : 'timeout',
    `Not sent, because the previous command failed with kind=${failureKind}`,
  );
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
      try {
        throwIfAborted(signal);
        if (previousError) throw previousError;
        return await command({ signal, release: () => endTurn(null) });
      } catch (error) {
        endTurn(findErrorForWaiters(error));
        throw error;
      } finally {
        endTurn(null);
      }
    };
    return rejectOnAbort(execute(), signal);
  }

  /** Waits for nothing; later commands still wait for this one. */
  runImmediately<T>(command: Command<T>): Promise<T> {
    this.lastTurn = null;
    return this.run(undefined, command);
  }

  /** Returns the function that ends the turn. Only its first call counts. */
  private appendTurn(): (error: DesktopError | null) => void {
    let resolveTurn: (error: DesktopError | null) => void;
    const turn = new Promise<DesktopError | null>((resolve) => (resolveTurn = resolve));
    this.lastTurn = turn;
    return (error) => {
      if (this.lastTurn === turn) this.lastTurn = null;
      resolveTurn(error);
    };
  }
}
