import type { DesktopClient } from '../services/desktop/DesktopClient';
import type { Notice } from './Notice';

/** What the stores of one desktop session share. */
export interface SessionContext {
  /** Identifies the desktop that cached lists belong to. */
  desktopId: string;
  /** Throws an `unreachable` DesktopError unless the connection is online. */
  getOnlineClient: () => DesktopClient;
  /** The returned function throws once the app has gone offline, even if it is online again. */
  createOnlineAssertion: () => () => void;
  showNotice: (notice: Notice) => void;
  /** Shows the failure of a command or an edit, and updates the connection and the lists. */
  reportCommandError: (error: unknown) => void;
}
