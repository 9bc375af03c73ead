import { api, type SafekeepingItem } from '@pondok/core';
import IconArchive from '@tabler/icons-react-native/IconArchive';
import type { ReactElement } from 'react';
import { StoredImage } from '../../components/domain/StoredImage';
import { Screen } from '../../components/layout/Screen';
import { Button } from '../../components/ui/Button';
import { Card, Fact } from '../../components/ui/Card';
import { Pill } from '../../components/ui/Pill';
import { Loaded } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { useFormats } from '../../lib/i18n/format';
import { useAction, useReply } from '../../lib/queries/hooks';
import { useParams } from '../../lib/routes';
import { useMay } from '../../lib/store/account';
import { ask } from '../../lib/store/overlays';

function ReturnButton({ item }: { item: SafekeepingItem }): ReactElement {
  const t = useT();
  const giveBack = useAction(api.returnSafekeepingItem);
  async function confirm(): Promise<void> {
    const title = t('safekeeping.returnTitle', { name: item.studentName });
    if (await ask({ title, message: item.description, action: t('safekeeping.returnYes') })) {
      await giveBack.mutateAsync({ params: { id: item.id } });
    }
  }
  return <Button needsSignal label={t('safekeeping.markReturned')} onPress={confirm} />;
}

export function ItemScreen(): ReactElement {
  const t = useT();
  const formats = useFormats();
  const { id } = useParams<'SafekeepingItem'>();
  const query = useReply(api.getSafekeepingItem, { params: { id } });
  const mayReturn = useMay(api.returnSafekeepingItem);
  return (
    <Screen
      footer={mayReturn && query.data?.status === 'held' && <ReturnButton item={query.data} />}
    >
      <Loaded query={query}>
        {(item) => (
          <Card
            title={item.studentName}
            icon={IconArchive}
            aside={
              <Pill
                tone={item.status === 'held' ? 'blue' : 'green'}
                label={t(`safekeeping.${item.status}`)}
              />
            }
          >
            <Text variant="strong">{item.description}</Text>
            <Fact label={t('class')}>{item.classGroup}</Fact>
            <Fact label={t('safekeeping.receivedDate')}>{formats.day(item.receivedAt)}</Fact>
            <Fact label={t('safekeeping.receivedBy')}>{item.receivedByName}</Fact>
            {item.returnedAt && (
              <>
                <Fact label={t('safekeeping.returnedDate')}>{formats.moment(item.returnedAt)}</Fact>
                <Fact label={t('safekeeping.returnedBy')}>{item.returnedByName}</Fact>
              </>
            )}
            {item.photoUrl && <StoredImage url={item.photoUrl} label={t('safekeeping.photoOf')} />}
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
