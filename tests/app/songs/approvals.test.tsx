import { screen, waitFor } from '@testing-library/react-native';
import { buildSong } from '../../../dev/fixtures/builders';
import { getCommandPaths, waitForPolls } from '../../support/launchApp';
import { findButton, findNowShowing, tap } from '../../support/userActions';
import { launchSongList } from './support';

const WAITING_TITLE = 'Waiting for the computer';

/** Alpha is live, and the desktop asks its operator about the tap on Beta's second verse. */
async function launchWithPendingApproval() {
  const { desktop } = await launchSongList('companion', { timing: { approvalNoticeDelayMs: 50 } });
  desktop.operator.showSong('Alpha', 2);
  desktop.access.setApprovalRequired(true);
  await tap(/^2, Beta/);
  await findNowShowing('Alpha');
  desktop.clearScreenHistory();
  await tap(/^Verse 2/);
  await screen.findByText('Choose Allow there to show “Beta”.');
  await waitFor(() => expect(desktop.access.getPendingApprovals()).toHaveLength(1));
  return desktop;
}

async function projectOtherSong(rowLabel: RegExp) {
  await tap('Back');
  await tap(rowLabel);
  await tap('Project');
}

test('a tap waits for approval, online and with one request, then shows its section', async () => {
  const desktop = await launchWithPendingApproval();

  await tap(/^Verse 2.*, Waiting$/);
  await waitForPolls(desktop);
  expect(screen.queryByText('You’re offline')).not.toBeOnTheScreen();
  expect(getCommandPaths(desktop)).toEqual(['/api/project']);

  desktop.access.allow();

  await findButton(/^Verse 2.*, Live$/);
  expect(desktop.getScreen()).toMatchObject({ title: 'Beta', sectionIndex: 2 });
  expect(screen.queryByText(WAITING_TITLE)).not.toBeOnTheScreen();
});

test('a denial is reported and leaves the live song untouched', async () => {
  const desktop = await launchWithPendingApproval();

  desktop.access.deny();

  expect(await screen.findByText('The request was denied on the computer.')).toBeOnTheScreen();
  expect(await findButton('Verse 2, Second verse of Beta in Hymnal')).toBeOnTheScreen();
  expect(screen.queryByText(WAITING_TITLE)).not.toBeOnTheScreen();
  expect(desktop.getScreenHistory()).toEqual([]);
});

test('Clear works during the wait, and the banner then asks to deny the request', async () => {
  const desktop = await launchWithPendingApproval();

  await tap('Clear screen');

  expect(await screen.findByText('Nothing on screen.')).toBeOnTheScreen();
  expect(desktop.getScreen()).toBeNull();
  expect(screen.getByText('Choose Deny there, or “Beta” will still be shown.')).toBeOnTheScreen();
});

test('denying a superseded request, as the banner asks, shows no error', async () => {
  const desktop = await launchWithPendingApproval();
  await tap('Clear screen');
  await screen.findByText(/^Choose Deny there/);

  desktop.access.deny();

  await waitFor(() => expect(screen.queryByText(WAITING_TITLE)).not.toBeOnTheScreen());
  await waitForPolls(desktop);
  expect(screen.queryByText(/was denied/)).not.toBeOnTheScreen();
});

test('a third request is refused with a message while two are waiting', async () => {
  const desktop = await launchWithPendingApproval();
  await projectOtherSong(/^3, Gamma/);
  await screen.findByText('Choose Allow there to show “Gamma”.');
  expect(screen.getByText(/^Choose Deny there, or “Beta”/)).toBeOnTheScreen();
  desktop.operator.addSong(buildSong({ number: '4', title: 'Delta' }));

  await projectOtherSong(/^4, Delta/);

  expect(await screen.findByText(/^Two requests are already waiting/)).toBeOnTheScreen();
  expect(getCommandPaths(desktop)).toEqual(['/api/project', '/api/project']);
});

test('a missing permission has its own message, and Home names it', async () => {
  const { desktop } = await launchSongList('companion');
  await tap(/^1, Alpha/);
  desktop.access.setPermission('canGoLive', false);

  await tap('Project');

  expect(await screen.findByText(/^This phone isn’t allowed to do that/)).toBeOnTheScreen();
  expect(desktop.getScreen()).toBeNull();
  await tap('Back');
  await tap('Back');
  expect(await screen.findByText('This phone has limited access')).toBeOnTheScreen();
});
