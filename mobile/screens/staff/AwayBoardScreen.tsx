import { api, awayGroupOf, type AwayPermit } from '@pondok/core';
import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import { useState, type ReactElement } from 'react';
import { AwayRow, AwayTick } from '../../components/domain/permits/AwayRow';
import { NewPermitButton } from '../../components/domain/permits/PermitButtons';
import { PermitReturnSheet } from '../../components/domain/permits/PermitSheets';
import { useStudentFilters } from '../../components/domain/useStudentFilters';
import { ListScreen } from '../../components/layout/ListScreen';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useT } from '../../lib/i18n';
import { useAwayBoard, useBulkReturn } from '../../lib/queries/permits';
import { useMay, useSchool } from '../../lib/store/account';
import { toast } from '../../lib/store/overlays';
import { useNow } from '../../lib/useNow';
import { useSettledInPlace } from '../../lib/useSettledInPlace';

interface TickingProps {
  listed: string[];
  ticked: ReadonlySet<string>;
  onChange: (ticked: ReadonlySet<string> | undefined) => void;
}

function TickingBar({ listed, ticked, onChange }: TickingProps): ReactElement {
  const t = useT();
  const returnAll = useBulkReturn();
  const [isConfirming, setConfirming] = useState(false);
  const label = t('permit.returnTicked', { n: ticked.size });
  async function save(returnedAt: string | null): Promise<void> {
    const done = await returnAll([...ticked], returnedAt);
    const skipped = ticked.size - done;
    if (skipped) toast(t('permit.returnsSkipped', { done, n: skipped }), { isError: true });
    else toast(t('permit.returnedMany', { n: done }));
    onChange(undefined);
  }
  return (
    <>
      <Button
        kind="plain"
        label={t('permit.tickAll', { n: listed.length })}
        onPress={() => onChange(new Set([...ticked, ...listed]))}
      />
      <Row>
        <Button kind="outline" label={t('cancel')} onPress={() => onChange(undefined)} />
        <Button
          grow
          needsSignal
          label={label}
          disabled={ticked.size === 0}
          onPress={() => setConfirming(true)}
        />
      </Row>
      {isConfirming && (
        <PermitReturnSheet title={label} onSubmit={save} onClose={() => setConfirming(false)} />
      )}
    </>
  );
}

export function AwayBoardScreen(): ReactElement {
  const [filters, header] = useStudentFilters();
  const t = useT();
  const now = useNow();
  const school = useSchool();
  const mayReturn = useMay(api.returnPermits);
  const [ticked, setTicked] = useState<ReadonlySet<string>>();
  const isFiltered = Boolean(filters.q || filters.classGroup);
  const pages = useAwayBoard(filters);
  const [withReturned, keep] = useSettledInPlace(
    pages.items,
    'expectedReturnAt',
    JSON.stringify(filters),
  );
  const stillAway = pages.items?.filter(({ returnedAt }) => !returnedAt);

  function toggle(id: string): void {
    const next = new Set(ticked);
    if (!next.delete(id)) next.add(id);
    setTicked(next);
  }

  function renderPermit(permit: AwayPermit, previous: AwayPermit | undefined): ReactElement {
    const group = awayGroupOf(school, permit, now);
    const opensGroup = !previous || awayGroupOf(school, previous, now) !== group;
    return (
      <Column gap={4}>
        {opensGroup && (
          <Text variant="title" role="heading" tone={group === 'late' ? 'red' : 'green'}>
            {t(`permit.group.${group}`)}
          </Text>
        )}
        {ticked ? (
          <AwayTick
            permit={permit}
            ticked={ticked.has(permit.id)}
            onToggle={() => toggle(permit.id)}
          />
        ) : (
          <AwayRow permit={permit} now={now} onReturned={keep} />
        )}
      </Column>
    );
  }

  const listed = stillAway?.map(({ id }) => id) ?? [];
  return (
    <ListScreen
      pages={{ ...pages, items: ticked ? stillAway : withReturned }}
      keyOf={({ id }) => id}
      empty={t(isFiltered ? 'noMatches' : 'permit.awayEmpty')}
      emptyIcon={IconCircleCheck}
      renderItem={renderPermit}
      header={header}
      footer={
        ticked ? (
          <TickingBar listed={listed} ticked={ticked} onChange={setTicked} />
        ) : (
          mayReturn && (
            <Row>
              {listed.length > 1 && (
                <Button
                  grow
                  needsSignal
                  kind="outline"
                  label={t('permit.tickSeveral')}
                  onPress={() => setTicked(new Set())}
                />
              )}
              <NewPermitButton />
            </Row>
          )
        )
      }
    />
  );
}
