import AsyncStorage from '@react-native-async-storage/async-storage';
import { readApiUrl } from '@/config/apiUrl';
import { createPhoneDevice } from '@/device/createPhoneDevice';
import { registerApp } from '@/root/registerApp';
import { createHttpTranslationApi } from '@/services/createHttpTranslationApi';

registerApp({
  api: createHttpTranslationApi(readApiUrl()),
  storage: AsyncStorage,
  device: createPhoneDevice(),
});
