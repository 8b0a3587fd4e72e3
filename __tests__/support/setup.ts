import 'expo-router/testing-library';

// expo-router's testing library mocks Reanimated and Worklets, which breaks the bottom sheet.
jest.dontMock('react-native-reanimated');
jest.dontMock('react-native-worklets');
jest.requireActual('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

Object.assign(globalThis, globalThis.nodeFetchClasses);
