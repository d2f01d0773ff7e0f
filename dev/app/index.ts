import '@expo/metro-runtime';
import { apiUrl } from '@/config/apiUrl';
import { deviceServices } from '@/services/deviceServices';
import { startApp } from '@/startApp';
import Constants from 'expo-constants';
import { localPushChannel } from '../localPushChannel';

// To a phone, localhost is the phone. The server is wherever this bundle came from.
const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

startApp({
  ...deviceServices(apiUrl().replace('//localhost:', `//${bundlerHost}:`)),
  pushChannel: localPushChannel(),
});
