import AsyncStorage from '@react-native-async-storage/async-storage';
import {startFakeServer} from './fakeServer';

beforeEach(async () => {
  await AsyncStorage.clear();
  // No test reaches the network.
  startFakeServer({});
});
