import { dehydrate, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { StoredImage } from '../components/domain/StoredImage';
import { ApiError, request } from '../lib/http';
import { createAccountCache } from '../lib/queries/cache';

jest.mock('../lib/http', () => ({ ...jest.requireActual('../lib/http'), request: jest.fn() }));
jest.mock('expo-image', () => ({ Image: require('react-native').Image }));

const server = jest.mocked(request) as jest.Mock;
const bytes = Uint8Array.from({ length: 300_000 }, (_, index) => index % 251);
const client = createAccountCache();

function show() {
  render(
    <QueryClientProvider client={client}>
      <StoredImage url="/media/1" label="Proof" />
    </QueryClientProvider>,
  );
}

afterEach(() => {
  client.clear();
});

test('after a retry the image is shown whole, and is kept off the disk', async () => {
  server.mockRejectedValueOnce(new ApiError(0, 'offline'));
  server.mockResolvedValueOnce({ type: 'image/jpeg', bytes });
  show();
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  const { source, cachePolicy } = (await screen.findByLabelText('Proof')).props;
  expect(source.uri).toBe(`data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`);
  expect(cachePolicy).toBe('none');
  expect(dehydrate(client).queries.map(({ meta }) => meta?.fleeting)).toEqual([true]);
});

test('an erased image says so', async () => {
  server.mockRejectedValueOnce(new ApiError(404, 'not_found'));
  show();
  expect(await screen.findByText('This image is no longer available')).toBeOnTheScreen();
});
