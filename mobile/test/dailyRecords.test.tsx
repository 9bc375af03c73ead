import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { App } from '../App';
import { beginSession, signOut } from '../lib/store/session';
import { startRealServer } from './support/realServer';

const PATIENCE = { timeout: 30_000 };
let school;

beforeAll(async () => {
  school = await startRealServer();
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterAll(() => school.stop());

test('attendance is taken and its recap goes to the share sheet', async () => {
  await school.addStudent();
  const date = new Date(Date.now() + 7 * 3_600_000).toISOString().slice(0, 10);
  await school.admin.post('/sessions', { classGroup: '7A', subject: 'Fiqih', date });
  await beginSession(school.admin);
  render(<App />);
  const press = async (words) => fireEvent.press(await screen.findByText(words, {}, PATIENCE));
  for (const words of ['More', 'Diniyah', '7A · Fiqih', 'Sick', 'Save attendance'])
    await press(words);
  await screen.findByText('New session', {}, PATIENCE);
  expect(await school.admin.all('/recaps/attendance')).toMatchObject([{ sick: 1, percent: 100 }]);

  fireEvent.press(screen.getByLabelText('Back'));
  for (const words of ['Recaps', 'Attendance']) await press(words);
  await screen.findByText('100', {}, PATIENCE);
  await press('Share as image');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Offered\/[\w-]+\.png$/), {
      mimeType: 'image/png',
    }),
  );
  await act(signOut);
});
