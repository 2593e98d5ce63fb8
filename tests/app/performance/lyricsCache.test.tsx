import { screen } from '@testing-library/react-native';
import { generateSongs } from '../../../dev/fixtures/generateLibrary';
import { readCachedList, writeCachedList } from '../../../src/services/storage/cachedLists';
import { launchConfiguredApp, startDesktop } from '../../support/launchApp';
import { openSong } from '../../support/userActions';

test('the lyrics of an opened song are cached without serializing the earlier pages', async () => {
  const desktop = await startDesktop({ songs: generateSongs(1), schedule: [] });
  const desktopId = `${desktop.getHost()}:${desktop.getPort('companion')}`;
  const entries = Array.from({ length: 600 }, (_, index) => ({
    songId: `s${index}`,
    sections: [],
  }));
  await writeCachedList(desktopId, 'lyrics', entries);
  await launchConfiguredApp(desktop, 'companion');
  await screen.findByText('1 song');
  const stringify = jest.spyOn(JSON, 'stringify');

  await openSong('1', /^1, /);
  await screen.findByText('Verse 1');
  const cachedList = await readCachedList(desktopId, 'lyrics');

  expect(cachedList?.items).toHaveLength(601);
  expect(stringify.mock.calls.filter(([value]) => value?.[0]?.songId)).toHaveLength(1);
  stringify.mockRestore();
});
