import type { FailureKind } from '../../types/failure';
import { DesktopError } from './DesktopError';
import { readText, type TextResponse } from './responseBody';

const REFUSAL_REASON_PATTERN = /"reason"\s*:\s*"(\w+)"/;

/** Maps the `reason` of a refusal, which is the same over HTTP and the WebSocket. */
export function getRefusalKind(reason: string | null | undefined): FailureKind {
  if (reason === 'denied' || reason === 'blocked') return reason;
  return reason === 'not_permitted' ? 'notPermitted' : 'serverError';
}

function findFailureKind({ status, text }: TextResponse): FailureKind | null {
  // ChurchPresenter reports an unhandled exception with status 200.
  if (status >= 200 && status < 300) return text === 'Internal server error' ? 'serverError' : null;
  if (status === 401 && text === 'Invalid API key') return 'invalidKey';
  if (status === 403) return getRefusalKind(REFUSAL_REASON_PATTERN.exec(text)?.[1]);
  if (status === 404) return 'notFound';
  if (status === 409) return 'conflict';
  return status === 400 || status >= 500 ? 'serverError' : 'invalidResponse';
}

export function assertSuccess(response: TextResponse): void {
  const failureKind = findFailureKind(response);
  if (failureKind) throw new DesktopError(failureKind, `Received status=${response.status}`);
}

/** For a binary body, which is left unread unless it is an error message or a web page. */
export async function assertFileResponse(response: Response): Promise<void> {
  const contentType = response.headers.get('Content-Type') ?? '';
  if (response.ok && !contentType.startsWith('text/')) return;
  assertSuccess(await readText(response));
  throw new DesktopError('invalidResponse', `Expected a file; received contentType=${contentType}`);
}
