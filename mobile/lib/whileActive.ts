import { AppState } from 'react-native';

/** Runs now, on each return to the app, and at an interval while it is in front. Runs never overlap. */
export function repeatWhileActive(work: () => Promise<unknown>, everyMs: number): () => void {
  let running = false;
  function run(): void {
    if (running || AppState.currentState === 'background') return;
    running = true;
    // A failure shows as the Offline banner, and the next run is the retry.
    void work()
      .catch(() => {})
      .finally(() => (running = false));
  }
  run();
  const timer = setInterval(run, everyMs);
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && run());
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
