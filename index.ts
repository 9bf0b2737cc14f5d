import AsyncStorage from '@react-native-async-storage/async-storage';
import { API_URL } from '@/config/apiUrl';
import { createPhoneDevice } from '@/device/createPhoneDevice';
import { registerApp } from '@/root/registerApp';
import { createHttpTranslationApi } from '@/services/createHttpTranslationApi';

registerApp({
  api: createHttpTranslationApi(API_URL),
  storage: AsyncStorage,
  device: createPhoneDevice(),
});
