import { screen, waitFor } from '@testing-library/react-native';
import { generatePictureFolders } from '../../../dev/fixtures/generateLibrary';
import { TEST_API_KEY } from '../../../dev/fixtures/testApiKey';
import { waitForPolls } from '../../support/launchApp';
import { expectProjected } from '../../support/projectorState';
import { launchWithSmallLibrary } from '../../support/smallLibrary';
import { readStoredText, waitForStoredText } from '../../support/storedText';
import { findButton, findNowShowing, tap } from '../../support/userActions';
import { setWindowSize } from '../../support/windowSize';
import { emitImageEvent, getImages, loadAllImages, queryImageOf } from './remoteImages';

beforeAll(() => {
  // Three columns of square cells, as on a phone.
  setWindowSize(390, 844);
  const measureLayout = jest.requireMock(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  );
  jest
    .spyOn(measureLayout, 'measureItemLayout')
    .mockReturnValue({ x: 0, y: 0, width: 122, height: 122 });
});

async function openGrid(protocol, options = {}) {
  const { desktop } = await launchWithSmallLibrary(protocol, options);
  await tap('Pictures');
  await waitFor(() => expect(getImages()).not.toHaveLength(0));
  return desktop;
}

function queryThumbnail(fileName: string) {
  return queryImageOf(screen.getByLabelText(fileName));
}

test('an image carries the access key in a header, not in its URL', async () => {
  await openGrid('companion', { apiKey: TEST_API_KEY });

  const { source } = queryThumbnail('a.jpg').props;

  expect(source.headers).toMatchObject({ 'X-Api-Key': TEST_API_KEY });
  expect(source.uri).not.toContain(TEST_API_KEY);
  expect((await fetch(source.uri, { headers: source.headers })).status).toBe(200);
});

test('an image is cached in memory only, at cell size', async () => {
  await openGrid('companion', { apiKey: TEST_API_KEY });

  const { cachePolicy, enforceEarlyResizing } = queryThumbnail('a.jpg').props;

  expect({ cachePolicy, enforceEarlyResizing }).toEqual({
    cachePolicy: 'memory',
    enforceEarlyResizing: true,
  });
  await waitForStoredText('tent.jpg');
  expect(await readStoredText()).not.toMatch(new RegExp(`JFIF|/9j/|${TEST_API_KEY}`));
});

test('two images load at a time, and each one that ends starts another', async () => {
  await openGrid('revision');
  await findButton('tent.jpg');
  expect(getImages()).toHaveLength(2);

  emitImageEvent(queryThumbnail('a.jpg'));
  expect(getImages()).toHaveLength(3);

  emitImageEvent(queryThumbnail('b.jpg'), 'onError');
  expect(queryThumbnail('d.jpg')).toBeDefined();
  expect(queryThumbnail('fire.jpg')).toBeUndefined();
});

test('thumbnails that are still loading delay neither the preview nor its command', async () => {
  const desktop = await openGrid('revision');

  await tap('tent.jpg');

  const preview = await screen.findByRole('img', { name: 'tent.jpg' });
  await waitFor(() => expect(queryImageOf(preview)).toBeDefined());
  await tap('Project');
  await expectProjected(desktop, { fileName: 'tent.jpg' });
});

test('projecting a picture of a folder that is not open does not load its preview again', async () => {
  const desktop = await openGrid('companion');
  await tap('tent.jpg');
  const preview = await screen.findByRole('img', { name: 'tent.jpg' });
  loadAllImages();
  const loadedImage = queryImageOf(preview);
  expect(loadedImage).toBeDefined();

  await tap('Project');
  await findNowShowing('tent.jpg');
  await waitForPolls(desktop);

  expect(getImages().includes(loadedImage)).toBe(true);
});

test('a failed image offers a retry, which loads it again without opening the picture', async () => {
  await openGrid('revision');
  emitImageEvent(queryThumbnail('a.jpg'), 'onError');
  loadAllImages();
  expect(queryThumbnail('a.jpg')).toBeUndefined();

  await tap('Load the image again');

  expect(queryThumbnail('a.jpg')).toBeDefined();
  expect(screen.queryByLabelText('Load the image again')).toBeNull();
});

test('a thumbUrl that is not a path on the desktop is not loaded', async () => {
  const { desktop } = await launchWithSmallLibrary('revision');
  await screen.findByText('2 folders');
  const thumbUrls = ['http://127.0.0.2/a.jpg', '//127.0.0.2/a.jpg', 'file:///a.jpg', '/thumbs/own'];
  const pictures = thumbUrls.map((thumbUrl, index) => {
    return {
      id: `p${index}`,
      folder: 'F',
      fileName: `${index}.jpg`,
      width: 1,
      height: 1,
      thumbUrl,
    };
  });
  const body = JSON.stringify(pictures);
  desktop.faults.add({ type: 'respond', status: 200, path: '/api/pictures', body });

  await tap('Pictures');
  await findButton('3.jpg');
  loadAllImages();

  expect(getImages().map(({ props }) => props.source.uri)).toEqual([
    `http://${desktop.getHost()}:${desktop.getPort('revision')}/thumbs/own`,
  ]);
});

test('2,000 pictures mount no more cells than 50 do', async () => {
  async function countCells(pictureCount: number) {
    await openGrid('revision', { folders: generatePictureFolders(pictureCount), schedule: [] });
    await findButton('Photo 0018.jpg');
    loadAllImages();
    const cellCount = screen.getAllByLabelText(/^Photo/).length;
    screen.unmount();
    return cellCount;
  }

  const smallCount = await countCells(50);

  expect(smallCount).toBeLessThan(50);
  expect(await countCells(2_000)).toBeLessThanOrEqual(smallCount);
});
