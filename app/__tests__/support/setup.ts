import { setMaxListeners } from 'node:events';
import { configure } from '@testing-library/react-native';
import { WebSocket } from 'ws';
import { runCleanups } from './cleanup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Like React Native's class, this one takes `{headers}` as its third argument.
globalThis.WebSocket = WebSocket;

// Node warns about a signal with more than 10 listeners; each running request adds one.
setMaxListeners(100);

configure({ asyncUtilTimeout: 30_000 });

// Responses of the real server arrive at any time, so state updates cannot be confined to act().
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(runCleanups);
