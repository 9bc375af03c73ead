import type { StudentHome } from '@pondok/core';
import type { ReactElement } from 'react';

export function PocketCard(_props: { studentId: string; home: StudentHome }): ReactElement | null {
  return null;
}
