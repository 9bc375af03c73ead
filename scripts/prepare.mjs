// npm runs this before it packs Pondok or installs it from git, and both need the build. It also
// runs it after `npm ci`, which the build itself calls, so that case is left alone.
import { execSync } from 'node:child_process';

if (process.env.npm_command !== 'ci') {
  // Progress goes to stderr: `npm pack` prints the tarball's name on stdout.
  execSync('npm run --silent build', { stdio: ['ignore', 2, 2] });
}
