import { api, ROLES, type Role, type User } from '@pondok/core';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useState, type ReactElement } from 'react';
import { Avatar } from '../../components/domain/Avatar';
import { ListScreen } from '../../components/layout/ListScreen';
import { Button } from '../../components/ui/Button';
import { Chips } from '../../components/ui/Chips';
import { SearchBox } from '../../components/ui/Input';
import { ListRow } from '../../components/ui/ListRow';
import { Pill } from '../../components/ui/Pill';
import { useT } from '../../lib/i18n';
import { useFormats } from '../../lib/i18n/format';
import { usePages } from '../../lib/queries/hooks';
import { useGo } from '../../lib/routes';

const SHORT_ROLES = { student: 'student', admin: 'account.admin', leader: 'role.leader' } as const;

function AccountRow({
  user,
  opens,
}: {
  user: User;
  opens: 'AccountEditor' | 'Erasure';
}): ReactElement {
  const t = useT();
  const go = useGo();
  const { day } = useFormats();
  const { id, fullName, deletionRequestedAt: askedAt } = user;
  return (
    <ListRow
      title={fullName}
      leading={<Avatar name={fullName} />}
      lines={[
        user.email,
        user.students.map((student) => student.fullName).join(', ') || t(`role.${user.role}`),
        askedAt && t('deletion.requestedOn', { date: day(askedAt) }),
      ]}
      trailing={!user.active && <Pill tone="grey" label={t('students.inactive')} />}
      onPress={() => go.to(opens, { id })}
    />
  );
}

export function AccountsScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const [search, setSearch] = useState('');
  const [role, setRole] = useState<Role>();
  const q = search || undefined;
  const roles = ROLES.map((value) => ({ value, label: t(SHORT_ROLES[value]) }));
  return (
    <ListScreen
      pages={usePages(api.listUsers, { query: { q, role } }, { fleeting: !!q, keepPrevious: true })}
      keyOf={({ id }) => id}
      renderItem={(user) => <AccountRow user={user} opens="AccountEditor" />}
      empty={t('noMatches')}
      header={
        <>
          <SearchBox label={t('account.search')} onSearch={setSearch} />
          <Chips<Role | undefined>
            fill
            label={t('account.role')}
            options={[{ value: undefined, label: t('all') }, ...roles]}
            value={role}
            onChange={setRole}
          />
        </>
      }
      footer={
        <Button
          needsSignal
          icon={IconPlus}
          label={t('account.add')}
          onPress={() => go.to('AccountEditor')}
        />
      }
    />
  );
}

export function DeletionRequestsScreen(): ReactElement {
  const t = useT();
  return (
    <ListScreen
      pages={usePages(api.listUsers, { query: { deletionRequested: true } })}
      keyOf={({ id }) => id}
      renderItem={(user) => <AccountRow user={user} opens="Erasure" />}
      empty={t('deletion.none')}
    />
  );
}
