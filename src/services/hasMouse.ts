import { Platform } from 'react-native';

export const hasMouse = () => Platform.OS === 'web' && matchMedia('(pointer: fine)').matches;
