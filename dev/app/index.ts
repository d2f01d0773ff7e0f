import '@expo/metro-runtime';
import { deviceServices } from '@/services/deviceServices';
import { startApp } from '@/startApp';
import { localPushChannel } from '../localPushChannel';

startApp({ ...deviceServices(), pushChannel: localPushChannel() });
