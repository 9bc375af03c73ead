import AsyncStorage from '@react-native-async-storage/async-storage';

/** Everything under this prefix can be fetched again, and is cleared on sign-out. */
export const CACHE = 'cache:';

export async function readStored<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
}

export function store(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function forget(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readAllUnder<Value>(prefix: string): Promise<Value[]> {
  const rows = await AsyncStorage.multiGet(await keysUnder(prefix));
  return rows.flatMap(([, json]) => (json ? [JSON.parse(json)] : []));
}

export async function forgetAllUnder(prefix: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(prefix));
}
