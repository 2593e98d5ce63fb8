import { screen, waitFor } from '@testing-library/react-native';
import { launchConfiguredApp, launchConnectedApp, startDesktop } from '../../support/launchApp';
import {
  findScheduleRow,
  getDrawer,
  getScheduleLabels,
  IN_DRAWER,
  openDrawer,
  performRowAction,
} from '../../support/scheduleDrawer';
import { openSong, tap } from '../../support/userActions';
import {
  buildSongRows,
  expectRowTitles,
  FIRST,
  getActionLabels,
  launchWithOpenDrawer,
  SECOND,
  THIRD,
  TITLES,
} from './support';

test('an add that times out is reported as unknown, and shows one row once allowed', async () => {
  const { desktop } = await launchConnectedApp('companion', {
    schedule: buildSongRows([SECOND]),
    timing: { approvalTimeoutMs: 300 },
  });
  desktop.access.setApprovalRequired(true);
  await openSong(FIRST, /^12, Amazing Grace/);

  await tap('Add to schedule');
  expect(await screen.findByText(/^The computer didn’t confirm that/)).toBeOnTheScreen();
  await waitFor(() => expect(desktop.access.getPendingApprovals()).toHaveLength(1));
  desktop.access.allow();
  await openDrawer();

  await expectRowTitles([SECOND, FIRST]);
  expect(desktop.getCommands()).toHaveLength(1);
});

test('of two pending removals, the denied row stays and the allowed row goes', async () => {
  const { desktop } = await launchWithOpenDrawer('companion');
  desktop.access.setApprovalRequired(true);
  const expectPendingApproval = (title: string) =>
    waitFor(() =>
      expect(desktop.access.getPendingApprovals()).toMatchObject([
        { title: expect.stringContaining(title) },
      ]),
    );

  await performRowAction(0, 'remove');
  await performRowAction(1, 'remove');
  await expectPendingApproval(FIRST);
  await waitFor(() => expect(getScheduleLabels()[1]).toBe(`${SECOND}, Removing…`));
  desktop.access.deny();
  await expectPendingApproval(SECOND);
  desktop.access.allow();

  await expectRowTitles([FIRST, THIRD]);
  expect(await findScheduleRow(0)).toBeEnabled();
  expect(screen.getByText('The request was denied on the computer.')).toBeOnTheScreen();
});

test('a Companion schedule has no handles, and says to reorder on the computer', async () => {
  await launchWithOpenDrawer('companion');

  expect(getDrawer().queryAllByTestId('drag-handle', IN_DRAWER)).toEqual([]);
  expect(getActionLabels(1)).toEqual(['Remove']);
  expect(
    getDrawer().getByText('To change the order, use the computer.', IN_DRAWER),
  ).toBeOnTheScreen();
});

test.each([
  {
    permission: 'canRemoveFromSchedule',
    reason: /to remove items/,
    isDisabled: false,
    actions: [],
  },
  {
    permission: 'canGoLive',
    reason: /to project new items/,
    isDisabled: true,
    actions: ['Remove'],
  },
] as const)(
  'without $permission, that action alone is disabled, with the reason',
  async ({ permission, reason, isDisabled, actions }) => {
    const desktop = await startDesktop({ schedule: buildSongRows(TITLES) });
    desktop.access.setPermission(permission, false);
    await launchConfiguredApp(desktop, 'companion');
    await openDrawer();

    expect(await getDrawer().findByText(reason, IN_DRAWER)).toBeOnTheScreen();
    expect((await findScheduleRow(0)).props.accessibilityState.disabled).toBe(isDisabled);
    expect(getActionLabels(0)).toEqual(actions);
  },
);
