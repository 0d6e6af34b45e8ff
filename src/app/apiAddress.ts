import Constants from 'expo-constants';

/** In development the sign-in server runs on the computer that served the bundle. */
export function apiAddress(port = '3000'): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+(\/.*)?$/, '') ?? 'localhost';
  return `http://${host}:${port}`;
}
