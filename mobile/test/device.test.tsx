import { fireEvent, render, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { CalendarInput } from '../components/ui/CalendarInput';
import { offerFile } from '../lib/device/files';
import { shareAsImage } from '../lib/device/snapshot';
import { dropSession } from '../lib/store/session';

const mockWritten = new Map();
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...path) => ({
    uri: path.join('/'),
    create: jest.fn(),
    write: (bytes) => mockWritten.set(path.join('/'), bytes),
  })),
  Directory: jest.fn((...path) => {
    const files = [...mockWritten.keys()].filter((uri) => uri.startsWith(`${path.join('/')}/`));
    return {
      exists: files.length > 0,
      delete: () => files.forEach((uri) => mockWritten.delete(uri)),
    };
  }),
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
  expect([...mockWritten.get('file:///cache/Offered/recap.pdf')]).toEqual([1, 2]);
  expect([...mockWritten.get('file:///cache/Offered/juz-30.png')]).toEqual([137, 80, 78, 71]);
  expect(shareAsync.mock.calls).toEqual([
    ['file:///cache/Offered/recap.pdf', { mimeType: 'application/pdf' }],
    ['file:///cache/Offered/juz-30.png', { mimeType: 'image/png' }],
  ]);
});

test('signing out deletes photos and shared files, and leaves the fonts', async () => {
  await offerFile('KW-000001.pdf', 'application/pdf', Uint8Array.of(1));
  for (const folder of ['Camera', 'ImagePicker', 'ImageManipulator', 'DocumentPicker'])
    mockWritten.set(`file:///cache/${folder}/proof.jpg`, Uint8Array.of(1));
  mockWritten.set('file:///cache/ExponentAsset-1.ttf', Uint8Array.of(1));
  await dropSession();
  expect([...mockWritten.keys()]).toEqual(['file:///cache/ExponentAsset-1.ttf']);
});
