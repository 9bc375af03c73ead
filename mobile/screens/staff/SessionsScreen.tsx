import { api } from '@pondok/core';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconSchool from '@tabler/icons-react-native/IconSchool';
import { useState, type ReactElement } from 'react';
import { ClassFilter } from '../../components/domain/ClassFilter';
import { SessionRow } from '../../components/domain/diniyah/SessionRow';
import { ListScreen } from '../../components/layout/ListScreen';
import { Button } from '../../components/ui/Button';
import { useT } from '../../lib/i18n';
import { usePages } from '../../lib/queries/hooks';
import { useGo } from '../../lib/routes';
import { useMay } from '../../lib/store/account';

export function SessionsScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const [classGroup, setClassGroup] = useState<string>();
  return (
    <ListScreen
      pages={usePages(api.listSessions, { query: { classGroup } })}
      keyOf={({ id }) => id}
      empty={t('diniyah.noSessions')}
      emptyIcon={IconSchool}
      header={<ClassFilter value={classGroup} onChange={setClassGroup} />}
      renderItem={(session) => (
        <SessionRow
          session={session}
          onPress={() => go.to('DiniyahAttendance', { id: session.id })}
        />
      )}
      footer={
        useMay(api.addSession) && (
          <Button
            needsSignal
            icon={IconPlus}
            label={t('diniyah.newSession')}
            onPress={() => go.to('DiniyahNewSession', classGroup ? { classGroup } : undefined)}
          />
        )
      }
    />
  );
}
