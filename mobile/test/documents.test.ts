import { getDocumentAsync } from 'expo-document-picker';
import { pickDocument } from '../lib/device/documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../lib/device/files', () => ({ filePartAt: async (uri) => `part of ${uri}` }));

test('a picked document is copied to where the app can read it, and becomes a form part', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'a.xlsx', uri: 'file:///cache/1' }] });
  expect(await pickDocument()).toEqual({ name: 'a.xlsx', file: 'part of file:///cache/1' });
  expect(getDocumentAsync.mock.calls[0][0].copyToCacheDirectory).toBe(true);
});

test('a dismissed picker gives nothing', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickDocument()).toBeNull();
});
