import { Linking } from 'react-native';

/** Opens the phone's dialler with the number filled in; the person places the call. */
export async function dial(phone: string): Promise<void> {
  await Linking.openURL(`tel:${phone}`);
}
