import { act, renderHook } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppState } from 'react-native';
import { useSession } from '../lib/store/account';
import { dropSession, updateProfile } from '../lib/store/session';
import { usePrayerReminders } from '../lib/usePrayerReminders';

const school = {
  name: 'Pondok Contoh',
  timezone: 'Asia/Jakarta',
  utcOffsetMinutes: 420,
  latitude: -6.1702,
  longitude: 106.831,
  calcMethod: 'kemenag',
};
const user = { id: 'guardian', role: 'student', prayerNotify: true };

// The system's scheduler. It keeps every request, so that a doubled one would ring twice.
let pending = [];
let rung = [];
const cancel = (isMeant) => {
  pending.filter(isMeant).forEach(({ timer }) => clearTimeout(timer));
  pending = pending.filter((request) => !isMeant(request));
};
Notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
  const ring = () => rung.push({ ...request.content, at: new Date() });
  pending.push({ ...request, timer: setTimeout(ring, request.trigger.date - Date.now()) });
});
Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => pending);
Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) =>
  cancel(({ identifier }) => identifier === id),
);
Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
  cancel(() => true),
);

const wait = (milliseconds = 0) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

function openApp() {
  const account = { token: 'token', user, school };
  useSession.setState({ account });
  return renderHook(() => usePrayerReminders(useSession().account ?? account));
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2024-03-12T18:00:00+07:00') });
  [pending, rung] = [[], []];
});
afterEach(() => jest.useRealTimers());

test('acceptance check 12: a local notification fires at the next prayer time', async () => {
  const app = openApp();
  await wait();
  app.unmount();
  await wait(10 * 60_000 - 1);
  expect(rung).toEqual([]);
  await wait(1);
  expect(rung).toMatchObject([
    {
      title: 'It is time for Maghrib',
      body: '18:10 WIB · Pondok Contoh',
      at: new Date('2024-03-12T18:10:00+07:00'),
    },
  ]);
  await wait(7 * 24 * 3_600_000);
  expect(rung).toHaveLength(35);
});

test('each return to the app moves the week on, and doubles nothing', async () => {
  openApp();
  await wait();
  jest.setSystemTime(new Date('2024-03-14T18:00:00+07:00'));
  AppState.addEventListener.mock.calls.at(-1)[1]('active');
  await wait();
  expect(pending).toHaveLength(35);
  expect(pending.at(-1).trigger.date.toISOString()).toMatch(/^2024-03-21/);
});

test('a change of settings replaces the week, and the switch cancels it', async () => {
  openApp();
  await act(() => updateProfile({ school: { ...school, prayerOffsets: { maghrib: 5 } } }));
  await wait();
  expect(pending).toHaveLength(35);
  expect(pending[0].trigger.date).toEqual(new Date('2024-03-12T18:15:00+07:00'));
  await act(() => updateProfile({ user: { ...user, prayerNotify: false } }));
  await wait();
  expect(pending).toEqual([]);
});

test('signing out cancels the week, even while it is being scheduled', async () => {
  openApp();
  await act(dropSession);
  await wait();
  expect(pending).toEqual([]);
});
