import { dateAt, minutesLateAt, type Permit, type PermitTimes } from '@pondok/core';
import { useSchool } from '../store/account';
import { useT } from '.';
import { useFormats } from './format';

const NO_BREAK = '\u00a0';

export interface PermitText {
  /** "Wed 6 Jan, 17:00 WIB", with the year when it is not this one. */
  when(instant: string): string;
  period(permit: Pick<Permit, 'startAt' | 'expectedReturnAt'>): string;
  /** "2 h 10 min late", or nothing for one that is not. */
  lateness(permit: PermitTimes, now: string): string | undefined;
}

export function usePermitText(): PermitText {
  const t = useT();
  const school = useSchool();
  const { day, time, zone } = useFormats();
  function clock(instant: string): string {
    const isThisYear = day(instant, 'yyyy') === day(new Date().toISOString(), 'yyyy');
    const date = day(instant, isThisYear ? 'EEE d MMM' : 'd MMM yyyy');
    return `${date.replaceAll(' ', NO_BREAK)}, ${time(instant)}`;
  }
  function span(minutes: number): string {
    const parts = [
      ['permit.days', Math.floor(minutes / 1440)],
      ['permit.hours', Math.floor(minutes / 60) % 24],
      ['permit.minutes', minutes < 1440 ? minutes % 60 : 0],
    ] as const;
    return parts.flatMap(([unit, n]) => (n ? t(unit, { n }) : [])).join(' ');
  }
  return {
    when: (instant) => `${clock(instant)}${NO_BREAK}${zone}`,
    period({ startAt, expectedReturnAt }) {
      const isOneDay = dateAt(school, startAt) === dateAt(school, expectedReturnAt);
      return `${clock(startAt)} – ${(isOneDay ? time : clock)(expectedReturnAt)}${NO_BREAK}${zone}`;
    },
    lateness(permit, now) {
      const minutes = minutesLateAt(permit, now);
      return minutes ? t('permit.lateBy', { span: span(minutes) }) : undefined;
    },
  };
}

export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
