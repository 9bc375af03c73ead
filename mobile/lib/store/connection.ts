import { create } from 'zustand';

/** Online means that the school's server answered last time, not that the phone shows bars. */
export const useConnection = create(() => ({ online: true }));

export function setOnline(online: boolean): void {
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}

export function useIsOnline(): boolean {
  return useConnection(({ online }) => online);
}
