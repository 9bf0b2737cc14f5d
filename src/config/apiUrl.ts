/** The backend's address. app.config.ts stops a release build that lacks it. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL as string;
