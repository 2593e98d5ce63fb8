import { screen } from '@testing-library/react-native';
import { colors } from '../../src/theme/colors';
import { launchApp, launchConnectedApp, PROTOCOLS, startDesktop } from '../support/launchApp';
import { getButtonLabels, openSong, tap, typeInField, typeSearch } from '../support/userActions';

const IDENTITIES = {
  revision: { name: 'Sanctuary PC', version: '3.2.0' },
  companion: { name: 'ChurchPresenter', version: '26.18.77' },
};

test('Acceptance 1: a fresh install opens Settings with port 8080 prefilled', async () => {
  launchApp();

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Port')).toHaveDisplayValue('8080');
});

test('Acceptance 2: an invalid host blocks Save and shows a field error', async () => {
  launchApp();

  await typeInField('Host', '300.1.1.1');
  await tap('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/four numbers from 0 to 255/);
  expect(screen.getByLabelText('Host')).toHaveDisplayValue('300.1.1.1');
  expect(screen.queryByText('Verger')).not.toBeOnTheScreen();
});

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('Acceptance 3: Test shows the name and version, and Save leads to a green indicator', async () => {
    const desktop = await startDesktop();
    const { name, version } = IDENTITIES[protocol];
    launchApp();

    await typeInField('Host', desktop.getHost());
    await typeInField('Port', String(desktop.getPort(protocol)));
    await tap('Test connection');

    expect(await screen.findByText(name)).toBeOnTheScreen();
    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();

    await tap('Save');

    expect(await screen.findByText(`Connected to ${name}`)).toBeOnTheScreen();
    expect(screen.getByTestId('connection-indicator')).toHaveStyle({
      backgroundColor: colors.onlineIndicator,
    });
  });

  test('Acceptance 11: offline, the banner shows, Project is disabled and songs stay searchable', async () => {
    const { desktop } = await launchConnectedApp(protocol);
    await openSong('amazing', /^12, Amazing Grace, Hymnal/);
    await screen.findByRole('button', { name: /^Verse 1/ });

    await desktop.stop();

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Project' })).toBeDisabled();

    await tap('Back');
    await typeSearch('123');

    expect(getButtonLabels(/^\d/)).toEqual(['123, It Is Well with My Soul, Hymnal']);
  });
});
