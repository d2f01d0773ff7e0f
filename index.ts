import '@expo/metro-runtime';
import { catchUpInBackground } from '@/features/alerts/catchUpInBackground';
import { deviceServices } from '@/services/deviceServices';
import { devicePushChannel } from '@/services/push/devicePushChannel';
import { registerServiceWorker } from '@/services/registerServiceWorker';
import { startApp } from '@/startApp';

const device = deviceServices();
const services = { ...device, pushChannel: devicePushChannel(device) };
startApp(services);
catchUpInBackground(services);
registerServiceWorker();
