import AsyncStorage from '@react-native-async-storage/async-storage';
import {cleanupAsync, configure} from '@testing-library/react-native';
import {resetTestStores} from './createTestStore';
import {startFakeServer} from './fakeServer';
import {FakeWebSocket} from './FakeWebSocket';

// With a cold transform cache, a render can compile modules for many seconds.
configure({asyncUtilTimeout: 20000});

beforeEach(async () => {
  await AsyncStorage.clear();
  // No test reaches the network.
  startFakeServer({});
  FakeWebSocket.instances = [];
  global.WebSocket = FakeWebSocket;
});

afterEach(async () => {
  await cleanupAsync();
  resetTestStores();
});
