import { api } from '@pondok/core';
import IconCloudOff from '@tabler/icons-react-native/IconCloudOff';
import IconUsers from '@tabler/icons-react-native/IconUsers';
import type { ReactElement } from 'react';
import { useT } from '../../lib/i18n';
import { useGo } from '../../lib/routes';
import { useMay } from '../../lib/store/account';
import { useIsOnline } from '../../lib/store/connection';
import { syncRosters, useRosters } from '../../lib/store/roster';
import { Button } from '../ui/Button';
import { Empty, Pending } from '../ui/States';

/** Stands in for the classes: they are on their way, out of reach, or yet to be made. */
export function NoClasses(): ReactElement {
  const t = useT();
  const go = useGo();
  const mayAdd = useMay(api.addStudent);
  const isOnline = useIsOnline();
  const isKnown = useRosters((state) => state.isKnown);
  if (!isKnown && isOnline) return <Pending error={null} refetch={() => syncRosters('now')} />;
  if (!isKnown) return <Empty icon={IconCloudOff} text={t('class.notFetched')} />;
  return (
    <Empty icon={IconUsers} text={t('students.empty')}>
      {mayAdd && <Button label={t('students.add')} onPress={() => go.to('Students')} />}
    </Empty>
  );
}
