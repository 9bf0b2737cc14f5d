import { createPhoneDevice } from '@/device/createPhoneDevice';
import { registerApp } from '@/root/registerApp';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { BrowserRoot } from './browser/BrowserRoot';
import { createBrowserDevice } from './browser/createBrowserDevice';
import { createDevelopmentApi } from './createDevelopmentApi';

const services = { api: createDevelopmentApi(), storage: AsyncStorage };

if (Platform.OS === 'web') {
  registerApp({ ...services, device: createBrowserDevice() }, BrowserRoot);
} else {
  registerApp({ ...services, device: createPhoneDevice() });
}
