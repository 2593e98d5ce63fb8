import { screen, waitFor } from '@testing-library/react-native';
import { PROTOCOLS } from '../../support/launchApp';
import { expectProjected } from '../../support/projectorState';
import { launchWithSmallLibrary } from '../../support/smallLibrary';
import { findButton, findNowShowing, tap, typeSearch } from '../../support/userActions';

describe.each(PROTOCOLS)('%s protocol', (protocol) => {
  test('Up next walks every kind of row, skips a heading and disappears after the last', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol, {
      schedule: [
        { type: 'song', song: 'Alpha' },
        { type: 'label', title: 'Sermon time' },
        { type: 'bible', reference: 'John 1:2-3' },
        { type: 'presentation', deck: 'Notices' },
        { type: 'picture', folder: 'Camp', fileName: 'tent.jpg' },
        { type: 'song', song: 'Alpha' },
      ],
    });

    for (const title of ['Alpha', 'John 1:2[-–]3', 'Notices', 'tent.jpg', 'Alpha']) {
      await tap(new RegExp(`^Project ${title}`));
      await findNowShowing(title);
    }

    await waitFor(() => expect(screen.queryByText('Up next')).toBeNull());
    expect(desktop.getScreen()).toMatchObject({ title: 'Alpha', sectionIndex: 0 });
  });

  test('Up next keeps its position through an unplanned verse and a Clear', async () => {
    const { desktop } = await launchWithSmallLibrary(protocol, {
      schedule: [
        { type: 'song', song: 'Alpha' },
        { type: 'song', song: 'Beta' },
        { type: 'bible', reference: 'John 1:1-6' },
        { type: 'presentation', deck: 'Notices' },
      ],
    });
    await tap('Project Alpha');
    await findButton('Project Beta');

    await tap('Quick find');
    await typeSearch('jn 1 3');
    await tap('Project');
    await findNowShowing('John 1:3');
    await tap('Clear screen');
    await findButton('Restore');
    await tap('Back');
    await tap('Project Beta');

    await expectProjected(desktop, { title: 'Beta' });
  });
});

test('Up next follows a row that the operator shows, and a row inserted after it', async () => {
  const { desktop } = await launchWithSmallLibrary('companion');
  desktop.operator.showScheduleRow(1);
  await findButton('Project a.jpg');

  desktop.operator.addScheduleRow({ type: 'song', song: 'Beta' }, 2);

  expect(await findButton('Project Beta')).toBeOnTheScreen();
});

test('Up next stays after a reading when Next steps past its last verse', async () => {
  const { desktop } = await launchWithSmallLibrary('revision', {
    schedule: [
      { type: 'bible', reference: 'John 1:2-3' },
      { type: 'song', song: 'Beta' },
    ],
  });
  await tap(/^Project John/);
  await findNowShowing('John 1:2');

  await tap('Next');
  await expectProjected(desktop, { title: 'John 1:4' });
  await findNowShowing('John 1:4');

  expect(screen.getByLabelText('Project Beta')).toBeOnTheScreen();
});
