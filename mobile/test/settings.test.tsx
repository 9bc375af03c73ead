import * as Crashlytics from '@react-native-firebase/crashlytics';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { startActivityAsync } from 'expo-intent-launcher';
import { authenticateAsync } from 'expo-local-authentication';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform } from 'react-native';
import { App } from '../App';
import { identifyInReports, reportError, startCrashReports } from '../lib/device/crashReports';
import { useSession } from '../lib/store/account';
import { readStoredAccount, signOut } from '../lib/store/session';
import { startRealServer } from './support/realServer';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  setUserId: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  ExecutionEnvironment: { StoreClient: 'storeClient' },
  default: { expoConfig: { android: { package: 'id.pondok.app' }, extra: {} } },
}));

const SLOWLY = { timeout: 30_000 };
let school;

beforeAll(async () => {
  school = await startRealServer();
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(() => act(signOut));
afterAll(() => school.stop());

const find = (role, name) => screen.findByRole(role, { name }, SLOWLY);
const tap = async (name, role = 'button') => fireEvent.press(await find(role, name));

async function openSettingsAs(role) {
  const account = await school.addAccount(role);
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Email', {}, SLOWLY), account.email);
  await enterPassword(account);
  await tap('More', 'tab');
  await tap('Settings');
  return account;
}

async function enterPassword({ password }) {
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await tap('Sign in');
  await find('tab', 'Home');
}

function restart() {
  screen.unmount();
  useSession.setState({ account: undefined });
  SecureStore.getItemAsync.mockClear();
  render(<App />);
}

test('biometric unlock gates the token at start, with the password as fallback', async () => {
  const leader = await openSettingsAs('leader');
  await tap('Biometric unlock', 'switch');
  await screen.findByRole('switch', { name: 'Biometric unlock', checked: true }, SLOWLY);

  authenticateAsync.mockResolvedValueOnce({ success: false });
  restart();
  await find('button', 'Unlock Pondok');
  expect(SecureStore.getItemAsync).not.toHaveBeenCalled();
  // The background inbox check still gets its token.
  expect((await readStoredAccount()).user.id).toBe(leader.user.id);
  await enterPassword(leader);

  authenticateAsync.mockClear();
  restart();
  await find('tab', 'Home');
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

test('a token that cannot be read signs nobody out', async () => {
  await openSettingsAs('student');
  expect(screen.queryByText('Biometric unlock')).toBeNull();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('The keychain is busy'));
  restart();
  await tap('Retry');
  expect(await find('tab', 'Home')).toBeTruthy();
});

test('Settings leads to the system’s pages for notifications and, on Android, alarms', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false });
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  await openSettingsAs('student');
  await tap('Open settings');
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());

  const alarms = screen.queryAllByText('Allow alarms and reminders');
  alarms.forEach((row) => fireEvent.press(row));
  const intent = [
    'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    { data: 'package:id.pondok.app' },
  ];
  expect(startActivityAsync.mock.calls).toEqual(Platform.OS === 'android' ? [intent] : []);
});

test('crash reports need the Google files, and carry the user id but no message', () => {
  startCrashReports();
  reportError(new Error('unreported'));
  expect(Crashlytics.getCrashlytics).not.toHaveBeenCalled();

  Constants.expoConfig.extra.crashReports = true;
  startCrashReports();
  identifyInReports('user-id');
  reportError(new TypeError('Santri Rahasia'));
  expect(Crashlytics.setUserId).toHaveBeenCalledWith('instance', 'user-id');
  const [[, report]] = Crashlytics.recordError.mock.calls;
  expect(report.message).toBe('TypeError');
  expect(report.stack).toContain('settings.test.tsx');
  expect(report.stack).not.toContain('Rahasia');
});
