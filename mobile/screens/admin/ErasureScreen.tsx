import { api, formatRupiah, type ErasurePreview, type User } from '@pondok/core';
import IconUser from '@tabler/icons-react-native/IconUser';
import IconUserX from '@tabler/icons-react-native/IconUserX';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card, Fact } from '../../components/ui/Card';
import { Pill } from '../../components/ui/Pill';
import { Pending } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { Toggle } from '../../components/ui/Toggle';
import { useT } from '../../lib/i18n';
import { useAction, useReply } from '../../lib/queries/hooks';
import { useGo, useParams } from '../../lib/routes';
import { ask, toast } from '../../lib/store/overlays';

function OpenMatters({
  fullName,
  classGroup,
  balance,
  bills,
  heldItems,
  shared,
}: ErasurePreview['students'][number]): ReactElement {
  const t = useT();
  const isUnsettled = balance > 0 || bills.count > 0 || heldItems > 0;
  return (
    <Card
      title={`${fullName} · ${classGroup}`}
      icon={IconUser}
      aside={isUnsettled && <Pill tone="red" label={t('erasure.unsettled')} />}
    >
      <Fact label={t('erasure.balance')}>{formatRupiah(balance)}</Fact>
      <Fact label={t('erasure.bills')}>{`${bills.count} · ${formatRupiah(bills.totalDue)}`}</Fact>
      <Fact label={t('erasure.items')}>{String(heldItems)}</Fact>
      {shared && (
        <Text variant="small" tone="grey">
          {t('erasure.shared')}
        </Text>
      )}
    </Card>
  );
}

function Erasure({ user, students, pendingProofs }: ErasurePreview & { user: User }): ReactElement {
  const t = useT();
  const go = useGo();
  const erase = useAction(api.eraseUser);
  const [eraseStudents, setEraseStudents] = useState(false);
  const erasable = students.filter(({ shared }) => !shared);
  async function confirmAndErase(): Promise<void> {
    const names = [user, ...(eraseStudents ? erasable : [])]
      .map(({ fullName }) => fullName)
      .join(', ');
    const question = {
      title: t('erasure.confirm', { names }),
      message: t('erasure.final'),
      action: t('erasure.action'),
      danger: true,
    };
    if (!(await ask(question))) return;
    await erase.mutateAsync({ params: { id: user.id }, body: { eraseStudents } });
    toast(t('erasure.done'));
    go.backTo('Tabs');
  }
  return (
    <Screen
      footer={
        <Button
          needsSignal
          kind="danger"
          icon={IconUserX}
          label={t('erasure.title')}
          onPress={confirmAndErase}
        />
      }
    >
      <Card title={user.fullName} icon={IconUserX}>
        <Text variant="strong">{user.email}</Text>
        <Text tone="grey">{t('erasure.explain')}</Text>
      </Card>
      {pendingProofs > 0 && <Banner text={t('erasure.pending', { n: pendingProofs })} />}
      {students.map((student) => (
        <OpenMatters key={student.id} {...student} />
      ))}
      {erasable.length > 0 && (
        <Card>
          <Toggle
            label={t('erasure.students')}
            hint={t('erasure.studentsHint')}
            value={eraseStudents}
            onChange={setEraseStudents}
          />
        </Card>
      )}
    </Screen>
  );
}

export function ErasureScreen(): ReactElement {
  const params = useParams<'Erasure'>();
  const user = useReply(api.getUser, { params }, { fleeting: true });
  const preview = useReply(api.previewErasure, { params }, { fleeting: true });
  if (user.data && preview.data) return <Erasure user={user.data} {...preview.data} />;
  return (
    <Screen>
      <Pending {...(user.data ? preview : user)} />
    </Screen>
  );
}
