import { MockDesktopServer } from '../../../../dev/desktop/MockDesktopServer';
import { TEST_API_KEY } from '../../../../dev/fixtures/testApiKey';
import { findDesktops } from '../findDesktops';

function startScan(options = {}) {
  const controller = new AbortController();
  const foundDesktops = [];
  const fractions = [];
  const completion = findDesktops({
    localIpAddress: '127.0.0.77',
    signal: controller.signal,
    onProgress: (fraction) => fractions.push(fraction),
    onFound: (desktop) => foundDesktops.push(desktop),
    ...options,
  });
  return { controller, foundDesktops, fractions, completion };
}

describe('with a desktop on the subnet', () => {
  let desktop;

  async function startDesktop(options) {
    desktop = new MockDesktopServer(options);
    await desktop.start();
  }

  async function scanProtocols(...protocols) {
    const scan = startScan({ ports: protocols.map((protocol) => desktop.getPort(protocol)) });
    await scan.completion;
    return scan.foundDesktops;
  }

  afterEach(() => desktop.stop());

  test.each([
    ['revision', 'Sanctuary PC', '3.2.0'],
    ['companion', 'ChurchPresenter', '26.18.77'],
  ])(
    'a %s desktop is listed with its name, version and address',
    async (protocol, name, version) => {
      await startDesktop();

      expect(await scanProtocols(protocol)).toEqual([
        { host: '127.0.0.1', port: desktop.getPort(protocol), name, version, needsKey: false },
      ]);
    },
  );

  test('a desktop that requires a key is listed as needing one', async () => {
    await startDesktop({ apiKey: TEST_API_KEY });

    expect(await scanProtocols('companion')).toMatchObject([
      { host: '127.0.0.1', name: null, version: null, needsKey: true },
    ]);
  });

  test.each([200, 401, 404, 500])(
    'another server that answers %i is not listed',
    async (status) => {
      await startDesktop();
      desktop.faults.add({ type: 'respond', status, body: '<html>Router login</html>' });

      expect(await scanProtocols('revision')).toEqual([]);
    },
  );

  test('a probe is one status request without a key or a device id', async () => {
    await startDesktop();

    await scanProtocols('companion');

    const [request, ...otherRequests] = desktop.getRequests();
    expect(otherRequests).toEqual([]);
    expect([request.method, request.path, request.query]).toEqual(['GET', '/api/status', {}]);
    expect(Object.keys(request.headers).filter((name) => name.startsWith('x-'))).toEqual([]);
  });
});

describe('when every address is silent', () => {
  let requests;
  let maxOpenCount;

  function countOpenRequests() {
    return requests.filter(({ signal }) => !signal.aborted).length;
  }

  beforeEach(() => {
    requests = [];
    maxOpenCount = 0;
    jest.useFakeTimers();
    jest.spyOn(globalThis, 'fetch').mockImplementation((url, { signal }) => {
      requests.push({ host: new URL(url).host, signal });
      maxOpenCount = Math.max(maxOpenCount, countOpenRequests());
      return new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('fetch failed: aborted')));
      });
    });
  });

  afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
  });

  test('progress rises to 1 within 10 s', async () => {
    const { fractions } = startScan();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });

  test('each host of the /24 is probed on 8765, then on 8080', async () => {
    startScan();

    await jest.runAllTimersAsync();

    const expectedHosts = [8765, 8080].flatMap((port) =>
      Array.from({ length: 254 }, (_value, index) => `127.0.0.${index + 1}:${port}`),
    );
    expect(requests.map(({ host }) => host)).toEqual(expectedHosts);
  });

  test('fewer requests are open at once than the 64 that Android runs', async () => {
    startScan();

    await jest.runAllTimersAsync();

    expect(maxOpenCount).toBeLessThan(64);
  });

  test('cancelling aborts the open probes and starts no more', async () => {
    const { controller, completion, fractions } = startScan();
    await jest.advanceTimersByTimeAsync(100);
    const requestCount = requests.length;

    controller.abort();
    await completion;

    expect(requests).toHaveLength(requestCount);
    expect(countOpenRequests()).toBe(0);
    expect(fractions).toEqual([]);
  });

  test('an unscannable local address is refused before any request', async () => {
    await expect(startScan({ localIpAddress: '' }).completion).rejects.toThrow(RangeError);

    expect(requests).toEqual([]);
  });
});
