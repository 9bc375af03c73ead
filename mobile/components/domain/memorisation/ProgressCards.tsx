import {
  ayahsPerWeek,
  dateAt,
  longestUnrevised,
  type JuzProgress,
  type Memorisation,
} from '@pondok/core';
import IconAward from '@tabler/icons-react-native/IconAward';
import IconChartBar from '@tabler/icons-react-native/IconChartBar';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useFormats } from '../../../lib/i18n/format';
import { useGo } from '../../../lib/routes';
import { useSchool } from '../../../lib/store/account';
import { useNow } from '../../../lib/useNow';
import { Card } from '../../ui/Card';
import { BarChart } from '../../ui/Charts';
import { ListRow } from '../../ui/ListRow';
import { Pill } from '../../ui/Pill';

export function WeeklyCard({ weeks }: Pick<Memorisation, 'weeks'>): ReactElement {
  const t = useT();
  const { date } = useFormats();
  const today = dateAt(useSchool(), useNow());
  const bars = ayahsPerWeek(weeks, today).map(({ monday, ayahs }) => ({
    label: date(monday, 'd MMM'),
    value: ayahs,
  }));
  return (
    <Card title={t('progress.weekly')} icon={IconChartBar}>
      <BarChart label={t('progress.weekly')} bars={bars} />
    </Card>
  );
}

/** When a juz was completed or that it was brought in, and when it was last revised. */
export function useCompletionLine(): (progress: JuzProgress) => string {
  const t = useT();
  const { day } = useFormats();
  return ({ broughtIn, completedAt, revisedAt }) =>
    [
      broughtIn ? t('juz.broughtIn') : t('juz.completedOn', { date: day(completedAt!) }),
      revisedAt ? t('juz.revisedOn', { date: day(revisedAt) }) : t('juz.neverRevised'),
    ].join(' · ');
}

export function CompletedCard({ juz }: Pick<Memorisation, 'juz'>): ReactElement | null {
  const t = useT();
  const go = useGo();
  const lineOf = useCompletionLine();
  const completed = juz.filter(({ completedAt }) => completedAt);
  const stalest = completed.length > 1 && longestUnrevised(juz);
  if (completed.length === 0) return null;
  return (
    <Card title={t('juz.completedList')} icon={IconAward}>
      {completed.map((progress) => (
        <ListRow
          flat
          key={progress.juz}
          title={t('juzNumber', { juz: progress.juz })}
          lines={[lineOf(progress)]}
          trailing={progress === stalest && <Pill tone="gold" label={t('juz.reviseFirst')} />}
          onPress={() => go.to('Juz', { studentId: progress.studentId, juz: String(progress.juz) })}
        />
      ))}
    </Card>
  );
}
