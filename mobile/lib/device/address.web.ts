/** The web app is served by the school's own server. */
export function serverUrl(): string | undefined {
  return (__DEV__ && process.env.EXPO_PUBLIC_API_URL) || location.origin;
}

export function setupCode(): string | null {
  return new URLSearchParams(location.search).get('code');
}

/** So that the next person to sign in starts at their own home. */
export function forgetOpenedLink(): void {
  history.replaceState(null, '', '/app/');
}
