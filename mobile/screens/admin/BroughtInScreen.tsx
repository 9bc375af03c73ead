import { api, type Memorisation } from '@pondok/core';
import { useState, type ReactElement } from 'react';
import { JuzGrid } from '../../components/domain/memorisation/JuzGrid';
import { FormScreen } from '../../components/forms/FormScreen';
import { Screen } from '../../components/layout/Screen';
import { Card } from '../../components/ui/Card';
import { Pending } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useCheckedForm, useField } from '../../lib/forms';
import { useT } from '../../lib/i18n';
import { useAction } from '../../lib/queries/hooks';
import { useMemorisation } from '../../lib/queries/memorisation';
import { useGo, useParams } from '../../lib/routes';

function BroughtInForm({
  id,
  name,
  stored,
}: {
  id: string;
  name: string;
  stored: number[];
}): ReactElement {
  const t = useT();
  const go = useGo();
  const save = useAction(api.setBroughtIn);
  const form = useCheckedForm(api.setBroughtIn.body, {
    defaults: { juz: stored },
    async onSubmit(body) {
      await save.mutateAsync({ params: { id }, body });
      go.backTo('Memorisation', { studentId: id });
    },
  });
  const { value: ticked = [], onChange } = useField<number[], { juz: number[] }>(form, 'juz');
  return (
    <FormScreen form={form}>
      <Text>{t('broughtIn.hint', { name })}</Text>
      <Card>
        <JuzGrid
          memorised={[]}
          ticked={ticked}
          onPress={(juz) =>
            onChange(
              ticked.includes(juz) ? ticked.filter((other) => other !== juz) : [...ticked, juz],
            )
          }
        />
      </Card>
    </FormScreen>
  );
}

function broughtInOf({ juz }: Memorisation): number[] {
  return juz.filter(({ broughtIn }) => broughtIn).map((progress) => progress.juz);
}

export function BroughtInScreen(): ReactElement {
  const { studentId } = useParams<'BroughtIn'>();
  const { query } = useMemorisation(studentId);
  // Saving replaces the whole set, so a cached one is not good enough to start from.
  const [isCurrent, setCurrent] = useState(false);
  if (!isCurrent && (query.isFetchedAfterMount || !query.isStale)) setCurrent(true);
  if (!query.data || !isCurrent)
    return (
      <Screen>
        <Pending {...query} />
      </Screen>
    );
  return (
    <BroughtInForm id={studentId} name={query.data.studentName} stored={broughtInOf(query.data)} />
  );
}
