import type { Attention } from '@pondok/core';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { useGo } from '../../../lib/routes';
import { Figure } from '../../ui/Figure';

export function PermitsFigures({ attention: { permits } }: { attention: Attention }): ReactElement {
  const t = useT();
  const go = useGo();
  const openBoard = (): void => go.to('AwayBoard');
  return (
    <>
      <Figure
        tone={permits.late ? 'red' : 'grey'}
        label={t('permit.group.late')}
        value={permits.late}
        onPress={openBoard}
      />
      <Figure
        tone="gold"
        label={t('permit.toDecide')}
        value={permits.pending}
        onPress={() => go.to('PermitQueue')}
      />
      <Figure tone="blue" label={t('permit.now.away')} value={permits.away} onPress={openBoard} />
      <Figure
        tone="blue"
        label={t('permit.group.dueToday')}
        value={permits.dueToday}
        onPress={openBoard}
      />
    </>
  );
}
