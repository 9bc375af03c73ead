import type { ReactElement } from 'react';
import { useGo } from '../../../lib/routes';
import { NextPrayerCard } from '../settings/NextPrayerCard';

export function PrayerCard(): ReactElement {
  const go = useGo();
  return <NextPrayerCard onPress={() => go.to('PrayerTimes')} />;
}
