import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { PROTOCOLS, waitForPolls } from '../../support/launchApp';
import {
  getDrawer,
  getScheduleRows,
  IN_DRAWER,
  performRowAction,
} from '../../support/scheduleDrawer';
import {
  CONFLICT_MESSAGE,
  expectRowTitles,
  FIRST,
  getActionLabels,
  launchWithOpenDrawer,
  SECOND,
  THIRD,
  TITLES,
  WITHOUT_POLL,
} from './support';

const getRefreshButton = () => getDrawer().getByLabelText('Refresh schedule', IN_DRAWER);

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('after a restart with a lower revision, the new schedule shows and can be edited', async () => {
    const { desktop } = await launchWithOpenDrawer(protocol);
    [2, 1, 0].forEach((index) => desktop.operator.moveScheduleRow(0, index));
    await performRowAction(0, 'remove');
    await waitFor(() => expect(desktop.getCommands()).toHaveLength(1));

    await desktop.stop();
    desktop.operator.clearSchedule();
    desktop.operator.addScheduleRow({ type: 'song', song: 'Doxology' });
    desktop.operator.addScheduleRow({ type: 'song', song: 'Rock of Ages' });
    await desktop.restart();

    await expectRowTitles(['Doxology', 'Rock of Ages']);
    await waitFor(() => expect(getActionLabels(0)).toContain('Remove'));
    await performRowAction(0, 'remove');
    await expectRowTitles(['Rock of Ages']);
  });

  test('offline, the last list stays and its actions are disabled', async () => {
    const { desktop } = await launchWithOpenDrawer(protocol);

    await desktop.stop();

    await getDrawer().findByText(/last schedule that the computer sent/, IN_DRAWER);
    await expectRowTitles(TITLES);
    getScheduleRows().forEach((row) => expect(row).toBeDisabled());
    expect(getActionLabels(1)).toEqual([]);
    expect(getRefreshButton()).toBeDisabled();
  });

  test('a row that another phone adds during a removal is neither lost nor doubled', async () => {
    const { desktop } = await launchWithOpenDrawer(protocol);
    const method = protocol === 'revision' ? 'DELETE' : 'WS';
    const fault = desktop.faults.add({ type: 'holdResponse', method });

    await performRowAction(0, 'remove');
    await waitFor(() => expect(desktop.getSchedule()).toHaveLength(2));
    desktop.operator.addScheduleRow({ type: 'song', song: 'Doxology' }, 1);
    await expectRowTitles([SECOND, 'Doxology', THIRD]);
    fault.release();
    await performRowAction(2, 'remove');

    await expectRowTitles([SECOND, 'Doxology']);
  });
});

test('a Companion change arrives by push, without a poll', async () => {
  const { desktop } = await launchWithOpenDrawer('companion', { timing: WITHOUT_POLL });

  desktop.operator.moveScheduleRow(2, 0);

  await expectRowTitles([THIRD, FIRST, SECOND]);
});

test('a drag that starts after the finger has lifted does not freeze the list', async () => {
  const { desktop } = await launchWithOpenDrawer('revision');
  const listItems = getDrawer().UNSAFE_getAllByProps({ isActive: false });

  act(() => listItems.find(({ props }) => props.drag)!.props.drag());
  desktop.operator.removeScheduleRow(0);

  await expectRowTitles([SECOND, THIRD]);
});

test('a desktop change that is polled during a drag ends the drag as a conflict', async () => {
  const { desktop } = await launchWithOpenDrawer('revision');
  fireEvent(getScheduleRows()[0], 'dragBegin', 0);
  desktop.operator.moveScheduleRow(2, 0);
  await waitForPolls(desktop);

  fireEvent(getScheduleRows()[0], 'dragEnd', { from: 0, to: 1 });

  expect(await screen.findByText(CONFLICT_MESSAGE)).toBeOnTheScreen();
  await expectRowTitles([THIRD, FIRST, SECOND]);
});

test.each([
  ['the refresh button', () => fireEvent.press(getRefreshButton())],
  ['a pull', () => fireEvent(getDrawer().UNSAFE_getByType(RefreshControl), 'refresh')],
])('%s reloads the list', async (_, refreshList) => {
  const { desktop } = await launchWithOpenDrawer('revision', { timing: WITHOUT_POLL });
  desktop.operator.removeScheduleRow(0);

  refreshList();

  await expectRowTitles([SECOND, THIRD]);
});

test('a failed refresh is reported and keeps the list', async () => {
  const { desktop } = await launchWithOpenDrawer('revision', { timing: WITHOUT_POLL });
  desktop.faults.add({ type: 'respond', status: 500, path: '/api/schedule' });

  fireEvent.press(getRefreshButton());

  expect(await screen.findByText('The computer reported an error.')).toBeOnTheScreen();
  await expectRowTitles(TITLES);
});
