import { authenticateAsync, isEnrolledAsync } from 'expo-local-authentication';

export function hasBiometrics(): Promise<boolean> {
  return isEnrolledAsync();
}

/** The fallback is the account's password, not the phone's passcode, which a family may share. */
export async function passesBiometrics(
  promptMessage: string,
  cancelLabel: string,
): Promise<boolean> {
  const options = { promptMessage, cancelLabel, disableDeviceFallback: true, fallbackLabel: '' };
  return (await authenticateAsync(options)).success;
}
