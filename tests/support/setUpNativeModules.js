// AsyncStorage has no native module under Jest; its own mock keeps rows in memory.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// SafeAreaProvider renders no children until native code reports the insets.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no rows while its measured size is zero.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// `measure` returns null under Jest, and a swipeable row then never opens.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ x: 0, y: 0, width: 0, height: 0, pageX: 0, pageY: 0 }),
}));

// `expoConfig` is embedded by the native build, so it is undefined under Jest.
jest.mock('expo-constants', () => {
  const constantsModule = jest.requireActual('expo-constants');
  const expoConfig = require('../../app.json').expo;
  return { ...constantsModule, __esModule: true, default: { expoConfig } };
});

// The preset reports version 1000.0.0, for which the drawer calls a deprecated API that warns.
const [major, minor, patch] = require('react-native/package.json').version.split('.').map(Number);
require('react-native').Platform.constants.reactNativeVersion = { major, minor, patch };

// TanStack Query notifies components from a timer, which is outside any `act` scope.
const { act } = require('@testing-library/react-native');
require('@tanstack/react-query').notifyManager.setNotifyFunction((notify) => act(notify));

require('react-native-reanimated').setUpTests();

// The draggable list reads this export, whose getter logs a deprecation warning.
Object.defineProperty(require('react-native'), 'InteractionManager', {
  value: require('react-native/Libraries/Interaction/InteractionManager').default,
});

// A warning or error fails its test. A test that expects one replaces the method with a spy.
const consoleErrors = [];
for (const methodName of ['error', 'warn']) {
  console[methodName] = (...values) => {
    const message = require('node:util').format(...values);
    consoleErrors.push(new Error(`Unexpected console.${methodName}: ${message}`));
  };
}

afterEach(() => {
  const [firstError] = consoleErrors.splice(0);
  if (firstError) throw firstError;
});
