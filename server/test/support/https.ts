import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { findOnPath } from '../../../scripts/browser';
import { eventually, freePort, scratchFolder } from './operations';

export const OPENSSL = findOnPath('openssl');
export const NGINX = findOnPath('nginx') ?? ['/usr/sbin/nginx'].find(existsSync);

export function selfSignedCertificate() {
  const folder = scratchFolder();
  const [TLS_CERT, TLS_KEY] = ['fullchain.pem', 'privkey.pem'].map((name) =>
    path.join(folder, name),
  );
  const options =
    'req -x509 -newkey rsa:2048 -nodes -days 2 -subj /CN=pondok -addext subjectAltName=IP:127.0.0.1';
  execFileSync(OPENSSL, [...options.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY], {
    stdio: 'ignore',
  });
  return { TLS_CERT, TLS_KEY };
}

/** Trusts this one certificate. `from` picks the loopback address that a request comes from. */
export function secureClientOf(url, { TLS_CERT }) {
  const ca = readFileSync(TLS_CERT);
  return async (method, route, { body, headers, from } = {}) => {
    // Request does the multipart encoding.
    const encoded = new Request(url, {
      method: 'POST',
      headers,
      body: body instanceof FormData ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await encoded.arrayBuffer());
    const options = { method, ca, agent: false, localAddress: from };
    const sent = request(url + route, { ...options, headers: Object.fromEntries(encoded.headers) });
    const [response] = await once(sent.end(bytes), 'response');
    const text = String(await buffer(response));
    const isJson = response.headers['content-type']?.startsWith('application/json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  };
}

/** nginx with the very file that schools are given, but for its ports and folders. */
export async function proxyTo(serverUrl, { TLS_CERT }) {
  const folder = scratchFolder();
  // Started by root, its workers run as another user and keep large uploads here.
  chmodSync(folder, 0o755);
  const [plain, secure] = [await freePort(), await freePort()];
  const site = readFileSync('deploy/nginx.conf', 'utf8')
    .replace(/listen \[::\].*/g, '')
    .replace('listen 80', `listen 127.0.0.1:${plain}`)
    .replace('listen 443', `listen 127.0.0.1:${secure}`)
    .replace('127.0.0.1:3000', new URL(serverUrl).host)
    .replaceAll('/etc/letsencrypt/live/pondok.example.org', path.dirname(TLS_CERT))
    .replaceAll('/var/log/nginx', folder);
  const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map((kind) => `${kind}_temp_path ${kind};`)
    .join(' ');
  const file = path.join(folder, 'nginx.conf');
  writeFileSync(file, `daemon off; pid nginx.pid; events {} http { ${scratch}\n${site} }`);
  const nginx = spawn(NGINX, ['-p', folder, '-c', file, '-e', 'stderr'], { stdio: 'inherit' });
  const exited = once(nginx, 'exit');
  onTestFinished(async () => {
    nginx.kill();
    await exited;
  });
  await eventually(() => existsSync(path.join(folder, 'nginx.pid'))).toBe(true);
  return {
    url: `https://127.0.0.1:${secure}`,
    plainUrl: `http://127.0.0.1:${plain}`,
    log: () => readFileSync(path.join(folder, 'pondok.log'), 'utf8'),
  };
}
