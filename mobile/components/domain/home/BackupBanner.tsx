import type { Attention } from '@pondok/core';
import type { ReactElement } from 'react';

export function BackupBanner(_props: { attention: Attention }): ReactElement | null {
  return null;
}
