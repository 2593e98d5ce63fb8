import './clock';
import { AccessControl } from '../../../dev/desktop/AccessControl';
import { CompanionSockets } from '../../../dev/desktop/companion/CompanionSockets';
import { createCompanionHandler } from '../../../dev/desktop/companion/createCompanionHandler';
import { runExchange } from '../../../dev/desktop/faults/runExchange';
import type { RequestHandler } from '../../../dev/desktop/http/router';
import { Operator } from '../../../dev/desktop/Operator';
import type { MockDesktopOptions, Protocol } from '../../../dev/desktop/options';
import { createRevisionHandler } from '../../../dev/desktop/revision/createRevisionHandler';
import { DesktopState } from '../../../dev/desktop/state/DesktopState';
import type { SentRequest } from './SimulatedNetwork';

/** The mock's state, routes and socket endpoint, without its ports. */
export class SimulatedDesktop {
  readonly state: DesktopState;
  readonly operator: Operator;
  readonly access = new AccessControl(null);
  readonly sockets: CompanionSockets;
  readonly handleRequest: RequestHandler;
  isRunning = true;
  /** Counts state changes. */
  version = 0;
  /** The request that is taking effect, also after a load or an approval; null for the operator. */
  cause: SentRequest | null = null;

  constructor(
    readonly protocol: Protocol,
    options: MockDesktopOptions,
  ) {
    const state = new DesktopState(options);
    const context = { state, access: this.access, getPort: () => 0 };
    state.addListener(() => (this.version += 1));
    state.tasks.start();
    this.state = state;
    this.operator = new Operator(state);
    this.sockets = new CompanionSockets(context, (_, exchange) => void runExchange(exchange));
    this.handleRequest =
      protocol === 'revision' ? createRevisionHandler(state) : createCompanionHandler(context);
    this.propagateCause(state.tasks, 'schedule');
    this.propagateCause(this.access, 'requestApproval');
  }

  runWithCause<T>(cause: SentRequest | null, action: () => T): T {
    const previousCause = this.cause;
    this.cause = cause;
    try {
      return action();
    } finally {
      this.cause = previousCause;
    }
  }

  /** Forgets what a relaunch forgets. `SimulatedNetwork.stopDesktop` also cuts the connections. */
  stop() {
    this.isRunning = false;
    this.state.tasks.stop();
    this.state.resetSession();
    this.access.resetSession();
    this.sockets.feed.resetSession();
  }

  start() {
    this.isRunning = true;
    this.state.tasks.start();
  }

  getRowIds() {
    return this.state.schedule.rows.map(({ id }) => id);
  }

  /** For a method whose second argument is a callback that runs later. */
  private propagateCause(owner, methodName: string) {
    const method = owner[methodName].bind(owner);
    owner[methodName] = (argument, callback) => {
      const { cause } = this;
      return method(argument, () => this.runWithCause(cause, callback));
    };
  }
}
