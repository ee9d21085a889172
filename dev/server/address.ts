import Constants from 'expo-constants';

declare global {
  interface Window {
    /** A browser test puts its own server's address here. */
    givenServerUrl?: string;
  }
}

/** The development server runs beside the bundler, so it is on the host that sent this code. */
export function devServerUrl(): string | undefined {
  // `npm run dev` sets this. Expo hands it over afresh at each start, outside Metro's cache.
  const port = process.env.EXPO_PUBLIC_DEV_SERVER_PORT;
  if (!port) return window.givenServerUrl;
  const bundler = Constants.expoConfig?.hostUri ?? location.host;
  return `http://${bundler.replace(/:\d+$/, '')}:${port}`;
}
