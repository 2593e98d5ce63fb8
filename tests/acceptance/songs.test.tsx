import { screen, waitFor } from '@testing-library/react-native';
import { buildSong } from '../../dev/fixtures/builders';
import { launchConnectedApp, PROTOCOLS } from '../support/launchApp';
import { findNowShowing, getButtonLabels, openSong, tap, typeSearch } from '../support/userActions';

const songs = [
  buildSong({ number: '1234', title: 'Alpha', songbook: 'Songbook A' }),
  buildSong({ number: '123', title: 'Beta', songbook: 'Songbook A' }),
  buildSong({ number: '7', title: 'Gamma', songbook: 'Songbook B' }),
];

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('Acceptance 4: searching for 123 lists song 123 first', async () => {
    await launchConnectedApp(protocol, { songs });

    await tap('Songs');
    await typeSearch('123');

    await waitFor(() =>
      expect(getButtonLabels(/^\d/)).toEqual(['123, Beta, Songbook A', '1234, Alpha, Songbook A']),
    );
  });

  test('Acceptance 5: a songbook chip lists only the songs of that songbook', async () => {
    await launchConnectedApp(protocol, { songs });

    await tap('Songs');
    await tap('Songbook B');

    await waitFor(() => expect(getButtonLabels(/^\d/)).toEqual(['7, Gamma, Songbook B']));
  });

  test('Acceptance 6: Project shows the first section, and the strip shows the title', async () => {
    const { desktop } = await launchConnectedApp(protocol, { songs });
    await openSong('beta', /^123, Beta/);

    await tap('Project');

    expect(await findNowShowing('Beta')).toBeOnTheScreen();
    expect(desktop.getScreen()).toMatchObject({ title: 'Beta', sectionIndex: 0 });
    const expectedBody =
      protocol === 'revision' ? { sectionIndex: 0 } : { item: { title: 'Beta' } };
    expect(desktop.getCommands({ path: '/api/project' })).toMatchObject([{ body: expectedBody }]);
  });

  test('Acceptance 7: Clear screen empties the projector and the strip', async () => {
    const { desktop } = await launchConnectedApp(protocol, { songs });
    desktop.operator.showSong('Beta');
    await findNowShowing('Beta');

    await tap('Clear screen');

    expect(await screen.findByText('Nothing on screen.')).toBeOnTheScreen();
    expect(desktop.getScreen()).toBeNull();
  });
});
