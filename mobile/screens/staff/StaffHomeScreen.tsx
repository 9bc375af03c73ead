import { api } from '@pondok/core';
import IconPlayerPlay from '@tabler/icons-react-native/IconPlayerPlay';
import type { ReactElement } from 'react';
import { BackupBanner } from '../../components/domain/home/BackupBanner';
import { BillsFigures } from '../../components/domain/home/BillsFigures';
import { DeletionBanner } from '../../components/domain/home/DeletionBanner';
import { PermitsFigures } from '../../components/domain/home/PermitsFigures';
import { QueueBanner } from '../../components/domain/memorisation/QueueBanner';
import { Screen } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Figure, Figures } from '../../components/ui/Figure';
import { Column } from '../../components/ui/Stack';
import { Loaded } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { useFormats } from '../../lib/i18n/format';
import { useAttention } from '../../lib/queries/home';
import { useGo } from '../../lib/routes';
import { useMay, useUser } from '../../lib/store/account';
import { useNow } from '../../lib/useNow';

export function StaffHomeScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const mayRecord = useMay(api.recordDeposit);
  return (
    <Screen
      footer={
        mayRecord && (
          <Button
            icon={IconPlayerPlay}
            label={t('round.start')}
            onPress={() => go.to('ClassRound')}
          />
        )
      }
    >
      <Column gap={0}>
        <Text variant="title">{t('home.greeting', { name: useUser().fullName })}</Text>
        <Text variant="small" tone="grey">
          {useFormats().day(useNow(), 'EEEE, d MMMM yyyy')}
        </Text>
      </Column>
      {mayRecord && <QueueBanner />}
      <Loaded query={useAttention()}>
        {(attention) => (
          <>
            {attention.recitation.students === 0 && (
              <Banner
                tone="blue"
                text={t('students.empty')}
                action={{ label: t('students.title'), onPress: () => go.to('Students') }}
              />
            )}
            <BackupBanner attention={attention} />
            <DeletionBanner attention={attention} />
            <Figures>
              <PermitsFigures attention={attention} />
              <BillsFigures attention={attention} />
              <Figure
                label={t('silent.today')}
                value={attention.recitation.notToday}
                onPress={() => go.to('NotRecited', { span: 'today' })}
              />
              <Figure
                tone="red"
                label={t('silent.week')}
                value={attention.recitation.lapsed}
                onPress={() => go.to('NotRecited', { span: 'week' })}
              />
            </Figures>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
