import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildPictureFolder } from '../../../dev/fixtures/builders';
import { PROTOCOLS, waitForPolls } from '../../support/launchApp';
import { expectNoCommand, expectProjected } from '../../support/projectorState';
import { launchWithSmallLibrary } from '../../support/smallLibrary';
import { findButton, tap } from '../../support/userActions';
import { expectImageOf } from './remoteImages';

const MISSING_MESSAGE = 'Item no longer exists on the computer';
const TILE_LABEL = /^\w+\.jpg/;

async function openPreview(fileName: string) {
  await tap('Pictures');
  await tap(fileName);
}

function swipePreview(translationX: number) {
  act(() =>
    fireGestureHandler(getByGestureTestId('picture-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
}

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('the grid lists each picture once under its folder, and marks the live one', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);
    await tap('Pictures');
    await findButton('tent.jpg');

    desktop.operator.showPicture('Harvest', 'b.jpg');

    await findButton('b.jpg, Live');
    expect(
      screen.getAllByLabelText(TILE_LABEL).map(({ props }) => props.accessibilityLabel),
    ).toEqual(['a.jpg', 'b.jpg, Live', 'c.jpg', 'd.jpg', 'fire.jpg', 'tent.jpg']);
    expect(screen.getByRole('heading', { name: /Harvest/ })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: /Camp/ })).toBeOnTheScreen();
  });

  test('a swipe previews the next picture, and only Project shows it', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);
    await openPreview('fire.jpg');
    await screen.findByText('1 of 2');

    swipePreview(-120);

    await screen.findByRole('heading', { name: 'tent.jpg' });
    await expectNoCommand(desktop);

    await tap('Project');

    expect(await screen.findByRole('img', { name: 'tent.jpg, Live' })).toBeOnTheScreen();
    expect(desktop.getScreenHistory()).toMatchObject([{ folder: 'Camp', fileName: 'tent.jpg' }]);
  });

  test('a deleted picture is reported, the list reloads, and no other picture is shown', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol);
    await openPreview('fire.jpg');
    await findButton('Project');
    desktop.operator.deletePicture('Camp', 'fire.jpg');
    await waitForPolls(desktop);
    desktop.clearRequests();

    await tap('Project');

    expect(await screen.findByText(MISSING_MESSAGE)).toBeOnTheScreen();
    await waitFor(() => expect(desktop.getRequests({ path: '/api/pictures' })).not.toEqual([]));
    expect(desktop.getScreenHistory()).toEqual([]);
  });

  test('thumbnails follow a reordered folder, and the tapped picture is the one projected', async () => {
    const folder = buildPictureFolder({ fileNames: ['a.jpg', 'b.jpg', 'c.jpg'] });
    const [first, , last] = folder.pictures;
    const { desktop } = await launchWithSmallLibrary(protocol, { folders: [folder], schedule: [] });
    await tap('Pictures');
    await expectImageOf('a.jpg', first.imagePath);

    desktop.operator.reorderPictures('Photos', ['c.jpg']);
    // Only the Companion API announces the change.
    if (protocol === 'revision') {
      await tap('Back');
      await tap('Pictures');
    }

    await expectImageOf('a.jpg', first.imagePath);
    await expectImageOf('c.jpg', last.imagePath);
    await tap('a.jpg');
    await screen.findByText('2 of 3');
    await tap('Project');
    await expectProjected(desktop, { fileName: 'a.jpg' });
  });
});

test('the preview of a deleted picture says that it is gone, and leads back to the grid', async () => {
  const { desktop } = await launchWithSmallLibrary('companion', { schedule: [] });
  await openPreview('b.jpg');

  desktop.operator.deletePicture('Harvest', 'b.jpg');
  await tap('Go back');

  await findButton('c.jpg');
  expect(screen.queryByLabelText('b.jpg')).toBeNull();
});

test('the preview stops at the end of its folder', async () => {
  await launchWithSmallLibrary('revision');
  await openPreview('c.jpg');

  await tap('Next picture');
  swipePreview(-120);

  expect(screen.getByRole('heading', { name: 'd.jpg' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Next picture')).toBeDisabled();
});

test('the preview ignores a short swipe', async () => {
  await launchWithSmallLibrary('revision');
  await openPreview('c.jpg');
  await findButton('Next picture');

  swipePreview(20);

  expect(screen.getByRole('heading', { name: 'c.jpg' })).toBeOnTheScreen();
});

test('a folder that a restarted desktop forgot is no longer offered, and nothing is shown', async () => {
  const { desktop } = await launchWithSmallLibrary('companion', { schedule: [] });
  await openPreview('b.jpg');
  await findButton('Project');

  await desktop.restart();

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  expect(desktop.getScreenHistory()).toEqual([]);
});

test('with no folder open the screen says what to do, and fills in when one is opened', async () => {
  const { desktop } = await launchWithSmallLibrary('companion', { openFolder: null, schedule: [] });

  await tap('Pictures');

  expect(await screen.findByText(/^Open a picture folder on the computer/)).toBeOnTheScreen();
  expect(screen.queryByText('The computer reported an error.')).toBeNull();

  desktop.operator.openFolder('Camp');

  expect(await findButton('tent.jpg')).toBeOnTheScreen();
});
