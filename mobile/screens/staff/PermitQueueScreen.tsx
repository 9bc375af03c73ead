import { api } from '@pondok/core';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import type { ReactElement, ReactNode } from 'react';
import { NewPermitButton } from '../../components/domain/permits/PermitButtons';
import { QueuedPermitCard } from '../../components/domain/permits/QueuedPermitCard';
import { ListScreen } from '../../components/layout/ListScreen';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import { useT } from '../../lib/i18n';
import { usePages } from '../../lib/queries/hooks';
import { useGo } from '../../lib/routes';
import { useMay } from '../../lib/store/account';
import { useNow } from '../../lib/useNow';
import { useSettledInPlace } from '../../lib/useSettledInPlace';

export function PermitQueueScreen({ header }: { header?: ReactNode }): ReactElement {
  const t = useT();
  const go = useGo();
  const now = useNow();
  const pages = usePages(api.listPermitQueue);
  const [items, keep] = useSettledInPlace(pages.items, 'requestedAt');
  return (
    <ListScreen
      pages={{ ...pages, items }}
      keyOf={({ id }) => id}
      empty={t('permit.queueEmpty')}
      emptyIcon={IconCircleCheck}
      renderItem={(permit) => <QueuedPermitCard permit={permit} now={now} onDecided={keep} />}
      header={header}
      footer={
        useMay(api.issueHoliday) && (
          <Row>
            <Button
              grow
              needsSignal
              kind="outline"
              label={t('holiday.permits')}
              onPress={() => go.to('Holiday')}
            />
            <NewPermitButton />
          </Row>
        )
      }
    />
  );
}
