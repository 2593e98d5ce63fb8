import { fireEvent, screen, waitFor } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits until the button is enabled. Matches the label only: `name` would match inner text too. */
export function findButton(label: Name) {
  return waitFor(() => {
    const labelled = screen.getAllByLabelText(label);
    const buttons = labelled.filter((element) => element.props.role === 'button');
    expect(buttons).toHaveLength(1);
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
    .queryAllByRole('button')
    .map((button) => button.props.accessibilityLabel)
    .filter((label) => pattern.test(label));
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
