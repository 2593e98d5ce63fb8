import { BLANK, describePosition } from './positions';
import type { SentRequest } from './simulation/SimulatedNetwork';
import type { Simulation } from './simulation/startSimulation';

export interface ScreenTap {
  kind: 'song' | 'bible' | 'picture' | 'presentation' | 'step' | 'clear';
  /** Null for a step, which names no slide. */
  target: string | null;
}

interface RecordedTap extends ScreenTap {
  index: number;
  /** What the tap may still send, in order. */
  remainingPaths: RegExp[];
}

const PROJECT = /^\/api\/project$/;
const CLEAR = /^\/api\/clear$/;
const COMPANION_PATHS = {
  song: [PROJECT, /^\/api\/songs\/.*\/select$/],
  bible: [/^\/api\/(project|bible\/select)$/, /^bible_hold$/],
  picture: [/^\/api\/pictures\/select$/],
  presentation: [PROJECT, /^\/api\/presentations\/.*\/select$/],
  step: [/^(next|previous)_slide$/],
};
// These address whichever song or deck the desktop has when they arrive.
const RELATIVE_PATH = /^\/api\/(songs|presentations)\/.*\/select$|_slide$/;

/** Checks rules 1 to 3 of the live screen: what is sent, in which order, and what it shows. */
export class ScreenOracle {
  private newestTap: RecordedTap | undefined;
  private readonly tapsByRequest = new Map<SentRequest, RecordedTap>();
  /** Requests that the phone showed as waiting for approval. */
  private readonly heldRequests = new Set<SentRequest>();
  private arrivedTapIndex = 0;
  private confirmedTapIndex = 0;
  /** By the title that was on screen: the last change that no pending tap accounts for. */
  private readonly foreignVersionsByTitle = new Map<string | undefined, number>();
  private foreignChangeVersion = 0;
  private shownPosition = BLANK;

  constructor(
    private readonly simulation: Simulation,
    private readonly report: (violation: string) => void,
  ) {
    const { desktop, network, session } = simulation;
    desktop.state.addListener(() => this.checkDesktopChange());
    session.connectionStore.subscribe(({ state }) => {
      if (state !== 'online' && this.newestTap) this.newestTap.remainingPaths = [];
    });
    session.statusStore.subscribe(({ approvals }, previous) => {
      if (approvals === previous.approvals || approvals.length === 0) return;
      for (const request of network.getRequests({ path: /^\/api\/(project|schedule\/add)$/ })) {
        if (request.outcome === 'pending') this.heldRequests.add(request);
      }
    });
  }

  /** Call before the tap. It replaces the previous one, except that steps in a deck add up. */
  recordTap(tap: ScreenTap) {
    const isRevision = this.simulation.desktop.protocol === 'revision';
    const paths =
      tap.kind === 'clear' ? [CLEAR] : isRevision ? [PROJECT] : COMPANION_PATHS[tap.kind];
    const previous = this.newestTap;
    if (tap.kind === 'step' && this.isLiveDeckPending()) {
      previous.kind = 'step';
      previous.remainingPaths.push(...paths);
      return;
    }
    this.newestTap = { ...tap, index: (previous?.index ?? 0) + 1, remainingPaths: [...paths] };
  }

  checkSend(request: SentRequest) {
    const tap = this.newestTap;
    const pathIndex = tap?.remainingPaths.findIndex((path) => path.test(request.path)) ?? -1;
    if (pathIndex < 0) return this.report(`${request.path} is no step of the newest tap`);
    tap.remainingPaths.splice(0, pathIndex + 1);
    this.tapsByRequest.set(request, tap);
  }

  checkArrival(request: SentRequest) {
    const tap = this.tapsByRequest.get(request);
    if (!tap) return;
    if (tap.index < this.arrivedTapIndex && !this.isBeyondRecall(request)) {
      this.report(`${request.path} arrived after a newer tap`);
    }
    // Clear waits for nothing, so it may overtake.
    if (tap.kind !== 'clear') this.arrivedTapIndex = Math.max(this.arrivedTapIndex, tap.index);
  }

  checkConfirmation() {
    this.confirmedTapIndex = this.newestTap?.index ?? 0;
  }

  private isLiveDeckPending() {
    const pending = this.simulation.getProjection().pendingCommand;
    if (pending?.type !== 'projectItem') return pending?.type === 'stepSlide';
    return pending.item.refId === this.simulation.getLiveItem().refId;
  }

  /** The phone has told the user that this request is held, or that its outcome is unknown. */
  private isBeyondRecall(request: SentRequest) {
    return request.outcome === 'abandoned' || this.heldRequests.has(request);
  }

  private checkDesktopChange() {
    const { cause, version, state } = this.simulation.desktop;
    const screen = state.projector.getScreen();
    const position = describePosition(screen);
    const hasChanged = position !== this.shownPosition;
    this.shownPosition = position;
    if (!cause || this.isBeyondRecall(cause)) {
      this.foreignChangeVersion = version;
      this.foreignVersionsByTitle.set(screen?.title, version);
    }
    if (!cause || !hasChanged) return;
    const tap = this.tapsByRequest.get(cause);
    if (!tap) return this.report(`${cause.path} changed the screen to ${position}`);
    const isExcused = this.isBeyondRecall(cause) || this.isLoadUnobservable(tap, cause, screen);
    if (tap.index < this.confirmedTapIndex && !isExcused) {
      this.report(`${position} replaced a newer, confirmed tap`);
    }
    if (!this.isChosen(tap, cause, screen)) {
      this.report(`${cause.path} showed ${position} instead of ${tap.target}`);
    }
  }

  /** Events name no cause, and a reopened socket does not say whether a deck is still loading. */
  private isLoadUnobservable(tap: RecordedTap, cause: SentRequest, screen) {
    const { desktop, network } = this.simulation;
    if (desktop.protocol === 'revision' || !PROJECT.test(cause.path)) return false;
    const wasReopened = network.getRequests({ path: '/ws' }).at(-1).sentAt > cause.sentAt;
    if (wasReopened && tap.kind !== 'song') return true;
    return this.foreignVersionsByTitle.get(screen?.title) > cause.knownVersion;
  }

  private isChosen(tap: RecordedTap, cause: SentRequest, screen) {
    const position = describePosition(screen);
    if (position === tap.target) return true;
    if (tap.kind === 'step') return screen?.kind === 'presentation';
    if (this.simulation.desktop.protocol === 'revision') return false;
    // No phone can know of a change whose event has not reached it.
    if (RELATIVE_PATH.test(cause.path)) {
      return cause.outcome === 'abandoned' || this.foreignChangeVersion > cause.knownVersion;
    }
    // A song loads at its first section. While a deck loads, its predecessor is on screen.
    if (tap.kind === 'presentation') return !screen || screen.kind === 'presentation';
    return tap.kind === 'song' && position === tap.target.replace(/\d+$/, '0');
  }
}
