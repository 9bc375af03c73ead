import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import { App } from '../App';
import { checkInboxInBackground } from '../lib/backgroundInbox';
import { serverUrl } from '../lib/device/address';
import { defineBackgroundCheck } from '../lib/device/background';
import { signOut } from '../lib/store/session';
import { startRealServer } from './support/realServer';

const PATIENCE = { timeout: 30_000 };
let school;

beforeAll(async () => {
  school = await startRealServer();
  // Replies come from a real server, at moments that no `act` can wrap.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(() => act(signOut));
afterAll(() => school.stop());

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }, PATIENCE));
const see = (words) => screen.findByText(words, {}, PATIENCE);

async function signIn({ email, password }) {
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Email', {}, PATIENCE), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  await press('Sign in');
  await screen.findByRole('tab', { name: 'Home' }, PATIENCE);
}

test('a teacher signs in and records a deposit, with the token only in the secure store', async () => {
  await school.addStudent();
  await signIn(school.admin);
  await press('Start class round');
  await see("An-Naba' 1–30");
  await press(/^A /, 'radio');
  await press('Save and next');
  await waitFor(async () => expect(await school.admin.all('/deposits')).toHaveLength(1), PATIENCE);

  const token = SecureStore.setItemAsync.mock.calls.at(-1)[1];
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(token);
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${school.url}/health` }),
  );
  expect((await school.admin.get('/me')).body.pushToken).toMatch(/^local:/);
});

test('the background task rings once for a completed juz, and a tap opens it', async () => {
  const student = await school.addStudent({ classGroup: '8A' });
  await signIn(await school.addAccount('student', student));
  await waitFor(
    async () => expect(String(await AsyncStorage.getAllKeys())).toContain(':inbox'),
    PATIENCE,
  );
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalled();
  await school.admin.post('/deposits', {
    studentId: student.id,
    type: 'tasmi',
    grade: 'A',
    surah: 78,
    ayahStart: 1,
    endSurah: 114,
    ayahEnd: 6,
  });

  defineBackgroundCheck(checkInboxInBackground);
  const task = TaskManager.defineTask.mock.calls.at(-1)[1];
  await act(task);
  await act(task);
  const rung = Notifications.scheduleNotificationAsync.mock.calls.map(([request]) => request);
  expect(rung).toMatchObject([{ content: { body: `${student.fullName} has completed juz 30` } }]);

  const tap = Notifications.addNotificationResponseReceivedListener.mock.calls.at(-1)[0];
  await act(async () => tap({ notification: { request: rung[0] } }));
  expect(await see('Alhamdulillah!')).toBeTruthy();
});

test('a release build refuses a server address that is not https', () => {
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  expect(serverUrl()).toBeUndefined();
  process.env.EXPO_PUBLIC_API_URL = 'https://pondok.example/';
  expect(serverUrl()).toBe('https://pondok.example');
  process.env.EXPO_PUBLIC_API_URL = school.url;
  release.restore();
});
