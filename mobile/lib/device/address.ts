import Constants from 'expo-constants';

function configuredUrl(): string | undefined {
  // In development the server is taken to run beside the bundler.
  const bundlerHost = __DEV__ && Constants.expoConfig?.hostUri?.split(':')[0];
  const url = process.env.EXPO_PUBLIC_API_URL || (bundlerHost ? `http://${bundlerHost}:3000` : '');
  return url.replace(/\/+$/, '') || undefined;
}

/** The school's server, or undefined where a release build was given none that is encrypted. */
export function serverUrl(): string | undefined {
  const url = configuredUrl();
  return __DEV__ || url?.startsWith('https://') ? url : undefined;
}

/** A school is set up in a browser. */
export function setupCode(): string | null {
  return null;
}

export function forgetOpenedLink(): void {}
