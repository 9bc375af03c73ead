import { api, type AwayPermit } from '@pondok/core';
import IconSquare from '@tabler/icons-react-native/IconSquare';
import IconSquareCheckFilled from '@tabler/icons-react-native/IconSquareCheckFilled';
import type { ReactElement } from 'react';
import { useT } from '../../../lib/i18n';
import { dotted, usePermitText } from '../../../lib/i18n/permitText';
import { useGo } from '../../../lib/routes';
import { useMay } from '../../../lib/store/account';
import { useColors } from '../../../lib/theme';
import { ListRow } from '../../ui/ListRow';
import { Touch } from '../../ui/Touch';
import { CallButton, ReturnedButton } from './PermitButtons';
import { PermitLateness, PermitOutcome } from './PermitRow';

export function AwayRow({
  permit,
  now,
  onReturned,
}: {
  permit: AwayPermit;
  now: string;
  onReturned: (permit: AwayPermit) => void;
}): ReactElement {
  const t = useT();
  const go = useGo();
  const words = usePermitText();
  const mayReturn = useMay(api.returnPermit);
  const { contact } = permit;
  const reach =
    contact &&
    t(permit.collectorPhone ? 'permit.collectedBy' : 'permit.earlierContact', {
      who: dotted(contact.name, contact.phone),
    });
  const buttons = (contact || mayReturn) && (
    <>
      {contact && <CallButton contact={contact} />}
      {mayReturn && (
        <ReturnedButton
          key={permit.id}
          permit={permit}
          onDone={(changed) => onReturned({ ...permit, ...changed })}
        />
      )}
    </>
  );
  return (
    <ListRow
      title={dotted(permit.studentName, permit.classGroup)}
      lines={[
        dotted(
          t(`permit.type.${permit.type}`),
          t('permit.dueAt', { when: words.when(permit.expectedReturnAt) }),
        ),
        !permit.collectorPhone &&
          permit.collectorName &&
          t('permit.collectedBy', { who: permit.collectorName }),
        reach ?? t('permit.noPhone'),
      ]}
      onPress={() => go.to('Permit', { id: permit.id })}
      actions={permit.returnedAt ? <PermitOutcome permit={permit} /> : buttons}
    >
      <PermitLateness permit={permit} now={now} />
    </ListRow>
  );
}

export function AwayTick({
  permit,
  ticked,
  onToggle,
}: {
  permit: AwayPermit;
  ticked: boolean;
  onToggle: () => void;
}): ReactElement {
  const colors = useColors();
  const Box = ticked ? IconSquareCheckFilled : IconSquare;
  return (
    <Touch role="checkbox" aria-checked={ticked} onPress={onToggle}>
      <ListRow
        title={permit.studentName}
        lines={[dotted(permit.classGroup, permit.nis)]}
        leading={<Box size={28} color={ticked ? colors.primary : colors.muted} />}
      />
    </Touch>
  );
}
