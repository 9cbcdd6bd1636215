import {format} from 'node:util';

// These libraries' own mocks replace their native halves.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('react-native-safe-area-context', () => jest.requireActual('react-native-safe-area-context/jest/mock').default);

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});

// React reports the errors that it recovers from only through console.error.
const consoleErrors = [];
console.error = (...parts) => consoleErrors.push(format(...parts));

afterEach(() => {
  expect(consoleErrors.splice(0)).toEqual([]);
});
