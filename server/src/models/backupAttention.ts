import type { Attention } from '@pondok/core';
import type { Services } from '../lib/call';

export async function backupAttention(
  _services: Services,
  _now: string,
): Promise<Attention['backup']> {
  return {};
}
