import 'expo-router/testing-library';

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
