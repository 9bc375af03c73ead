import { fireEvent, render, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { CalendarInput } from '../components/ui/CalendarInput';
import { offerFile } from '../lib/device/files';
import { shareAsImage } from '../lib/device/snapshot';

const mockWritten = new Map();
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((folder, name) => ({
    uri: `${folder}/${name}`,
    create: jest.fn(),
    write: (bytes) => mockWritten.set(name, bytes),
  })),
}));

test.each([
  ['date', '2027-01-06', new Date(2027, 1, 28, 23, 30), '2027-02-28'],
  ['time', '05:00', new Date(2000, 0, 15, 17, 5), '17:05'],
])('the %s picker gives what its dial shows, in no time zone', (mode, value, picked, expected) => {
  const onChange = jest.fn();
  render(<CalendarInput label="When" mode={mode} value={value} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /^When/ }));
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, picked);
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange.mock.calls).toEqual([[expected]]);
});

test('a file and a picture reach the share sheet as file addresses', async () => {
  await offerFile('recap.pdf', 'application/pdf', Uint8Array.of(1, 2));
  await shareAsImage({}, 'juz-30');
  expect([...mockWritten.get('recap.pdf')]).toEqual([1, 2]);
  expect(shareAsync.mock.calls).toEqual([
    ['file:///cache/recap.pdf', { mimeType: 'application/pdf' }],
    ['file:///tmp/shot.png', { mimeType: 'image/png' }],
  ]);
});
