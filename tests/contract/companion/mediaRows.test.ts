import { connect, getOutcome, waitUntil } from '../support';

const TOGGLE = { path: 'media_play_pause' };
const schedule = [{ type: 'media', title: 'Welcome' } as const];

test('starts a projected clip with one toggle', async () => {
  const { desktop, projectRow } = await connect('companion', { schedule });
  await projectRow(0);
  expect(desktop.isMediaPlaying()).toBe(true);
  expect(desktop.getCommands(TOGGLE)).toHaveLength(1);
});

test('starts a playing clip again after the desktop has rewound it', async () => {
  const { desktop, projectRow } = await connect('companion', { schedule });
  await projectRow(0);
  desktop.setDelays({ mediaLoadMs: 200 });
  const projection = projectRow(0);
  await waitUntil(() => expect(desktop.getCommands({ path: '/api/project' })).toHaveLength(2));
  desktop.operator.emitMediaState();
  await projection;
  await waitUntil(() => expect(desktop.isIdle()).toBe(true));
  expect(desktop.isMediaPlaying()).toBe(true);
});

test('does not toggle a clip that the operator has started', async () => {
  const { desktop, projectRow } = await connect('companion', {
    schedule,
    delays: { mediaLoadMs: 0 },
  });
  const hold = desktop.faults.add({ type: 'holdResponse', path: '/api/project' });
  const projection = projectRow(0);
  await waitUntil(() => expect(desktop.getScreen()).toMatchObject({ kind: 'media' }));
  desktop.operator.togglePlayback();
  hold.release();
  await projection;
  expect(desktop.getCommands(TOGGLE)).toEqual([]);
});

test('does not toggle the previous clip while the new one has not loaded', async () => {
  const { desktop, projectRow } = await connect('companion', {
    schedule,
    delays: { mediaLoadMs: 60_000 },
    timing: { confirmationTimeoutMs: 1_200 },
  });
  desktop.operator.showVideo('Countdown');
  desktop.operator.togglePlayback();
  expect(await getOutcome(projectRow(0))).toBe('outcomeUnknown');
  expect(desktop.getCommands(TOGGLE)).toEqual([]);
});

test('does not start the clip of a tap that was replaced', async () => {
  const { desktop, client, waitForLiveItem } = await connect('companion', {
    schedule,
    delays: { mediaLoadMs: 0 },
  });
  const controller = new AbortController();
  const [row] = (await client.fetchSchedule()).items;
  const hold = desktop.faults.add({ type: 'holdResponse', path: '/api/project' });
  const outcome = getOutcome(client.projectScheduleItem(row, controller.signal));
  await waitForLiveItem({ unsupportedType: 'media' });
  controller.abort();
  hold.release();
  await waitForLiveItem({ unsupportedType: 'media' });
  desktop.operator.emitMediaState();
  await waitForLiveItem({ unsupportedType: 'media' });
  expect(await outcome).toBe('cancelled');
  expect(desktop.getCommands(TOGGLE)).toEqual([]);
});
