import { fireEvent, screen, waitFor } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits until the button is enabled. Matches the label only: `name` would match inner text too. */
export function findButton(label: Name) {
  return waitFor(() => {
    // A failed `getBy` query or matcher prints the element tree, which is slow on every retry.
    const labelled = screen.queryAllByLabelText(label);
    const buttons = labelled.filter((element) => element.props.role === 'button');
    if (buttons.length !== 1)
      throw new Error(`Found ${buttons.length} buttons with label=${label}`);
    expect(buttons[0]).toBeEnabled();
    return buttons[0];
  });
}

export async function tap(name: Name) {
  fireEvent.press(await findButton(name));
}

export async function longPress(name: Name) {
  fireEvent(await findButton(name), 'longPress');
}

export async function typeInField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function typeSearch(text: string) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

/** The labels of the matching buttons, in screen order. */
export function getButtonLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByLabelText(pattern, { normalizer: (label) => label })
    .filter(({ props }) => props.role === 'button')
    .map((button) => button.props.accessibilityLabel);
}

export async function waitForButtonLabels(pattern: RegExp, expectedLabels: string[]) {
  await waitFor(() => expect(getButtonLabels(pattern)).toEqual(expectedLabels));
}

/** From Home, opens the song whose row label matches `rowLabel`. */
export async function openSong(query: string, rowLabel: RegExp) {
  await tap('Songs');
  await typeSearch(query);
  await tap(rowLabel);
}

/** From Home, opens a New Testament chapter. */
export async function openChapter(book: string, chapter: number) {
  await tap('Bible');
  fireEvent.press(await screen.findByRole('tab', { name: 'New Testament' }));
  await tap(book);
  await tap(`Chapter ${chapter}`);
}

/** Waits until the strip names the live item. */
export function findNowShowing(description: string) {
  return screen.findByLabelText(new RegExp(`^Now showing: ${description}`));
}

/** Waits until Home names the connected desktop. */
export function findConnectedStatus() {
  return screen.findByText(/^Connected to/);
}

export async function waitUntilOnline() {
  await findButton('Clear screen');
}

/** Adds the open item, and waits for the toast that names `title`. */
export async function addToSchedule(title: string) {
  await tap('Add to schedule');
  expect(await screen.findByText(`Added to schedule: ${title}`)).toBeOnTheScreen();
}
