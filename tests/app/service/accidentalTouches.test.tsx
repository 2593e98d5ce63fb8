import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { expectNoCommand, expectProjected, holdCommands } from '../../support/projectorState';
import {
  findScheduleRow,
  getScheduleLabels,
  getScheduleRows,
  openDrawer,
  performRowAction,
} from '../../support/scheduleDrawer';
import { launchWithSmallLibrary } from '../../support/smallLibrary';
import {
  findButton,
  findNowShowing,
  longPress,
  openSong,
  tap,
  typeSearch,
} from '../../support/userActions';

const realPerformance = globalThis.performance;
let nowMs = 0;

// The guard's clock is mocked, so only `advanceClock` changes it, however slow the machine is.
beforeEach(() => {
  globalThis.performance = Object.create(realPerformance, { now: { value: () => nowMs } });
});

afterEach(() => {
  globalThis.performance = realPerformance;
});

function advanceClock() {
  nowMs += 1_000;
}

/** The capture phase of React Native's responder negotiation, which `fireEvent` skips. */
function canReceiveTouch(element) {
  if (!element) return true;
  return (
    !element.props.onStartShouldSetResponderCapture?.({ nativeEvent: { touches: [{}] } }) &&
    canReceiveTouch(element.parent)
  );
}

test('a double tap on a song row cannot project the section that opens under it', async () => {
  await launchWithSmallLibrary('revision');
  await openSong('alpha', /^7, Alpha/);
  const section = await findButton(/^Verse 1,/);

  expect(canReceiveTouch(section)).toBe(false);
  advanceClock();
  expect(canReceiveTouch(section)).toBe(true);
});

test('a double tap on Up next cannot project the row after it', async () => {
  await launchWithSmallLibrary('revision');
  await findButton('Project Sermon');
  advanceClock();

  await tap('Project Sermon');

  expect(canReceiveTouch(await findButton('Project Notices'))).toBe(false);
});

test('a double tap on the range bar cannot project the verse under it', async () => {
  await launchWithSmallLibrary('revision');
  await tap('Bible');
  await typeSearch('John 1');
  await tap('John 1');
  await longPress(/^Verse 1,/);
  advanceClock();

  await tap('Add to schedule');

  expect(canReceiveTouch(await findButton(/^Verse 5,/))).toBe(false);
});

test('a tap meant for Reconnect cannot reach the control that replaces the banner', async () => {
  const { desktop } = await launchWithSmallLibrary('revision');
  await openSong('alpha', /^7, Alpha/);
  await desktop.stop();
  await findButton('Reconnect');
  advanceClock();

  await desktop.start();

  expect(canReceiveTouch(await findButton('Add to schedule'))).toBe(false);
});

test('a double tap on Remove cannot project the row that moves up', async () => {
  await launchWithSmallLibrary('revision');
  await openDrawer();
  await findScheduleRow(3);
  advanceClock();

  await performRowAction(0, 'remove');
  // Labels, because a failed matcher takes seconds to format elements on each retry.
  await waitFor(() => expect(getScheduleLabels()).toHaveLength(3));

  expect(canReceiveTouch(getScheduleRows()[0])).toBe(false);
});

test('a sideways drag across a section does not project it', async () => {
  const { desktop } = await launchWithSmallLibrary('revision');
  await openSong('alpha', /^7, Alpha/);
  const section = await findButton(/^Verse 1,/);

  fireEvent(section, 'pressIn', { nativeEvent: { pageX: 40 } });
  fireEvent(section, 'press', { nativeEvent: { pageX: 200 } });

  await expectNoCommand(desktop);
});

test('a tap with a slight drift projects the section', async () => {
  const { desktop } = await launchWithSmallLibrary('revision');
  await openSong('alpha', /^7, Alpha/);
  const section = await findButton(/^Verse 2,/);

  fireEvent(section, 'pressIn', { nativeEvent: { pageX: 40 } });
  fireEvent(section, 'press', { nativeEvent: { pageX: 50 } });

  await expectProjected(desktop, { sectionLabel: 'Verse 2' });
});

test('Next cannot step a song that an unconfirmed tap is replacing', async () => {
  const { desktop } = await launchWithSmallLibrary('revision');
  desktop.operator.showSong('Alpha');
  await findNowShowing('Alpha');
  await findButton('Next');
  holdCommands(desktop);

  await tap('Project Sermon');

  expect(screen.getByLabelText('Next')).toBeDisabled();
});

test('a tap on an error dismisses it', async () => {
  const errorText = 'The computer reported an error.';
  const { desktop } = await launchWithSmallLibrary('revision');
  desktop.faults.add({ type: 'respond', status: 500, path: '/api/project' });
  await tap('Project Sermon');

  await tap(errorText);

  expect(screen.queryByText(errorText)).not.toBeOnTheScreen();
});
