import { createPhoneDevice } from '@/device/createPhoneDevice';
import { registerApp } from '@/root/registerApp';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createBrowserDevice } from './browser/createBrowserDevice';
import { createDevelopmentApi } from './createDevelopmentApi';

registerApp({
  api: createDevelopmentApi(),
  storage: AsyncStorage,
  device: Platform.OS === 'web' ? createBrowserDevice() : createPhoneDevice(),
});
