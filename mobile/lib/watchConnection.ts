import { api } from '@pondok/core';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { watchNetwork } from './device/network';
import { request } from './http';
import { setOnline, useConnection } from './store/connection';
import { repeatWhileActive } from './whileActive';

const PROBE_MS = 3000;

async function probeIfOffline(): Promise<void> {
  if (!useConnection.getState().online) await request(api.getHealth).catch(() => {});
}

/** Keeps the Offline banner true, and pauses polling while the app is in the background. */
export function watchConnection(): () => void {
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const stops = [
    watchNetwork((connected) => (connected ? void probeIfOffline() : setOnline(false))),
    repeatWhileActive(probeIfOffline, PROBE_MS),
    () => appState.remove(),
  ];
  return () => stops.forEach((stop) => stop());
}
