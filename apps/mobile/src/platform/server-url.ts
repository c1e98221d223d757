import Constants from 'expo-constants';

const DEVELOPMENT_PORT = 3000;

/** In development the server runs on the computer that serves the bundle. */
function developmentServer() {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${host}:${DEVELOPMENT_PORT}`;
}

export const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? developmentServer();
