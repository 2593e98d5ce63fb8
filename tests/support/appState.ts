import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const changeListeners = new Set<(appState: AppStateStatus) => void>();

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockImplementation((type, listener) => {
    if (type === 'change') changeListeners.add(listener);
    return { remove: () => void changeListeners.delete(listener) };
  });
});

export function setAppState(appState: AppStateStatus) {
  act(() => [...changeListeners].forEach((listener) => listener(appState)));
}
