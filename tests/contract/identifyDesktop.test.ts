import { identifyDesktop } from '../../src/services/desktop/identifyDesktop';
import { connect, getAddress, getOutcome, startDesktop } from './support';

const OPTIONS = { deviceId: null, timeoutMs: 5_000 };

test.each([
  ['revision', 'Sanctuary PC', '3.2.0'],
  ['companion', 'ChurchPresenter', '26.18.77'],
] as const)(
  'identifies a %s desktop with one anonymous request',
  async (protocol, name, version) => {
    const desktop = await startDesktop();
    const identity = await identifyDesktop(getAddress(desktop, protocol), OPTIONS);
    expect(identity).toEqual({ protocol, name, version });
    const requests = desktop.getRequests();
    expect(requests).toMatchObject([{ path: '/api/status', query: {} }]);
    expect(requests[0].headers).not.toHaveProperty('x-device-id');
    expect(requests[0].headers).not.toHaveProperty('x-api-key');
  },
);

test.each([undefined, 'wrong', 'ключ\n', '\ud83d'])(
  'reports the key %j as invalid',
  async (apiKey) => {
    const desktop = await startDesktop({ apiKey: 'correct' });
    expect(
      await getOutcome(identifyDesktop(getAddress(desktop, 'companion', apiKey), OPTIONS)),
    ).toBe('invalidKey');
  },
);

test('connects with a key that cannot be a header value', async () => {
  const { getStatus } = await connect('companion', { apiKey: 'пароль & key+1' });
  expect(getStatus().name).toBe('ChurchPresenter');
});

test.each([
  [{ type: 'loginPage' }, 'notPresentationProgram'],
  [{ type: 'redirect' }, 'notPresentationProgram'],
  [{ type: 'oversized' }, 'notPresentationProgram'],
  [{ type: 'respond', status: 200, body: '{"status":"ok"}' }, 'notPresentationProgram'],
  [{ type: 'respond', status: 401 }, 'notPresentationProgram'],
  [{ type: 'respond', status: 403 }, 'notPresentationProgram'],
  [{ type: 'respond', status: 404 }, 'notPresentationProgram'],
  [{ type: 'respond', status: 502 }, 'serverError'],
  [{ type: 'refuse' }, 'unreachable'],
] as const)('reports %j as %s', async (fault, expectedKind) => {
  const desktop = await startDesktop();
  desktop.faults.add(fault);
  expect(await getOutcome(identifyDesktop(getAddress(desktop, 'revision'), OPTIONS))).toBe(
    expectedKind,
  );
});

test('times out when the desktop does not answer', async () => {
  const desktop = await startDesktop();
  desktop.faults.add({ type: 'stall' });
  const options = { ...OPTIONS, timeoutMs: 50 };
  expect(await getOutcome(identifyDesktop(getAddress(desktop, 'revision'), options))).toBe(
    'timeout',
  );
});

test('is cancelled by its signal', async () => {
  const desktop = await startDesktop();
  const stall = desktop.faults.add({ type: 'stall' });
  const controller = new AbortController();
  const outcome = getOutcome(
    identifyDesktop(getAddress(desktop, 'revision'), { ...OPTIONS, signal: controller.signal }),
  );
  await stall.matched;
  controller.abort();
  expect(await outcome).toBe('cancelled');
});
