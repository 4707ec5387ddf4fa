import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { http } from '@/services/http';
import { addAccountRoutes } from './accountRoutes';
import { resetDevice } from './device';
import { scriptSocket } from './scriptedSocket';
import { server } from './server';

configure({ asyncUtilTimeout: 10_000 });
http.defaults.adapter = server.adapter;

beforeEach(async () => {
  await AsyncStorage.clear();
  resetDevice();
  scriptSocket();
  server.reset();
  addAccountRoutes();
});

jest.mock('@/components/map/DomMap', () => require('./WebViewMap'));
