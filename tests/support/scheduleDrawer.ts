import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { tap } from './userActions';

// The drawer opens through animated props, which never reach the tree that the queries read.
export const IN_DRAWER = { includeHiddenElements: true };

export function getDrawer() {
  return within(screen.getByTestId('schedule-drawer', IN_DRAWER));
}

export async function waitForDrawerState(state: 'open' | 'closed') {
  await waitFor(() =>
    expect(screen.getByTestId('schedule-drawer', IN_DRAWER)).toHaveProp(
      'aria-hidden',
      state === 'closed',
    ),
  );
}

export async function openDrawer() {
  await tap('Open schedule');
  await waitForDrawerState('open');
}

/** The row buttons, without headings and without the Remove and refresh buttons. */
export function getScheduleRows() {
  return getDrawer()
    .queryAllByRole('button', IN_DRAWER)
    .filter((button) => button.props.accessibilityActions !== undefined);
}

/** Labels such as `Amazing Grace, Hymnal 12, Live`. */
export function getScheduleLabels(): string[] {
  return getScheduleRows().map((row) => row.props.accessibilityLabel);
}

export function findScheduleRow(index: number) {
  return waitFor(() => {
    const row = getScheduleRows()[index];
    expect(row).toBeDefined();
    return row;
  });
}

export async function performRowAction(
  index: number,
  actionName: 'remove' | 'moveUp' | 'moveDown',
) {
  fireEvent(await findScheduleRow(index), 'accessibilityAction', { nativeEvent: { actionName } });
}
