import '@expo/metro-runtime';
import { deviceServices } from '@/services/deviceServices';
import { registerServiceWorker } from '@/services/registerServiceWorker';
import { startApp } from '@/startApp';

startApp(deviceServices());
registerServiceWorker();
