import { api, ITEM_STATUSES, type ItemStatus, type SafekeepingItem } from '@pondok/core';
import IconArchive from '@tabler/icons-react-native/IconArchive';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import IconSearch from '@tabler/icons-react-native/IconSearch';
import { useState, type ReactElement } from 'react';
import { StoredImage } from '../../components/domain/StoredImage';
import { ChildSwitcher, useSubjectId } from '../../components/domain/WithStudent';
import { StudentSheet } from '../../components/forms/StudentField';
import { ListScreen } from '../../components/layout/ListScreen';
import { Button } from '../../components/ui/Button';
import { Chips } from '../../components/ui/Chips';
import { ListRow } from '../../components/ui/ListRow';
import { useT } from '../../lib/i18n';
import { useFormats } from '../../lib/i18n/format';
import { usePages } from '../../lib/queries/hooks';
import { useStudent } from '../../lib/queries/students';
import { useGo, useTitle } from '../../lib/routes';
import { useMay } from '../../lib/store/account';

function ItemRow({ item }: { item: SafekeepingItem }): ReactElement {
  const t = useT();
  const go = useGo();
  const { day } = useFormats();
  return (
    <ListRow
      title={item.description}
      lines={[
        `${item.studentName} · ${item.classGroup}`,
        t('safekeeping.receivedOn', { date: day(item.receivedAt) }),
        item.returnedAt && t('safekeeping.returnedOn', { date: day(item.returnedAt) }),
      ]}
      trailing={
        item.photoUrl && (
          <StoredImage thumbnail url={item.photoUrl} label={t('safekeeping.photoOf')} />
        )
      }
      onPress={() => go.to('SafekeepingItem', { id: item.id })}
    />
  );
}

/** One student's items, or for staff who have named none, the whole school's. */
export function SafekeepingScreen(): ReactElement {
  const t = useT();
  const go = useGo();
  const studentId = useSubjectId();
  const isStaff = useMay(api.getRoster);
  const maySearch = isStaff && !studentId;
  useTitle(useStudent(isStaff ? studentId : undefined).data?.fullName);
  const [status, setStatus] = useState<ItemStatus>('held');
  const [isChoosing, setChoosing] = useState(false);
  const statuses = ITEM_STATUSES.map((value) => ({ value, label: t(`safekeeping.${value}`) }));
  return (
    <>
      <ListScreen
        pages={usePages(api.listSafekeepingItems, { query: { studentId, status } })}
        keyOf={({ id }) => id}
        empty={t(`safekeeping.empty.${status}`)}
        emptyIcon={IconArchive}
        renderItem={(item) => <ItemRow item={item} />}
        header={
          <>
            <ChildSwitcher />
            <Chips
              fill
              label={t('filters')}
              options={statuses}
              value={status}
              onChange={setStatus}
            />
            {maySearch && (
              <Button
                kind="outline"
                icon={IconSearch}
                label={t('safekeeping.find')}
                onPress={() => setChoosing(true)}
              />
            )}
          </>
        }
        footer={
          useMay(api.addSafekeepingItem) && (
            <Button
              needsSignal
              icon={IconPlus}
              label={t('safekeeping.add')}
              onPress={() => go.to('SafekeepingNew', studentId ? { studentId } : undefined)}
            />
          )
        }
      />
      {isChoosing && (
        <StudentSheet
          onPick={({ id }) => go.to('Safekeeping', { studentId: id })}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
