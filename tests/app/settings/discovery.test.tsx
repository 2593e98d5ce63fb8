import { screen, waitFor } from '@testing-library/react-native';
import type { MockDesktopServer } from '../../../dev/desktop/MockDesktopServer';
import type { Protocol } from '../../../dev/desktop/options';
import { TEST_API_KEY } from '../../../dev/fixtures/testApiKey';
import { createMockDeviceServices } from '../../support/createMockDeviceServices';
import { EMPTY_LIBRARY, launchApp, startDesktop } from '../../support/launchApp';
import { getButtonLabels, tap, typeInField, waitForButtonLabels } from '../../support/userActions';
import { getAddressFields, launchSettings } from './support';

const { fetch: loopbackFetch, WebSocket: LoopbackWebSocket } = globalThis;

afterEach(() => {
  Object.assign(globalThis, { fetch: loopbackFetch, WebSocket: LoopbackWebSocket });
});

/**
 * Routes the given `host:port` addresses to desktops on free ports, so that no test binds 8080 or
 * 8765 or reaches another process. Every other address is refused, or never answers.
 */
function mockNetwork(
  routes: Record<string, [MockDesktopServer, Protocol]>,
  { isSilent = false } = {},
) {
  const requests: { address: string; signal: AbortSignal }[] = [];
  const getAddress = (url: string) => url.split('/')[2];

  function getRoutedUrl(url: string) {
    const [desktop, protocol] = routes[getAddress(url)] ?? [];
    if (!desktop) throw new Error(`No route for url=${url}`);
    return url.replace(getAddress(url), `${desktop.getHost()}:${desktop.getPort(protocol)}`);
  }

  globalThis.fetch = async (url: string, options) => {
    const address = getAddress(url);
    requests.push({ address, signal: options.signal });
    if (isSilent && !routes[address]) {
      await new Promise((resolve) => options.signal.addEventListener('abort', resolve));
    }
    return loopbackFetch(getRoutedUrl(url), options);
  };
  globalThis.WebSocket = class extends LoopbackWebSocket {
    constructor(url: string, ...options) {
      super(getRoutedUrl(url), ...options);
    }
  };
  return requests;
}

describe('Find computer', () => {
  test('a tap asks the phone’s own /24, and a result fills and tests the form', async () => {
    const desktop = await startDesktop(EMPTY_LIBRARY);
    const lockedDesktop = await startDesktop({ ...EMPTY_LIBRARY, apiKey: TEST_API_KEY });
    const requests = mockNetwork({
      '127.0.0.40:8765': [desktop, 'companion'],
      '127.0.0.200:8765': [lockedDesktop, 'companion'],
      '127.0.0.254:8080': [desktop, 'revision'],
    });
    launchApp();
    await screen.findByLabelText('Host');
    expect(requests).toEqual([]);

    await tap('Find computer');
    await screen.findByText('Search again');

    expect(getButtonLabels(/127\./).sort()).toEqual([
      'ChurchPresenter, Needs an access key · 127.0.0.200:8765',
      'ChurchPresenter, Version 26.18.77 · 127.0.0.40:8765',
      'Sanctuary PC, Version 3.2.0 · 127.0.0.254:8080',
    ]);
    const addresses = new Set(requests.map(({ address }) => address));
    expect([...addresses].filter((text) => !/^127\.0\.0\.\d+:(8765|8080)$/.test(text))).toEqual([]);
    expect(addresses.size).toBe(2 * 254);
    await tap(/127\.0\.0\.40:/);
    expect(await screen.findByText('Version 26.18.77')).toBeOnTheScreen();
    expect(getAddressFields()).toEqual(['127.0.0.40', '8765']);
  });

  test('a found computer gets neither the saved key nor, from the search, the device id', async () => {
    const { desktop } = await launchSettings('companion', { apiKey: TEST_API_KEY });
    const otherDesktop = await startDesktop(EMPTY_LIBRARY);
    mockNetwork({
      [`${desktop.getHost()}:${desktop.getPort('companion')}`]: [desktop, 'companion'],
      '127.0.0.40:8765': [otherDesktop, 'companion'],
    });

    await tap('Find computer');
    await screen.findByText('Search again');
    expect(JSON.stringify(otherDesktop.getRequests())).not.toContain('verger-test');
    await tap(/127\.0\.0\.40:/);
    await screen.findByText('Version 26.18.77');

    expect(JSON.stringify(otherDesktop.getRequests())).not.toContain(TEST_API_KEY);
  });

  test('Cancel aborts every probe, and does not claim that no computer was found', async () => {
    const requests = mockNetwork({}, { isSilent: true });
    launchApp();
    await tap('Find computer');
    await screen.findByRole('progressbar', { name: 'Looking on this Wi-Fi…' });

    await tap('Cancel');

    await waitFor(() => expect(requests.filter(({ signal }) => !signal.aborted)).toHaveLength(0));
    expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
    expect(screen.queryByText('No computer found')).not.toBeOnTheScreen();
  });

  test('an empty search says so, and Search again finds a computer that started since', async () => {
    mockNetwork({});
    launchApp();
    await tap('Find computer');
    await screen.findByText('No computer found');

    mockNetwork({ '127.0.0.7:8080': [await startDesktop(EMPTY_LIBRARY), 'revision'] });
    await tap('Search again');

    await waitForButtonLabels(/127\./, ['Sanctuary PC, Version 3.2.0 · 127.0.0.7:8080']);
  });

  test('without Wi-Fi it asks to join it, and sends nothing', async () => {
    const requests = mockNetwork({});
    launchApp({ device: createMockDeviceServices({ localIpAddress: null }) });

    await tap('Find computer');

    expect(await screen.findByText('Join the church Wi-Fi first')).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });
});

test('a test that fails on 8080 offers ChurchPresenter’s port in one tap', async () => {
  mockNetwork({ '127.0.0.40:8765': [await startDesktop(EMPTY_LIBRARY), 'companion'] });
  launchApp();
  await typeInField('Host', '127.0.0.40');
  await tap('Test connection');

  await tap('Use port 8765');

  expect(await screen.findByText('Version 26.18.77')).toBeOnTheScreen();
  expect(getAddressFields()).toEqual(['127.0.0.40', '8765']);
});
