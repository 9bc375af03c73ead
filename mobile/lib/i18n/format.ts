import { dateAt, wallClockAt, ZONE_LABELS, type Language, type School } from '@pondok/core';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { id } from 'date-fns/locale/id';
import { useMemo } from 'react';
import { useSchool } from '../store/account';
import { useLanguage } from '.';

/** Formats a `YYYY-MM-DD` date, which is the same day in any phone's time zone. */
export function formatDate(language: Language, date: string, pattern = 'd MMM yyyy'): string {
  return format(new Date(`${date}T12:00:00`), pattern, { locale: language === 'id' ? id : enUS });
}

/** Instants are shown by the school's clock, wherever the phone is. */
export interface Formats {
  /** "WIB". */
  zone: string;
  /** A `YYYY-MM-DD` date, with a date-fns pattern if need be. */
  date(date: string, pattern?: string): string;
  /** A `YYYY-MM` month. */
  month(month: string): string;
  /** The date of an instant. */
  day(instant: string, pattern?: string): string;
  /** "05:30". */
  time(instant: string): string;
  /** "6 Jan 2027, 05:30 WIB". */
  moment(instant: string): string;
}

function formatsFor(language: Language, school: School): Formats {
  const zone = ZONE_LABELS[school.timezone] ?? school.timezone;
  const day: Formats['day'] = (instant, pattern) =>
    formatDate(language, dateAt(school, instant), pattern);
  const time: Formats['time'] = (instant) => wallClockAt(school, instant).slice(11);
  return {
    zone,
    day,
    time,
    date: (date, pattern) => formatDate(language, date, pattern),
    month: (month) => formatDate(language, `${month}-01`, 'MMMM yyyy'),
    moment: (instant) => `${day(instant)}, ${time(instant)} ${zone}`,
  };
}

export function useFormats(): Formats {
  const language = useLanguage();
  const school = useSchool();
  return useMemo(() => formatsFor(language, school), [language, school]);
}
