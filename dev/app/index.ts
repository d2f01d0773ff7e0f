import '@expo/metro-runtime';
import { deviceServices } from '@/services/deviceServices';
import { startApp } from '@/startApp';

startApp(deviceServices());
