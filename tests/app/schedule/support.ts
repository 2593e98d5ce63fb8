import { fireEvent, waitFor } from '@testing-library/react-native';
import type { ScheduleRowInput } from '../../../dev/fixtures/types';
import { launchConnectedApp } from '../../support/launchApp';
import { getScheduleLabels, getScheduleRows, openDrawer } from '../../support/scheduleDrawer';

export const TITLES = ['Amazing Grace', 'Abide with Me', 'Be Thou My Vision'] as const;
export const [FIRST, SECOND, THIRD] = TITLES;
export const CONFLICT_MESSAGE = 'Schedule changed on the computer — refreshed.';
/** With this timing, the phone learns of no change on a Revision API desktop by itself. */
export const WITHOUT_POLL = { pollIntervalMs: 60_000 };

export function buildSongRows(titles: readonly string[]): ScheduleRowInput[] {
  return titles.map((song) => ({ type: 'song', song }));
}

/** The schedule is `TITLES` unless `options` gives another. */
export async function launchWithOpenDrawer(
  ...[protocol, options]: Parameters<typeof launchConnectedApp>
) {
  const app = await launchConnectedApp(protocol, { schedule: buildSongRows(TITLES), ...options });
  await openDrawer();
  await waitFor(() => expect(getScheduleRows()).not.toHaveLength(0));
  return app;
}

export function expectRowTitles(titles: readonly string[]) {
  const getTitles = () => getScheduleLabels().map((label) => label.split(', ')[0]);
  return waitFor(() => expect(getTitles()).toEqual(titles));
}

export function expectLiveRowIndexes(indexes: number[]) {
  const getLiveIndexes = () =>
    getScheduleLabels().flatMap((label, index) => (label.endsWith(', Live') ? [index] : []));
  return waitFor(() => expect(getLiveIndexes()).toEqual(indexes));
}

export function getActionLabels(index: number): string[] {
  const actions: { label: string }[] = getScheduleRows()[index].props.accessibilityActions;
  return actions.map(({ label }) => label);
}

export function tapRow(index: number) {
  fireEvent.press(getScheduleRows()[index]);
}
