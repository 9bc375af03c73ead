import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { build } from 'esbuild';

const NOT_SOURCE = /^(node_modules|test|android|ios|\..*|.*\.tsbuildinfo)$/;

function filesUnder(place: string): string[] {
  if (!statSync(place).isDirectory()) return [place];
  const names = readdirSync(place).filter((name) => !NOT_SOURCE.test(name));
  return names.sort().flatMap((name) => filesUnder(path.join(place, name)));
}

function expoExport(output: string, ...options: string[]): void {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  execFileSync(
    process.execPath,
    [cli, 'export', '--output-dir', path.resolve(output), ...options],
    {
      cwd: 'mobile',
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

async function buildServer(output: string): Promise<void> {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  await build({
    entryPoints: ['server/src/main.ts', 'server/src/demo.ts'],
    outdir: output,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
  });
}

function buildWeb(output: string): void {
  expoExport(output, '--platform', 'web');
  for (const file of filesUnder(output).filter((name) => /\.(js|css|ttf)$/.test(name))) {
    writeFileSync(`${file}.br`, brotliCompressSync(readFileSync(file)));
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}

function buildPhones(output: string): void {
  expoExport(output, '--platform', 'android', '--platform', 'ios', '--no-bytecode');
}

const TARGETS = {
  server: { sources: 'server/src', make: buildServer },
  web: { sources: 'mobile', make: buildWeb },
  phones: { sources: 'mobile', make: buildPhones },
};

const asked = process.argv.length > 2 ? process.argv.slice(2) : ['server', 'web'];
for (const name of asked as (keyof typeof TARGETS)[]) {
  const { sources, make } = TARGETS[name];
  const output = path.join('dist', name);
  const stamp = path.join(output, '.built-from');
  const hash = createHash('sha256');
  for (const file of [sources, 'core/src', 'scripts', 'package-lock.json'].flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(file));
  }
  const digest = hash.digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) continue;
  console.log(`Building the ${name}…`);
  rmSync(output, { recursive: true, force: true });
  await make(output);
  writeFileSync(stamp, digest);
}
