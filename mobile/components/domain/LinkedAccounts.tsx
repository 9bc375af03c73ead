import { api, type Student, type User } from '@pondok/core';
import IconUserCircle from '@tabler/icons-react-native/IconUserCircle';
import { useState, type ReactElement } from 'react';
import { errorText, useT } from '../../lib/i18n';
import { useAction, useReply } from '../../lib/queries/hooks';
import { useGo } from '../../lib/routes';
import { useMay } from '../../lib/store/account';
import { ask, toast } from '../../lib/store/overlays';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SearchSheet } from '../ui/SearchSheet';
import { Row } from '../ui/Stack';
import { Pending } from '../ui/States';
import { Text } from '../ui/Text';

function AccountSheet({
  studentId,
  onPick,
  onClose,
}: {
  studentId: string;
  onPick: (user: User) => void;
  onClose: () => void;
}): ReactElement {
  const t = useT();
  const [search, setSearch] = useState('');
  const query = { role: 'student', q: search } as const;
  const accounts = useReply(api.listUsers, { query }, { fleeting: true, keepPrevious: true });
  return (
    <SearchSheet
      title={t('students.linkAccount')}
      searchLabel={t('account.search')}
      search={search}
      onSearch={setSearch}
      onClose={onClose}
      items={accounts.data?.items.filter(({ studentIds }) => !studentIds.includes(studentId)) ?? []}
      placeholder={!accounts.data && <Pending {...accounts} />}
      renderItem={(user) => (
        <ListRow
          flat
          title={user.fullName}
          lines={[user.email, user.students.map(({ fullName }) => fullName).join(', ')]}
          onPress={() => onPick(user)}
        />
      )}
    />
  );
}

export function LinkedAccounts({ student }: { student: Student }): ReactElement {
  const t = useT();
  const go = useGo();
  const mayEdit = useMay(api.editUser);
  const [isPicking, setPicking] = useState(false);
  const linked = useReply(api.listUsers, { query: { studentId: student.id } }, { pollMs: false });
  const accounts = linked.data?.items;
  const edit = useAction(api.editUser);

  async function link({ id, studentIds, fullName }: User): Promise<void> {
    setPicking(false);
    const title = t('students.linkTitle', { account: fullName, name: student.fullName });
    if (!(await ask({ title, action: t('students.linkAccount') }))) return;
    const body = { studentIds: [...studentIds, student.id] };
    edit.mutate(
      { params: { id }, body },
      { onError: (error) => toast(errorText(error), { isError: true }) },
    );
  }
  async function unlink({ id, studentIds, fullName }: User): Promise<void> {
    const title = t('students.unlinkTitle', { name: fullName });
    if (
      !(await ask({
        title,
        message: t('students.unlinkMessage'),
        action: t('students.unlink'),
        danger: true,
      }))
    )
      return;
    await edit.mutateAsync({
      params: { id },
      body: { studentIds: studentIds.filter((linked) => linked !== student.id) },
    });
  }

  return (
    <Card title={t('students.accounts')} icon={IconUserCircle}>
      {!accounts && linked.error && <Text tone="grey">{errorText(linked.error)}</Text>}
      {accounts?.length === 0 && <Text tone="grey">{t('students.noAccounts')}</Text>}
      {accounts?.map((user) => (
        <ListRow
          flat
          key={user.id}
          title={user.fullName}
          lines={[user.email]}
          trailing={
            mayEdit && (
              <Button
                kind="plain"
                needsSignal
                label={t('students.unlink')}
                onPress={() => unlink(user)}
              />
            )
          }
        />
      ))}
      {mayEdit && (
        <Row>
          <Button
            grow
            kind="outline"
            needsSignal
            label={t('students.newAccount')}
            onPress={() => go.to('StudentAccount', { studentId: student.id })}
          />
          <Button
            grow
            kind="outline"
            needsSignal
            label={t('students.linkAccount')}
            onPress={() => setPicking(true)}
          />
        </Row>
      )}
      {isPicking && (
        <AccountSheet studentId={student.id} onPick={link} onClose={() => setPicking(false)} />
      )}
    </Card>
  );
}
