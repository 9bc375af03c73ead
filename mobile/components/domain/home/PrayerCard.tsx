import type { ReactElement } from 'react';

export function PrayerCard(): ReactElement | null {
  return null;
}
