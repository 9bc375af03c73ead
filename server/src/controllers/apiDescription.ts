import type { api } from '@pondok/core';
import type { Answer } from '../lib/call';

let description: Answer<typeof api.getApiDescription> | undefined;

/** Made on first use: most schools never ask for it. */
export function getApiDescription(): Answer<typeof api.getApiDescription> {
  return (description ??= import('../lib/openApi').then(({ describeApi }) => ({
    ...describeApi(),
  })));
}
