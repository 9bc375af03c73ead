import {
  describePassage,
  JUZ_NUMBERS,
  juzFill,
  surahsInJuz,
  type SurahProgress,
} from '@pondok/core';
import type { ReactElement } from 'react';
import { JuzCelebration } from '../../components/domain/memorisation/JuzCelebration';
import { JuzMeter } from '../../components/domain/memorisation/JuzGrid';
import { useCompletionLine } from '../../components/domain/memorisation/ProgressCards';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { Column } from '../../components/ui/Stack';
import { Pending } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { useMemorisation } from '../../lib/queries/memorisation';
import { useGo, useParams, useTitle } from '../../lib/routes';
import { useSchool } from '../../lib/store/account';

function SurahRow({
  part,
  ayahsMemorised: done,
  ayahsTotal: total,
  gaps,
}: SurahProgress): ReactElement {
  const t = useT();
  const remaining = gaps
    .map(({ ayahStart, ayahEnd }) => [...new Set([ayahStart, ayahEnd])].join('–'))
    .join(', ');
  const unfinished = done ? (
    <Pill tone="gold" label={`${done}/${total}`} />
  ) : (
    <Pill tone="grey" label={t('juz.not_started')} />
  );
  return (
    <ListRow
      flat
      title={describePassage(part)}
      lines={[done > 0 && done < total && t('juz.gaps', { gaps: remaining })]}
      trailing={done === total ? <Pill tone="green" label={t('juz.completed')} /> : unfinished}
    />
  );
}

export function JuzScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const params = useParams<'Juz'>();
  const { juzTable } = useSchool();
  const lineOf = useCompletionLine();
  const { query, place } = useMemorisation(params.studentId);
  const juz = JUZ_NUMBERS.find((number) => String(number) === params.juz) ?? place?.currentJuz ?? 1;
  const progress = query.data?.juz[juz - 1];
  useTitle(t('juzNumber', { juz }));
  if (!place)
    return (
      <Screen>
        <Pending {...query} />
      </Screen>
    );
  const { memorised } = place.bookmark;
  return (
    <Screen>
      {progress?.completedAt && !progress.broughtIn && (
        <JuzCelebration name={place.fullName} juz={juz} completedAt={progress.completedAt} />
      )}
      <Card title={place.fullName}>
        <JuzMeter {...juzFill(juzTable, memorised, juz)} />
        {progress?.completedAt && (
          <Text variant="small" tone="grey">
            {lineOf(progress)}
          </Text>
        )}
        <Button
          kind="outline"
          label={t('juz.deposits')}
          onPress={() => go.to('DepositHistory', { studentId: params.studentId, juz: String(juz) })}
        />
      </Card>
      <Card>
        <Column gap={0}>
          {surahsInJuz(juzTable, memorised, juz).map((surah) => (
            <SurahRow key={surah.surah} {...surah} />
          ))}
        </Column>
      </Card>
    </Screen>
  );
}
