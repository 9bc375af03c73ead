import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { z } from 'zod';
import { Submit } from '../components/forms/FormScreen';
import { PhotoField } from '../components/forms/PhotoField';
import { TextField } from '../components/forms/TextFields';
import { useCheckedForm } from '../lib/forms';
import { request } from '../lib/http';
import { uploadPhoto } from '../lib/uploadPhoto';

const mockTakePicture = jest.fn();
const mockResize = jest.fn();
const mockRelease = jest.fn();

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useRoute: () => ({ name: 'Proof', params: { id: 'bill' } }),
}));
jest.mock('../lib/http', () => ({ ...jest.requireActual('../lib/http'), request: jest.fn() }));
jest.mock('expo-image', () => ({ Image: require('react-native').Image }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: function CameraView({ ref, ...props }) {
    const { View } = require('react-native');
    require('react').useImperativeHandle(ref, () => ({ takePictureAsync: mockTakePicture }));
    return <View testID="viewfinder" {...props} />;
  },
}));
// A 12-megapixel photo, whose JPEG weighs 600 KB times its quality.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize: mockResize,
      release: mockRelease,
      async renderAsync() {
        if (uri.includes('broken')) throw new Error('Not an image');
        const saveAsync = async ({ format, compress }) => ({ uri: `${uri}.${format}@${compress}` });
        return { width: 3000, height: 4000, saveAsync, release: mockRelease };
      },
    }),
  },
}));
jest.mock('../lib/device/files', () => ({
  filePartAt: async (uri) => ({ uri, size: 600_000 * Number(uri.split('@')[1]) }),
}));

const schema = z.object({ note: z.string(), photo: z.string() });
const save = jest.fn();

function ProofForm() {
  const form = useCheckedForm(schema, {
    defaults: { note: '' },
    onSubmit: async ({ photo }) => save(await uploadPhoto(photo)),
  });
  return (
    <>
      <TextField form={form} name="note" label="Note" />
      <PhotoField form={form} name="photo" label="Proof" />
      <Submit form={form} />
    </>
  );
}

const picked = (uri) => ({ canceled: false, assets: [{ uri }] });
const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));
const preview = async () => (await screen.findByLabelText('The chosen photo')).props.source.uri;
const allowCamera = (granted) =>
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted } as never);
const gallery = jest.mocked(launchImageLibraryAsync) as jest.Mock;

async function open() {
  render(<ProofForm />);
  await act(async () => {});
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  gallery.mockResolvedValue(picked('file:///gallery.heic'));
  mockTakePicture.mockResolvedValue({ uri: 'file:///camera.jpg' });
  jest.mocked(request).mockResolvedValue({ url: '/media/1' } as never);
});

test('a photo from the camera becomes a JPEG of two megapixels and about 300 KB', async () => {
  allowCamera(true);
  await open();
  await press('Camera');
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  fireEvent(screen.getByTestId('viewfinder'), 'cameraReady');
  await press('Take photo');
  expect(await preview()).toBe('file:///camera.jpg.jpeg@0.5');
  expect(mockResize).toHaveBeenCalledWith({ width: 1225, height: 1633 });
  expect(mockRelease).toHaveBeenCalledTimes(3);
  expect(screen.queryByTestId('viewfinder')).toBeNull();
});

test('with camera access denied, the gallery opens instead', async () => {
  allowCamera(false);
  await open();
  await press('Camera');
  expect(await preview()).toBe('file:///gallery.heic.jpeg@0.5');
  expect(screen.getByText(/Camera access is off/)).toBeOnTheScreen();
});

test('a camera that fails to start, or an unreadable image, is explained', async () => {
  allowCamera(true);
  await open();
  await press('Camera');
  fireEvent(screen.getByTestId('viewfinder'), 'mountError');
  expect(screen.getByText(/camera could not be used/)).toBeOnTheScreen();
  gallery.mockResolvedValue(picked('file:///broken.jpg'));
  await press('Choose image');
  expect(await screen.findByText(/could not be read/)).toBeOnTheScreen();
  await press('Save');
  expect(request).not.toHaveBeenCalled();
});

test('a retried save uploads once, and another photo uploads again', async () => {
  save.mockRejectedValueOnce(new Error('No signal'));
  await open();
  await press('Choose image');
  await preview();
  await press('Save');
  await press('Save');
  expect(save.mock.calls).toEqual([['/media/1'], ['/media/1']]);
  expect(jest.mocked(request).mock.calls.map(([, args]) => args!.file)).toEqual([
    { uri: 'file:///gallery.heic.jpeg@0.5', size: 300_000 },
  ]);
  gallery.mockResolvedValue(picked('file:///other.png'));
  await press('Choose image');
  await press('Save');
  expect(request).toHaveBeenCalledTimes(2);
});

test('when Android kills the app behind the picker, the form comes back with the photo', async () => {
  gallery.mockReturnValue(new Promise(() => {}));
  await open();
  fireEvent.changeText(screen.getByLabelText('Note'), 'SPP Januari');
  await press('Choose image');
  await waitFor(() => expect(gallery).toHaveBeenCalled());
  screen.unmount();
  jest.mocked(getPendingResultAsync).mockResolvedValue(picked('file:///pending.jpg') as never);
  await open();
  expect(await preview()).toBe('file:///pending.jpg.jpeg@0.5');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('SPP Januari');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
