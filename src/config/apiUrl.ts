import { z } from 'zod';

/** The backend's address, which Expo inlines when it builds the bundle. */
export function readApiUrl(): string {
  const { data: apiUrl } = z
    .url({ protocol: /^https?$/ })
    .safeParse(process.env.EXPO_PUBLIC_API_URL);
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be the URL of a Tolka backend');
  }
  return apiUrl;
}
