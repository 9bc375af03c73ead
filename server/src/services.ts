import type { Settings } from './config/settings';
import type { Services } from './lib/call';
import { localPushGateway } from './lib/push';
import { newToken } from './lib/secrets';
import type { Store } from './models/store';

function logToConsole(line: string): void {
  console.log(`${new Date().toISOString()} ${line}`);
}

export function createServices(
  settings: Settings,
  store: Store,
  overrides: Partial<Services> = {},
): Services {
  const log = overrides.log ?? logToConsole;
  return {
    settings,
    store,
    log,
    push: localPushGateway(log),
    clock: () => new Date().toISOString(),
    setupCode: newToken(),
    isDemo: false,
    ...overrides,
  };
}
