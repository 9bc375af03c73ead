import {
  HOUR_MS,
  PRAYERS,
  upcomingPrayers,
  wallClockAt,
  ZONE_LABELS,
  type School,
} from '@pondok/core';
import { useEffect } from 'react';
import { reportError } from './device/crashReports';
import { replaceReminders, type Reminder } from './device/notifications';
import { t, useLanguage } from './i18n';
import { useSession, type Account } from './store/account';
import { repeatWhileActive } from './whileActive';

const WEEK_OF_PRAYERS = 7 * PRAYERS.length;

function remindersFor(school: School): Reminder[] {
  const zone = ZONE_LABELS[school.timezone] ?? school.timezone;
  return upcomingPrayers(school, new Date().toISOString(), WEEK_OF_PRAYERS).map(
    ({ prayer, at }) => ({
      at,
      title: t('prayer.itIsTime', { prayer: t(`prayer.${prayer}`) }),
      body: `${wallClockAt(school, at.toISOString()).slice(11)} ${zone} · ${school.name}`,
    }),
  );
}

async function scheduleWeek(): Promise<void> {
  const { account } = useSession.getState();
  const reminders = account?.user.prayerNotify ? remindersFor(account.school) : [];
  await replaceReminders(reminders, t('prayer.title')).catch(reportError);
}

/** Schedules the week afresh whenever the app opens, and when anything that it shows changes. */
export function usePrayerReminders({ user, school }: Account): void {
  const language = useLanguage();
  useEffect(
    () => repeatWhileActive(scheduleWeek, 6 * HOUR_MS),
    [user.prayerNotify, school, language],
  );
}
