import type { DesktopAddress, TimingSettings } from '../../types/connection';
import type { ImageRequest } from '../../types/media';
import { rejectOnAbort } from './cancellation';
import { DesktopError } from './DesktopError';
import type { OperationLimits, OperationScope } from './OperationScope';
import { parseResponse, type Schema } from './parseResponse';
import { createRequestTarget, isDesktopPath } from './requestTarget';
import { getContentLength, readText, type TextResponse } from './responseBody';
import { Semaphore } from './Semaphore';

// Android runs five requests per host. Two stay free for Clear and the poll.
const SHARED_CONNECTION_COUNT = 3;
// One fewer, so that reads alone never delay a command.
const READ_CONNECTION_COUNT = 2;
// A larger body, such as a big song list, gets the timeout once for each part of this size.
const BYTE_COUNT_PER_TIMEOUT = 2 * 1024 * 1024;

interface HttpClientOptions {
  address: DesktopAddress;
  deviceId: string | null;
  timing: Pick<TimingSettings, 'statusTimeoutMs' | 'requestTimeoutMs'>;
}

interface ReadOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

export interface HttpCommand {
  method: 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: object;
  timeoutMs?: number;
}

interface HttpRequest extends Omit<HttpCommand, 'method'>, ReadOptions {
  method: HttpCommand['method'] | 'GET';
}

type BodyReader<T> = (response: Response) => Promise<T>;

/** HTTP to one desktop. Each timeout covers the body, and no request is retried or redirected. */
export class HttpClient {
  private readonly sharedConnections = new Semaphore(SHARED_CONNECTION_COUNT);
  private readonly readConnections = new Semaphore(READ_CONNECTION_COUNT);

  constructor(
    private readonly options: HttpClientOptions,
    private readonly scope: OperationScope,
  ) {}

  /** Waits for no other request. */
  getStatus(signal?: AbortSignal): Promise<TextResponse> {
    const timeoutMs = this.options.timing.statusTimeoutMs;
    return this.send({ method: 'GET', path: '/api/status', timeoutMs, signal }, readText);
  }

  /** The part of the body that `readBody` leaves unread is not downloaded. */
  get<T>(path: string, readBody: BodyReader<T>, options: ReadOptions = {}): Promise<T> {
    const result = this.readConnections.run(() =>
      this.reserveConnection(() => this.send({ ...options, method: 'GET', path }, readBody)),
    );
    return rejectOnAbort(result, options.signal);
  }

  getText(path: string, signal?: AbortSignal): Promise<TextResponse> {
    return this.get(path, readText, { signal });
  }

  async getJson<T>(path: string, schema: Schema<T>, signal?: AbortSignal): Promise<T> {
    return parseResponse(await this.getText(path, signal), schema);
  }

  /** Waits for no other request. Takes no signal, because a sent command cannot be recalled. */
  sendCommand(command: HttpCommand): Promise<TextResponse> {
    return this.send(command, readText);
  }

  /** Counts a request that may stay open for long against the connections that reads use. */
  reserveConnection<T>(sendRequest: () => Promise<T>): Promise<T> {
    return this.sharedConnections.run(sendRequest);
  }

  getImageRequest(thumbUrl: string): ImageRequest | null {
    const { address, deviceId } = this.options;
    return isDesktopPath(thumbUrl) ? createRequestTarget(address, deviceId, thumbUrl) : null;
  }

  private send<T>(request: HttpRequest, readBody: BodyReader<T>): Promise<T> {
    const { address, deviceId, timing } = this.options;
    const { method, path, body, signal, timeoutMs = timing.requestTimeoutMs } = request;
    const { uri, headers } = createRequestTarget(address, deviceId, path);
    const description = `${method} ${path}`;
    const timeoutKind = method === 'GET' ? 'timeout' : 'outcomeUnknown';
    const limits: OperationLimits = { description, timeoutMs, timeoutKind, signal };
    return this.scope.run(limits, async (fetchSignal, restartTimeout) => {
      try {
        const response = await fetch(uri, {
          method,
          headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
          body: body && JSON.stringify(body),
          credentials: 'omit',
          redirect: 'manual',
          signal: fetchSignal,
        });
        const partCount = Math.ceil(getContentLength(response) / BYTE_COUNT_PER_TIMEOUT);
        if (partCount > 1) restartTimeout(timeoutMs * partCount);
        return await readBody(response);
      } catch (cause) {
        if (cause instanceof DesktopError) throw cause;
        throw new DesktopError('unreachable', `${description} failed`, { cause });
      }
    });
  }
}
