import Constants from 'expo-constants';

const DEFAULT_SERVER_PORT = '8080';

/** The dev server runs beside the bundler, so a phone reaches it at the host from which it loaded the app. */
export const getDevServerUrl = (): string => {
  const bundlerHost = new URL(`http://${Constants.expoConfig?.hostUri ?? window.location.host}`).hostname;
  return process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${bundlerHost}:${process.env.EXPO_PUBLIC_DEV_SERVER_PORT ?? DEFAULT_SERVER_PORT}`;
};
