import { forEachInSlices } from '../forEachInSlices';

async function recordEvents(itemDurationMs: number) {
  let now = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => now);
  const events: string[] = [];
  const timer = setTimeout(() => events.push('timer'), 0);
  await forEachInSlices(['a', 'b', 'c'], (item) => {
    events.push(item);
    now += itemDurationMs;
  });
  clearTimeout(timer);
  return events;
}

afterEach(() => jest.restoreAllMocks());

test('a timer runs between the slices of long work', async () => {
  expect(await recordEvents(20)).toEqual(['a', 'b', 'timer', 'c']);
});

test('short work finishes without yielding', async () => {
  expect(await recordEvents(1)).toEqual(['a', 'b', 'c']);
});
