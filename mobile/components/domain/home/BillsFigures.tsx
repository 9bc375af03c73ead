import type { Attention } from '@pondok/core';
import type { ReactElement } from 'react';

export function BillsFigures(_props: { attention: Attention }): ReactElement | null {
  return null;
}
