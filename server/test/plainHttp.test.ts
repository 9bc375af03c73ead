import { describe, expect, test, vi } from 'vitest';
import { serve } from '../src/commands/serve';
import { readSettings } from '../src/config/settings';
import { requireEncryption } from '../src/config/transport';

// These tests name outside addresses, so nothing here may get as far as listening on one.
vi.mock('../src/listen');
vi.mock('../src/models/openStore');

describe('plain HTTP', () => {
  test.each(['0.0.0.0', '::', '192.0.2.1', '2001:db8::1', '127.0.0.1.example', '0'])(
    'is refused on %s, with the ways to fix it',
    async (HOST) => {
      await expect(serve(readSettings({ HOST }))).rejects.toThrow(/TLS_CERT[^]*TRUST_PROXY/);
    },
  );

  test.each([
    {},
    { HOST: 'localhost' },
    { HOST: '127.8.9.10' },
    { HOST: '::1' },
    { HOST: '0.0.0.0', TLS_CERT: 'cert.pem', TLS_KEY: 'key.pem' },
    { HOST: '0.0.0.0', TRUST_PROXY: '192.0.2.0/24, ::1' },
  ])('is no danger with %j', (env) => {
    expect(() => requireEncryption(readSettings(env))).not.toThrow();
  });

  test.each([
    [{ TLS_CERT: 'cert.pem' }, 'together'],
    [{ TRUST_PROXY: 'true' }, 'IP addresses'],
    [{ PUBLIC_URL: 'http://pondok.example' }, 'https://'],
  ])('is not let in by the half-made setting %j', (env, advice) => {
    expect(() => readSettings(env)).toThrow(advice);
  });
});
