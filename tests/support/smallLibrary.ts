import {
  buildBook,
  buildDeck,
  buildPictureFolder,
  buildSong,
  buildTranslation,
} from '../../dev/fixtures/builders';
import type { MockDesktopOptions, Protocol } from '../../dev/desktop/options';
import { launchConnectedApp } from './launchApp';

const SMALL_LIBRARY: MockDesktopOptions = {
  // Each song plays as Verse 1, Chorus, Verse 2, Chorus.
  songs: [buildSong({ number: '7', title: 'Alpha' }), buildSong({ number: '8', title: 'Beta' })],
  translations: [
    buildTranslation({
      books: [
        buildBook({ id: 40, name: 'Matthew', verseCounts: [25, 4] }),
        buildBook({ id: 43, name: 'John', verseCounts: [6, 3] }),
      ],
    }),
  ],
  folders: [
    buildPictureFolder({ name: 'Harvest', fileNames: ['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg'] }),
    buildPictureFolder({ name: 'Camp', fileNames: ['fire.jpg', 'tent.jpg'] }),
  ],
  decks: [buildDeck({ title: 'Sermon', slideCount: 7 }), buildDeck({ title: 'Notices' })],
  // The Companion API reaches a second folder or deck only through the schedule.
  schedule: [
    { type: 'presentation', deck: 'Sermon' },
    { type: 'presentation', deck: 'Notices' },
    { type: 'picture', folder: 'Harvest', fileName: 'a.jpg' },
    { type: 'picture', folder: 'Camp', fileName: 'fire.jpg' },
  ],
};

/** As `launchConnectedApp`, with a library that is quick to serve and to render. */
export function launchWithSmallLibrary(
  protocol: Protocol,
  options: Parameters<typeof launchConnectedApp>[1] = {},
) {
  return launchConnectedApp(protocol, { ...SMALL_LIBRARY, ...options });
}
