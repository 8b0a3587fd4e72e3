import 'expo-router/testing-library';
import { format } from 'node:util';

// expo-router's testing library mocks Reanimated, which breaks the bottom sheet.
jest.dontMock('react-native-reanimated');
// Under Jest, Worklets runs on the JavaScript thread and has no UI runtime for Gesture Handler to bind.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));
jest.requireActual('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

Object.assign(globalThis, globalThis.nodeFetchClasses);

// The error boundary catches a crash and React only logs it, so a logged error has to fail the test.
const loggedErrors: string[] = [];
console.error = (...args) => void loggedErrors.push(format(...args));

afterEach(() => {
  const messages = loggedErrors.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console.error:\n${messages.join('\n')}`);
});

const BOTTOM_SHEET_WARNINGS = [
  // @gorhom/bottom-sheet passes dependency arrays to Reanimated's hooks, which ignore them on native.
  '[Reanimated] Dependencies should only be used on the web',
  // Under Jest its scroll views have no native node.
  "Couldn't find the scrollable node handle id!",
];
const logWarning = console.warn;
console.warn = (...args) => {
  const message = format(...args);
  if (!BOTTOM_SHEET_WARNINGS.some((warning) => message.startsWith(warning))) logWarning(...args);
};
